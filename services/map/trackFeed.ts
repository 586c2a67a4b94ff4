import throttle from 'lodash.throttle';
import type {LinePoint, LineRole} from '../../models/mapMessages';
import type {TrackPoint} from '../../models/track';
import type {Runtime} from '../runtime';
import {createPacer} from '../system/pacer';
import type {SendToPage} from './mapLink';

/** The page redraws, and may frame the line anew, for each message. */
const POINTS_PER_MESSAGE = 10_000;

export interface TrackLine {
  trackId: string;
  role: LineRole;
  /** Draws only the first so many. */
  pointCount?: number;
}

export const lineIdOf = ({trackId, role}: TrackLine) => `${role} ${trackId}`;

const toLinePoint = ({lat, lon, segment}: TrackPoint): LinePoint => [
  lat,
  lon,
  segment,
];

/** Sends a track's stored points to a page, and then each new one of a recording. */
export function feedTrack(
  {trackStore, recorder}: Pick<Runtime, 'trackStore' | 'recorder'>,
  send: SendToPage,
  {trackId, role, pointCount = Infinity}: TrackLine,
  intervalS: number,
) {
  const lineId = lineIdOf({trackId, role});
  let stopped = false;
  let storedSent = false;
  const recorded: TrackPoint[] = [];

  function extend(points: TrackPoint[]) {
    if (!stopped && points.length > 0) {
      send({type: 'setTrack', lineId, role, added: points.map(toLinePoint)});
    }
  }

  const sendRecorded = () => storedSent && extend(recorded.splice(0));
  // Fixes that come in a batch give a burst of points.
  const sendRecordedSoon = throttle(sendRecorded, intervalS * 1000);
  const stopListening = recorder.on('point', (recordedId, point) => {
    if (role === 'recording' && recordedId === trackId) {
      recorded.push(point);
      sendRecordedSoon();
    }
  });

  async function sendStored() {
    const pace = createPacer();
    const read: TrackPoint[] = [];
    let remaining = pointCount;
    try {
      for await (const points of trackStore.readPoints(trackId)) {
        read.push(...points.slice(0, remaining));
        remaining -= points.length;
        if (stopped || remaining <= 0) {
          break;
        }
        if (read.length >= POINTS_PER_MESSAGE) {
          extend(read.splice(0));
        }
        await pace();
      }
    } finally {
      extend(read);
    }
    storedSent = true;
    sendRecorded();
  }

  return {
    /** Rejects if the stored points cannot be read. */
    caughtUp: sendStored(),
    remove() {
      stopped = true;
      stopListening();
      sendRecordedSoon.cancel();
      send({type: 'removeTrack', lineId});
    },
  };
}
