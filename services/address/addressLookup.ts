import type {LatLon} from '../../models/position';
import type {Language} from '../../models/settings';

/** Null where the provider knows no address. Rejects when it cannot be asked. */
export type AddressLookup = (
  position: LatLon,
  language: Language,
) => Promise<string | null>;

/** The provider was reached and said no, as it does to a bad or spent key. */
export class LookupRefused extends Error {}
