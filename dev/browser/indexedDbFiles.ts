import {toHex} from '@exodus/bytes/hex.js';
import {createStore, del, get, getMany, keys, set, update} from 'idb-keyval';
import type {AppFile, ExternalFile, FileService} from '../../src/service/files';

interface StoredFile {
  blob: Blob;
  modifiedAtMs: number;
}

export const fileStore = createStore('fovea-files', 'files');

const externalBlobs = new Map<string, Blob>();

const getPath = ({directory, name}: AppFile) => `${directory}/${name}`;

export function toExternalFile(file: File): ExternalFile {
  const uri = `preview://${crypto.randomUUID()}`;
  externalBlobs.set(uri, file);
  return {uri, name: file.name, mimeType: file.type || null, byteCount: file.size};
}

export async function readBlob(file: AppFile): Promise<Blob> {
  const storedFile = await get<StoredFile>(getPath(file), fileStore);
  if (storedFile === undefined) {
    throw new Error(`File not found: path=${getPath(file)}`);
  }
  return storedFile.blob;
}

export function writeBlob(file: AppFile, blob: Blob): Promise<void> {
  return set(getPath(file), {blob, modifiedAtMs: Date.now()} satisfies StoredFile, fileStore);
}

export const indexedDbFiles: FileService = {
  async copyExternalFile({uri}, destination) {
    const blob = externalBlobs.get(uri);
    if (blob === undefined) {
      throw new Error(`Unknown external file: uri=${uri}`);
    }
    // A picked File refers to the disk, so the copy takes its bytes.
    await writeBlob(destination, new Blob([await blob.arrayBuffer()]));
  },
  async releaseExternalFile({uri}) {
    externalBlobs.delete(uri);
  },
  getByteCount: async file => (await readBlob(file)).size,
  async hashFile(file) {
    const bytes = await (await readBlob(file)).arrayBuffer();
    return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
  },
  async readRange(file, offset, byteCount) {
    const range = (await readBlob(file)).slice(offset, offset + byteCount);
    return new Uint8Array(await range.arrayBuffer());
  },
  appendBytes: (file, bytes) =>
    update<StoredFile>(
      getPath(file),
      stored => ({blob: new Blob([stored?.blob ?? '', bytes.slice()]), modifiedAtMs: Date.now()}),
      fileStore,
    ),
  async moveFile(source, destination) {
    await writeBlob(destination, await readBlob(source));
    await del(getPath(source), fileStore);
  },
  deleteFile: file => del(getPath(file), fileStore),
  async listFiles(directory) {
    const prefix = `${directory}/`;
    const paths = (await keys<string>(fileStore)).filter(path => path.startsWith(prefix));
    const storedFiles = await getMany<StoredFile | undefined>(paths, fileStore);
    return paths.map((path, index) => ({
      name: path.slice(prefix.length),
      modifiedAtMs: storedFiles[index]?.modifiedAtMs ?? 0,
    }));
  },
};
