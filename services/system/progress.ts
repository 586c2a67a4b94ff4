/**
 * Long work awaits this between small steps, with the fraction done. It frees
 * the thread when that is due, and rejects once the user has cancelled.
 */
export type Progress = (fraction: number) => Promise<void>;

/** Lets one stage count from 0 to 1 within its share of the whole. */
export const stageOf =
  (progress: Progress, from: number, to: number): Progress =>
  fraction =>
    progress(from + fraction * (to - from));

/** For work that is counted in items: call the result with each number done. */
export function countingTo(total: number, progress: Progress) {
  let done = 0;
  return (count: number) => progress((done += count) / total);
}
