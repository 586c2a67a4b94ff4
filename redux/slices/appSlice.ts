import {createSlice} from '@reduxjs/toolkit';

export const appSlice = createSlice({
  name: 'app',
  initialState: {ready: false, wakeHolds: 0},
  reducers: {
    appReadied: state => {
      state.ready = true;
    },
    wakeHeld: state => {
      state.wakeHolds++;
    },
    wakeReleased: state => {
      state.wakeHolds--;
    },
  },
  selectors: {
    selectAppReady: state => state.ready,
    selectWakeHeld: state => state.wakeHolds > 0,
  },
});

export const {appReadied, wakeHeld, wakeReleased} = appSlice.actions;
export const {selectAppReady, selectWakeHeld} = appSlice.selectors;
