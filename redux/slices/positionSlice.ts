import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {
  Fix,
  LocationAccess,
  SatelliteStatus,
  SignalState,
} from '../../models/position';
import {LOST_AFTER_S, STALE_AFTER_S} from '../../services/position/freshness';

const SEARCHING_ABOVE_M = 100;
const COURSE_ABOVE_MPS = 0.5;

interface PositionState {
  /** Null until it has been checked. */
  access: LocationAccess | null;
  backgroundAccess: boolean;
  hasCompass: boolean;
  fix: Fix | null;
  /** Null while the fix is fresh. */
  staleAgeS: number | null;
  /** East is positive. */
  declinationDeg: number | null;
  /** Null without a live status feed. */
  satellites: SatelliteStatus[] | null;
}

const initialState: PositionState = {
  access: null,
  backgroundAccess: false,
  hasCompass: true,
  fix: null,
  staleAgeS: null,
  declinationDeg: null,
  satellites: null,
};

const isStale = (state: PositionState) => state.staleAgeS !== null;
const isLost = (state: PositionState) => (state.staleAgeS ?? 0) >= LOST_AFTER_S;

const currentFix = createSelector(
  [(state: PositionState) => state.fix, isStale, isLost],
  (fix, stale, lost): Fix | null => {
    if (!fix || lost) {
      return null;
    }
    const speedMps = stale ? null : fix.speedMps;
    return {
      ...fix,
      speedMps,
      courseDeg: (speedMps ?? 0) > COURSE_ABOVE_MPS ? fix.courseDeg : null,
    };
  },
);

function signalStateOf(fix: Fix | null): SignalState {
  if (!fix) {
    return 'noFix';
  }
  if (fix.hAccM === null) {
    return fix.dimension ?? '2D';
  }
  if (fix.hAccM > SEARCHING_ABOVE_M) {
    return 'searching';
  }
  return fix.vAccM === null ? '2D' : '3D';
}

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    accessChanged: (state, {payload}: PayloadAction<LocationAccess>) => {
      state.access = payload;
    },
    backgroundAccessChanged: (state, {payload}: PayloadAction<boolean>) => {
      state.backgroundAccess = payload;
    },
    compassChecked: (state, {payload}: PayloadAction<boolean>) => {
      state.hasCompass = payload;
    },
    sourceSwitched: state => {
      state.fix = null;
      state.staleAgeS = null;
      state.satellites = null;
    },
    fixReceived: (
      state,
      {payload}: PayloadAction<{fix: Fix; declinationDeg: number | null}>,
    ) => ({
      ...state,
      ...payload,
      staleAgeS: null,
    }),
    fixAged: (state, {payload: ageS}: PayloadAction<number>) => {
      state.staleAgeS = ageS >= STALE_AFTER_S ? Math.floor(ageS) : null;
    },
    satellitesChanged: (
      state,
      {payload}: PayloadAction<SatelliteStatus[] | null>,
    ) => {
      state.satellites = payload;
    },
  },
  selectors: {
    selectLocationAccess: state => state.access,
    selectBackgroundAccess: state => state.backgroundAccess,
    selectHasCompass: state => state.hasCompass,
    /** The only fix to save or steer by. */
    selectCurrentFix: currentFix,
    /** However old, for showing greyed and labelled. */
    selectLastFix: state => state.fix,
    selectStaleAgeS: state => state.staleAgeS,
    selectSignalState: state => signalStateOf(currentFix(state)),
    selectDeclinationDeg: state =>
      currentFix(state) ? state.declinationDeg : null,
    selectSatellites: state => state.satellites,
  },
});

export const {
  accessChanged,
  backgroundAccessChanged,
  compassChecked,
  sourceSwitched,
  fixReceived,
  fixAged,
  satellitesChanged,
} = positionSlice.actions;
export const {
  selectLocationAccess,
  selectBackgroundAccess,
  selectHasCompass,
  selectCurrentFix,
  selectLastFix,
  selectStaleAgeS,
  selectSignalState,
  selectDeclinationDeg,
  selectSatellites,
} = positionSlice.selectors;
