import {Platform} from 'react-native';
import * as system from 'react-native-permissions';
import {
  androidPermissions,
  requestBluetoothAccess,
} from '../../device/androidPermissions';
import {iosPermissions} from '../../device/iosPermissions';

// The library's own mock has both platforms' permissions, where the library has one's.
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const {ANDROID, IOS} = system.PERMISSIONS;

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  const setApiLevel = level =>
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);

  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ])('precise %s with approximate %s is %s', async (fine, coarse, expected) => {
    const statuses = {
      [ANDROID.ACCESS_FINE_LOCATION]: fine,
      [ANDROID.ACCESS_COARSE_LOCATION]: coarse,
    };
    system.requestMultiple.mockResolvedValueOnce(statuses);
    system.checkMultiple.mockResolvedValueOnce(statuses);
    expect(await androidPermissions.requestLocation()).toBe(expected);
    expect(await androidPermissions.checkLocation()).toBe(expected);
    expect(system.requestMultiple).toHaveBeenCalledWith(Object.keys(statuses));
  });

  test.each([
    [28, ANDROID.ACCESS_FINE_LOCATION],
    [29, ANDROID.ACCESS_BACKGROUND_LOCATION],
  ])('background location at API %i needs %s', async (level, permission) => {
    setApiLevel(level);
    await androidPermissions.checkBackgroundLocation();
    expect(system.check).toHaveBeenCalledWith(permission);
  });

  test('refusing notifications does not refuse background location', async () => {
    system.requestNotifications.mockResolvedValueOnce({status: 'blocked'});
    expect(await androidPermissions.requestBackgroundLocation()).toBe(true);
  });

  test("notifications are settled before the recording's service may start", async () => {
    system.requestNotifications.mockImplementationOnce(async () =>
      expect(system.request).not.toHaveBeenCalled(),
    );
    system.request.mockResolvedValueOnce('denied');
    expect(await androidPermissions.requestBackgroundLocation()).toBe(false);
    expect(system.requestNotifications).toHaveBeenCalled();
  });

  test.each([
    [30, [ANDROID.ACCESS_FINE_LOCATION]],
    [31, [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]],
  ])('Bluetooth at API %i needs %j', async (level, permissions) => {
    setApiLevel(level);
    expect(await requestBluetoothAccess()).toBe(true);
    expect(system.requestMultiple).toHaveBeenCalledWith(permissions);
  });
});

describe('on iOS', () => {
  const allow = (status, accuracy) => {
    system.check.mockResolvedValue(status);
    system.checkLocationAccuracy.mockResolvedValue(accuracy);
  };

  test.each([
    ['granted', 'full', 'granted'],
    ['granted', 'reduced', 'approximate'],
    ['denied', null, 'denied'],
    ['blocked', null, 'blocked'],
    ['unavailable', null, 'blocked'],
  ])('%s with accuracy %s is %s', async (status, accuracy, expected) => {
    allow(status, accuracy);
    expect(await iosPermissions.checkLocation()).toBe(expected);
  });

  test('an answer of approximate is not followed by a second question', async () => {
    allow('denied', null);
    system.request.mockImplementationOnce(() => allow('granted', 'reduced'));
    expect(await iosPermissions.requestLocation()).toBe('approximate');
    expect(system.request).toHaveBeenCalledWith(IOS.LOCATION_WHEN_IN_USE);
    expect(system.requestLocationAccuracy).not.toHaveBeenCalled();
  });

  test('asking again asks for precision, which iOS may decline to do', async () => {
    allow('granted', 'reduced');
    system.requestLocationAccuracy.mockRejectedValueOnce(new Error('Declined'));
    expect(await iosPermissions.requestLocation()).toBe('approximate');
    system.requestLocationAccuracy.mockImplementationOnce(async () =>
      allow('granted', 'full'),
    );
    expect(await iosPermissions.requestLocation()).toBe('granted');
  });
});
