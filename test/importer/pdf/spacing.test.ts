import {importPdf} from '../../../src/importer/pdf/importPdf';
import {collectBlocks} from '../support/collectBlocks';
import {buildRawPdf, HELVETICA} from './buildPdf';

/** Imports text operators that start in 10 point Helvetica. */
async function importTexts(operators: string): Promise<string[]> {
  const bytes = await buildRawPdf(HELVETICA, `BT /F1 10 Tf 50 500 Td ${operators} ET`);
  return (await collectBlocks(importPdf, bytes)).map(block => block.text);
}

describe('letter spacing', () => {
  it.each([1.2, 1.5, 3, 7])('keeps the words of a line spaced by %d points', async spacing => {
    expect(await importTexts(`${spacing} Tc (THE OLD HARBOR) Tj`)).toEqual(['THE OLD HARBOR']);
  });

  it('finds the words by the wider gaps if no space is drawn', async () => {
    expect(await importTexts('2 Tc [(OLD) -300 (HARBOR)] TJ')).toEqual(['OLD HARBOR']);
  });

  it('keeps the words of capitals that were typed with spaces', async () => {
    expect(await importTexts('(T H E  E N D) Tj')).toEqual(['THE END']);
  });

  it('joins a word whose font size changes', async () => {
    expect(await importTexts('2 Tc (Har) Tj /F1 10.1 Tf (bor lights) Tj')).toEqual([
      'Harbor lights',
    ]);
  });

  it('closes up a short line after a spaced one', async () => {
    expect(await importTexts('2 Tc (Who was there?) Tj 0 -30 Td (Me.) Tj')).toEqual([
      'Who was there?',
      'Me.',
    ]);
  });

  it('keeps drawn spaces between single letters', async () => {
    expect(await importTexts('(a b c d e f) Tj')).toEqual(['a b c d e f']);
  });

  it('keeps the gaps of a formula', async () => {
    expect(await importTexts('[(a) -250 (b) -250 (c) -250 (=) -250 (d)] TJ')).toEqual([
      'a b c = d',
    ]);
  });
});

describe('word spaces', () => {
  it('takes a narrow gap for kerning', async () => {
    expect(await importTexts('[(The har) -120 (bor)] TJ')).toEqual(['The harbor']);
  });

  it('takes a gap for kerning if the drawn spaces are far wider', async () => {
    expect(await importTexts('7 Tw [(The old har) -200 (bor)] TJ')).toEqual(['The old harbor']);
  });

  it('keeps the space after a raised note reference that the text matrix scales', async () => {
    const operators =
      '(The harbor) Tj .6 0 0 .6 99 504 Tm (1 ) Tj 1 0 0 1 104.5 500 Tm (was quiet.) Tj';
    expect(await importTexts(operators)).toEqual(['The harbor was quiet.']);
  });

  it('gives a line that starts in small capitals the size of its other text', async () => {
    const operators =
      '0 12 Td (The ferry that came in from the islands late) Tj ' +
      '0 -12 Td (at night with all of the mail was called the) Tj ' +
      '.7 0 0 .7 50 488 Tm (ADA) Tj 1 0 0 1 67 488 Tm (and was never late.) Tj';
    expect(await importTexts(operators)).toEqual([
      expect.stringContaining('was called the ADA and was never late.'),
    ]);
  });
});
