import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {inGroups} from '../system/groups';

export const DATABASE_NAME = 'northing';

/** Android writes a value of 2 MB, but cannot read it back. */
export const MAX_VALUE_BYTES = 512 * 1024;
/** A call's keys go into one SQL statement, and older Android allows 999. */
const MAX_KEYS_PER_CALL = 500;

/** Each batch call is atomic. */
export type KeyValueStore = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

export async function removeInOrder(store: KeyValueStore, keys: string[]) {
  for (const group of inGroups(keys, MAX_KEYS_PER_CALL)) {
    await store.removeMany(group);
  }
}
