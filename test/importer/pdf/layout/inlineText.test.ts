import {repairCharacters} from '../../../../src/importer/pdf/layout/repairCharacters';
import {stackLines} from '../buildPdf';
import {positionParts, positionText, readTexts} from './analyzePages';

describe('raised and lowered text', () => {
  it.each([
    [['It weighs 10', '^3', ' kg.'], 'It weighs 10³ kg.'],
    [['An area of 40 m', '^2', '.'], 'An area of 40 m².'],
    [['They drank H', '_2', 'O.'], 'They drank H₂O.'],
    [['It binds Na', '^+', '.'], 'It binds Na⁺.'],
    [['On the 1', '^st', ' of May.'], 'On the 1st of May.'],
  ])('keeps the meaning of %j', async (parts, expected) => {
    expect(await readTexts(positionParts(parts))).toEqual([expected]);
  });

  it.each([
    [['It sank.', '^12', ' Nobody drowned.'], 'It sank. Nobody drowned.'],
    [['As others found', '^3,4', ', it sank.'], 'As others found, it sank.'],
    [['They left Rome', '^4', ' at once.'], 'They left Rome at once.'],
    [['Ada Marsh', '^1,*', ' wrote it.'], 'Ada Marsh wrote it.'],
    [['Ada Marsh', '^+#', ' wrote it.'], 'Ada Marsh wrote it.'],
    [['The captain', '^†', ' swam.'], 'The captain swam.'],
  ])('drops the note reference in %j', async (parts, expected) => {
    expect(await readTexts(positionParts(parts))).toEqual([expected]);
  });

  it('drops a raised number after a number if the page has that note', async () => {
    const note = positionParts(['^2', ' Or later.'], {baseline: 700});
    const page = [...positionParts(['It sank in 1914', '^2', ' at sea.']), ...note];
    expect(await readTexts(page)).toEqual(['It sank in 1914 at sea.', '² Or later.']);
  });

  it('keeps an exponent that equals a note which has its own reference', async () => {
    const note = positionParts(['^2', ' Or less.'], {baseline: 700});
    const page = [...positionParts(['It has 9 m', '^2', ' of sail.', '^2']), ...note];
    expect(await readTexts(page)).toEqual(['It has 9 m² of sail.', '² Or less.']);
  });

  it('keeps a sum and its limit in the line', async () => {
    const page = [
      positionText('The total', {left: 50}),
      positionText('∑', {left: 98, baseline: 192}),
      positionText('n', {left: 99, baseline: 210, fontSize: 7}),
      positionText('is finite.', {left: 106}),
    ];
    expect(await readTexts(page)).toEqual(['The total ∑ₙ is finite.']);
  });
});

describe('drop caps', () => {
  const createPage = (initial: string, firstLine: string) => [
    positionText(initial, {baseline: 212, fontSize: 28}),
    ...stackLines([firstLine, 'was quiet and nobody came in'], {left: 66}),
    positionText('to meet it.', {baseline: 224}),
  ];

  it('joins the initial to its word', async () => {
    expect(await readTexts(createPage('T', 'he harbor under the old fort'))).toEqual([
      'The harbor under the old fort was quiet and nobody came in to meet it.',
    ]);
  });

  it('keeps an initial that is a pronoun apart from its verb', async () => {
    const [text] = await readTexts(createPage('I', 'had heard that the old place'));
    expect(text).toMatch(/^I had heard/);
  });
});

describe('overprinting', () => {
  it('drops the copy that simulates bold type', async () => {
    const page = [positionText('Warning'), positionText('Warning', {left: 50.3})];
    expect(await readTexts(page)).toEqual(['Warning']);
  });

  it('drops letters that are drawn twice, one at a time', async () => {
    const page = [
      positionText('Oa'),
      positionText('ar', {left: 55.3}),
      positionText('r', {left: 60.6}),
    ];
    expect(await readTexts(page)).toEqual(['Oar']);
  });

  it('reads a copyright sign that is drawn over a c', async () => {
    expect(await readTexts([positionText('c'), positionText('©', {left: 49})])).toEqual(['©']);
  });

  it('combines an accent with the letter under it', async () => {
    const page = [positionText('na¨'), positionText('ıve', {left: 60})];
    expect(await readTexts(page)).toEqual(['nai\u0308ve']);
  });
});

describe('letter spacing', () => {
  it.each([
    ['P R E F A C E', 'PREFACE'],
    ['港 口 很 安 静', '港口很安静'],
  ])('closes up %j', async (text, expected) => {
    expect(await readTexts([positionText(text)])).toEqual([expected]);
  });
});

describe('repairCharacters', () => {
  it.each([
    ['a ligature', 'ﬁrﬆ', 'first'],
    ['a ligature of a TeX font without a Unicode map', 'o\x1ece', 'office'],
    ['a Kangxi radical', '\u2f08\u2f1d', '人口'],
    ['a supplementary radical', '\u2ec4\u2ed1', '西長'],
    ['an Arabic presentation form', '\ufe91', '\u0628'],
    ['a printed soft hyphen', 'har\xad', 'har-'],
  ])('replaces %s', (_name, text, expected) => {
    expect(repairCharacters(text)).toBe(expected);
  });
});
