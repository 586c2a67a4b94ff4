import {NativeModules} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {allowLocation, reportLocation, showApp} from './support/app';
import {setAppState} from './support/nativeModules';

const {Positioning} = NativeModules;

test('from a first launch, a fix from the native module reaches the Dashboard', async () => {
  await showApp();
  expect(Positioning.startLocation).not.toHaveBeenCalled();

  await allowLocation();
  await reportLocation();
  expect(await screen.findAllByText(/48\.249479°\sN/)).not.toEqual([]);
  expect(Positioning.startHeading).not.toHaveBeenCalled();
  expect(NativeModules.BleManager.start).not.toHaveBeenCalled();

  Positioning.isLocationEnabled.mockResolvedValue(false);
  await act(async () => Positioning.onAccessChange.emit());
  expect(await screen.findAllByText(/Location.*off/)).not.toEqual([]);

  expect(Positioning.stopLocation).not.toHaveBeenCalled();
  await act(async () => setAppState('background'));
  expect(Positioning.stopLocation).toHaveBeenCalled();
});
