import {createCheckpoint} from '../../../src/domain/checkpoint';
import {buildBlocks} from '../../../src/importer/blockBuilder';
import {importHtml} from '../../../src/importer/html/importHtml';
import {MAX_HTML_DEPTH} from '../../../src/importer/shared/limits';
import {readOutline} from '../support/readOutline';
import {buildHtml} from './buildHtml';

type Case = [rule: string, body: string, expectedOutline: string[]];

function testCases(cases: Case[]): void {
  test.each(cases)('%s', async (_rule, body, expectedOutline) => {
    expect(await readOutline(importHtml, buildHtml(body))).toEqual(expectedOutline);
  });
}

describe('blocks', () => {
  testCases([
    ['inline tags do not split a word', '<p>un<b>believ</b><i>able</i></p>', ['unbelievable']],
    ['block tags do not glue words', '<div>one<div>two</div>three</div>', ['one', 'two', 'three']],
    ['unclosed paragraphs stay apart', '<p>one<p><font>two<p>three', ['one', 'two', 'three']],
    ['headings keep their level', '<h1>A</h1><h4>B</h4>', ['# A', '#### B']],
    ['an ARIA heading is a heading', '<div role="heading" aria-level="3">A</div>', ['### A']],
    ['an unclosed heading ends at a paragraph', '<h1>A<b></h2><p>one<p>two', ['# A', 'one', 'two']],
    ['entities are decoded', '<p>&eacute;&#x20AC;&#150; &lt;b&gt; R&D</p>', ['é€– <b> R&D']],
    ['q gets quotation marks', '<q>say <q>no</q></q>', ['“say ‘no’”']],
    [
      'an illustrated initial joins its word',
      '<p><img alt="O">nce <img alt="A">more',
      ['Once more'],
    ],
    ['other images leave no text', '<p><img alt="A harbor">Boats</p>', ['Boats']],
    ['ruby annotations are dropped', '<ruby>漢<rp>(</rp><rt>kan</rt><rp>)</rp></ruby>字', ['漢字']],
    ['a source line end in Chinese is no space', '<p>今天天气\n  很好</p>', ['今天天气很好']],
  ]);
});

describe('line breaks', () => {
  const longLine = 'A line that is long enough to have been wrapped by an editor, says';
  testCases([
    [
      'verse lines stay apart',
      '<p>The tide is out<br>The gulls are in',
      ['The tide is out', 'The gulls are in'],
    ],
    ['a break inside a sentence is a space', '<p>The tide<br>is out.', ['The tide is out.']],
    ['two breaks end a paragraph', 'one<br><br>two', ['one', 'two']],
    ['a break in a heading is a space', '<h2>Part I<br>Dawn</h2>', ['## Part I Dawn']],
    ['long titles stay apart', `${longLine}<br>Another`, [longLine, 'Another']],
    [
      'wrapped lines join before a capital',
      `${longLine}<br>Ann to<br>us.`,
      [`${longLine} Ann to us.`],
    ],
    ['every line ending counts in pre', '<pre>a\rb\r\nc</pre>', ['a', 'b', 'c']],
    ['short lines of pre stay apart', '<pre>let a\nlet b</pre>', ['let a', 'let b']],
    ['wrapped prose in pre joins', `<pre>${longLine}\nthe note.</pre>`, [`${longLine} the note.`]],
    ['code lines never join', `<pre><code>${longLine}\nend</code></pre>`, [longLine, 'end']],
  ]);
});

describe('lists', () => {
  testCases([
    ['bullets are not stored', '<ul><li>a<li>b</ul>', ['- a', '- b']],
    [
      'start and value set the number',
      '<ol start=3><li>a<li value=9>b<li>c</ol>',
      ['- 3. a', '- 9. b', '- 10. c'],
    ],
    ['type sets the numerals', '<ol type=I start=14><li>a</ol>', ['- XIV. a']],
    ['letters continue after z', '<ol type=a start=28><li>a</ol>', ['- ab. a']],
    ['CSS sets the numerals', '<ol style="list-style: lower-alpha"><li>x</ol>', ['- a. x']],
    [
      'a reversed list starts at its length',
      '<ol reversed><li>a<li><li>c</ol>',
      ['- 3. a', '- 1. c'],
    ],
    [
      'reversed lists nest',
      '<ol reversed><li>a<ol reversed><li>b</ol><li>c</ol>d',
      ['- 2. a', '- 1. b', '- 1. c', 'd'],
    ],
    ['a reversed list counts down', '<ol reversed start=2><li>a<li>b</ol>', ['- 2. a', '- 1. b']],
    [
      'a nested list has its own count',
      '<ol><li>a<ol><li>b</ol><li>c</ol>',
      ['- 1. a', '- 1. b', '- 2. c'],
    ],
    ['only the first paragraph is the item', '<ol><li><p>a<p>b</ol>', ['- 1. a', 'b']],
    [
      'a class can hide the numbers',
      '<style>.x{list-style:none}</style><ol class=x><li>a</ol>',
      ['- a'],
    ],
    [
      'a CSS reset keeps the numbers',
      '<style>ol{list-style:none}</style><ol><li>a</ol>',
      ['- 1. a'],
    ],
  ]);
});

