import {createStore, delMany, getMany, keys, setMany} from 'idb-keyval';
import {StorageFullError} from '../../src/domain/errors';
import type {KeyValueStorage} from '../../src/service/keyValueStorage';

export const recordStore = createStore('fovea-records', 'records');

export const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(recordStore),
  getMany: async recordKeys =>
    (await getMany<string | undefined>(recordKeys, recordStore)).map(value => value ?? null),
  setMany: entries =>
    setMany(Object.entries(entries), recordStore).catch((error: Error) => {
      throw error.name === 'QuotaExceededError' ? new StorageFullError({cause: error}) : error;
    }),
  removeMany: recordKeys => delMany(recordKeys, recordStore),
};
