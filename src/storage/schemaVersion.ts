import type {KeyValueStorage} from '../service/keyValueStorage';
import {SCHEMA_VERSION_KEY} from './keys';

const SCHEMA_VERSION = '1';

export class UnsupportedSchemaError extends Error {
  constructor(storedVersion: string) {
    super(`Unsupported storage schema: stored=${storedVersion}, supported=${SCHEMA_VERSION}`);
    this.name = 'UnsupportedSchemaError';
  }
}

/** Must resolve before any other storage access, so that a newer release's data stays untouched. */
export async function checkSchemaVersion(storage: KeyValueStorage): Promise<void> {
  const [storedVersion = null] = await storage.getMany([SCHEMA_VERSION_KEY]);
  if (storedVersion === null) {
    // A missing version means version 1, so a full device need not block the launch.
    await storage.setMany({[SCHEMA_VERSION_KEY]: SCHEMA_VERSION}).catch(() => {});
  } else if (storedVersion !== SCHEMA_VERSION) {
    throw new UnsupportedSchemaError(storedVersion);
  }
}
