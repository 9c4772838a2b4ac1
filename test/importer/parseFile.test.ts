import JSZip from 'jszip';
import {generateFile} from '../../scripts/bench/books/generateFile';
import {FILE_FORMATS, MAX_FILE_BYTE_COUNT, type FileFormat} from '../../src/domain/document';
import {CancelledError} from '../../src/domain/errors';
import {parseFile} from '../../src/importer/parseFile';

const encodeText = (text: string) => new TextEncoder().encode(text);
const generateSmallFile = (format: FileFormat) => generateFile(format, 1000);

const TEXT_BYTES = encodeText('Plain words.');
const PNG_BYTES = new Uint8Array(256);
PNG_BYTES.set([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);

function createOleBytes(streamName: string): Uint8Array {
  const bytes = new Uint8Array(2048);
  bytes.set([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1]);
  bytes.set(Buffer.from(streamName, 'utf16le'), 1024 + 128);
  return bytes;
}

function parseBytes(bytes: Uint8Array, fileName: string | null, mimeType: string | null = null) {
  return parseFile({bytes, fileName, mimeType});
}

async function expectErrorCode(result: Promise<unknown>, code: string): Promise<void> {
  await expect(result).rejects.toMatchObject({code});
}

describe('format detection', () => {
  test.each(FILE_FORMATS)('accepts the extension %s in upper case', async format => {
    const result = await parseBytes(await generateSmallFile(format), `A.${format.toUpperCase()}`);
    expect(result.sourceFormat).toBe(format);
  });

  test.each<[FileFormat, string]>([
    ['pdf', 'a.txt'],
    ['epub', 'a.docx'],
    ['docx', 'a.epub'],
    ['rtf', 'a.doc'],
    ['html', 'a.pdf'],
  ])('imports %s content named %s as what it is', async (format, fileName) => {
    expect((await parseBytes(await generateSmallFile(format), fileName)).sourceFormat).toBe(format);
  });

  test('prefers the extension to the MIME type', async () => {
    expect((await parseBytes(TEXT_BYTES, 'a.md', 'text/plain')).sourceFormat).toBe('md');
  });

  test('uses the MIME type if the extension is unknown', async () => {
    const result = await parseBytes(TEXT_BYTES, 'a.bin', 'Text/HTML; charset=utf-8');
    expect(result.sourceFormat).toBe('html');
  });

  test('keeps a text file that mentions a signature as text', async () => {
    const result = await parseBytes(encodeText('A PDF starts with %PDF-1.7.'), 'a.txt');
    expect(result.sourceFormat).toBe('txt');
  });

  test.each<FileFormat>(['pdf', 'epub', 'docx', 'rtf', 'html', 'txt'])(
    'detects %s without a name or a specific MIME type',
    async format => {
      const bytes = await generateSmallFile(format);
      expect((await parseBytes(bytes, null, 'application/octet-stream')).sourceFormat).toBe(format);
    },
  );
});

describe('errors', () => {
  test('a file over 50 MB is tooLarge', () =>
    expectErrorCode(parseBytes(new Uint8Array(MAX_FILE_BYTE_COUNT + 1), 'a.txt'), 'tooLarge'));

  test.each(FILE_FORMATS)('a PNG named .%s is corrupt', format =>
    expectErrorCode(parseBytes(PNG_BYTES, `a.${format}`), 'corrupt'),
  );

  test.each(['a.png', null])('a PNG named %s is unsupported', fileName =>
    expectErrorCode(parseBytes(PNG_BYTES, fileName), 'unsupported'),
  );

  test('a ZIP archive of another kind is unsupported', async () => {
    const bytes = await new JSZip().file('a.txt', 'a').generateAsync({type: 'uint8array'});
    await expectErrorCode(parseBytes(bytes, 'a.zip'), 'unsupported');
  });

  test.each(['EncryptedPackage', 'ENCRYPTEDPACKAGE'])(
    'a DOCX with the stream %s is protected',
    name => expectErrorCode(parseBytes(createOleBytes(name), 'a.docx'), 'protected'),
  );

  test('a legacy Word file is unsupported', () =>
    expectErrorCode(parseBytes(createOleBytes('WordDocument'), 'a.doc'), 'unsupported'));

  test.each(['txt', 'md', 'html'])('an empty %s file is noText, with its format', async format => {
    await expect(parseBytes(new Uint8Array(), `a.${format}`)).rejects.toMatchObject({
      code: 'noText',
      sourceFormat: format,
    });
  });
});

describe('title', () => {
  test('comes from the metadata', async () => {
    const result = await parseBytes(encodeText('<title>Emma</title><p>Text'), 'a.html');
    expect(result.title).toBe('Emma');
  });

  test('falls back to the file name', async () => {
    expect((await parseBytes(TEXT_BYTES, 'My notes.txt')).title).toBe('My notes');
  });
});

describe.each(FILE_FORMATS)('a long %s import', format => {
  // Each reading of the clock uses up a time slice, so every checkpoint yields.
  beforeEach(() => {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  });
  afterEach(() => jest.restoreAllMocks());

  const createFile = async () => ({
    bytes: await generateFile(format, 50_000),
    fileName: `a.${format}`,
    mimeType: null,
  });

  test('reports progress that ascends from 0 to 1', async () => {
    const fractions: number[] = [];
    await parseFile(await createFile(), {onProgress: fraction => fractions.push(fraction)});
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  test('rejects with CancelledError after an abort in the middle', async () => {
    const signal = {aborted: false};
    const onProgress = (fraction: number) => (signal.aborted = fraction > 0);
    await expect(parseFile(await createFile(), {signal, onProgress})).rejects.toThrow(
      CancelledError,
    );
  });
});

test('a name that is only an extension selects the format and gives no title', async () => {
  expect(await parseBytes(TEXT_BYTES, '.md')).toMatchObject({sourceFormat: 'md', title: null});
});
