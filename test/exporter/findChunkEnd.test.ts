import {findChunkEnd, MAX_CHUNK_PAGE_COUNT} from '../../src/exporter/findChunkEnd';
import {estimatePageCount} from '../../src/exporter/estimatePages';
import {createBlocks, createParagraphs, createStyle} from './support/printFixtures';

const findFirstEnd = (...lines) => findChunkEnd(createBlocks(lines.flat()), 0);

test('a short document is one chunk', () => {
  expect(findFirstEnd('# One', 'Text', '# Two', 'Text')).toBe(4);
});

test('a chunk without headings ends at the character limit', () => {
  expect(findFirstEnd(createParagraphs(100))).toBe(40);
});

test('a chunk ends before the highest-ranking heading of its second half', () => {
  const section = createParagraphs(5);
  expect(findFirstEnd(createParagraphs(25), '# Part', section, '## Scene', section, section)).toBe(
    25,
  );
});

test('a heading in the first half does not shorten a chunk', () => {
  expect(findFirstEnd(createParagraphs(2), '# Part', createParagraphs(100))).toBe(40);
});

test('a chunk does not end between consecutive headings', () => {
  expect(findFirstEnd(createParagraphs(39), '## Two', '# Title', createParagraphs(5))).toBe(39);
});

test('a document of only headings still advances', () => {
  expect(findFirstEnd(createParagraphs(100).map(text => `###### ${text}`))).toBeGreaterThan(0);
});

test('a large font limits a chunk by pages', () => {
  const blocks = createBlocks(createParagraphs(100), createStyle({fontSize: 40, lineSpacing: 2.5}));
  const chunk = blocks.slice(0, findChunkEnd(blocks, 0));
  expect(estimatePageCount(chunk)).toBeLessThanOrEqual(MAX_CHUNK_PAGE_COUNT);
});

test('a block over the page limit is a chunk of its own', () => {
  const blocks = createBlocks(['A', 'B']).map(block => ({...block, pageFraction: 1000}));
  expect(findChunkEnd(blocks, 0)).toBe(1);
});
