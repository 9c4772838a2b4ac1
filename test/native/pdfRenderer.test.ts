import {readFileSync} from 'node:fs';
import {posix} from 'node:path';
import type {AppFile} from '../../src/service/files';
import type {PdfRenderer} from '../../src/service/pdfRenderer';
import {createNativeError, type PhonePlatform} from './support/createFakeFileSystem';
import {installFakePhone, PLATFORMS} from './support/installFakePhone';

const HTML = '<!doctype html><p>Text</p>';
const A4_LAYOUT = {width: 595.28, height: 841.89, margin: 56.69};
const DESTINATION: AppFile = {directory: 'exports', name: '书 – bionic.pdf'};

function setUp(platform: PhonePlatform) {
  const {modules, fileSystem} = installFakePhone(platform);
  const {CachesDirectoryPath, TemporaryDirectoryPath} = fileSystem.constants;

  function writeTemporaryPdf({fileName}: {fileName: string}) {
    const suffix = platform === 'android' ? '4817265' : '';
    const filePath = posix.join(TemporaryDirectoryPath, `${fileName}${suffix}.pdf`);
    fileSystem.addFile(filePath, '%PDF');
    return {filePath, base64: '', numberOfPages: '1'};
  }

  const convert = modules.HtmlToPdf.convert.mockImplementation(async options =>
    writeTemporaryPdf(options),
  );
  const renderer: PdfRenderer = require('../../src/native/pdfRenderer').pdfRenderer;
  const destinationPath = `${CachesDirectoryPath}/exports/${DESTINATION.name}`;
  return {renderer, convert, fileSystem, writeTemporaryPdf, destinationPath};
}

describe.each(PLATFORMS)('on %s', platform => {
  test('leaves only the destination file', async () => {
    const {renderer, fileSystem, destinationPath} = setUp(platform);
    await renderer.renderPdf(HTML, A4_LAYOUT, DESTINATION);
    expect(fileSystem.listPaths()).toEqual([destinationPath]);
  });

  test('replaces an existing destination', async () => {
    const {renderer, fileSystem, destinationPath} = setUp(platform);
    fileSystem.addFile(destinationPath, 'earlier export');
    await renderer.renderPdf(HTML, A4_LAYOUT, DESTINATION);
    expect(fileSystem.readText(destinationPath)).toBe('%PDF');
  });

  test('rounds the page size to whole points', async () => {
    const {renderer, convert} = setUp(platform);
    await renderer.renderPdf(HTML, A4_LAYOUT, DESTINATION);
    expect(convert.mock.lastCall[0]).toMatchObject({width: 595, height: 842});
  });
});

test('sets padding and a white background on iOS', async () => {
  const {renderer, convert} = setUp('ios');
  await renderer.renderPdf(HTML, A4_LAYOUT, DESTINATION);
  expect(convert.mock.lastCall[0]).toMatchObject({html: HTML, padding: 56.69, bgColor: '#FFFFFF'});
});

test('sets the margin through CSS on Android', async () => {
  const {renderer, convert} = setUp('android');
  await renderer.renderPdf(HTML, A4_LAYOUT, DESTINATION);
  expect(convert.mock.lastCall[0].html).toBe(`${HTML}<style>@page{margin:56.69pt}</style>`);
});

test('deletes the partial file after a timeout', async () => {
  const {renderer, convert, fileSystem, writeTemporaryPdf} = setUp('android');
  convert.mockImplementation(async options => {
    writeTemporaryPdf(options);
    throw createNativeError('PDF_CONVERSION_TIMEOUT', 'PDF conversion timed out');
  });
  await expect(renderer.renderPdf(HTML, A4_LAYOUT, DESTINATION)).rejects.toThrow('timed out');
  expect(fileSystem.listPaths()).toEqual([]);
});

test('rejects a render that never settles', async () => {
  const {renderer, convert} = setUp('ios');
  convert.mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();
  const render = renderer.renderPdf(HTML, A4_LAYOUT, DESTINATION);
  jest.advanceTimersByTime(60_000);
  jest.useRealTimers();
  await expect(render).rejects.toThrow('timed out');
});

test.each([
  ['ios', '/private/var/containers/Bundle/Application/77AE/Fovea.app/Literata.ttf'],
  ['android', 'apk/assets/fonts/Literata.ttf'],
] as const)('reads a bundled font on %s', async (platform, path) => {
  const {renderer, fileSystem} = setUp(platform);
  fileSystem.addFile(path, 'font');
  expect(await renderer.readFontBase64('Literata.ttf')).toBe('Zm9udA==');
});

test('the installed Android module does not log the HTML', () => {
  const source = readFileSync(
    'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
    'utf8',
  );
  expect(source).not.toMatch(/Log\.\w\(.*\$\{?(options|html)/);
});
