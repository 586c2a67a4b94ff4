import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {OwnMap} from '../../models/map';
import {allDataDeleted} from './storageSlice';

interface OwnMapState {
  status: 'unread' | 'unreadable' | 'read';
  maps: OwnMap[];
}

const initialState: OwnMapState = {status: 'unread', maps: []};

export const ownMapSlice = createSlice({
  name: 'ownMaps',
  initialState,
  reducers: {
    ownMapsChanged: (
      _state,
      {payload}: PayloadAction<OwnMap[]>,
    ): OwnMapState => ({
      status: 'read',
      maps: payload,
    }),
    ownMapsUnreadable: state => {
      state.status = 'unreadable';
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
  selectors: {
    selectOwnMapStatus: state => state.status,
    selectOwnMaps: state => state.maps,
    selectShownOwnMaps: createSelector(
      [(state: OwnMapState) => state.maps],
      maps => maps.filter(({shown}) => shown),
    ),
  },
});

export const {ownMapsChanged, ownMapsUnreadable} = ownMapSlice.actions;
export const {selectOwnMapStatus, selectOwnMaps, selectShownOwnMaps} =
  ownMapSlice.selectors;
