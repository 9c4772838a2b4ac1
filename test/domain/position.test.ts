import {findIndexByWord, getPercentage, getProgress} from '../../src/domain/position';

test.each([
  [0, 101, 0],
  [40, 101, 0.4],
  [100, 101, 1],
  [0, 1, 0],
  [0, 0, 0],
])('word %d of %d has progress %d', (wordIndex, wordCount, expectedProgress) => {
  expect(getProgress(wordIndex, wordCount)).toBe(expectedProgress);
});

test('the percentage is 100 only at the end', () => {
  expect([0.999, 1].map(getPercentage)).toEqual([99, 100]);
});

test('a word belongs to its own block, not to a wordless block before it', () => {
  const blocks = [0, 5, 5, 9].map(firstWordIndex => ({firstWordIndex}));
  expect(findIndexByWord(blocks, 5)).toBe(2);
});
