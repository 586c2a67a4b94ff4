import {createNanoEvents} from 'nanoevents';
import {isoTime} from '../../formats/values';
import {
  createFixTracker,
  isGoodEnoughToTrack,
} from '../../geo/track/fixTracker';
import type {Track, TrackPoint} from '../../models/track';
import type {PositionSource} from '../position/positionSource';
import type {TrackStore} from '../storage/trackStore';
import type {Clock} from '../system/clock';

interface RecorderEvents {
  /** The first good fix after a start or a pause has set the stopwatch going. */
  started(): void;
  point(trackId: string, point: TrackPoint): void;
}

interface Recording {
  track: Track;
  lastPoint: TrackPoint | null;
}

export const finished = ({track, lastPoint}: Recording): Track => ({
  ...track,
  state: 'done',
  endedAt: isoTime(lastPoint?.timeMs),
});

/** The stopwatch runs on from the last point by the phone's clock, signal or not. */
export const stopwatchS = (
  {elapsedS}: Track,
  countedAtMs: number | null,
  nowMs: number,
) => elapsedS + Math.max(0, nowMs - (countedAtMs ?? nowMs)) / 1000;

/**
 * Adds fixes to the one open track, writing each point as it comes. It uses no
 * timer, since Android stops them with the screen.
 */
export function createRecorder(
  position: PositionSource,
  trackStore: TrackStore,
  clock: Clock,
) {
  const events = createNanoEvents<RecorderEvents>();
  let open: Recording | null = null;
  let countedAtMs: number | null = null;
  let listening: {endSegment(): void; stop(): void} | null = null;

  function listenFor(recording: Recording, intervalS: () => number) {
    /** The time of the fix being added. The points that it confirms are older. */
    let addingMs: number | null = null;
    const tracker = createFixTracker({
      intervalS,
      totals: recording.track,
      // If the last point could not be read, the count is above any segment so far.
      segment: recording.lastPoint
        ? recording.lastPoint.segment + 1
        : recording.track.pointCount,
      onPoint(point) {
        const {track} = recording;
        recording.lastPoint = point;
        recording.track = {
          ...track,
          ...tracker.totals(),
          startedAt: track.pointCount ? track.startedAt : isoTime(point.timeMs),
          pointCount: track.pointCount + 1,
        };
        const heldMs = addingMs && point.timeMs ? addingMs - point.timeMs : 0;
        countedAtMs = clock.nowMs() - heldMs;
        trackStore.append(recording.track, point);
        events.emit('point', track.id, point);
      },
    });
    const unsubscribe = position.on('fix', fix => {
      if (countedAtMs === null && isGoodEnoughToTrack(fix)) {
        countedAtMs = clock.nowMs();
        events.emit('started');
      }
      addingMs = Date.parse(fix.time);
      tracker.add(fix);
      addingMs = null;
    });
    const release = position.hold();

    return {
      endSegment: tracker.endSegment,
      stop() {
        const shownS = stopwatchS(recording.track, countedAtMs, clock.nowMs());
        unsubscribe();
        release();
        // A discarded track must not be written again.
        if (recording !== open) {
          return;
        }
        tracker.endSegment();
        recording.track = {
          ...recording.track,
          elapsedS: Math.max(recording.track.elapsedS, shownS),
        };
        trackStore.save(recording.track);
      },
    };
  }

  function stopListening() {
    const stopping = listening;
    listening = null;
    stopping?.stop();
    countedAtMs = null;
  }

  return {
    on: events.on.bind(events),
    track: () => open?.track ?? null,
    /** When the track's elapsed time was last right. Null while it is not running. */
    countedAtMs: () => countedAtMs,
    open(track: Track, lastPoint: TrackPoint | null) {
      open = {track, lastPoint};
    },
    /** Each spell of listening is a new segment. */
    listen(intervalS: () => number) {
      listening ??= open && listenFor(open, intervalS);
    },
    stopListening,
    endSegment: () => listening?.endSegment(),
    /** Gives the changed track, for the caller to save. */
    amend: (changes: Partial<Track>) =>
      open && (open.track = {...open.track, ...changes}),
    /** Gives the finished track, for the caller to save. */
    finish() {
      stopListening();
      const track = open && finished(open);
      open = null;
      return track;
    },
    discard() {
      open = null;
      stopListening();
    },
  };
}
