import type {ClipboardService} from '../../src/service/device';
import {installFakePhone} from './support/installFakePhone';

test.each([
  ['android', 'Copied text', 'Copied text'],
  ['android', 'null', ''],
  ['ios', 'null', 'null'],
] as const)('on %s, reads the native value "%s" as "%s"', async (platform, value, expectedText) => {
  installFakePhone(platform).modules.RNCClipboard.getString.mockResolvedValue(value);
  const clipboard: ClipboardService = require('../../src/native/clipboard').clipboard;
  expect(await clipboard.readText()).toBe(expectedText);
});
