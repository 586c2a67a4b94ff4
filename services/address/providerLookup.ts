import axios from 'axios';
import {reverseLookupUrl, type ProviderAccount} from '../map/provider';
import {LookupRefused, type AddressLookup} from './addressLookup';

interface ReverseReply {
  features?: {place_name?: string}[];
}

export const createAddressLookup =
  (account: ProviderAccount, timeoutMs = 8000): AddressLookup =>
  async (position, language) => {
    const {status, data} = await axios.get<ReverseReply>(
      reverseLookupUrl(account, position, language),
      {timeout: timeoutMs, validateStatus: null},
    );
    if (status !== 200) {
      throw new LookupRefused(`Status ${status}`);
    }
    // A hotel's sign-in page answers with status 200 too.
    if (!Array.isArray(data.features)) {
      throw new Error('The reply is not a list of places');
    }
    return data.features[0]?.place_name ?? null;
  };
