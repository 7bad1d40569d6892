const MODULUS = 2 ** 32;

/** Returns a reproducible `RandomSource`: a linear congruential generator that starts at `seed`. */
export function createSeededRandom(seed) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / MODULUS;
  };
}
