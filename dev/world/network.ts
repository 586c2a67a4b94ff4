import {switches} from './switches';

const ROUND_TRIP_MS = {on: 30, slow: 4000, off: 0};

/** Takes as long as a request would, and rejects when there is no network. */
export async function crossNetwork() {
  await new Promise(resolve =>
    setTimeout(resolve, ROUND_TRIP_MS[switches.get().network]),
  );
  if (switches.get().network === 'off') {
    throw new Error('Network Error');
  }
}
