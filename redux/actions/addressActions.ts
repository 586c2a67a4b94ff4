import {isoTime} from '../../formats/values';
import type {LatLon} from '../../models/position';
import type {Language, Settings} from '../../models/settings';
import {
  addressesIn,
  addressKey,
  placeOf,
  pruned,
} from '../../services/address/addressCache';
import {
  LookupRefused,
  type AddressLookup,
} from '../../services/address/addressLookup';
import {
  addressCacheChanged,
  lookupFailed,
  lookupFailureForgotten,
  selectAddress,
  selectLookupFailure,
} from '../slices/addressSlice';
import type {AppThunk} from '../store/store';

const STORED_AS = 'addresses';

/** What stands in the way of any lookup, if anything. */
export function lookupObstacle(
  settings: Settings,
  lookup: AddressLookup | null,
) {
  if (!lookup) {
    return 'noKey';
  }
  if (!settings.addressLookup) {
    return 'off';
  }
  return settings.workOffline ? 'workOffline' : null;
}

/** Each visit to the Compass drops expired addresses and may try a failed one again. */
export const openAddressCache =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {valueStore, clock}) => {
    dispatch(lookupFailureForgotten());
    const cache =
      getState().address.cache ??
      addressesIn(await valueStore.read(STORED_AS).catch(() => null));
    const current = pruned(cache, clock.nowMs());
    dispatch(addressCacheChanged(current));
    if (current.length < cache.length) {
      await valueStore.write(STORED_AS, current);
    }
  };

const lookUp =
  (
    lookup: AddressLookup,
    here: LatLon,
    language: Language,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, {valueStore, clock}) => {
    const key = addressKey(here);
    try {
      const text = await lookup(placeOf(key), language);
      // There is no cache if all data was deleted meanwhile.
      const {cache} = getState().address;
      if (cache) {
        const fetchedAt = isoTime(clock.nowMs());
        const grown = pruned(
          [{key, language, text, fetchedAt}, ...cache],
          clock.nowMs(),
        );
        dispatch(addressCacheChanged(grown));
        await valueStore.write(STORED_AS, grown);
      }
    } catch (error) {
      dispatch(
        lookupFailed({
          lat: here.lat,
          lon: here.lon,
          cause: error instanceof LookupRefused ? 'refused' : 'network',
        }),
      );
    }
  };

/** Looks the place up unless its address, or a failure to get it, is already known. */
export const findAddress =
  (here: LatLon): AppThunk =>
  (dispatch, getState, {addressLookup, limitLookups, i18n}) => {
    const state = getState();
    const language = i18n.language as Language;
    const settled =
      selectAddress(state, here, language) ?? selectLookupFailure(state, here);
    if (
      addressLookup &&
      state.address.cache &&
      !settled &&
      !lookupObstacle(state.settings, addressLookup)
    ) {
      limitLookups(() => dispatch(lookUp(addressLookup, here, language)));
    }
  };
