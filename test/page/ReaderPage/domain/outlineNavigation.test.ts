import {
  findNextChapter,
  findPage,
  findPreviousChapter,
} from '../../../../src/page/ReaderPage/domain/outlineNavigation';

/** Every block has 10 words. */
const createLocation = blockIndex => ({blockIndex, firstWordIndex: blockIndex * 10});
const createPosition = index => ({
  block: {index, firstWordIndex: index * 10},
  wordIndex: index * 10,
});
const OUTLINE = {headings: [2, 5].map(createLocation), pages: []};
const PAGES = [1, 2, 5].map(pageNumber => ({...createLocation(pageNumber), pageNumber}));

test.each([
  ['inside a chapter is its own start', 7, 5],
  ['at a heading is the heading before', 5, 2],
  ['at the first heading is the start of the document', 2, 0],
  ['at the start of the document is none', 0, undefined],
])('the previous chapter %s', (_name, blockIndex, expected) => {
  expect(findPreviousChapter(OUTLINE, createPosition(blockIndex))?.blockIndex).toBe(expected);
});

test('the last chapter has no next chapter', () => {
  expect(findNextChapter(OUTLINE, createPosition(5))).toBeUndefined();
});

test('a heading without words does not skip the heading after it', () => {
  const headings = [0, 1].map(blockIndex => ({blockIndex, firstWordIndex: 0}));
  expect(findNextChapter({headings, pages: []}, createPosition(0)).blockIndex).toBe(1);
});

test('a page without a block leads to the next page', () => {
  expect(findPage(PAGES, '3').pageNumber).toBe(5);
});

test.each(['', '0', '6', '-1', '1.5', 'two'])('"%s" names no page', text => {
  expect(findPage(PAGES, text)).toBeUndefined();
});
