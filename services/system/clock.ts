export interface Clock {
  /** Wall-clock time, which keeps running while the phone sleeps. */
  nowMs(): number;
}
