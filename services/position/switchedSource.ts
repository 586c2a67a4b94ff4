import {createNanoEvents, type Unsubscribe} from 'nanoevents';
import {wrap360} from '../../geo/angles';
import {declinationDeg} from '../../geo/north';
import type {Clock} from '../system/clock';
import {createLatest, LOST_AFTER_S} from './freshness';
import {countHolds} from './holds';
import {
  fromAttitude,
  fromCoreLocation,
  type MagneticHeading,
} from './phoneHeading';
import type {PhoneSensors} from './phoneSensors';
import type {
  PositionEvents,
  PositionSource,
  Receiver,
  Release,
} from './positionSource';

interface SwitchedSource extends PositionSource {
  /** Listeners and holds carry over, and the receiver before is heard no more. */
  switchTo(receiver: Receiver): void;
  /** At the current fix, or null without one. */
  declinationDeg(): number | null;
}

/** The fixes of one receiver at a time, with the phone's compass. */
export function createSwitchedSource(
  sensors: PhoneSensors,
  clock: Clock,
): SwitchedSource {
  const events = createNanoEvents<PositionEvents>();
  const declination = createLatest<number>(clock, LOST_AFTER_S);
  let receiver: Receiver | undefined;
  let receiverSubscriptions: Unsubscribe[] = [];
  let compassSubscriptions: Unsubscribe[] = [];
  let heading: MagneticHeading | null = null;
  let held = false;
  let release: Release | undefined;

  function passHoldOn() {
    release?.();
    release = held ? receiver?.hold() : undefined;
  }

  function emitHeading() {
    if (heading) {
      const eastDeg = declination.get();
      events.emit('heading', {
        ...heading,
        trueDeg:
          eastDeg === null ? null : wrap360(heading.magneticDeg + eastDeg),
      });
    }
  }

  /** An invalid reading leaves the last one standing, marked unreliable. */
  function turnTo(reading: MagneticHeading | null) {
    heading = reading ?? (heading && {...heading, accuracy: 0});
    emitHeading();
  }

  return {
    on: (name, listener) => events.on(name, listener),
    declinationDeg: declination.get,
    hold: countHolds(isHeld => {
      held = isHeld;
      passHoldOn();
    }),
    holdHeading: countHolds(isHeld => {
      if (isHeld) {
        compassSubscriptions = [
          sensors.on('heading', raw => turnTo(fromCoreLocation(raw))),
          sensors.on('attitude', raw => turnTo(fromAttitude(raw))),
        ];
        sensors.startHeading();
      } else {
        compassSubscriptions.forEach(unsubscribe => unsubscribe());
        sensors.stopHeading();
        heading = null;
      }
    }),
    switchTo(next) {
      receiverSubscriptions.forEach(unsubscribe => unsubscribe());
      declination.set(null);
      events.emit('satellites', null);
      receiver = next;
      receiverSubscriptions = [
        next.on('fix', fix => {
          const hadNorth = declination.get() !== null;
          declination.set(declinationDeg(fix, clock.nowMs()));
          events.emit('fix', fix);
          // An iPhone at rest may send no new heading to carry true north.
          if (!hadNorth) {
            emitHeading();
          }
        }),
        next.on('satellites', sky => events.emit('satellites', sky)),
      ];
      passHoldOn();
    },
  };
}
