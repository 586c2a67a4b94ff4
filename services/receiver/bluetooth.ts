import type {Unsubscribe} from 'nanoevents';
import type {ReceiverIdentity} from '../../models/receiver';

export type BluetoothState = 'ready' | 'off' | 'denied' | 'unsupported';

export interface BluetoothEvents {
  found(receiver: ReceiverIdentity, rssiDbm: number): void;
  /** A piece of the receiver's output, cut anywhere. */
  bytes(bytes: Uint8Array): void;
  dropped(): void;
}

/** A serial link over Bluetooth LE. Nothing touches the radio before `open`. */
export interface Bluetooth {
  on<Name extends keyof BluetoothEvents>(
    name: Name,
    listener: BluetoothEvents[Name],
  ): Unsubscribe;
  /** Asks for permission if need be. Safe to call again. */
  open(): Promise<BluetoothState>;
  startScan(): Promise<void>;
  stopScan(): Promise<void>;
  /** Resolves once the receiver's output is subscribed to. */
  connect(id: string): Promise<void>;
  disconnect(id: string): Promise<void>;
}
