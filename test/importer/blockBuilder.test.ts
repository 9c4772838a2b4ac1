import {createCheckpoint, type Checkpoint} from '../../src/domain/checkpoint';
import {MAX_DOCUMENT_CHAR_COUNT, type ParsedText} from '../../src/domain/document';
import {buildBlocks} from '../../src/importer/blockBuilder';
import type {RawBlock} from '../../src/importer/formatImporter';

const createParagraph = (text: string): RawBlock => ({kind: 'paragraph', text});

async function buildText(
  rawBlocks: RawBlock[],
  checkpoint: Checkpoint = createCheckpoint(),
): Promise<ParsedText> {
  const {parsedText} = await buildBlocks(async context => {
    rawBlocks.forEach(rawBlock => context.addBlock(rawBlock));
  }, checkpoint);
  return parsedText;
}

async function buildBlockTexts(text: string): Promise<string[]> {
  return (await buildText([createParagraph(text)])).blocks.map(block => block.text);
}

describe('normalization', () => {
  test.each([
    ['composes to NFC', 'cafe\u0301', 'café'],
    ['removes soft hyphens', 'hy\u00adphen', 'hyphen'],
    ['removes control characters', 'a\0b\x1bc\x9fd', 'abcd'],
    ['removes zero-width characters', '\ufeffa\u200bb\u2060c', 'abc'],
    ['keeps a Thai word break', 'กา\u200bแฟ', 'กา\u200bแฟ'],
    ['keeps an emoji joiner', '👩\u200d💻', '👩\u200d💻'],
    ['collapses and trims whitespace', ' a \t\r\n b\u3000c  d ', 'a b c d'],
    ['turns a no-break space between words into a space', 'a\u00a0b', 'a b'],
    ['keeps French no-break spaces', '«\u00a0Oui\u202f!\u00a0»', '«\u00a0Oui\u202f!\u00a0»'],
    ['replaces a lone surrogate', 'a\ud800b', 'a\ufffdb'],
  ])('%s', async (_name, text, expectedText) => {
    expect(await buildBlockTexts(text)).toEqual([expectedText]);
  });

  test.each(['', ' \n', '\u00ad\u200e'])('drops the invisible block %j', async text => {
    expect(await buildBlockTexts(text)).toEqual([]);
  });

  test('composes a mark that follows any offset of a long block', async () => {
    const texts = await buildBlockTexts(`x${'e\u0301'.repeat(20_000)}`);
    expect(texts.join('')).toBe(`x${'é'.repeat(20_000)}`);
  });
});

describe('splitting', () => {
  const filler = 'word '.repeat(700);

  test('keeps a block of 4,000 characters whole', async () => {
    expect(await buildBlockTexts('a'.repeat(4000))).toHaveLength(1);
  });

  test('splits at the last sentence end', async () => {
    const texts = await buildBlockTexts(`One. ${filler}end.” Next ${filler}end`);
    expect(texts).toEqual([`One. ${filler}end.”`, `Next ${filler}end`]);
  });

  test('does not split after an abbreviated title', async () => {
    const texts = await buildBlockTexts(`${filler}end. Then Mr. Smith ${filler}end`);
    expect(texts[0]).toBe(`${filler}end.`);
  });

  test('splits Chinese at a sentence end', async () => {
    const sentence = `${'学校'.repeat(1500)}。」`;
    expect(await buildBlockTexts(sentence.repeat(2))).toEqual([sentence, sentence]);
  });

  test('splits at a space if there is no sentence end', async () => {
    const word = 'a'.repeat(3000);
    expect(await buildBlockTexts(`${word} ${word}`)).toEqual([word, word]);
  });

  test('splits at the limit, but not inside a surrogate pair', async () => {
    expect(await buildBlockTexts(`a${'😀'.repeat(2000)}`)).toEqual([`a${'😀'.repeat(1999)}`, '😀']);
  });

  test('continues a split list item as a paragraph', async () => {
    const {blocks} = await buildText([{kind: 'listItem', text: filler.repeat(2)}]);
    expect(blocks.map(block => block.kind)).toEqual(['listItem', 'paragraph']);
  });
});

describe('block fields', () => {
  test('offsets count the words and durations of earlier blocks', async () => {
    const {blocks} = await buildText(['One two.', '***', 'Three'].map(createParagraph));
    expect(blocks.map(block => [block.firstWordIndex, block.durationOffset])).toEqual([
      [0, 0],
      [2, 3],
      [2, 3],
    ]);
  });

  test('totals cover all blocks', async () => {
    expect(await buildText(['One two.', 'Three'].map(createParagraph))).toMatchObject({
      wordCount: 3,
      charCount: 13,
      totalDurationFactor: 4,
    });
  });

  test('only a heading has a level, from 1 to 6', async () => {
    const {blocks} = await buildText([
      {kind: 'heading', text: 'a'},
      {kind: 'heading', text: 'b', headingLevel: 9},
      {kind: 'paragraph', text: 'c', headingLevel: 2},
    ]);
    expect(blocks.map(block => block.headingLevel)).toEqual([1, 6, null]);
  });

  test('keeps the page number', async () => {
    const {blocks} = await buildText([{kind: 'paragraph', text: 'a', pageNumber: 7}]);
    expect(blocks[0]?.pageNumber).toBe(7);
  });
});

describe('character cap', () => {
  const createFiller = (freeCharCount: number) =>
    createParagraph('a'.repeat(MAX_DOCUMENT_CHAR_COUNT - freeCharCount));

  test('text of exactly the cap is not truncated', async () => {
    const {notices} = await buildText([createFiller(0), createParagraph(' ')]);
    expect(notices.isTruncated).toBe(false);
  });

  test('text past the cap is cut at a word end, with a notice', async () => {
    const {blocks, notices} = await buildText([
      createFiller(9),
      ...['one two three', 'x'].map(createParagraph),
    ]);
    expect([blocks.at(-1)?.text, notices.isTruncated]).toEqual(['one two', true]);
  });

  test('isFull stops an importer with endless text', async () => {
    const {parsedText} = await buildBlocks(async context => {
      while (!context.isFull()) {
        context.addBlock(createParagraph('a'.repeat(3000)));
        await context.checkpoint(0);
      }
    }, createCheckpoint());
    expect(parsedText.charCount).toBe(MAX_DOCUMENT_CHAR_COUNT);
  });
});

test.each([
  ['one long block', [createParagraph('a'.repeat(1_000_000))]],
  ['many short blocks', new Array<RawBlock>(50_000).fill(createParagraph('a'))],
])('reaches checkpoints while it builds %s', async (_name, rawBlocks) => {
  const checkpoint = jest.fn(async () => {});
  await buildText(rawBlocks, checkpoint);
  expect(checkpoint.mock.calls.length).toBeGreaterThan(100);
});
