import seedrandom from 'seedrandom';

/** Returns a generator of uniform values whose sequence depends only on `seed`. */
export function createRandom(seed) {
  const getFraction = seedrandom.alea(String(seed));
  return {
    getInRange: (minimum, maximum) => minimum + (maximum - minimum) * getFraction(),
    getOffset: (amplitude) => amplitude * (2 * getFraction() - 1),
  };
}
