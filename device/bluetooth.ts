import {Platform} from 'react-native';
import {createNanoEvents} from 'nanoevents';
import BleManager, {
  BleScanMode,
  BleState,
  type Peripheral,
} from 'react-native-ble-manager';
import type {
  Bluetooth,
  BluetoothEvents,
  BluetoothState,
} from '../services/receiver/bluetooth';
import {requestBluetoothAccess} from './androidPermissions';
import {visibility} from './host';

// The Nordic UART service, and the characteristic on which a receiver sends.
const UART_SERVICE = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const UART_OUTPUT = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';
// The default of 23 bytes is too slow for NMEA at 10 Hz.
const MTU_BYTES = 247;

const STATES: Partial<Record<BleState, BluetoothState>> = {
  on: 'ready',
  unauthorized: 'denied',
  unsupported: 'unsupported',
};

/** On iOS the state is unknown until the user has answered the system's question. */
const knownState = () =>
  new Promise<BleState>(resolve => {
    const settle = (state: BleState) => {
      if (state !== BleState.Unknown) {
        subscription.remove();
        resolve(state);
      }
    };
    const subscription = BleManager.onDidUpdateState(({state}) =>
      settle(state),
    );
    BleManager.checkState().then(settle);
  });

export function createBluetooth(): Bluetooth {
  const events = createNanoEvents<BluetoothEvents>();
  let started: Promise<boolean> | undefined;
  let connectedId: string | null = null;

  function reportFound({id, name, rssi, advertising}: Peripheral) {
    const {serviceUUIDs = [], localName, isConnectable} = advertising;
    const shownName = localName || name;
    // A name and this long UUID seldom fit one advertisement, so many receivers leave it out.
    const mayBeReceiver = serviceUUIDs.length
      ? serviceUUIDs.some(uuid => uuid.toLowerCase() === UART_SERVICE)
      : shownName && isConnectable;
    if (mayBeReceiver) {
      events.emit('found', {id, name: shownName || id}, rssi);
    }
  }

  function reportDropped() {
    connectedId = null;
    events.emit('dropped');
  }

  async function start() {
    try {
      await BleManager.start({showAlert: false});
    } catch {
      return false;
    }
    BleManager.onDiscoverPeripheral(reportFound);
    BleManager.onDidUpdateValueForCharacteristic(({peripheral, value}) => {
      if (peripheral === connectedId) {
        events.emit('bytes', new Uint8Array(value));
      }
    });
    BleManager.onDisconnectPeripheral(({peripheral}) => {
      if (peripheral === connectedId) {
        reportDropped();
      }
    });
    BleManager.onDidUpdateState(({state}) => {
      if (connectedId && state !== BleState.On) {
        reportDropped();
      }
    });
    return true;
  }

  async function disconnect(id: string) {
    if (id === connectedId) {
      connectedId = null;
    }
    // It rejects for a device that the library has already forgotten.
    await BleManager.disconnect(id).catch(() => {});
  }

  return {
    on: (name, listener) => events.on(name, listener),
    async open() {
      if (Platform.OS === 'android' && !(await requestBluetoothAccess())) {
        return 'denied';
      }
      // Starting again would replace the manager that holds the connection.
      started ??= start();
      return (await started)
        ? (STATES[await knownState()] ?? 'off')
        : 'unsupported';
    },
    async startScan() {
      // On Android a scan with the radio off is never answered.
      if ((await knownState()) !== BleState.On) {
        throw new Error('Bluetooth is off');
      }
      await BleManager.scan({scanMode: BleScanMode.LowLatency});
    },
    async stopScan() {
      if (await started) {
        await BleManager.stopScan();
      }
    },
    async connect(id) {
      // With the screen off no timer runs a second attempt, so Android is asked to keep trying.
      await BleManager.connect(id, {autoconnect: !visibility.isVisible()});
      try {
        await BleManager.retrieveServices(id, [UART_SERVICE]);
        // iOS agrees the size by itself and rejects. A receiver that refuses still works.
        await BleManager.requestMTU(id, MTU_BYTES).catch(() => {});
        await BleManager.startNotification(id, UART_SERVICE, UART_OUTPUT);
        connectedId = id;
      } catch (error) {
        await disconnect(id);
        throw error;
      }
    },
    disconnect,
  };
}
