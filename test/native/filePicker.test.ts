import type {FilePicker} from '../../src/service/files';
import {createNativeError, type PhonePlatform} from './support/createFakeFileSystem';
import {installFakePhone} from './support/installFakePhone';

function setUp(platform: PhonePlatform) {
  const {pick} = installFakePhone(platform).modules.RNDocumentPicker;
  const picker: FilePicker = require('../../src/native/files/filePicker').filePicker;
  return {picker, pick};
}

test('returns the metadata of the picked file', async () => {
  const {picker, pick} = setUp('android');
  const uri = 'content://com.android.providers.downloads.documents/document/msf%3A12';
  pick.mockResolvedValue([
    {uri, name: 'a.pdf', size: 9, type: 'application/pdf', nativeType: 'application/pdf'},
  ]);
  expect(await picker.pickFile()).toEqual({
    uri,
    name: 'a.pdf',
    mimeType: 'application/pdf',
    byteCount: 9,
  });
});

test('returns null for the fields that iOS omits', async () => {
  const {picker, pick} = setUp('ios');
  const uri = 'file:///tmp/Book.epub/';
  pick.mockResolvedValue([{uri}]);
  expect(await picker.pickFile()).toEqual({uri, name: null, mimeType: null, byteCount: null});
});

test.each([
  ['ios', 'import', 'net.daringfireball.markdown'],
  ['android', 'open', 'text/markdown'],
] as const)('uses the mode and type identifiers of %s', async (platform, mode, markdownType) => {
  const {picker, pick} = setUp(platform);
  pick.mockResolvedValue([{uri: 'uri', nativeType: null}]);
  await picker.pickFile();
  expect(pick.mock.lastCall[0]).toMatchObject({mode, type: expect.arrayContaining([markdownType])});
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns null for %s', async code => {
  const {picker, pick} = setUp('ios');
  pick.mockRejectedValue(createNativeError(code, 'rejected'));
  expect(await picker.pickFile()).toBeNull();
});

test('rethrows any other error', async () => {
  const {picker, pick} = setUp('android');
  pick.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE', 'No Activity found'));
  await expect(picker.pickFile()).rejects.toThrow('No Activity found');
});
