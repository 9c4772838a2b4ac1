import {PDFName, PDFString} from '@cantoo/pdf-lib';

import {CancelledError} from '../../../src/domain/errors';
import type {ImportContext, RawBlock} from '../../../src/importer/formatImporter';
import {importPdf} from '../../../src/importer/pdf/importPdf';
import {collectBlocks} from '../support/collectBlocks';
import {addOutlineEntry, buildPdf, buildRawPdf, createPdfDocument, stackLines} from './buildPdf';
import {BODY_LINES, BODY_TEXT, positionText} from './layout/analyzePages';

const bodyPage = stackLines(BODY_LINES);

function createContext(overrides: Partial<ImportContext> = {}): ImportContext {
  return {addBlock: () => {}, isFull: () => false, checkpoint: async () => {}, ...overrides};
}

async function importTexts(bytes: Uint8Array): Promise<string[]> {
  return (await collectBlocks(importPdf, bytes)).map(block => block.text);
}

describe('importPdf', () => {
  it('gives each block its page number', async () => {
    const blocks = await collectBlocks(importPdf, await buildPdf([bodyPage, [], bodyPage]));
    expect(blocks).toMatchObject([
      {text: BODY_TEXT, pageNumber: 1},
      {text: BODY_TEXT, pageNumber: 3},
    ]);
  });

  it('returns the title', async () => {
    const document = await createPdfDocument([bodyPage]);
    document.setTitle('Marées');
    expect((await importPdf(await document.save(), createContext())).title).toBe('Marées');
  });

  it('finds a heading by the name of its bold font', async () => {
    const heading = positionText('Tides', {baseline: 180, isBold: true});
    const [block] = await collectBlocks(importPdf, await buildPdf([[heading, ...bodyPage]]));
    expect(block).toMatchObject({kind: 'heading', text: 'Tides'});
  });

  it('finds a heading by the outline', async () => {
    const document = await createPdfDocument([
      [positionText('Tides', {baseline: 180}), ...bodyPage],
    ]);
    addOutlineEntry(document, 'Tides');
    const [block] = await collectBlocks(importPdf, await document.save());
    expect(block).toMatchObject({kind: 'heading', text: 'Tides', headingLevel: 1});
  });

  it('reads a page whose text is turned sideways', async () => {
    const page = BODY_LINES.map((text, index) =>
      positionText(text, {left: 200 + 12 * index, baseline: 700, rotationDegrees: 90}),
    );
    expect(await importTexts(await buildPdf([page]))).toEqual([BODY_TEXT]);
  });

  it('keeps sideways text after the upright text of its page', async () => {
    const credit = positionText('Photo: Ada Marsh', {left: 20, baseline: 400, rotationDegrees: 90});
    expect(await importTexts(await buildPdf([[credit, ...bodyPage]]))).toEqual([
      BODY_TEXT,
      credit.text,
    ]);
  });

  it('drops a sideways stamp that repeats', async () => {
    const stamp = positionText('Library copy', {left: 20, baseline: 400, rotationDegrees: 90});
    const page = [stamp, ...bodyPage];
    expect(await importTexts(await buildPdf([page, page]))).toEqual([BODY_TEXT, BODY_TEXT]);
  });

  it('drops a diagonal watermark', async () => {
    const watermark = positionText('DRAFT', {baseline: 500, fontSize: 80, rotationDegrees: 45});
    expect(await importTexts(await buildPdf([[watermark, ...bodyPage]]))).toEqual([BODY_TEXT]);
  });

  it('decodes a Chinese font through a predefined CMap', async () => {
    const descendantFont = {
      Type: 'Font',
      Subtype: 'CIDFontType0',
      BaseFont: 'STSong-Light',
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('GB1'),
        Supplement: 2,
      },
      FontDescriptor: {Type: 'FontDescriptor', FontName: 'STSong-Light', Flags: 6},
    };
    const font = {
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: 'STSong-Light',
      Encoding: 'GBK-EUC-H',
      DescendantFonts: [descendantFont],
    };
    const bytes = await buildRawPdf(font, 'BT /F1 12 Tf 50 500 Td <D6D0CEC4> Tj ET');
    expect(await importTexts(bytes)).toEqual(['中文']);
  });

  it('joins a word that is broken at a printed soft hyphen', async () => {
    const encoding = {Type: 'Encoding', Differences: [45, 'uni00AD']};
    const font = {
      Type: 'Font',
      Subtype: 'Type1',
      BaseFont: 'Harbor',
      Encoding: encoding,
      FirstChar: 32,
      LastChar: 126,
      Widths: Array<number>(95).fill(500),
    };
    const bytes = await buildRawPdf(
      font,
      'BT /F1 10 Tf 50 500 Td (A quiet har-) Tj 0 -12 Td (bor.) Tj ET',
    );
    expect(await importTexts(bytes)).toEqual(['A quiet harbor.']);
  });

  it('continues paragraphs from one batch of pages into the next', async () => {
    const start = stackLines(BODY_LINES.slice(0, 2), {baseline: 500});
    const end = stackLines(BODY_LINES.slice(2));
    const pages = [start, ...Array.from({length: 70}, () => [...end, ...start]), end];
    expect(await importTexts(await buildPdf(pages))).toEqual(Array(71).fill(BODY_TEXT));
  });

  it('stops reading pages once the context is full', async () => {
    const blocks: RawBlock[] = [];
    const context = createContext({
      addBlock: block => blocks.push(block),
      isFull: () => blocks.length > 0,
    });
    await importPdf(await buildPdf(Array(200).fill(bodyPage)), context);
    expect(blocks.length).toBeLessThan(100);
  });

  it('reports progress that rises to 1', async () => {
    const values: number[] = [];
    const checkpoint = async (progress: number) => void values.push(progress);
    await importPdf(await buildPdf([bodyPage, bodyPage]), createContext({checkpoint}));
    expect([...new Set(values)]).toEqual([0, 0.5, 1]);
  });

  it('stops when cancelled in the middle of a page', async () => {
    const page = Array.from({length: 600}, (_, index) =>
      positionText('word', {baseline: 100 + index, isBold: index % 2 === 0}),
    );
    const context = createContext({checkpoint: () => Promise.reject(new CancelledError())});
    await expect(importPdf(await buildPdf([page]), context)).rejects.toThrow(CancelledError);
  });

  it.each([
    ['a user password', {userPassword: 'user', ownerPassword: 'owner'}],
    ['only an owner password', {ownerPassword: 'owner'}],
  ])('refuses a PDF with %s', async (_name, passwords) => {
    const document = await createPdfDocument([bodyPage]);
    document.encrypt(passwords);
    await expect(importTexts(await document.save())).rejects.toMatchObject({code: 'protected'});
  });

  it('refuses a PDF with more than 10,000 pages', async () => {
    const document = await createPdfDocument([[]]);
    const {context, catalog} = document;
    const pageRefs = Array.from({length: 10_001}, () =>
      context.register(context.obj({Type: 'Page'})),
    );
    catalog.Pages().set(PDFName.of('Kids'), context.obj(pageRefs));
    catalog.Pages().set(PDFName.of('Count'), context.obj(pageRefs.length));
    await expect(importTexts(await document.save())).rejects.toMatchObject({code: 'tooComplex'});
  });

  it('rejects a truncated file', async () => {
    const bytes = await buildPdf([bodyPage]);
    await expect(importTexts(bytes.slice(0, 100))).rejects.toMatchObject({
      name: 'InvalidPDFException',
    });
  });
});
