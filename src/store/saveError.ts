import {StorageFullError} from '../domain/errors';

export function getSaveErrorKey(error: unknown) {
  return error instanceof StorageFullError ? 'error.storageFull' : 'error.saveFailed';
}
