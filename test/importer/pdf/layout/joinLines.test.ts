import {joinLines} from '../../../../src/importer/pdf/layout/joinLines';
import {Vocabulary} from '../../../../src/importer/shared/Vocabulary';

/** Joins `texts` as a paragraph of a document that also has the lines `otherTexts`. */
function joinTexts(texts: string[], otherTexts: string[] = []): string {
  const vocabulary = new Vocabulary();
  vocabulary.addPage([...otherTexts, ...texts].map(text => ({text})));
  return joinLines(
    texts.map(text => ({text})),
    vocabulary,
  );
}

describe('a hyphen at the end of a line', () => {
  it('is dropped from a broken word', () => {
    expect(joinTexts(['the har-', 'bor'])).toBe('the harbor');
  });

  it('is dropped from a word in capitals', () => {
    expect(joinTexts(['THE HAR-', 'BOR'])).toBe('THE HARBOR');
  });

  it('stays in a compound that the document also has unbroken', () => {
    expect(joinTexts(['sagte dit-', 'il'], ['dit-il'])).toBe('sagte dit-il');
  });

  it('is dropped before a capital if the document has the closed word', () => {
    expect(joinTexts(['Java-', 'Script'], ['JavaScript'])).toBe('JavaScript');
  });

  it.each([
    ['Anglo-', 'Saxon'],
    ['1914-', '1918'],
    ['self-', 'evident'],
    ['twenty-', 'seven'],
  ])('stays in %s%s', (start, end) => {
    expect(joinTexts([start, end])).toBe(start + end);
  });

  it('stays between two English words', () => {
    expect(joinTexts(['second-', 'floor'], ['the second on the floor'])).toBe('second-floor');
  });

  it('is dropped from a reflexive pronoun', () => {
    expect(joinTexts(['them-', 'selves'], ['the selves of them'])).toBe('themselves');
  });

  it('stays after a single letter', () => {
    expect(joinTexts(['k-', 'means'], ['by all means'])).toBe('k-means');
  });

  it('is dropped at a page break, whose parts are no words', () => {
    const vocabulary = new Vocabulary();
    vocabulary.addPage([{text: 'the wind and the wind-'}]);
    vocabulary.addPage([{text: 'lass'}]);
    expect(joinLines([{text: 'wind-'}, {text: 'lass'}], vocabulary)).toBe('windlass');
  });

  it('is dropped between two German words', () => {
    expect(joinTexts(['Hafen-', 'stadt'], ['der Hafen der Stadt'])).toBe('Hafenstadt');
  });

  it('stays in a chain of words', () => {
    expect(joinTexts(['state-of-', 'the-art'], ['of the'])).toBe('state-of-the-art');
  });

  it('stays, with a space, before a conjunction', () => {
    expect(joinTexts(['Ein-', 'und Ausgang'], ['ein Tor'])).toBe('Ein- und Ausgang');
  });

  it('stays in a document that does not break words', () => {
    const otherTexts = Array<string>(100).fill(
      'a long line of ragged text that ends after a whole word',
    );
    expect(joinTexts(['salt-', 'stained'], otherTexts)).toBe('salt-stained');
  });

  it('is dropped if it is drawn after a gap in a known word', () => {
    expect(joinTexts(['the har -', 'bor'], ['harbor'])).toBe('the harbor');
  });

  it('stays if it is a dash', () => {
    expect(joinTexts(['it sank -', 'or so they say'])).toBe('it sank - or so they say');
  });

  it('stays in a URL', () => {
    expect(joinTexts(['https://example.org/har-', 'bor'])).toBe('https://example.org/har-bor');
  });
});

describe('a line break without a space', () => {
  it.each([
    ['Chinese text', '港口很', '安静。'],
    ['an unspaced dash', 'it sank—', 'or so they say'],
    ['a slash', 'port and/', 'or starboard'],
    ['a URL', 'https://example.', 'org/tides'],
  ])('joins %s', (_name, text, nextText) => {
    expect(joinTexts([text, nextText])).toBe(text + nextText);
  });

  it('is not assumed in Korean', () => {
    expect(joinTexts(['항구는', '조용했다'])).toBe('항구는 조용했다');
  });
});
