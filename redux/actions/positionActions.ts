import type {Fix, SatelliteStatus} from '../../models/position';
import {
  createLatest,
  LOST_AFTER_S,
  STALE_AFTER_S,
} from '../../services/position/freshness';
import {
  compassChecked,
  fixAged,
  fixReceived,
  fixSetAside,
  satellitesChanged,
  selectLastFix,
  selectSatellites,
} from '../slices/positionSlice';
import type {AppThunk} from '../store/store';
import {watchAccess} from './accessActions';
import {followChosenReceiver} from './receiverActions';

/** Many receivers list their satellites only every five seconds. */
const SKY_LIFETIME_S = 12;
const AGEING_INTERVAL_MS = 1000;

const feedStore =
  (): AppThunk =>
  (dispatch, getState, {position, clock, visibility}) => {
    const lastFix = createLatest<Fix>(clock, LOST_AFTER_S);
    const lastSky = createLatest<SatelliteStatus[]>(clock, SKY_LIFETIME_S);
    let rest: (() => void) | null = null;

    function refresh(waking = false) {
      if (
        selectLastFix(getState()) &&
        (waking || lastFix.ageS() >= STALE_AFTER_S)
      ) {
        dispatch(fixAged(lastFix.ageS()));
      }
      const sky = lastSky.get();
      if (sky !== selectSatellites(getState())) {
        dispatch(satellitesChanged(sky));
      }
    }

    function wake() {
      refresh(true);
      const timer = setInterval(() => refresh(), AGEING_INTERVAL_MS);
      const release = position.hold();
      return () => {
        clearInterval(timer);
        release();
        dispatch(fixSetAside());
      };
    }

    function follow(visible: boolean) {
      if (visible) {
        rest ??= wake();
      } else {
        rest?.();
        rest = null;
      }
    }

    position.on('fix', fix => {
      lastFix.set(fix);
      dispatch(fixReceived({fix, declinationDeg: position.declinationDeg()}));
      refresh();
    });
    position.on('satellites', sky => {
      lastSky.set(sky);
      refresh();
    });
    visibility.onChange(follow);
    follow(visibility.isVisible());
  };

/** Call once the settings are loaded. */
export const startPosition =
  (): AppThunk =>
  (dispatch, _getState, {sensors}) => {
    dispatch(feedStore());
    dispatch(followChosenReceiver());
    dispatch(watchAccess());
    sensors.hasCompass().then(has => dispatch(compassChecked(has)));
  };
