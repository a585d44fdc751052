/** Random choices that are the same for the same seed, from the Park-Miller generator. */
export function seededRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 2_654_435) % modulus;
  const next = () => (state = (state * 48_271) % modulus) / modulus;
  const between = (min, max) => min + Math.floor(next() * (max - min + 1));
  return {
    between,
    chance: (share) => next() < share,
    pick: (items) => items[between(0, items.length - 1)],
  };
}
