import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  DATABASE_NAME,
  type KeyValueStore,
} from '../../services/storage/keyValueStore';
import {switches} from '../world/switches';

const database = createAsyncStorage(DATABASE_NAME);

function databaseUnless(fault: 'failReads' | 'failWrites') {
  if (switches.get()[fault]) {
    throw new Error('disk I/O error');
  }
  return database;
}

/** The real library on IndexedDB, with faults that the panel can switch on. */
export const keyValueStore: KeyValueStore = {
  getAllKeys: async () => databaseUnless('failReads').getAllKeys(),
  getMany: async keys => databaseUnless('failReads').getMany(keys),
  setMany: async entries => databaseUnless('failWrites').setMany(entries),
  removeMany: async keys => databaseUnless('failWrites').removeMany(keys),
};
