import {createCheckpoint} from '../../../../src/domain/checkpoint';
import {CancelledError} from '../../../../src/domain/errors';
import {getExcerpt} from '../../../../src/page/ReaderPage/domain/getExcerpt';
import {
  MAX_MATCH_COUNT,
  searchDocument,
} from '../../../../src/page/ReaderPage/domain/searchDocument';
import {createContent} from '../support/seedBlocks';

async function search(texts, query, options) {
  return searchDocument(await createContent(texts), query, createCheckpoint(options));
}

async function findTexts(texts, query) {
  const {matches} = await search(texts, query);
  return matches.map(
    ({block, range}) => `${block.index}:${block.text.slice(range.start, range.end)}`,
  );
}

test.each([
  ['ignores case and accents', ['İyi Café', 'x', 'un CAFE'], 'cafe', ['0:Café', '2:CAFE']],
  ['finds Chinese text', ['我们在学校图书馆学习'], '图书馆', ['0:图书馆']],
  ['treats a pattern as plain text', ['abc a.c'], 'a.c', ['0:a.c']],
  ['collapses spaces in the query', ['one two'], ' one \n two ', ['0:one two']],
  ['does not match across blocks', ['one', 'two'], 'one two', []],
  ['finds nothing for a blank query', ['one two'], ' ', []],
  ['searches every chunk', [...Array(900).fill('a'), 'b'], 'b', ['900:b']],
])('search %s', async (_name, texts, query, expected) => {
  expect(await findTexts(texts, query)).toEqual(expected);
});

test.each([
  [MAX_MATCH_COUNT, false],
  [MAX_MATCH_COUNT + 1, true],
])('of %i matches, isTruncated is %s', async (matchCount, expected) => {
  const {matches, isTruncated} = await search(Array(matchCount).fill('a'), 'a');
  expect([matches.length, isTruncated]).toEqual([MAX_MATCH_COUNT, expected]);
});

test('an aborted search stops', async () => {
  await expect(search(['a'], 'a', {signal: {aborted: true}})).rejects.toThrow(CancelledError);
});

test('an excerpt begins at a word and marks what it omits', () => {
  const text = `${'before '.repeat(20)}match${' after'.repeat(50)}`;
  expect(getExcerpt(text, {start: 140, end: 145})).toEqual({
    before: `…${'before '.repeat(4)}`,
    focus: 'match',
    after: expect.stringMatching(/^ after.*…$/),
  });
});
