import {MAX_DOCUMENT_CHAR_COUNT} from '../../../src/domain/document';
import {parseFile} from '../../../src/importer/parseFile';
import {importRtf} from '../../../src/importer/rtf/importRtf';
import {MAX_GROUP_DEPTH} from '../../../src/importer/rtf/RtfInterpreter';
import {readOutline} from '../support/readOutline';
import {buildRtf, escapeRtf, escapeRtfBytes} from './buildRtf';

const rtf = String.raw;
const readRtf = (body: string, header?: string) => readOutline(importRtf, buildRtf(body, header));

describe('characters', () => {
  it.each([
    [1252, 'cp1252', 'sœur €'],
    [1251, 'cp1251', 'паром'],
    [932, 'shift_jis', '表示ソフト'],
    [936, 'gbk', '图书馆'],
    [950, 'big5', '圖書館'],
    [949, 'cp949', '도서관'],
    [10000, 'macintosh', 'été'],
  ])('decodes the document code page %d', async (codePage, encoding, text) => {
    expect(await readRtf(escapeRtfBytes(text, encoding), `\\ansicpg${codePage}`)).toEqual([text]);
  });

  it('decodes each run in the code page of its font', async () => {
    const header = rtf`\deff0{\fonttbl\f0\fcharset0 Arial;\f1\fcharset238 Arial CE;}`;
    expect(await readRtf(rtf`\'e8 {\f1 \'e8} \'e8`, header)).toEqual(['è č è']);
  });

  it('decodes a double-byte character whose second byte is literal', async () => {
    expect(await readRtf("\\'83e\\'83\r\n\\\\", rtf`\ansicpg932`)).toEqual(['テソ']);
  });

  it('keeps every double-byte character of a long run', async () => {
    const text = `a${'图书馆'.repeat(3_000)}`;
    expect((await readRtf(escapeRtfBytes(text, 'gbk'), rtf`\ansicpg936`)).join('')).toBe(text);
  });

  it('joins a surrogate pair', async () => {
    expect(await readRtf(escapeRtf('a𝔸{b}\\'))).toEqual(['a𝔸{b}\\']);
  });

  it.each([
    ['no', '\\uc0\\u233 t'],
    ['one', "\\u233\\'e9t"],
    ['two', "\\uc2\\u233\\'65\\'27t"],
    ['a control word as', '\\u233\\endash t'],
    ['a missing', '{\\u233}t'],
  ])('skips %s fallback after a Unicode escape', async (_, body) => {
    expect(await readRtf(body)).toEqual(['ét']);
  });

  it('restores the fallback count after a group', async () => {
    expect(await readRtf('{\\uc0\\u233}\\u233?t')).toEqual(['éét']);
  });

  it('reads special characters', async () => {
    const body = rtf`\ldblquote It\rquote s\rdblquote \emdash re\-read\~e\_mail`;
    expect(await readRtf(body)).toEqual(['“It’s”—reread e-mail']);
  });

  it('maps the Symbol font and drops dingbats', async () => {
    const header = rtf`{\fonttbl{\f0 Arial;}{\f1\fcharset2 Symbol;}{\f2\fcharset2 Wingdings;}}`;
    expect(await readRtf("{\\f1 a\\'a3\\u-3998?}{\\f2 J}", header)).toEqual(['α≤β']);
  });

  it('keeps exponents and ordinals readable', async () => {
    const body = rtf`10{\super 1}{\super\b 2} H\sub 2\nosupersub O 1{\super st}`;
    expect(await readRtf(body)).toEqual(['10¹² H₂O 1st']);
  });

  it('writes an equation in linear notation', async () => {
    const fraction = rtf`{\mf{\mfPr{\mtype lin}}{\mnum{\mr 1}}{\mden{\mr 2}}}`;
    const body = rtf`{\mmath{\*\moMath ${fraction}+{\msSup{\me x}{\msup 2}}}{\mmathPict 00}}`;
    expect(await readRtf(body)).toEqual(['1/2+x²']);
  });
});

