import {ImportError, type ImportErrorCode, StorageFullError} from '../../../domain/errors';
import {NoTextError} from '../../../importer/NoTextError';

export type ImportFailure = ImportErrorCode | 'noTextPdf';

export function getImportFailure(error: unknown): ImportFailure {
  if (error instanceof StorageFullError) {
    return 'storageFull';
  }
  if (error instanceof NoTextError && error.sourceFormat === 'pdf') {
    return 'noTextPdf';
  }
  return error instanceof ImportError ? error.code : 'corrupt';
}
