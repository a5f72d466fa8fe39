import { enterText, pressButton } from './renderApp';

export async function openFilterTrait(group: string, traitLabel: string) {
  await pressButton(/^Filter/);
  await pressButton(group);
  await pressButton(traitLabel);
}

/** Opens the filter sheet and types a minimum for calving ease, which two sample bulls lack. */
export async function enterMinCalvingEase(text: string) {
  await openFilterTrait('Calving', 'Calving ease direct');
  await enterText('Minimum Calving ease direct', text);
}
