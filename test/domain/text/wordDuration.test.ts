import {tokenizeWords} from '../../../src/domain/text/tokenizer';
import {
  getDurationFactor,
  hasSentenceMark,
  measureWords,
} from '../../../src/domain/text/wordDuration';

const getFactors = (text: string) => tokenizeWords(text).map(word => getDurationFactor(text, word));

test.each(['word', '3.14', '(word)', 'word—'])('%s has factor 1', text => {
  expect(getFactors(text)).toEqual([1]);
});

test.each(['end.', 'end!', 'end?', 'end…', '好。', '好！', '好？'])('%s has factor 2', text => {
  expect(getFactors(text)).toEqual([2]);
});

test.each(['so,', 'so;', 'so:', '好，', '好；', '好：', '好、', '好﹔'])(
  '%s has factor 1.5',
  text => {
    expect(getFactors(text)).toEqual([1.5]);
  },
);

test.each(['end."', 'end.”)', '« Oui ! »', '「好。」'])('closers are skipped in %s', text => {
  expect(getFactors(text)).toEqual([2]);
});

test('the last punctuation mark decides', () => {
  expect(getFactors('etc.,')).toEqual([1.5]);
});

test('leading punctuation does not slow the previous word', () => {
  expect(getFactors('the .NET')).toEqual([1, 1]);
});

test('a word is long from 13 characters', () => {
  expect(getFactors('abcdefghijkl abcdefghijklm')).toEqual([1, 1.3]);
});

test('word length excludes surrounding punctuation', () => {
  expect(getFactors('("abcdefghijkl")')).toEqual([1]);
});

test('word length counts characters, not code units', () => {
  expect(getFactors('𝒜'.repeat(12))).toEqual([1]);
});

test('the punctuation and long-word factors multiply', () => {
  expect(getFactors('extraordinarily.')).toEqual([2.6]);
});

test('measureWords counts the words and sums their factors', () => {
  expect(measureWords('Yes, it is.')).toEqual({wordCount: 3, totalDurationFactor: 4.5});
});

test('hasSentenceMark is true only after a sentence mark', () => {
  const text = 'Yes, extraordinarily so!”';
  expect(tokenizeWords(text).map(word => hasSentenceMark(text, word))).toEqual([
    false,
    false,
    true,
  ]);
});
