/** Uniform in 0 < x < 1: Park and Miller's generator, so that every run is alike. */
export function seededRandom(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = seed;
  return () => (state = (state * 48271) % MODULUS) / MODULUS;
}

/** Mean 0 and standard deviation 1, by the Box–Muller transform. */
export const gaussian = (random: () => number) =>
  Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());

/**
 * An error with standard deviation 1 that forgets itself over `memoryS`, as a
 * receiver's does (first-order Gauss–Markov). Call it with the time since the last call.
 */
export function wanderingError(random: () => number, memoryS: number) {
  let error = gaussian(random);
  return (stepS: number) => {
    const kept = Math.exp(-stepS / memoryS);
    error = kept * error + Math.sqrt(1 - kept * kept) * gaussian(random);
    return error;
  };
}