describe('tables', () => {
  const prose = 'word '.repeat(50).trim();
  testCases([
    [
      'a row is one block',
      '<table><tr><th>a<td><td><p>b<tr><td>c<td>d</table>',
      ['a · b', 'c · d'],
    ],
    [
      'a layout cell keeps its blocks',
      '<table><tr><td>a<td><h1>T</h1><p>b<p>c</table>',
      ['a', '# T', 'b', 'c'],
    ],
    ['a cell of prose is a paragraph', `<table><tr><td>a<td>${prose}</table>`, ['a', prose]],
    [
      'a nested table stays in order',
      '<table><tr><td>a<table><tr><td>b<td>c</table><td>d</table>',
      ['a', 'b · c', 'd'],
    ],
  ]);
});

describe('content that is not shown', () => {
  test.each([
    '<script>if (a < b) write("<p>x</p>")</script>',
    '<style>p { color: red }</style>',
    '<template><p>x</p></template>',
    '<noscript>x</noscript>',
    '<!-- x -->',
    '<del>x</del>',
    '<svg><title>x</title><text>x</text></svg>',
    '<select><option>x</select>',
    '<button>x</button>',
    '<dialog>x</dialog>',
    '<nav><a href="/">x</a></nav>',
    '<div role="navigation">x</div>',
    '<div hidden><p>x</p></div>',
    '<span aria-hidden="true">x</span>',
    '<div style="color: red; display: none">x</div>',
    '<div style="visibility:hidden">x</div>',
    '<style>/* } */ @media print { a { color: red } } .a, #b { display: none }</style><p class="c a">x</p><p id="b">x</p>',
  ])('drops %s', async markup => {
    const html = buildHtml(`<p>before</p>${markup}<p>after</p>`);
    expect(await readOutline(importHtml, html)).toEqual(['before', 'after']);
  });

  test.each([
    '<style>@media print { .a { display: none } }</style><p class="a">x</p>',
    '<style media="print">.a { display: none }</style><p class="a">x</p>',
    '<style>.a { display: none } .open .a { display: block }</style><p class="a">x</p>',
    '<style>.a { display: none }</style><p class="a" style="display: block">x</p>',
    '<div aria-hidden="true">x</div>',
    '<div hidden="until-found">x</div>',
    '<body style="display: none">x',
    '<span class="formula-mathml" style="display: none"><math><mi>x</mi></math></span>',
  ])('keeps %s', async markup => {
    expect(await readOutline(importHtml, buildHtml(markup))).toEqual(['x']);
  });

  testCases([
    ['a button in a heading is its text', '<h3><button>Why?</button></h3>', ['### Why?']],
  ]);
});

describe('styled spans', () => {
  testCases([
    [
      'a block span is a line',
      '<style>.l{display:block}</style><span class=l>One</span><span class=l>Two</span>',
      ['One', 'Two'],
    ],
    ['other floating text is apart', '<span style="float:left">31</span>Verse', ['31 Verse']],
    [
      'a floating initial joins its word',
      '<span style="display:block;float:left">O</span>nce',
      ['Once'],
    ],
    [
      'a raised span is an exponent',
      '<style>.s{vertical-align:super}</style>10<span class=s>3</span>',
      ['10³'],
    ],
  ]);
});

