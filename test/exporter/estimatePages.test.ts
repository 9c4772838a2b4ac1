import {estimatePageCount} from '../../src/exporter/estimatePages';
import {createBlocks, createParagraphs, createStyle} from './support/printFixtures';

const estimate = (lines, settings) => estimatePageCount(createBlocks(lines, createStyle(settings)));

test('one line is one page', () => {
  expect(estimate(['Hello'])).toBe(1);
});

test.each([{fontSize: 24}, {lineSpacing: 2}, {letterSpacing: 0.1}, {dyslexiaFont: true}])(
  '%j takes more pages than the defaults',
  settings => {
    const paragraphs = createParagraphs(100);
    expect(estimate(paragraphs, settings)).toBeGreaterThan(estimate(paragraphs));
  },
);

test('a Chinese character takes about twice the room of a letter', () => {
  const ratio = estimate(Array(100).fill('书'.repeat(1000))) / estimate(createParagraphs(100));
  expect(ratio).toBeCloseTo(2, 0);
});
