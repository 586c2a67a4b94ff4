import {createNanoEvents} from 'nanoevents';
import {geoidHeightM} from '../../geo/heights';
import type {RawLocation} from '../../services/position/phoneSensors';
import type {Epoch} from './antenna';
import {observable} from './observable';
import {onTick, TICK_MS} from './time';
import {changeWalker, currentWalker} from './walker';

export interface ReplayedEpoch extends Epoch {
  /** Since the one before. */
  afterMs: number;
}

const events = createNanoEvents<{epoch(epoch: Epoch): void}>();

/** While a file plays, it takes the place of the scenario. */
export const replay = observable({playing: false, fileName: '', fixCount: 0});

export const onReplayedEpoch = (listener: (epoch: Epoch) => void) =>
  events.on('epoch', listener);

let stopTicking = () => {};

export function stopReplay() {
  stopTicking();
  replay.set({playing: false});
}

/** So that the user is left where the file ends. */
function follow({lat, lon, ellipsoidalHeightM, courseDeg}: RawLocation) {
  const {altitudeM, headingDeg} = currentWalker();
  changeWalker({
    lat,
    lon,
    altitudeM:
      ellipsoidalHeightM === null
        ? altitudeM
        : ellipsoidalHeightM - (geoidHeightM({lat, lon}) ?? 0),
    headingDeg: courseDeg ?? headingDeg,
    goal: null,
  });
}

export function startReplay(fileName: string, epochs: Iterator<ReplayedEpoch>) {
  stopReplay();
  let next = epochs.next();
  let waitedMs = 0;
  replay.set({playing: true, fileName, fixCount: 0});
  stopTicking = onTick(() => {
    waitedMs += TICK_MS;
    for (; !next.done && next.value.afterMs <= waitedMs; next = epochs.next()) {
      waitedMs -= next.value.afterMs;
      events.emit('epoch', next.value);
      if (next.value.location) {
        follow(next.value.location);
        replay.set({fixCount: replay.get().fixCount + 1});
      }
    }
    if (next.done) {
      stopReplay();
    }
  });
}