describe('markers', () => {
  test.each([
    '<sup><a href="#n">1</a></sup>',
    '<a href="notes.html#n"><sup>a</sup></a>',
    ' <a href="#n">[12]</a>',
    '<a href="#n">*</a>',
    '<a href="#n">3</a>',
    '<sup>[<a href="#a">1</a>,<a href="#b">2</a>]</sup>',
    '<sup>[<i>citation needed</i>]</sup>',
    '<a role="doc-noteref">4</a>',
    '<span class="pagenum">[Pg 12]</span>',
    '<span class="linenum">15</span>',
    '<span role="doc-pagebreak">xiv</span>',
    '<a href="#top">¶</a>',
  ])('drops %s', async marker => {
    const html = buildHtml(`<p>It is known${marker}. Next</p>`);
    expect(await readOutline(importHtml, html)).toEqual(['It is known. Next']);
  });

  testCases([
    [
      'exponents and indices keep their meaning',
      '10<sup>3</sup> H<sub>2</sub>O 1<sup>st</sup>',
      ['10³ H₂O 1st'],
    ],
    ['a linked number in a sentence stays', 'See figure <a href="#f">2</a>.', ['See figure 2.']],
    ['the label of a note stays', '<p><a href="#r">[1]</a>The note.', ['[1] The note.']],
    ['words inside a reference stay', 'See <a role="doc-noteref">the note</a>', ['See the note']],
    [
      'text inside a page marker stays',
      'a <span role="doc-pagebreak">long text</span>',
      ['a long text'],
    ],
    ['a marker leaves the space that it held', 'a<span class="pagenum"> 7 </span>b', ['a b']],
    [
      'an inline note follows its paragraph',
      '<p>One<span class="sidenote">A note.</span> two.',
      ['One two.', 'A note.'],
    ],
  ]);
});

describe('MathML', () => {
  testCases([
    [
      'a power',
      '<math><msup>\n<mn>10</mn>\n<mn>3</mn></msup><mo>=</mo><mi> k </mi></math>',
      ['10³ = k'],
    ],
    ['a mixed number', '<math><mn>2</mn><mfrac><mn>1</mn><mn>2</mn></mfrac></math>', ['2 1/2']],
    ['a root', '<math><msqrt><mi>a</mi><mo>+</mo><mn>1</mn></msqrt></math>', ['√(a+1)']],
    [
      'an annotation',
      '<math><semantics><mi>x</mi><annotation>\\x</annotation></semantics></math>',
      ['x'],
    ],
  ]);
});

describe('encodings', () => {
  test.each([
    ['a meta charset', '<meta charset="iso-8859-1">l\x92\xe9t\xe9', 'latin1', 'l’été'],
    [
      'an http-equiv',
      '<meta http-equiv="Content-Type" content="text/html; charset=gb2312">\xe9\x86\xd7x',
      'latin1',
      '閱讀',
    ],
    [
      'an XML declaration',
      '<?xml version="1.0" encoding="koi8-r"?>\xcb\xce\xc9\xc7\xc1',
      'latin1',
      'книга',
    ],
    ['a byte order mark', '\ufeff<meta charset="iso-8859-1">été', 'utf16le', 'été'],
    ['detection', '<p>l’été à Nîmes', 'utf8', 'l’été à Nîmes'],
  ] as const)('decodes by %s', async (_source, content, bufferEncoding, expectedText) => {
    const bytes = Buffer.from(content, bufferEncoding);
    expect(await readOutline(importHtml, bytes)).toEqual([expectedText]);
  });
});

describe('documents', () => {
  const runImport = (bytes: Uint8Array, checkpoint = createCheckpoint()) =>
    buildBlocks(context => importHtml(bytes, context), checkpoint);

  test('returns the title element as metadata', async () => {
    const {metadataTitle} = await runImport(buildHtml('x', '<title>Tom &amp; Ann</title>'));
    expect(metadataTitle).toBe('Tom & Ann');
  });

  test('keeps every word of a paragraph that spans many chunks', async () => {
    const text = 'Été à Nîmes. '.repeat(10_000).trim();
    expect((await readOutline(importHtml, buildHtml(text))).join(' ')).toBe(text);
  });

  test('stops reading at the character cap', async () => {
    let lastProgress = 0;
    const html = buildHtml(`<p>${'word '.repeat(200)}`.repeat(5000));
    await runImport(html, async progress => {
      lastProgress = progress < 1 ? progress : lastProgress;
    });
    expect(lastProgress).toBeLessThan(0.5);
  });

  test('refuses nesting past the limit', async () => {
    const html = buildHtml('<div>'.repeat(MAX_HTML_DEPTH));
    await expect(runImport(html)).rejects.toMatchObject({code: 'tooComplex'});
  });
});
