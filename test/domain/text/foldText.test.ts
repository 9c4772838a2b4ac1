import {foldText} from '../../../src/domain/text/foldText';

test.each([
  ['case', 'ReADing', 'reading'],
  ['Latin accents', 'Élève Ñandú Über Việt', 'eleve nandu uber viet'],
  ['stroked letters', 'Søren Łódź', 'soren lodz'],
  ['Turkish i', 'İstanbul ılık', 'istanbul ilik'],
  ['Greek accents and final sigma', 'Λόγος', 'λογοσ'],
  ['Russian ё', 'Ёлка', 'елка'],
  ['curly quotes', '“don’t”', '"don\'t"'],
  ['no-break spaces', 'Oui\u00a0!', 'oui !'],
  ['full-width forms', 'ＡＢＣ１', 'abc1'],
  ['decomposed accents', 'Cafe\u0301', 'cafe'],
])('folds %s', (_name, text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

test.each(['学校', 'がっこう', '한국어', 'мой', 'straße'])('leaves %s unchanged', text => {
  expect(foldText(text)).toBe(text);
});

test('keeps the NFC length of every character', () => {
  const characters = Array.from({length: 0x1f000}, (_, codePoint) =>
    String.fromCodePoint(codePoint).normalize('NFC'),
  );
  expect(characters.filter(text => foldText(text).length !== text.length)).toEqual([]);
});
