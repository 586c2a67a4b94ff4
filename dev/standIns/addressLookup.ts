import type {AddressLookup} from '../../services/address/addressLookup';
import {crossNetwork} from '../world/network';
import {logRequest} from '../world/phoneLog';

/** The house number changes with the place, so that an old address can be told from a new one. */
export const addressLookup: AddressLookup = async ({lat, lon}, language) => {
  logRequest('Address', `${lat}, ${lon} (${language})`);
  await crossNetwork();
  const houseNumber = 1 + (Math.round(Math.abs(lat + lon) * 1e4) % 199);
  return `${houseNumber} Example Street, Sampletown`;
};
