import type {AppFile, ExternalFile, FileService} from '../../src/service/files';
import {
  ANDROID_DATA,
  createNativeError,
  IOS_CONTAINER,
  MODIFIED_AT_SECONDS,
  type PhonePlatform,
} from './support/createFakeFileSystem';
import {installFakePhone, PLATFORMS} from './support/installFakePhone';

const IMPORT_FILE: AppFile = {directory: 'imports', name: 'a'};
const SOURCE_FILE: AppFile = {directory: 'sources', name: 'b'};
const INBOX = `/private${IOS_CONTAINER}/Documents/Inbox`;

function setUp(platform: PhonePlatform) {
  const phone = installFakePhone(platform);
  const files: FileService = require('../../src/native/files/fileService').fileService;
  return {files, fileSystem: phone.fileSystem, nativeFs: phone.modules.ReactNativeFs};
}

function createExternalFile(uri: string): ExternalFile {
  return {uri, name: null, mimeType: null, byteCount: null};
}

describe.each(PLATFORMS)('app files on %s', platform => {
  test('reads a range across two appends', async () => {
    const {files} = setUp(platform);
    await files.appendBytes(IMPORT_FILE, Uint8Array.of(0, 255, 128));
    await files.appendBytes(IMPORT_FILE, Uint8Array.of(7, 8));
    expect([...(await files.readRange(IMPORT_FILE, 1, 3))]).toEqual([255, 128, 7]);
  });

  test('reads no bytes for an empty range', async () => {
    const {files} = setUp(platform);
    await files.appendBytes(IMPORT_FILE, Uint8Array.of(1, 2));
    expect(await files.readRange(IMPORT_FILE, 0, 0)).toHaveLength(0);
  });

  test('hashes with SHA-256', async () => {
    const {files} = setUp(platform);
    await files.appendBytes(IMPORT_FILE, Uint8Array.of(97, 98, 99));
    expect(await files.hashFile(IMPORT_FILE)).toMatch(/^ba7816bf8f01cfea/);
  });

  test('moves a file into a directory that does not exist yet', async () => {
    const {files} = setUp(platform);
    await files.appendBytes(IMPORT_FILE, Uint8Array.of(1, 2));
    await files.moveFile(IMPORT_FILE, SOURCE_FILE);
    expect(await files.getByteCount(SOURCE_FILE)).toBe(2);
    expect(await files.listFiles('imports')).toEqual([]);
  });

  test('lists modification times in milliseconds', async () => {
    const {files} = setUp(platform);
    await files.appendBytes(SOURCE_FILE, Uint8Array.of(1));
    expect(await files.listFiles('sources')).toEqual([
      {name: 'b', modifiedAtMs: MODIFIED_AT_SECONDS * 1000},
    ]);
  });

  test('lists a missing directory as empty', async () => {
    expect(await setUp(platform).files.listFiles('exports')).toEqual([]);
  });

  test('deletes a missing file without an error', async () => {
    await expect(setUp(platform).files.deleteFile(SOURCE_FILE)).resolves.toBeUndefined();
  });
});

test('excludes the source directory from iOS backups', async () => {
  const {files, nativeFs} = setUp('ios');
  await files.appendBytes(SOURCE_FILE, Uint8Array.of(1));
  expect(nativeFs.mkdir).toHaveBeenCalledWith(
    `${IOS_CONTAINER}/Library/Application Support/sources`,
    {NSURLIsExcludedFromBackupKey: true},
  );
});

describe('failed writes', () => {
  test.each([
    ['android', 'RNFS', 'write failed: ENOSPC (No space left on device)'],
    ['ios', 'NSCocoaErrorDomain:640', 'Das Volume ist voll.'],
  ] as const)('throws StorageFullError for the %s error', async (platform, code, message) => {
    const {files, nativeFs} = setUp(platform);
    nativeFs.appendFile.mockRejectedValue(createNativeError(code, message));
    await expect(files.appendBytes(IMPORT_FILE, Uint8Array.of(1))).rejects.toMatchObject({
      name: 'StorageFullError',
    });
  });

  test('throws StorageFullError for an unspecific error on a full device', async () => {
    const {files, nativeFs} = setUp('ios');
    nativeFs.appendFile.mockRejectedValue(createNativeError('RNFS:0', 'Operation failed'));
    nativeFs.getFSInfo.mockResolvedValue({freeSpace: 4096, totalSpace: 64e9});
    await expect(files.appendBytes(IMPORT_FILE, Uint8Array.of(1))).rejects.toMatchObject({
      name: 'StorageFullError',
    });
  });

  test('rethrows any other error', async () => {
    const {files} = setUp('android');
    const missingFile = createExternalFile('content://downloads/404');
    await expect(files.copyExternalFile(missingFile, IMPORT_FILE)).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });
});

describe('external files', () => {
  test('decodes a file URI', async () => {
    const {files, fileSystem} = setUp('ios');
    fileSystem.addFile(`${INBOX}/100% 书 #1.txt`, 'text');
    const uri = `file://${INBOX}/100%25%20%E4%B9%A6%20%231.txt`;
    await files.copyExternalFile(createExternalFile(uri), IMPORT_FILE);
    expect(await files.getByteCount(IMPORT_FILE)).toBe(4);
  });

  test('keeps a content URI encoded', async () => {
    const {files, fileSystem} = setUp('android');
    const uri = 'content://com.android.externalstorage.documents/document/primary%3Aa%20b.txt';
    fileSystem.addFile(uri, 'text');
    await files.copyExternalFile(createExternalFile(uri), IMPORT_FILE);
    expect(await files.getByteCount(IMPORT_FILE)).toBe(4);
  });

  test.each([
    ['android', `file://${ANDROID_DATA}/databases/fovea`],
    ['android', `${ANDROID_DATA}/databases/fovea`],
    ['android', 'content://app.fovea.reader.rnshare.fileprovider/rnshare2/imports/a'],
    ['android', 'content://0@app%2Efovea.reader.rnshare.fileprovider/rnshare2/imports/a'],
    ['ios', `file://${IOS_CONTAINER}/Library/Application%20Support/sources/b`],
    ['ios', `file:///private${IOS_CONTAINER}/Library/Caches/imports/a`],
    ['ios', `file://${INBOX}/..%2F..%2FLibrary/Caches/imports/a`],
    ['ios', `file:///${IOS_CONTAINER}/Library/Caches/imports/a`],
  ] as const)('refuses private data on %s: %s', async (platform, uri) => {
    const {files, nativeFs} = setUp(platform);
    await expect(files.copyExternalFile(createExternalFile(uri), IMPORT_FILE)).rejects.toThrow(
      'Import refused',
    );
    expect(nativeFs.copyFile).not.toHaveBeenCalled();
  });

  test.each([`${INBOX}/a.txt`, `/private${IOS_CONTAINER}/tmp/app.fovea.reader-Inbox/a.txt`])(
    'releases the copy that iOS made at %s',
    async path => {
      const {files, fileSystem} = setUp('ios');
      fileSystem.addFile(path, 'text');
      await files.releaseExternalFile(createExternalFile(`file://${path}`));
      expect(fileSystem.listPaths()).toEqual([]);
    },
  );

  test.each([
    '/var/mobile/Library/Mobile Documents/Documents/Inbox/original.txt',
    `${IOS_CONTAINER}/Library/Application Support/sources/b`,
  ])('never releases %s', async path => {
    const {files, fileSystem} = setUp('ios');
    fileSystem.addFile(path, 'text');
    await files.releaseExternalFile(createExternalFile(`file://${encodeURI(path)}`));
    expect(fileSystem.listPaths()).toEqual([path]);
  });
});
