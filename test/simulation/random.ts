import * as fc from 'fast-check';

export interface Random {
  /** An integer from 0 to `bound - 1`. */
  nextInteger(bound: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const integers = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 })[0]!;
  const nextInteger = (bound: number) => integers.next().value % bound;
  return { nextInteger, pick: (items) => items[nextInteger(items.length)]! };
}
