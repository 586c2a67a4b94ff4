import {NativeModules} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {
  finishRecording,
  startRecording,
} from '../../redux/actions/recordingActions';
import {selectTrackById} from '../../redux/slices/trackSlice';
import {allowLocation, reportLocation, showApp} from './support/app';
import {setAppState} from './support/nativeModules';

const {Positioning} = NativeModules;

test('a recording goes on with no screens and no timers, as on a locked Android phone', async () => {
  const {store} = await showApp();
  await allowLocation();
  await act(() => store.dispatch(startRecording()));
  expect(Positioning.beginBackground).toHaveBeenCalledTimes(1);

  screen.unmount();
  setAppState('background');
  for (let step = 0; step < 10; step++) {
    jest.setSystemTime(Date.now() + 2000);
    await reportLocation({lat: 48.249479 + step * 0.000025});
  }
  expect(Positioning.stopLocation).not.toHaveBeenCalled();

  const id = await store.dispatch(finishRecording());
  expect(selectTrackById(store.getState(), id).pointCount).toBe(10);
  expect(Positioning.endBackground).toHaveBeenCalled();
  expect(Positioning.stopLocation).toHaveBeenCalled();
});
