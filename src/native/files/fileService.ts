import {appendFile, copyFile, hash, moveFile, read, stat} from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import type {FileService} from '../../service/files';
import {runWrite} from '../runWrite';
import {deleteInboxCopy, resolveExternalUri} from './externalUri';
import {deletePath, getDirectoryPath, getFilePath, listDirectory, prepareFilePath} from './paths';

export const fileService: FileService = {
  async copyExternalFile(source, destination) {
    const sourcePath = resolveExternalUri(source.uri);
    await runWrite(async () => copyFile(sourcePath, await prepareFilePath(destination)));
  },

  releaseExternalFile: file => deleteInboxCopy(file.uri),

  getByteCount: async file => (await stat(getFilePath(file))).size,

  hashFile: file => hash(getFilePath(file), 'sha256'),

  async readRange(file, offset, byteCount) {
    // On iOS, a length of 0 reads to the end of the file.
    if (byteCount === 0) {
      return new Uint8Array(0);
    }
    return fromBase64(await read(getFilePath(file), byteCount, offset, 'base64'));
  },

  appendBytes: (file, bytes) =>
    runWrite(async () => appendFile(await prepareFilePath(file), toBase64(bytes), 'base64')),

  moveFile: (source, destination) =>
    runWrite(async () => moveFile(getFilePath(source), await prepareFilePath(destination))),

  deleteFile: file => deletePath(getFilePath(file)),

  async listFiles(directory) {
    const entries = await listDirectory(getDirectoryPath(directory));
    return entries.map(({name, mtime}) => ({name, modifiedAtMs: mtime?.getTime() ?? 0}));
  },
};
