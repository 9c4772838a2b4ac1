import {isSentenceEnd} from '../../../src/domain/text/sentenceEnd';
import {tokenizeWords} from '../../../src/domain/text/tokenizer';

function getSentenceEndWords(text: string): string[] {
  const words = tokenizeWords(text);
  return words
    .filter((_word, wordOffset) => isSentenceEnd(text, words, wordOffset))
    .map(word => text.slice(word.start, word.end));
}

test.each([
  ['a sentence mark before a capital', 'Stop. Go!” Now', ['Stop.', 'Go!”', 'Now']],
  ['a Chinese sentence mark', '好。是', ['好。', '是']],
])('%s ends a sentence', (_name, text, expectedWords) => {
  expect(getSentenceEndWords(text)).toEqual(expectedWords);
});

test.each([
  ['a title', 'Ask Mr. Darcy'],
  ['an initial', 'Ask z. B. Darcy'],
  ['a list number', '1. Ask Darcy'],
  ['a mark before lower case', '“Why?” asked Darcy'],
])('%s does not end a sentence', (_name, text) => {
  expect(getSentenceEndWords(text)).toEqual(['Darcy']);
});
