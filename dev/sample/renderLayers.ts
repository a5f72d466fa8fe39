// Rasterizes illustrations/ into layers/. The layers are committed, because the SVG filters take
// several seconds for each picture. Run `npm run render-layers -w dev` after editing an SVG.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { BREED_PROFILES } from './breedProfiles';
import { type CalfCoat, getLayerPath } from './pictures';

/** Gradient colors from top to bottom. */
const BACKDROPS = [
  { sky: ['#a6c0d4', '#e0e8e4'], field: ['#bcc499', '#9bac77', '#7b905b'] },
  { sky: ['#8fb2d1', '#dce7ea'], field: ['#a9bd84', '#7fa05e', '#5f8448'] },
  { sky: ['#c2c6d6', '#f6e3c6'], field: ['#dccb9a', '#c2ab6e', '#a08c55'] },
  { sky: ['#aab4bd', '#e2e5e3'], field: ['#c3c49f', '#a5a877', '#868c5c'] },
];

/** The RGB values that black and white map to. */
interface Tint {
  shadow: number[];
  highlight: number[];
}

/** The calf is drawn red. */
const CALF_TINTS: Record<CalfCoat, Tint | null> = {
  red: null,
  black: { shadow: [0, 0, 0], highlight: [0.42, 0.44, 0.5] },
  cream: { shadow: [0.52, 0.45, 0.35], highlight: [1.5, 1.5, 1.45] },
  gray: { shadow: [0.3, 0.3, 0.3], highlight: [1.5, 1.48, 1.45] },
};
const LUMINANCE_WEIGHTS = [0.3, 0.59, 0.11];

function readIllustration(name: string): Promise<string> {
  return readFile(path.join(__dirname, 'illustrations', `${name}.svg`), 'utf8');
}

function replaceGradient(svg: string, gradientId: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const pattern = new RegExp(`(<linearGradient id="${gradientId}"[^>]*>).*?(</linearGradient>)`);
  return svg.replace(pattern, `$1${stops.join('')}$2`);
}

function tintCoat(svg: string, { shadow, highlight }: Tint): string {
  const matrixRows = shadow.map((offset, channel) => {
    const weights = LUMINANCE_WEIGHTS.map((weight) => weight * (highlight[channel]! - offset));
    return [...weights, 0, offset].join(' ');
  });
  const tint = `<feColorMatrix values="${matrixRows.join(' ')} 0 0 0 1 0"/>`;
  return svg.replace(/(<filter id="coat">.*?)(<\/filter>)/, `$1${tint}$2`);
}

async function writeLayer(name: string, svg: string, hiddenGroupId: string): Promise<void> {
  const layerSvg = svg.replace(`<g id="${hiddenGroupId}"`, '$& display="none"');
  await sharp(Buffer.from(layerSvg)).webp({ quality: 88 }).toFile(getLayerPath(name));
}

async function renderLayers(): Promise<void> {
  const calfSvg = await readIllustration('calf');
  for (const [index, { sky, field }] of BACKDROPS.entries()) {
    const svg = replaceGradient(replaceGradient(calfSvg, 'sky', sky), 'field', field);
    await writeLayer(`backdrop-${index}`, svg, 'bull');
  }
  for (const [coat, tint] of Object.entries(CALF_TINTS)) {
    await writeLayer(`calf-${coat}`, tint ? tintCoat(calfSvg, tint) : calfSvg, 'backdrop');
  }
  for (const breed of Object.keys(BREED_PROFILES)) {
    await writeLayer(breed, await readIllustration(breed), 'backdrop');
  }
}

void renderLayers();
