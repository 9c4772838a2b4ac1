import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../service/keyValueStorage';
import {runWrite} from './runWrite';

/** Reads and deletions bind one SQLite variable per key, and older versions allow 999. */
const MAX_KEYS_PER_QUERY = 999;

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({length: Math.ceil(keys.length / MAX_KEYS_PER_QUERY)}, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );
}

export function createKeyValueStorage(): KeyValueStorage {
  // The package's default export is the legacy store, which holds only 6 MB on Android.
  const database = createAsyncStorage('fovea');

  return {
    getAllKeys: () => database.getAllKeys(),

    async getMany(keys) {
      const values: (string | null)[] = [];
      for (const batch of splitIntoBatches(keys)) {
        const entries = await database.getMany(batch);
        values.push(...batch.map(key => entries[key] ?? null));
      }
      return values;
    },

    setMany: entries => runWrite(() => database.setMany(entries)),

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
  };
}
