import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  readDir,
  unlink,
  type ReadDirResItemT,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {AppDirectory, AppFile} from '../../service/files';

export function getDirectoryPath(directory: AppDirectory): string {
  if (directory !== 'sources') {
    // react-native-share's FileProvider serves only the cache directory.
    return `${CachesDirectoryPath}/${directory}`;
  }
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support/sources`
    : `${DocumentDirectoryPath}/sources`;
}

export function getFilePath({directory, name}: AppFile): string {
  return `${getDirectoryPath(directory)}/${name}`;
}

/** Creates the directory on every call, since the system can purge the cache while the app runs. */
export async function prepareFilePath(file: AppFile): Promise<string> {
  await mkdir(getDirectoryPath(file.directory), {NSURLIsExcludedFromBackupKey: true});
  return getFilePath(file);
}

export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns no entries for a missing directory. */
export async function listDirectory(path: string): Promise<ReadDirResItemT[]> {
  return (await exists(path)) ? readDir(path) : [];
}
