import seedrandom from 'seedrandom';

/**
 * Returns a generator of uniform values whose sequence depends only on `seed`. A case draws every value from one
 * generator, so adding or reordering a call changes the rendered bytes of every round.
 */
export function createRandom(seed) {
  const getFraction = seedrandom.alea(String(seed));
  return {
    getValueInRange: (minimum, maximum) => minimum + (maximum - minimum) * getFraction(),
    getOffset: (amplitude) => amplitude * (2 * getFraction() - 1),
  };
}
