import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_SETTINGS, type Settings} from '../../models/settings';

const merge = (state: Settings, action: PayloadAction<Partial<Settings>>) => ({
  ...state,
  ...action.payload,
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    /** Storage persists these. */
    settingsChanged: merge,
    /** These come from storage, and are not written back. */
    settingsLoaded: merge,
  },
});

export const {settingsChanged, settingsLoaded} = settingsSlice.actions;
