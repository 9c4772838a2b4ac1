import {createSerialQueue} from '../domain/serialQueue';
import type {AppFile} from '../service/files';
import type {Services} from '../service/services';

/** An app that received a PDF may read it long after the share sheet has closed. */
export const EXPORT_LIFETIME_MS = 24 * 60 * 60 * 1000;

export const CHUNK_FILE: AppFile = {directory: 'exports', name: 'chunk.tmp'};
export const MERGED_FILE: AppFile = {directory: 'exports', name: 'merged.tmp'};

export type ExportFileServices = Pick<Services, 'files' | 'clock'>;

/**
 * The renderer takes one call at a time and cannot be cancelled, so a task waits until a
 * cancelled export has finished its render. This also gives each task sole use of the directory.
 */
export const enqueueExportTask = createSerialQueue();

/** Deletes expired PDFs and the temporary files of a killed export. Call it inside a task. */
export async function deleteStaleFiles({files, clock}: ExportFileServices): Promise<void> {
  for (const {name, modifiedAtMs} of await files.listFiles('exports')) {
    // The age is negative after the user sets the clock back.
    const isExpired = Math.abs(clock.getEpochMs() - modifiedAtMs) > EXPORT_LIFETIME_MS;
    if (isExpired || !name.endsWith('.pdf')) {
      await files.deleteFile({directory: 'exports', name});
    }
  }
}

export function removeExpiredExports(services: ExportFileServices): Promise<void> {
  return enqueueExportTask(() => deleteStaleFiles(services));
}
