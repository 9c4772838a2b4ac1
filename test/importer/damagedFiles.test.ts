import fc from 'fast-check';
import JSZip from 'jszip';
import {generateFile} from '../../scripts/bench/books/generateFile';
import {FILE_FORMATS, type FileFormat} from '../../src/domain/document';
import {ImportError} from '../../src/domain/errors';
import {parseFile} from '../../src/importer/parseFile';
import {expectValidText} from './support/expectValidText';

const PARAMETERS = {seed: 1, numRuns: 100};
const FIXTURE_CHAR_COUNT = 1500;
/** Bytes that have a meaning in the syntax of some format. */
const SYNTAX_BYTES = Buffer.from('<>/&"{}\\[]()*#-09 \n\0');

interface Splice {
  /** Taken modulo the input length. */
  offset: number;
  deleteCount: number;
  insertedBytes: number[];
}

const arbitraryOffset = fc.noBias(fc.nat());
const arbitraryByte = fc.oneof(fc.nat(0xff), fc.constantFrom(...SYNTAX_BYTES));
const arbitrarySplices = fc.array(
  fc.oneof(
    fc.record({
      offset: arbitraryOffset,
      deleteCount: fc.constant(1),
      insertedBytes: fc.tuple(arbitraryByte),
    }),
    fc.record({
      offset: arbitraryOffset,
      deleteCount: fc.nat(64),
      insertedBytes: fc.array(arbitraryByte),
    }),
  ),
  {minLength: 1, maxLength: 6},
);

function applySplices(bytes: Uint8Array, splices: Splice[]): Uint8Array {
  const mutatedBytes = Array.from(bytes);
  for (const {offset, deleteCount, insertedBytes} of splices) {
    mutatedBytes.splice(offset % bytes.length, deleteCount, ...insertedBytes);
  }
  return Uint8Array.from(mutatedBytes);
}

/** The intact file must import, or an importer that always fails would satisfy every property. */
async function createFixture(format: FileFormat): Promise<Uint8Array> {
  const bytes = await generateFile(format, FIXTURE_CHAR_COUNT);
  expectValidText(await parseFile({bytes, fileName: `a.${format}`, mimeType: null}));
  return bytes;
}

async function expectBlocksOrErrorCode(bytes: Uint8Array, format: FileFormat): Promise<void> {
  await parseFile({bytes, fileName: `a.${format}`, mimeType: null}).then(
    expectValidText,
    (error: unknown) => expect(error).toBeInstanceOf(ImportError),
  );
}

describe.each(FILE_FORMATS)('%s', format => {
  test('a truncated file gives blocks or an error code', async () => {
    const bytes = await createFixture(format);
    const property = fc.asyncProperty(arbitraryOffset, offset =>
      expectBlocksOrErrorCode(bytes.slice(0, offset % bytes.length), format),
    );
    await fc.assert(property, PARAMETERS);
  });

  test('a mutated file gives blocks or an error code', async () => {
    const bytes = await createFixture(format);
    const property = fc.asyncProperty(arbitrarySplices, splices =>
      expectBlocksOrErrorCode(applySplices(bytes, splices), format),
    );
    await fc.assert(property, PARAMETERS);
  });
});

// Mutating an archive mostly breaks its compression, so its XML is mutated separately.
test.each<FileFormat>(['epub', 'docx'])(
  'a mutated %s entry gives blocks or an error code',
  async format => {
    const bytes = await createFixture(format);
    const property = fc.asyncProperty(arbitraryOffset, arbitrarySplices, async (index, splices) => {
      const zip = await JSZip.loadAsync(bytes);
      const entries = Object.values(zip.files);
      const entry = entries[index % entries.length]!;
      zip.file(entry.name, applySplices(await entry.async('uint8array'), splices));
      await expectBlocksOrErrorCode(await zip.generateAsync({type: 'uint8array'}), format);
    });
    await fc.assert(property, PARAMETERS);
  },
);
