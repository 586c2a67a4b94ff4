import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ArrowReference} from '../../geo/guidance/leg';
import type {FollowProgress} from '../../models/guidance';

interface GuidanceState {
  arrowReference: ArrowReference;
  /** Null unless a track is being followed with a current fix. */
  followProgress: FollowProgress | null;
}

const initialState: GuidanceState = {
  arrowReference: 'compass',
  followProgress: null,
};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    arrowReferenceChanged: (
      state,
      {payload}: PayloadAction<ArrowReference>,
    ) => {
      state.arrowReference = payload;
    },
    followProgressed: (
      state,
      {payload}: PayloadAction<FollowProgress | null>,
    ) => {
      state.followProgress = payload;
    },
  },
  selectors: {selectFollowProgress: state => state.followProgress},
});

export const {arrowReferenceChanged, followProgressed} = guidanceSlice.actions;
export const {selectFollowProgress} = guidanceSlice.selectors;
