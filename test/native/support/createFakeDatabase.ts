import {createNativeError} from './createFakeFileSystem';

const MAX_SQL_VARIABLE_COUNT = 999;

/** The native side of AsyncStorage 3, in memory. */
export function createFakeDatabase() {
  const rows = new Map<string, string>();

  function assertBindable(keys: string[]): void {
    if (keys.length > MAX_SQL_VARIABLE_COUNT) {
      throw createNativeError('AsyncStorageError', 'too many SQL variables');
    }
  }

  return {
    getKeys: async () => [...rows.keys()],
    async getValues(_databaseName: string, keys: string[]) {
      assertBindable(keys);
      // SQLite returns rows in key order, not in the order of the request.
      return [...keys].sort().map(key => ({key, value: rows.get(key) ?? null}));
    },
    setValues: jest.fn(async (_databaseName: string, entries: {key: string; value: string}[]) => {
      entries.forEach(({key, value}) => rows.set(key, value));
      return entries;
    }),
    async removeValues(_databaseName: string, keys: string[]) {
      assertBindable(keys);
      keys.forEach(key => rows.delete(key));
    },
  };
}
