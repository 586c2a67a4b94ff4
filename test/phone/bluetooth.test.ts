import {NativeModules} from 'react-native';
import {waitFor} from '@testing-library/react-native';
import {createBluetooth} from '../../device/bluetooth';
import {setAppState} from './support/nativeModules';

const radio = NativeModules.BleManager;
const UART = '6E400001-B5A3-F393-E0A9-E50E24DCCA9E';
const failOnce = method =>
  method.mockImplementationOnce((...args) => args.at(-1)('Refused'));

let bluetooth;
const heard = {found: jest.fn(), bytes: jest.fn(), dropped: jest.fn()};
let subscriptions;

beforeEach(() => {
  jest.clearAllMocks();
  bluetooth = createBluetooth();
  subscriptions = Object.entries(heard).map(entry => bluetooth.on(...entry));
});

afterEach(() => subscriptions.forEach(unsubscribe => unsubscribe()));

test('the radio is started by the first open, and only by that', async () => {
  await bluetooth.stopScan();
  expect(radio.stopScan).not.toHaveBeenCalled();
  expect(radio.start).not.toHaveBeenCalled();
  await Promise.all([bluetooth.open(), bluetooth.open()]);
  expect(radio.start).toHaveBeenCalledTimes(1);
});

test.each([
  ['on', 'ready'],
  ['off', 'off'],
  ['unauthorized', 'denied'],
  ['unsupported', 'unsupported'],
])("open waits out iOS's question, and reads %s as %s", async (state, read) => {
  radio.checkState.mockImplementationOnce(reply => reply('unknown'));
  const opening = bluetooth.open();
  await waitFor(() => expect(radio.checkState).toHaveBeenCalled());
  radio.onDidUpdateState.emit({state});
  expect(await opening).toBe(read);
});

test('a scan lists what may be a receiver', async () => {
  await bluetooth.open();
  for (const [id, name, advertising] of [
    ['rover', 'Old name', {serviceUUIDs: [UART], localName: 'Rover'}],
    ['nameless', null, {serviceUUIDs: [UART]}],
    ['bridge', 'Bridge', {serviceUUIDs: [], isConnectable: true}],
    ['watch', 'Watch', {serviceUUIDs: ['180d'], isConnectable: true}],
    ['beacon', 'Beacon', {isConnectable: false}],
    ['phone', null, {isConnectable: true}],
  ]) {
    radio.onDiscoverPeripheral.emit({id, name, advertising, rssi: -60});
  }
  expect(heard.found.mock.calls.map(([{name}]) => name)).toEqual([
    'Rover',
    'nameless',
    'Bridge',
  ]);
});

test('a scan with the radio off fails instead of hanging', async () => {
  await bluetooth.open();
  radio.checkState.mockImplementationOnce(reply => reply('off'));
  await expect(bluetooth.startScan()).rejects.toThrow('Bluetooth is off');
});

test('bytes flow even if the larger packet size is refused', async () => {
  await bluetooth.open();
  failOnce(radio.requestMTU);
  await bluetooth.connect('rover');
  radio.onDidUpdateValueForCharacteristic.emit({
    peripheral: 'rover',
    value: [36, 71],
  });
  expect(heard.bytes).toHaveBeenCalledWith(Uint8Array.of(36, 71));
});

test('a device without the serial service is let go', async () => {
  await bluetooth.open();
  failOnce(radio.startNotification);
  await expect(bluetooth.connect('lamp')).rejects.toBe('Refused');
  expect(radio.disconnect.mock.lastCall[0]).toBe('lamp');
});

test('a lost link is reported once, and one that was closed is not', async () => {
  await bluetooth.open();
  await bluetooth.connect('rover');
  await bluetooth.disconnect('rover');
  radio.onDisconnectPeripheral.emit({peripheral: 'rover'});
  expect(heard.dropped).not.toHaveBeenCalled();

  await bluetooth.connect('rover');
  radio.onDidUpdateState.emit({state: 'off'});
  radio.onDisconnectPeripheral.emit({peripheral: 'rover'});
  expect(heard.dropped).toHaveBeenCalledTimes(1);
});

test('a hidden app leaves it to the system to keep trying', async () => {
  await bluetooth.open();
  await bluetooth.connect('rover');
  setAppState('background');
  await bluetooth.connect('rover');
  expect(radio.connect.mock.calls.map(([, options]) => options)).toEqual([
    {autoconnect: false},
    {autoconnect: true},
  ]);
});
