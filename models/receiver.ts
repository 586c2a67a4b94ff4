/** An external Bluetooth receiver. */
export interface ReceiverIdentity {
  id: string;
  name: string;
}
