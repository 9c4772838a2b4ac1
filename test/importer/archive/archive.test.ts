import {CancelledError} from '../../../src/domain/errors';
import {Archive} from '../../../src/importer/archive/Archive';
import {detectArchiveFormat} from '../../../src/importer/archive/detectArchiveFormat';
import {resolvePath} from '../../../src/importer/archive/paths';
import {streamXml} from '../../../src/importer/archive/xml';
import {CENTRAL_HEADER} from '../../../src/importer/archive/zipRecords';
import type {ImportContext} from '../../../src/importer/formatImporter';
import {
  MAX_ENTRY_COUNT,
  MAX_EXCESS_BYTE_COUNT,
  MAX_INFLATED_BYTE_COUNT,
  MAX_XML_DEPTH,
} from '../../../src/importer/shared/limits';
import {buildDocx} from '../docx/buildDocx';
import {buildEpub} from '../epub/buildEpub';
import {buildZip, getCentralHeader, setDeclaredSize} from './buildZip';

const LONG_TEXT = Array.from({length: 30_000}, (_, index) => `読${index}`).join('é');

function openArchive(bytes: Uint8Array, overrides: Partial<ImportContext> = {}): Archive {
  const context = {addBlock: () => {}, isFull: () => false, checkpoint: async () => {}};
  return new Archive(bytes, {...context, ...overrides});
}

async function readEntry(bytes: Uint8Array, name = 'a.txt'): Promise<string> {
  return openArchive(bytes).readText(name, Infinity);
}

describe('Archive', () => {
  test.each(['DEFLATE', 'STORE'] as const)('decodes characters across %s chunks', async method => {
    expect(await readEntry(await buildZip({'a.txt': LONG_TEXT}, method))).toBe(LONG_TEXT);
  });

  test('reads an empty entry', async () => {
    expect(await readEntry(await buildZip({'a.txt': ''}))).toBe('');
  });

  test('finds an entry whose name differs in case, normalization and slashes', async () => {
    expect(await readEntry(await buildZip({'Text\\E\u0301.txt': 'x'}), 'text/é.txt')).toBe('x');
  });

  test('prefers the entry with the exact name', async () => {
    expect(await readEntry(await buildZip({'a.txt': 'lower', 'A.txt': 'upper'}))).toBe('lower');
  });

  test('reads a size from the ZIP64 extra field', async () => {
    const extraField = '\x01\0\x08\0\x05\0\0\0\0\0\0\0';
    const zip = await buildZip({[`a.txt${extraField}`]: 'hello'});
    const header = getCentralHeader(zip, 'a.txt');
    header.setUint16(CENTRAL_HEADER.nameLength, 'a.txt'.length, true);
    header.setUint16(CENTRAL_HEADER.extraLength, extraField.length, true);
    expect(await readEntry(setDeclaredSize(zip, 'a.txt', 0xffffffff))).toBe('hello');
  });

  test('stops inflating when the document is full', async () => {
    const onText = jest.fn();
    const archive = openArchive(await buildZip({'a.txt': LONG_TEXT}), {isFull: () => true});
    await archive.streamText('a.txt', onText);
    expect(onText).toHaveBeenCalledTimes(1);
  });

  test('passes a cancellation on', async () => {
    const checkpoint = () => Promise.reject(new CancelledError());
    const archive = openArchive(await buildZip({'a.txt': LONG_TEXT}), {checkpoint});
    await expect(archive.readText('a.txt', Infinity)).rejects.toThrow(CancelledError);
  });

  test('reports progress over the content entries', async () => {
    const checkpoint = jest.fn(async (_progress: number) => {});
    const archive = openArchive(await buildZip({a: 'x', b: 'xxx'}), {checkpoint});
    archive.setContentPaths(['a', 'b']);
    await archive.readText('a', Infinity);
    await archive.readText('b', Infinity);
    expect([...new Set(checkpoint.mock.calls.flat())]).toEqual([0, 0.25, 1]);
  });
});

