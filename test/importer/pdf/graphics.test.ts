import type {RawBlock} from '../../../src/importer/formatImporter';
import {importPdf} from '../../../src/importer/pdf/importPdf';
import {collectBlocks} from '../support/collectBlocks';
import {
  buildPdf,
  buildRawPdf,
  createPdfDocument,
  HELVETICA,
  stackLines,
  type TextSpec,
} from './buildPdf';
import {BODY_LINES, positionText} from './layout/analyzePages';

const bodyPage = stackLines(BODY_LINES);

async function importPages(bytes: Uint8Array) {
  const blocks: RawBlock[] = [];
  const {textlessPageCount} = await importPdf(bytes, {
    addBlock: block => blocks.push(block),
    isFull: () => false,
    checkpoint: async () => {},
  });
  return {texts: blocks.map(block => block.text), textlessPageCount};
}

/** Builds `pages` with an image on each. Its data is invalid, since it must never be decoded. */
async function buildScan(pages: TextSpec[][]): Promise<Uint8Array> {
  const document = await createPdfDocument(pages);
  const {context} = document;
  const image = context.register(
    context.stream('no image data', {Subtype: 'Image', Filter: 'DCTDecode', Width: 9, Height: 9}),
  );
  for (const {node} of document.getPages()) {
    const name = node.newXObject('Scan', image);
    node.addContentStream(context.register(context.stream(`${name.asString()} Do`)));
  }
  return document.save();
}

describe('pages without text', () => {
  const pageNumber = positionText('3', {baseline: 770});

  it('counts pages that have only an image and a page number', async () => {
    const {textlessPageCount} = await importPages(await buildScan([bodyPage, [], [pageNumber]]));
    expect(textlessPageCount).toBe(2);
  });

  it('does not count blank pages', async () => {
    const {textlessPageCount} = await importPages(await buildPdf([bodyPage, [], [pageNumber]]));
    expect(textlessPageCount).toBe(0);
  });

  it.each([
    ['an inline image', 'BI /W 1 /H 1 /BPC 8 /CS /G ID x EI'],
    ['text as outlines', `0 0 m ${'1 1 2 2 3 3 c '.repeat(200)} f`],
  ])('counts a page that draws %s', async (_name, operators) => {
    const {textlessPageCount} = await importPages(await buildRawPdf(HELVETICA, operators));
    expect(textlessPageCount).toBe(1);
  });

  it('finds no text in a scan that has a stamp on every page', async () => {
    const pages = [1, 2, 3].map(number => [positionText(`Harbor archive, sheet ${number}`)]);
    expect((await importPages(await buildScan(pages))).texts).toEqual([]);
  });

  it('keeps the captions of a picture book', async () => {
    const captions = ['The harbor at dawn.', 'The ferry.', 'The inn.'];
    const pages = captions.map(caption => [positionText(caption)]);
    expect((await importPages(await buildScan(pages))).texts).toEqual(captions);
  });
});

describe('bullets that are shapes', () => {
  async function importKind(shape: string): Promise<string | undefined> {
    const bytes = await buildRawPdf(HELVETICA, `${shape} BT /F1 10 Tf 60 500 Td (Rope) Tj ET`);
    return (await collectBlocks(importPdf, bytes))[0]?.kind;
  }

  it.each([
    ['a square', '50 501 3 3 re f'],
    [
      'a scaled ring',
      'q .1 0 0 .1 50 501 cm 0 15 m 0 0 0 0 15 0 c 30 0 30 0 30 15 c 30 30 30 30 15 30 c S Q',
    ],
  ])('makes a list item of a line after %s', async (_name, shape) => {
    expect(await importKind(shape)).toBe('listItem');
  });

  it.each([
    ['a rule', '40 502 15 1 re f'],
    ['a dot on another line', '50 530 3 3 re f'],
    ['a clipping path', '50 501 3 3 re W n'],
  ])('takes %s for no bullet', async (_name, shape) => {
    expect(await importKind(shape)).toBe('paragraph');
  });
});
