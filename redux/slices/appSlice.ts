import {createSlice} from '@reduxjs/toolkit';

export const appSlice = createSlice({
  name: 'app',
  initialState: {ready: false},
  reducers: {
    appReadied: state => {
      state.ready = true;
    },
  },
  selectors: {selectAppReady: state => state.ready},
});

export const {appReadied} = appSlice.actions;
export const {selectAppReady} = appSlice.selectors;
