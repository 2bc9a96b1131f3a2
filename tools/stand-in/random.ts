const MODULUS = 0x7fffffff;

/** Numbers between 0 and 1 from Park and Miller's generator: the same everywhere for one seed. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48271) % MODULUS) / MODULUS;
}

export function shuffled<Item>(items: readonly Item[], seed: number): Item[] {
  const random = seededRandom(seed);
  return items
    .map((item) => ({ item, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
