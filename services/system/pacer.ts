// With one more step of work and a garbage collection on top, the thread is still free within 50 ms.
const TURN_MS = 15;

export type Pace = () => Promise<void>;

/** Long work awaits this between small steps, so that touches and fixes get through. */
export function createPacer(): Pace {
  let turnStartMs = Date.now();
  return async () => {
    // The phone's clock can be set back meanwhile.
    if (Math.abs(Date.now() - turnStartMs) >= TURN_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      turnStartMs = Date.now();
    }
  };
}
