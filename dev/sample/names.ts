import type { Random } from './random';

// prettier-ignore
const RANCHES = [
  'Cedar Rim', 'Tallgrass', 'Red Fork', 'Basalt Creek', 'Sandhill', 'White Butte', 'Antler Flat',
  'Bitterbrush', 'Blue Stem', 'Broken Spur', 'Chalk Bluff', 'Coyote Draw', 'Dry Lake', 'Elk Hollow',
  'Flint Ridge', 'Granite Gap', 'Hackberry', 'High Mesa', 'Iron Gate', 'Juniper Hill', 'Larkspur',
  'Lone Pinyon', 'Meadowlark', 'North Bench', 'Owl Canyon', 'Pine Coulee', 'Quail Run', 'Rimrock',
  'Sagehen', 'Salt Fork', 'Shale Creek', 'Three Wells', 'Twin Buttes', 'Windmill', 'Wolf Draw',
  'Yucca Flat', 'Río Seco', 'Peñasco', 'São Bento', "O'Dell",
];

// prettier-ignore
const BULL_NAMES = [
  'Landmark', 'Full House', 'Stockman', 'Anvil', 'Advance', 'Ledger', 'Bedrock', 'Benchmark',
  'Big Sky', 'Blueprint', 'Bonanza', 'Brigade', 'Capstone', 'Caravan', 'Charter', 'Compass',
  'Crossroads', 'Daybreak', 'Dividend', 'Drover', 'Endeavor', 'Fair Deal', 'Foreman', 'Frontier',
  'Gold Rush', 'Granger', 'Headwater', 'Heritage', 'High Noon', 'Homestead', 'Ironclad', 'Keystone',
  'Latigo', 'Lodestar', 'Long Haul', 'Mainstay', 'Marshal', 'Meridian', 'Milestone', 'Northstar',
  'Outrider', 'Overland', 'Paydirt', 'Pioneer', 'Rampart', 'Ridgeline', 'Roundup', 'Sentinel',
  'Steadfast', 'Summit', 'Surveyor', 'Top Hand', 'Trail Boss', 'True Grit', 'Vanguard', 'Wrangler',
  'Campeón', 'Relámpago', 'Trovão', 'Patrón',
];

// prettier-ignore
const COW_FAMILIES = [
  'Blackcap', 'Lady', 'Erica', 'Pride', 'Lucy', 'Rita', 'Queen', 'Belle', 'Primrose', 'Madame',
  'Miss', 'Georgina', 'Abigail', 'Estrella', 'Dixie', 'Ruby',
];

function generateTattoo(random: Random, yearLetters: string): string {
  return `${random.nextInteger(10, 999)}${random.pickItem([...yearLetters])}`;
}

export function generateSireName(random: Random): string {
  return `${random.pickItem(RANCHES)} ${random.pickItem(BULL_NAMES)}`;
}

export function generateDamName(random: Random): string {
  return `${random.pickItem(RANCHES)} ${random.pickItem(COW_FAMILIES)} ${generateTattoo(random, 'DEFG')}`;
}

/** Returns a name that is not in `usedNames`, and adds it there. */
export function generateBullName(random: Random, usedNames: Set<string>): string {
  const baseName = generateSireName(random);
  let name = random.nextFloat() < 0.25 ? `${baseName} ${generateTattoo(random, 'JKLM')}` : baseName;
  while (usedNames.has(name)) name = `${baseName} ${generateTattoo(random, 'JKLM')}`;
  usedNames.add(name);
  return name;
}
