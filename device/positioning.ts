import {createNanoEvents} from 'nanoevents';
import type {
  PhoneSensorEvents,
  PhoneSensors,
} from '../services/position/phoneSensors';
import type {BackgroundRecording} from '../services/recording/backgroundRecording';
import Positioning from './specs/NativePositioning';

export function createSensors(): PhoneSensors {
  const events = createNanoEvents<PhoneSensorEvents>();
  Positioning.onLocation(location => events.emit('location', location));
  Positioning.onSignals(signals => events.emit('signals', signals));
  Positioning.onNmea(sentence => events.emit('nmea', sentence));
  Positioning.onHeading(heading => events.emit('heading', heading));
  Positioning.onAttitude(attitude => events.emit('attitude', attitude));
  Positioning.onAccessChange(() => events.emit('accessChange'));
  Positioning.watchAccess();

  return {
    on: (name, listener) => events.on(name, listener),
    startLocation: () => Positioning.startLocation(),
    stopLocation: () => Positioning.stopLocation(),
    startHeading: () => Positioning.startHeading(),
    stopHeading: () => Positioning.stopHeading(),
    hasCompass: () => Positioning.hasCompass(),
    isLocationEnabled: () => Positioning.isLocationEnabled(),
  };
}

export const backgroundRecording: BackgroundRecording = {
  begin: ({channelName, title, text}) =>
    Positioning.beginBackground(channelName, title, text),
  end: () => Positioning.endBackground(),
};
