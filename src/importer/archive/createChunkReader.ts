import {buf as updateCrc32} from 'crc-32';
import JSZip from 'jszip';
import {ImportError} from '../../domain/errors';
import {isolateEntry} from './isolateEntry';
import type {ZipEntry} from './readZipDirectory';

declare module 'jszip' {
  // JSZip documents this method, and its type declarations omit it.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

/** Resolves to the next chunk of at most 16 KiB, or to null at the end. */
export type ChunkReader = () => Promise<Uint8Array | null>;

async function loadEntry(bytes: Uint8Array, entry: ZipEntry): Promise<JSZip.JSZipObject> {
  const zip = await JSZip.loadAsync(isolateEntry(bytes, entry)).catch((cause: unknown) => {
    throw new ImportError('corrupt', `ZIP entry with method ${entry.method} does not load`, {
      cause,
    });
  });
  return Object.values(zip.files)[0]!;
}

/** Inflates `entry` on demand. The stream is paused while inflated chunks wait to be read. */
export async function createChunkReader(bytes: Uint8Array, entry: ZipEntry): Promise<ChunkReader> {
  const chunks: Uint8Array[] = [];
  // JSZip's `checkCRC32` option would inflate the entry a second time, without a size limit.
  let checksum = 0;
  let isEnded = false;
  let error: ImportError | null = null;
  let notifyReader = () => {};

  const stream = (await loadEntry(bytes, entry)).internalStream('uint8array');
  stream.on('data', chunk => {
    chunks.push(chunk);
    stream.pause();
    notifyReader();
  });
  stream.on('end', () => {
    isEnded = true;
    notifyReader();
  });
  stream.on('error', cause => {
    error = new ImportError('corrupt', 'ZIP entry does not inflate', {cause});
    notifyReader();
  });

  return async () => {
    if (chunks.length === 0 && !isEnded && !error) {
      await new Promise<void>(resolve => {
        notifyReader = resolve;
        stream.resume();
      });
    }
    if (error) {
      throw error;
    }
    const chunk = chunks.shift();
    if (chunk) {
      checksum = updateCrc32(chunk, checksum);
    } else if (checksum !== entry.checksum) {
      throw new ImportError('corrupt', `ZIP entry checksum ${checksum} is not ${entry.checksum}`);
    }
    return chunk ?? null;
  };
}
