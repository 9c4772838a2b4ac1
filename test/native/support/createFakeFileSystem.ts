import {createHash} from 'node:crypto';
import {posix} from 'node:path';

export type PhonePlatform = 'ios' | 'android';

export const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/5B1C';
export const ANDROID_DATA = '/data/user/0/app.fovea.reader';
export const MODIFIED_AT_SECONDS = 1_700_000_000.5;

const DIRECTORY_CONSTANTS = {
  ios: {
    CachesDirectoryPath: `${IOS_CONTAINER}/Library/Caches`,
    DocumentDirectoryPath: `${IOS_CONTAINER}/Documents`,
    LibraryDirectoryPath: `${IOS_CONTAINER}/Library`,
    MainBundlePath: '/private/var/containers/Bundle/Application/77AE/Fovea.app',
    TemporaryDirectoryPath: `/private${IOS_CONTAINER}/tmp/`,
  },
  android: {
    CachesDirectoryPath: `${ANDROID_DATA}/cache`,
    DocumentDirectoryPath: `${ANDROID_DATA}/files`,
    TemporaryDirectoryPath: `${ANDROID_DATA}/cache`,
  },
};

export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), {code});
}

/** Resolves the iOS link from /var to /private/var. A content URI is its own key. */
function toKey(path: string): string {
  return path.replace(/^\/private\/var\//, '/var/').replace(/\/$/, '');
}

/** The native side of react-native-fs, in memory. Like the real one, it never decodes a path. */
export function createFakeFileSystem(platform: PhonePlatform) {
  const files = new Map<string, Buffer>();
  const directories = new Set<string>();
  const constants = DIRECTORY_CONSTANTS[platform];

  function getFile(path: string): Buffer {
    const content = files.get(toKey(path));
    if (!content) {
      throw createNativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
    }
    return content;
  }

  /** Places a file as the system or another app would. */
  function addFile(path: string, content: Buffer | string): void {
    directories.add(posix.dirname(toKey(path)));
    files.set(toKey(path), Buffer.from(content));
  }

  function writeFile(path: string, content: Buffer): void {
    if (!directories.has(posix.dirname(toKey(path)))) {
      throw createNativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
    }
    files.set(toKey(path), content);
  }

  function copyFile(source: string, destination: string): void {
    if (platform === 'ios' && files.has(toKey(destination))) {
      throw createNativeError('NSCocoaErrorDomain:516', 'An item with the same name exists.');
    }
    writeFile(destination, getFile(source));
  }

  const describeFile = (path: string) => ({
    mtime: MODIFIED_AT_SECONDS,
    name: posix.basename(path),
    path,
    size: getFile(path).length,
  });

  const nativeModule = {
    getConstants: () => constants,
    getFSInfo: jest.fn(async () => ({freeSpace: 8e9, totalSpace: 64e9})),
    mkdir: jest.fn(async (path: string) => {
      directories.add(toKey(path));
    }),
    exists: async (path: string) => files.has(toKey(path)) || directories.has(toKey(path)),
    stat: async (path: string) => describeFile(path),
    readDir: async (path: string) =>
      [...files.keys()].filter(key => posix.dirname(key) === toKey(path)).map(describeFile),
    readFile: async (path: string) => getFile(path).toString('base64'),
    readFileAssets: async (path: string) => getFile(`apk/assets/${path}`).toString('base64'),
    async read(path: string, length: number, position: number) {
      const end = platform === 'ios' && length === 0 ? undefined : position + length;
      return getFile(path).subarray(position, end).toString('base64');
    },
    hash: async (path: string, algorithm: string) =>
      createHash(algorithm).update(getFile(path)).digest('hex'),
    appendFile: jest.fn(async (path: string, base64: string) => {
      const existingContent = files.get(toKey(path)) ?? Buffer.alloc(0);
      writeFile(path, Buffer.concat([existingContent, Buffer.from(base64, 'base64')]));
    }),
    copyFile: jest.fn(async (source: string, destination: string) => copyFile(source, destination)),
    async moveFile(source: string, destination: string) {
      copyFile(source, destination);
      files.delete(toKey(source));
    },
    async unlink(path: string) {
      getFile(path);
      files.delete(toKey(path));
    },
  };

  return {
    nativeModule,
    constants,
    addFile,
    readText: (path: string) => getFile(path).toString(),
    listPaths: () => [...files.keys()],
  };
}
