import {findChapter} from '../../src/exporter/findChapter';
import {createBlocks} from './support/printFixtures';

const BOOK = ['Preface', '# One', 'a', '## Scene', 'b', '# Two', '# The End', 'c'];

const getChapterTexts = (lines, wordIndex) =>
  findChapter(createBlocks(lines), wordIndex)?.blocks.map(block => block.text);

test.each([
  ['a chapter includes its subsections', 2, ['One', 'a', 'Scene', 'b']],
  ['a subsection ends at a higher-ranking heading', 4, ['Scene', 'b']],
  ['consecutive headings start one chapter', 5, ['Two', 'The End', 'c']],
  ['front matter belongs to the first chapter', 0, ['Preface', 'One', 'a', 'Scene', 'b']],
])('%s', (_, wordIndex, expectedTexts) => {
  expect(getChapterTexts(BOOK, wordIndex)).toEqual(expectedTexts);
});

test('a chapter is named after the heading above its text', () => {
  expect(findChapter(createBlocks(BOOK), 7).title).toBe('The End');
});

test.each([
  ['without headings', ['a', 'b']],
  ['with one opening heading', ['# Title', 'a', 'b']],
])('a document %s has no chapter', (_, lines) => {
  expect(findChapter(createBlocks(lines), 1)).toBeNull();
});
