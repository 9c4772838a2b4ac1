import {fileURLToPath} from 'node:url';
import type {OutgoingShareService} from '../../src/service/sharing';
import type {PhonePlatform} from './support/createFakeFileSystem';
import {installFakePhone, PLATFORMS} from './support/installFakePhone';

function setUp(platform: PhonePlatform) {
  const {modules, fileSystem} = installFakePhone(platform);
  const share: OutgoingShareService = require('../../src/native/outgoingShare').outgoingShare;
  return {share, open: modules.RNShare.open, cachePath: fileSystem.constants.CachesDirectoryPath};
}

describe.each(PLATFORMS)('on %s', platform => {
  test('shares a URL that parses back to the cached file', async () => {
    const {share, open, cachePath} = setUp(platform);
    const name = 'Why? #1 100% 书 📚 – bionic.pdf';
    await share.sharePdf({directory: 'exports', name});
    const {url, urls} = open.mock.lastCall[0];
    expect(fileURLToPath(url ?? urls[0])).toBe(`${cachePath}/exports/${name}`);
  });

  test('resolves after a dismissal', async () => {
    const {share, open} = setUp(platform);
    open.mockResolvedValue({success: false, message: 'CANCELED'});
    await expect(share.sharePdf({directory: 'exports', name: 'a.pdf'})).resolves.toBeUndefined();
  });
});
