export interface Random {
  /** A whole number from `low` to `high`, both included. */
  between(low: number, high: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** A 32-bit xorshift: the same seed gives the same numbers on every JavaScript engine. */
export function seededRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  const fraction = (): number => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
  return {
    between: (low, high) => low + Math.floor(fraction() * (high - low + 1)),
    chance: (probability) => fraction() < probability,
    pick: (items) => items[Math.floor(fraction() * items.length)]!,
  };
}

/** Repeats each item in proportion to 1/rank, so that an even pick from the result is Zipf's. */
export function byZipf<Item>(ranked: readonly Item[]): Item[] {
  const table: Item[] = [];
  ranked.forEach((item, index) => {
    const copies = Math.round(ranked.length / (index + 1));
    for (let copy = 0; copy < copies; copy++) table.push(item);
  });
  return table;
}
