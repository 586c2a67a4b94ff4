import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LatLon} from '../../models/position';
import {
  addressAt,
  isSamePlace,
  type CachedAddress,
} from '../../services/address/addressCache';
import {allDataDeleted} from './storageSlice';

interface Failure extends LatLon {
  cause: 'network' | 'refused';
}

interface AddressState {
  /** Null until it has been read. */
  cache: CachedAddress[] | null;
  failure: Failure | null;
}

const initialState: AddressState = {cache: null, failure: null};

export const addressSlice = createSlice({
  name: 'address',
  initialState,
  reducers: {
    addressCacheChanged: (state, {payload}: PayloadAction<CachedAddress[]>) => {
      state.cache = payload;
    },
    lookupFailed: (state, {payload}: PayloadAction<Failure>) => {
      state.failure = payload;
    },
    lookupFailureForgotten: state => {
      state.failure = null;
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
  selectors: {
    selectAddress: ({cache}, here: LatLon, language: string) =>
      addressAt(cache ?? [], here, language),
    selectLookupFailure: ({failure}, here: LatLon) =>
      failure && isSamePlace(failure, here) ? failure.cause : null,
  },
});

export const {addressCacheChanged, lookupFailed, lookupFailureForgotten} =
  addressSlice.actions;
export const {selectAddress, selectLookupFailure} = addressSlice.selectors;
