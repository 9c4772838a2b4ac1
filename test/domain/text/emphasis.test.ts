import {getBoldCount, splitEmphasis} from '../../../src/domain/text/emphasis';

const getPrefixes = (text: string, intensity: number) =>
  splitEmphasis(text, intensity).filter((_run, index) => index % 2 === 1);

test.each([
  [6, 50, 2],
  [7, 50, 2],
  [7, 60, 3],
  [1, 10, 1],
  [1, 100, 1],
  [20, 70, 7],
  [9, 100, 5],
  [9, 0, 0],
])('%i letters at intensity %i give a bold count of %i', (letterCount, intensity, boldCount) => {
  expect(getBoldCount(letterCount, intensity)).toBe(boldCount);
});

test('runs alternate between plain and bold', () => {
  expect(splitEmphasis('Reading helps', 50)).toEqual(['', 'Re', 'ading ', 'he', 'lps']);
});

test('intensity 0 gives one plain run', () => {
  expect(splitEmphasis('Reading 学校', 0)).toEqual(['Reading 学校']);
});

test('leading punctuation is plain', () => {
  expect(splitEmphasis('“Hello', 50)).toEqual(['“', 'He', 'llo']);
});

test('inner punctuation does not count as a letter', () => {
  expect(getPrefixes("l'amour", 100)).toEqual(["l'am"]);
});

test('a prefix includes the combining marks of its last letter', () => {
  expect(getPrefixes('e\u0301\u0323te', 50)).toEqual(['e\u0301\u0323']);
});

test('a prefix does not end inside a surrogate pair', () => {
  expect(getPrefixes('𝒜𝒞𝒟', 50)).toEqual(['𝒜']);
});

test.each([10, 100])('a two-character Han word bolds one character at intensity %i', intensity => {
  expect(getPrefixes('学校', intensity)).toEqual(['学']);
});

test('a longer Han word follows the formula', () => {
  expect(getPrefixes('图书馆', 100)).toEqual(['图书']);
});
