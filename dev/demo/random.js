/** Seeded chance, so that a generated campus is the same each time. */
export function createRandom(seed) {
  let state = seed;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const int = (min, max) => min + Math.floor(next() * (max - min + 1));
  const shuffle = items =>
    items
      .map(item => [next(), item])
      .sort((a, b) => a[0] - b[0])
      .map(([, item]) => item);
  return {
    next,
    int,
    shuffle,
    chance: probability => next() < probability,
    pick: items => items[int(0, items.length - 1)],
    sample: (items, count) => shuffle(items).slice(0, count),
  };
}
