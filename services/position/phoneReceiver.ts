import {createNanoEvents} from 'nanoevents';
import {NO_STATUS} from '../../models/position';
import type {Clock} from '../system/clock';
import type {LocationPermission} from '../system/permissions';
import {createAltitudeQueue} from './altitudeQueue';
import {countHolds} from './holds';
import {toFix} from './phoneFix';
import type {PhoneSensors} from './phoneSensors';
import {toSatellites} from './phoneSky';
import type {Receiver, ReceiverEvents} from './positionSource';

export interface PhoneReceiver extends Receiver {
  /** The chip is never started without the user's leave. */
  setPermission(permission: LocationPermission): void;
}

export function createPhoneReceiver(
  sensors: PhoneSensors,
  clock: Clock,
): PhoneReceiver {
  const events = createNanoEvents<ReceiverEvents>();
  const passOn = createAltitudeQueue(fix => events.emit('fix', fix));
  let permission: LocationPermission = 'denied';
  let held = false;
  let stop: (() => void) | null = null;

  function start() {
    const subscriptions = [
      sensors.on('location', raw => {
        const fix = toFix(raw, NO_STATUS, clock.nowMs());
        if (fix) {
          passOn(fix);
        }
      }),
      sensors.on('signals', signals =>
        events.emit('satellites', toSatellites(signals)),
      ),
    ];
    sensors.startLocation();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      sensors.stopLocation();
    };
  }

  function restart() {
    stop?.();
    const allowed = permission === 'granted' || permission === 'approximate';
    stop = held && allowed ? start() : null;
  }

  return {
    on: (name, listener) => events.on(name, listener),
    hold: countHolds(isHeld => {
      held = isHeld;
      restart();
    }),
    setPermission(given) {
      // Android gives its status feeds only to a request made with precise location.
      if (given !== permission) {
        permission = given;
        restart();
      }
    },
  };
}
