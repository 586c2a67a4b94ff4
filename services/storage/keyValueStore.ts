import type {AsyncStorage} from '@react-native-async-storage/async-storage';

export const DATABASE_NAME = 'northing';

/** Each batch call is atomic. */
export type KeyValueStore = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;
