import {MAX_DOCUMENT_CHAR_COUNT} from '../../../src/domain/document';
import {importTxt} from '../../../src/importer/txt/importTxt';
import {readOutline} from '../support/readOutline';
import {buildTxt, encodeText} from './buildTxt';

const PARAGRAPH =
  'L’été dernier, ma sœur a visité le petit musée près de la rivière, puis elle est rentrée à ' +
  'pied par le vieux pont.';

describe('importTxt', () => {
  it('decodes and unwraps a windows-1252 file', async () => {
    const bytes = buildTxt([PARAGRAPH, PARAGRAPH], 'windows-1252');
    expect(await readOutline(importTxt, bytes)).toEqual([PARAGRAPH, PARAGRAPH]);
  });

  it('rejects binary data as corrupt', async () => {
    const bytes = Uint8Array.from({length: 1_000}, (_, index) => index * 37);
    await expect(readOutline(importTxt, bytes)).rejects.toMatchObject({code: 'corrupt'});
  });

  it('loses no character of one very long word', async () => {
    const word = `a${'𝔸'.repeat(50_000)}`;
    expect((await readOutline(importTxt, encodeText(word))).join('')).toBe(word);
  });

  it('stops reading when the context is full', async () => {
    let charCount = 0;
    await importTxt(encodeText(`\ufeff${`${PARAGRAPH}\n\n`.repeat(40_000)}`), {
      addBlock: block => (charCount += block.text.length),
      isFull: () => charCount > MAX_DOCUMENT_CHAR_COUNT,
      checkpoint: async () => {},
    });
    expect(charCount).toBeLessThan(MAX_DOCUMENT_CHAR_COUNT * 1.05);
  });
});
