import fc from 'fast-check';
import {getPrefixEnd, splitEmphasis} from '../../../src/domain/text/emphasis';
import {foldText} from '../../../src/domain/text/foldText';
import {tokenizeWords} from '../../../src/domain/text/tokenizer';
import {getDurationFactor, measureWords} from '../../../src/domain/text/wordDuration';
import {arbitraryText} from './arbitraryText';

const PARAMETERS = {seed: 1, numRuns: 2000};
const arbitraryIntensity = fc.integer({min: 1, max: 100});

function expectForAnyText(check: (text: string, intensity: number) => void): void {
  fc.assert(fc.property(arbitraryText, arbitraryIntensity, check), PARAMETERS);
}

test('emphasis never changes the text', () => {
  expectForAnyText((text, intensity) => {
    expect(splitEmphasis(text, intensity).join('')).toBe(text);
  });
});

test('the bold runs are the prefixes of the tokenized words', () => {
  expectForAnyText((text, intensity) => {
    const boldRuns = splitEmphasis(text, intensity).filter((_run, index) => index % 2 === 1);
    expect(boldRuns).toEqual(
      tokenizeWords(text).map(word =>
        text.slice(word.coreStart, getPrefixEnd(text, word, intensity)),
      ),
    );
  });
});

test('a prefix never ends inside a surrogate pair or before a combining mark', () => {
  expectForAnyText((text, intensity) => {
    for (const word of tokenizeWords(text)) {
      const suffix = text.slice(getPrefixEnd(text, word, intensity));
      expect(suffix).not.toMatch(/^\p{M}/u);
      expect(suffix).not.toMatch(/^[\udc00-\udfff]/);
    }
  });
});

test('word offsets ascend', () => {
  expectForAnyText((text, intensity) => {
    const offsets = tokenizeWords(text).flatMap(word => [
      word.start,
      word.coreStart,
      getPrefixEnd(text, word, intensity),
      word.coreEnd,
      word.end,
    ]);
    expect([0, ...offsets, text.length]).toEqual(
      [0, ...offsets, text.length].sort((a, b) => a - b),
    );
  });
});

test('the words show every visible character once', () => {
  const removeSpaces = (text: string) => text.replace(/[\s\u200b]/g, '');
  expectForAnyText(text => {
    const words = tokenizeWords(text);
    fc.pre(words.length > 0);
    const shownText = words.map(word => text.slice(word.start, word.end)).join('');
    expect(removeSpaces(shownText)).toBe(removeSpaces(text));
  });
});

test('measureWords agrees with the tokenized words', () => {
  expectForAnyText(text => {
    const factors = tokenizeWords(text).map(word => getDurationFactor(text, word));
    expect(measureWords(text)).toEqual({
      wordCount: factors.length,
      totalDurationFactor: factors.reduce((sum, factor) => sum + factor, 0),
    });
  });
});

test('folding keeps the length of NFC text', () => {
  expectForAnyText(text => {
    expect(foldText(text)).toHaveLength(text.normalize('NFC').length);
  });
});
