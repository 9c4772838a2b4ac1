import {tokenizeWords} from '../../../src/domain/text/tokenizer';
import {findSentence, findVisiblePart} from '../../../src/page/RsvpPage/domain/sentences';

const createCursor = (text, wordOffset) => ({
  block: {text},
  words: tokenizeWords(text),
  wordOffset,
});

const getText = ({block, words}, {start, end}) =>
  block.text.slice(words[start].start, words[end - 1].end);

test.each([
  ['Mr. Holmes sat down. He smiled.', 'Mr. Holmes sat down.'],
  ['Ask J. R. Hartley, e.g. Today. Now.', 'Ask J. R. Hartley, e.g. Today.'],
  ['So did I. Then we left.', 'So did I.'],
  ['A heading without a mark', 'A heading without a mark'],
])('the first sentence of %s', (text, expectedSentence) => {
  const cursor = createCursor(text, 0);
  expect(getText(cursor, findSentence(cursor))).toBe(expectedSentence);
});

test('a long sentence shows the part with the current word', () => {
  const cursor = createCursor('aa bb cc dd ee ff gg', 4);
  expect(getText(cursor, findVisiblePart(cursor, findSentence(cursor), 8))).toBe('dd ee ff');
});
