import type {KeyValueStorage} from '../../src/service/keyValueStorage';
import {createNativeError} from './support/createFakeFileSystem';
import {installFakePhone} from './support/installFakePhone';

const MANY_KEYS = Array.from({length: 2500}, (_, index) => `key${index}`);
const MANY_ENTRIES = Object.fromEntries(MANY_KEYS.map(key => [key, key]));

function setUp() {
  const database = installFakePhone('android').modules.RNAsyncStorage;
  const storage: KeyValueStorage =
    require('../../src/native/createKeyValueStorage').createKeyValueStorage();
  return {storage, database};
}

test('returns values in the order of the keys, with null for a missing key', async () => {
  const {storage} = setUp();
  await storage.setMany({a: '1', b: ''});
  expect(await storage.getMany(['b', 'missing', 'a'])).toEqual(['', null, '1']);
});

test('reads more keys than one query can bind', async () => {
  const {storage} = setUp();
  await storage.setMany(MANY_ENTRIES);
  expect(await storage.getMany(MANY_KEYS)).toEqual(MANY_KEYS);
});

test('removes more keys than one query can bind', async () => {
  const {storage} = setUp();
  await storage.setMany({...MANY_ENTRIES, kept: '1'});
  await storage.removeMany(MANY_KEYS);
  expect(await storage.getAllKeys()).toEqual(['kept']);
});

test('writes all entries in one transaction', async () => {
  const {storage, database} = setUp();
  await storage.setMany(MANY_ENTRIES);
  expect(database.setValues).toHaveBeenCalledTimes(1);
});

test('throws StorageFullError for SQLITE_FULL', async () => {
  const {storage, database} = setUp();
  database.setValues.mockRejectedValue(
    createNativeError('AsyncStorageError', 'database or disk is full (code 13 SQLITE_FULL)'),
  );
  await expect(storage.setMany({a: '1'})).rejects.toMatchObject({name: 'StorageFullError'});
});
