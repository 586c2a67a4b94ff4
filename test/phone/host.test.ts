import {NativeModules} from 'react-native';
import Config from 'react-native-config';
import {createDeviceServices} from '../../device/services';
import {setAppState} from './support/nativeModules';

const {visibility, keepAwake} = createDeviceServices();

test('an app under a system question is still visible', () => {
  const listener = jest.fn();
  visibility.onChange(listener);
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    setAppState,
  );
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the screen is kept awake again on coming back', () => {
  keepAwake.setAwake(true);
  ['background', 'active'].forEach(setAppState);
  expect(NativeModules.ReactNativeKCKeepAwake.activate).toHaveBeenCalledTimes(
    2,
  );
});

test.each([
  [undefined, false],
  [' ', false],
  ['abc', true],
])('with the map key %j, the provider is used: %s', (key, used) => {
  Config.MAP_API_KEY = key;
  const {tileSource, addressLookup} = createDeviceServices();
  expect([tileSource, addressLookup].map(Boolean)).toEqual([used, used]);
});
