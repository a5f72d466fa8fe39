/** A seeded source of pseudorandom values; one seed always gives the same sequence. */
export interface Random {
  /** From 0 inclusive to 1 exclusive. */
  nextFloat(): number;
  /** From `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  /** Standard normal. */
  nextNormal(): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  // Mulberry32, a public-domain generator.
  function nextFloat(): number {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFloat() * (max - min + 1));
  }

  return {
    nextFloat,
    nextInteger,
    // Box-Muller transform.
    nextNormal: () =>
      Math.sqrt(-2 * Math.log(1 - nextFloat())) * Math.cos(2 * Math.PI * nextFloat()),
    pickItem: (items) => items[nextInteger(0, items.length - 1)]!,
  };
}
