import {useMemo} from 'react';
import {useRuntime} from '../../context/RuntimeContext';
import {declinationDeg} from '../../geo/north';
import type {Waypoint} from '../../models/waypoint';

/** Today's declination at a waypoint, which may lie far from the user. */
export function useDeclinationAt({lat, lon}: Waypoint): number {
  const {clock} = useRuntime();
  return useMemo(
    () => declinationDeg({lat, lon, altitudeM: null}, clock.nowMs()),
    [lat, lon, clock],
  );
}