describe('blocks', () => {
  it('keeps a word whole across formatting and source line ends', async () => {
    expect(await readRtf('un{\\b believ}\r\nable\\par Next')).toEqual(['unbelievable', 'Next']);
  });

  it('reads a backslash before a line end as a paragraph end', async () => {
    expect(await readRtf('One\\\nTwo')).toEqual(['One', 'Two']);
  });

  it('keeps lines of verse apart', async () => {
    expect(await readRtf(rtf`The tide\line The sand`)).toEqual(['The tide', 'The sand']);
  });

  it('finds a heading by its style name', async () => {
    expect(await readRtf(rtf`\s2 Title\par\pard Text`)).toEqual(['## Title', 'Text']);
  });

  it('finds a heading by the outline level of its style', async () => {
    const header = rtf`{\stylesheet{\s7\outlinelevel2 Custom;}}`;
    expect(await readRtf(rtf`\s7 Title\par`, header)).toEqual(['### Title']);
  });

  it('reads outline level 9 as body text', async () => {
    const body = rtf`\outlinelevel0 Title\par\outlinelevel9 Text\par`;
    expect(await readRtf(body)).toEqual(['# Title', 'Text']);
  });

  it.each([
    ['a bullet', rtf`{\listtext\'b7\tab}\ls1 Rope`, '- Rope'],
    ['the letter o as a bullet', rtf`{\listtext o\tab}\ls1 Rope`, '- Rope'],
    ['a number', rtf`{\listtext 2.\tab}\pard\ls1 Rope`, '- 2. Rope'],
    ['a number without a period', rtf`{\listtext\tab 2\tab}Rope`, '- 2. Rope'],
    ['an old-style number', rtf`{\pntext b)\tab}{\*\pn\pnlcltr{\pntxta )}}Rope`, '- b) Rope'],
    ['a typed marker', rtf`\bullet\tx360\tab Rope`, '- Rope'],
  ])('reads a list item with %s', async (_, body, expected) => {
    expect(await readRtf(rtf`${body}\par\pard Text`)).toEqual([expected, 'Text']);
  });

  it('reads a table row by row', async () => {
    const body = rtf`\trowd\intbl A\cell B\cell\row\trowd{\intbl 1\par}\cell 2\cell\row\pard End`;
    expect(await readRtf(body)).toEqual(['A · B', '1 · 2', 'End']);
  });

  it('puts a footnote after its paragraph', async () => {
    const body = rtf`5 m{\super 2\chftn{\footnote\pard\chftn  Roughly.}} of cloth.\par Next`;
    expect(await readRtf(body)).toEqual(['5 m² of cloth.', 'Roughly.', 'Next']);
  });

  it('drops a custom footnote mark', async () => {
    expect(await readRtf(rtf`Rope{\super 7{\*\footnote Hemp.}}.`)).toEqual(['Rope.', 'Hemp.']);
  });

  it('reads a text box once, after its paragraph', async () => {
    const shape = rtf`{\shp{\*\shpinst{\sp{\sn a}{\sv 1}}{\shptxt Box\par}}{\shprslt Box\par}}`;
    expect(await readRtf(`One ${shape}sentence.`)).toEqual(['One sentence.', 'Box']);
  });

  it('takes the Unicode half of the title', async () => {
    const bytes = buildRtf(`{\\info{\\upr{\\title ?}{\\*\\ud{\\title ${escapeRtf('海上')}}}}}Text`);
    expect(await parseFile({bytes, fileName: 'a.rtf', mimeType: null})).toMatchObject({
      title: '海上',
    });
  });
});

describe('fields', () => {
  it.each([
    ['a link', 'HYPERLINK "https://example.com"', 'the map', 'See the map.'],
    ['a note reference', 'NOTEREF _Ref1', rtf`\super 3`, 'See .'],
    ['a symbol', rtf`SYMBOL 97 \\f "Symbol"`, '', 'See α.'],
    ['a phonetic guide', rtf`EQ \\o\\ad(\\s\\up 9(reading),base)`, '', 'See base.'],
  ])('reads %s', async (_, instruction, result, expected) => {
    const body = rtf`See {\field{\*\fldinst ${instruction}}{\fldrslt ${result}}}.`;
    expect(await readRtf(body)).toEqual([expected]);
  });
});

describe('dropped content', () => {
  it.each([
    ['a picture', rtf`{\pict\pngblip 89504e47}`],
    ['binary data with braces', rtf`{\pict\bin3 }}\}`],
    ['deleted text', rtf`{\deleted old\par}`],
    ['hidden text', rtf`\v secret\v0 `],
    ['a comment', rtf`{\*\atnid A}\chatn{\*\annotation Check this.}`],
    ['a page header', rtf`{\header Page\par}`],
    ['document properties', rtf`{\info{\author Ada}}`],
    ['an unknown destination', rtf`{\*\custom {data}}`],
  ])('drops %s', async (_, body) => {
    expect(await readRtf(`One ${body}line.`)).toEqual(['One line.']);
  });
});

describe('damaged and extreme input', () => {
  it('rejects bytes without the signature as corrupt', async () => {
    const bytes = new TextEncoder().encode('Plain text');
    await expect(readOutline(importRtf, bytes)).rejects.toMatchObject({code: 'corrupt'});
  });

  it('reads a file whose groups are not closed', async () => {
    expect(await readRtf('{{{One')).toEqual(['One']);
  });

  it('reads the text after a surplus brace', async () => {
    expect(await readRtf('One} two')).toEqual(['One two']);
  });

  it('refuses groups nested past the limit', async () => {
    await expect(readRtf('{'.repeat(MAX_GROUP_DEPTH))).rejects.toMatchObject({code: 'tooComplex'});
  });

  it('stops inside one endless paragraph when the context is full', async () => {
    let charCount = 0;
    await importRtf(buildRtf('word '.repeat(MAX_DOCUMENT_CHAR_COUNT / 2)), {
      addBlock: block => (charCount += block.text.length),
      isFull: () => charCount > MAX_DOCUMENT_CHAR_COUNT,
      checkpoint: async () => {},
    });
    expect(charCount).toBeLessThan(MAX_DOCUMENT_CHAR_COUNT * 1.05);
  });
});

it('keeps the text after an asterisk in the middle of a group', async () => {
  expect(await readOutline(importRtf, buildRtf('{\\b0\\*\\cs7 Text}'))).toEqual(['Text']);
});
