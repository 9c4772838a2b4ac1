import {createStore, delMany, getMany, keys, setMany} from 'idb-keyval';
import type {KeyValueStorage} from '../../src/service/keyValueStorage';

export const recordStore = createStore('fovea-records', 'records');

export const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(recordStore),
  getMany: async recordKeys =>
    (await getMany<string | undefined>(recordKeys, recordStore)).map(value => value ?? null),
  setMany: entries => setMany(Object.entries(entries), recordStore),
  removeMany: recordKeys => delMany(recordKeys, recordStore),
};