describe('refusals', () => {
  test('a truncated archive is corrupt', async () => {
    const zip = await buildZip({'a.txt': LONG_TEXT});
    await expect(readEntry(zip.subarray(0, 1000))).rejects.toMatchObject({code: 'corrupt'});
  });

  test('a damaged deflate stream is corrupt', async () => {
    const zip = (await buildZip({'a.txt': LONG_TEXT})).fill(0xff, 35, 100);
    await expect(readEntry(zip)).rejects.toMatchObject({code: 'corrupt'});
  });

  test('a changed byte in a stored entry is corrupt', async () => {
    const zip = await buildZip({'a.txt': 'hello'}, 'STORE');
    zip[Buffer.from(zip).indexOf('hello')] = 0x6a;
    await expect(readEntry(zip)).rejects.toMatchObject({code: 'corrupt'});
  });

  test('an encrypted entry is protected', async () => {
    const zip = await buildZip({'a.txt': 'x'});
    getCentralHeader(zip, 'a.txt').setUint16(CENTRAL_HEADER.flags, 1, true);
    await expect(readEntry(zip)).rejects.toMatchObject({code: 'protected'});
  });

  test('a declared size past the limit is too complex', async () => {
    const zip = setDeclaredSize(
      await buildZip({'a.txt': 'x'}),
      'a.txt',
      MAX_INFLATED_BYTE_COUNT + 1,
    );
    await expect(readEntry(zip)).rejects.toMatchObject({code: 'tooComplex'});
  });

  test('an entry slightly over its declared size is corrupt', async () => {
    const zip = setDeclaredSize(await buildZip({'a.txt': 'hello'}), 'a.txt', 4);
    await expect(readEntry(zip)).rejects.toMatchObject({code: 'corrupt'});
  });

  test('an entry far over its declared size is too complex', async () => {
    const zip = await buildZip({'a.txt': 'x'.repeat(MAX_EXCESS_BYTE_COUNT * 2)});
    await expect(readEntry(setDeclaredSize(zip, 'a.txt', 4))).rejects.toMatchObject({
      code: 'tooComplex',
    });
  });

  test('an entry count past the limit is too complex', async () => {
    const entries = Array.from({length: MAX_ENTRY_COUNT + 1}, (_, index) => [index, '']);
    const zip = await buildZip(Object.fromEntries(entries), 'STORE');
    await expect(readEntry(zip)).rejects.toMatchObject({code: 'tooComplex'});
  });

  test('XML nesting past the limit is too complex', async () => {
    const archive = openArchive(await buildZip({a: '<a>'.repeat(MAX_XML_DEPTH + 1)}));
    await expect(streamXml(archive, 'a', {})).rejects.toMatchObject({code: 'tooComplex'});
  });
});

test.each([
  ['a/b/c.opf', '../d%20%C3%A9.xhtml#x', 'a/d é.xhtml'],
  ['a/c.opf', '/d.xml', 'd.xml'],
  ['a/c.opf', './100%.xhtml', 'a/100%.xhtml'],
  ['a/c.xhtml', '#x', 'a/c.xhtml'],
])('resolvePath(%s, %s) is %s', (basePath, reference, expectedPath) => {
  expect(resolvePath(basePath, reference)).toBe(expectedPath);
});

test.each([
  ['an EPUB', () => buildEpub({}), 'epub'],
  ['a DOCX', () => buildDocx({}), 'docx'],
  ['a spreadsheet', () => buildZip({'_rels/.rels': '', 'xl/workbook.xml': ''}), null],
  ['another archive', () => buildZip({'a.txt': ''}), null],
  ['a truncated archive', async () => (await buildEpub({})).subarray(0, 100), null],
])('detectArchiveFormat identifies %s', async (_name, buildArchive, expectedFormat) => {
  expect(await detectArchiveFormat(await buildArchive())).toBe(expectedFormat);
});
