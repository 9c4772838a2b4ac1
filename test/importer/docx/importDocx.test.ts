import {createCheckpoint} from '../../../src/domain/checkpoint';
import {buildBlocks} from '../../../src/importer/blockBuilder';
import {importDocx} from '../../../src/importer/docx/importDocx';
import {buildDocx, buildParagraph, buildRelationships, buildRun, buildStyle} from './buildDocx';
import {readDocx} from './readDocx';

const STRICT_BASE = 'http://purl.oclc.org/ooxml/officeDocument/relationships';
const RAISED = '<w:vertAlign w:val="superscript"/>';
const FOOTNOTE_REFERENCE = '<w:r><w:footnoteReference w:id="2"/></w:r>';
const FOOTNOTES = `<w:footnote w:id="2">${buildParagraph('Note.')}</w:footnote>`;

const readRuns = (...runs: string[]) => readDocx({body: buildParagraph(runs.join(''))});
const buildFieldChar = (type: string) => `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`;
const buildInstruction = (text: string) => `<w:r><w:instrText>${text}</w:instrText></w:r>`;
const buildCell = (content: string) => `<w:tc>${buildParagraph(content)}</w:tc>`;
const buildMathRun = (text: string) => `<m:r><m:t>${text}</m:t></m:r>`;

function buildField(instruction: string, result: string): string {
  return (
    buildFieldChar('begin') +
    instruction +
    buildFieldChar('separate') +
    result +
    buildFieldChar('end')
  );
}

describe('package', () => {
  test('finds a Strict main part with another prefix through its relationship', async () => {
    const entries = {
      '_rels/.rels': buildRelationships([[`${STRICT_BASE}/officeDocument`, '/text/main.xml']]),
      'text/main.xml': `<s:document xmlns:s="http://purl.oclc.org/ooxml/wordprocessingml/main"><s:body>
<s:p><s:pPr><s:outlineLvl s:val="1"/></s:pPr><s:r><s:t>x</s:t></s:r></s:p></s:body></s:document>`,
    };
    expect(await readDocx({entries})).toEqual(['## x']);
  });

  test('returns the title of the core properties', async () => {
    const bytes = await buildDocx({title: '007 & Co'});
    const result = await buildBlocks(context => importDocx(bytes, context), createCheckpoint());
    expect(result.metadataTitle).toBe('007 & Co');
  });

  test('opens a document whose core properties are damaged', async () => {
    const entries = {'docProps/core.xml': '<a b="'};
    expect(await readDocx({body: buildParagraph('x'), entries})).toEqual(['x']);
  });

  test.each([
    ['has no main part', {'_rels/.rels': buildRelationships([])}],
    ['has a truncated main part', {'word/document.xml': `<w:document>${buildParagraph('x')}`}],
    ['has a main part that is not XML', {'word/document.xml': 'text'}],
  ])('refuses a package that %s', async (_name, entries) => {
    await expect(readDocx({entries})).rejects.toMatchObject({code: 'corrupt'});
  });

  test.each([
    ['page.html', '<h1>Café</h1>'],
    [
      'page.mht',
      'MIME-Version: 1.0\nContent-Type: multipart/related; boundary="B"\n\n--B\nContent-Type: text/html\n' +
        'Content-Transfer-Encoding: quoted-printable\n\n<h1 id=3D"a">Ca=\nf=C3=A9</h1>\n--B--',
    ],
  ])('reads the embedded %s in its position', async (name, content) => {
    const outline = await readDocx({
      body: `${buildParagraph('a')}<w:altChunk r:id="rId1"/>${buildParagraph('b')}`,
      entries: {
        'word/_rels/document.xml.rels': buildRelationships([[`${STRICT_BASE}/aFChunk`, name]]),
        [`word/${name}`]: content,
      },
    });
    expect(outline).toEqual(['a', '# Café', 'b']);
  });
});

describe('styles', () => {
  const styles = [
    buildStyle('Titre2', 'heading 2'),
    buildStyle('Titel', 'Title'),
    buildStyle('Child', 'Chapter', '<w:basedOn w:val="Titre2"/>'),
    buildStyle('Outlined', 'Part', '<w:pPr><w:outlineLvl w:val="2"/></w:pPr>'),
    buildStyle(
      'Body',
      'Quote',
      '<w:basedOn w:val="Titre2"/><w:pPr><w:outlineLvl w:val="9"/></w:pPr>',
    ),
    buildStyle('Loop', 'Loop', '<w:basedOn w:val="Loop"/>'),
    buildStyle('TM1', 'toc 1'),
  ].join('');

  test.each([
    ['Titre2', '## x'],
    ['Titel', '# x'],
    ['Child', '## x'],
    ['Outlined', '### x'],
    ['Heading4', '#### x'],
    ['Body', 'x'],
    ['Loop', 'x'],
  ])('reads style %s as "%s"', async (styleId, expectedLine) => {
    const body = buildParagraph('x', `<w:pStyle w:val="${styleId}"/>`);
    expect(await readDocx({styles, body})).toEqual([expectedLine]);
  });

  test('drops the page number of a contents entry', async () => {
    const content = `${buildRun('Act 2')}<w:r><w:tab/></w:r>${buildRun('14')}`;
    const body = buildParagraph(content, '<w:pStyle w:val="TM1"/>');
    expect(await readDocx({styles, body})).toEqual(['Act 2']);
  });

  test('joins a drop cap to its paragraph', async () => {
    const body = buildParagraph('O', '<w:framePr w:dropCap="drop"/>') + buildParagraph('nce');
    expect(await readDocx({body})).toEqual(['Once']);
  });
});

describe('runs', () => {
  test.each([
    ['spaces and leading zeros', [buildRun('ZIP'), buildRun(' '), buildRun('02139')], 'ZIP 02139'],
    ['formatting inside a word', [buildRun('un'), buildRun('do', '<w:b/>')], 'undo'],
    ['markup characters', [buildRun('a <w:b/> & b')], 'a <w:b/> & b'],
    [
      'hyphens',
      ['<w:r><w:t>e</w:t><w:noBreakHyphen/><w:t>b</w:t><w:softHyphen/><w:t>ook</w:t></w:r>'],
      'e-book',
    ],
    ['a line break', ['<w:r><w:t>one</w:t><w:br/><w:t>two</w:t></w:r>'], 'one two'],
    [
      'an exponent over two runs',
      [buildRun('10'), buildRun('0', RAISED), buildRun('.5', RAISED)],
      '10^0.5',
    ],
    ['an index', [buildRun('CO'), buildRun('2', '<w:vertAlign w:val="subscript"/>')], 'CO₂'],
    ['hidden text', [buildRun('a', '<w:vanish/>'), buildRun('b', '<w:vanish w:val="0"/>')], 'b'],
    ['a symbol', ['<w:r><w:sym w:font="Symbol" w:char="F06D"/></w:r>', buildRun('m')], 'μm'],
    [
      'ruby',
      [
        `<w:r><w:ruby><w:rt>${buildRun('かん')}</w:rt><w:rubyBase>${buildRun('漢')}</w:rubyBase></w:ruby></w:r>`,
      ],
      '漢',
    ],
  ])('reads %s', async (_name, runs, expectedText) => {
    expect(await readRuns(...runs)).toEqual([expectedText]);
  });

  test('keeps every word of a paragraph that spans many chunks', async () => {
    const outline = await readRuns(buildRun('One more. ', '<w:sz w:val="24"/>').repeat(8000));
    expect(outline.join(' ')).toBe('One more. '.repeat(8000).trim());
  });

  test.each([
    [`<m:sSup><m:e>${buildMathRun('10')}</m:e><m:sup>${buildMathRun('3')}</m:sup></m:sSup>`, '10³'],
    [
      `<m:f><m:num>${buildMathRun('a+1')}</m:num><m:den>${buildMathRun('2')}</m:den></m:f>`,
      '(a+1)/2',
    ],
    [`<m:rad><m:deg/><m:e>${buildMathRun('2')}</m:e></m:rad>`, '√2'],
    [`<m:d><m:dPr><m:endChr m:val="]"/></m:dPr><m:e>${buildMathRun('x')}</m:e></m:d>`, '(x]'],
  ])('writes formula %# in linear notation', async (formula, expectedText) => {
    expect(await readRuns(`<m:oMath>${formula}</m:oMath>`)).toEqual([expectedText]);
  });
});

describe('tracked changes', () => {
  test.each([
    ['ins', 'del'],
    ['moveTo', 'moveFrom'],
  ])('keeps %s and drops %s', async (keptName, droppedName) => {
    const outline = await readRuns(
      `<w:${keptName}>${buildRun('new')}</w:${keptName}>`,
      `<w:${droppedName}>${buildRun('old')}</w:${droppedName}>`,
    );
    expect(outline).toEqual(['new']);
  });

  test('joins paragraphs at a deleted mark', async () => {
    const body = buildParagraph('one ', '<w:rPr><w:del/></w:rPr>') + buildParagraph('two');
    expect(await readDocx({body})).toEqual(['one two']);
  });

  test('ignores former formatting', async () => {
    const body = buildParagraph(
      'x',
      '<w:pPrChange><w:pPr><w:outlineLvl w:val="0"/></w:pPr></w:pPrChange>',
    );
    expect(await readDocx({body})).toEqual(['x']);
  });

  test('drops a deleted row', async () => {
    const body = `<w:tbl><w:tr><w:trPr><w:del/></w:trPr>${buildCell('a')}</w:tr><w:tr>${buildCell('b')}</w:tr></w:tbl>`;
    expect(await readDocx({body})).toEqual(['b']);
  });
});

describe('fields', () => {
  test('keeps the result and drops the instruction', async () => {
    expect(await readRuns(buildField(buildInstruction('HYPERLINK "a"'), buildRun('x')))).toEqual([
      'x',
    ]);
  });

  test('drops the result of a field inside an instruction', async () => {
    const operand = buildField(buildInstruction('PAGE'), buildRun('1'));
    expect(await readRuns(buildField(buildInstruction('IF') + operand, buildRun('x')))).toEqual([
      'x',
    ]);
  });

  test.each(['NOTEREF _Ref1', 'ADDIN ZOTERO_ITEM {}'])(
    'drops the raised result of %s',
    async code => {
      const field = buildField(buildInstruction(code), buildRun('3,4', RAISED));
      expect(await readRuns(buildRun('known'), field)).toEqual(['known']);
    },
  );

  test('keeps the paragraphs after an unterminated field', async () => {
    const body = buildParagraph(buildFieldChar('begin')) + buildParagraph('x');
    expect(await readDocx({body})).toEqual(['x']);
  });
});

describe('tables, text boxes and notes', () => {
  test('reads a table row by row', async () => {
    const row = `<w:tr>${buildCell('a')}${buildCell('')}${buildCell('b')}</w:tr>`;
    expect(await readDocx({body: `<w:tbl>${row}${row}</w:tbl>`})).toEqual(['a · b', 'a · b']);
  });

  test('reads a text box once, after its paragraph', async () => {
    const box = `<w:txbxContent>${buildParagraph('Box.')}</w:txbxContent>`;
    const drawing = `<w:r><mc:AlternateContent><mc:Choice>${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback></mc:AlternateContent></w:r>`;
    expect(await readRuns(buildRun('One '), drawing, buildRun('two.'))).toEqual([
      'One two.',
      'Box.',
    ]);
  });

  test('reads the fallback of a choice without text', async () => {
    const emoji =
      '<w:r><mc:AlternateContent><mc:Choice/><mc:Fallback><w:t>😀</w:t></mc:Fallback></mc:AlternateContent></w:r>';
    expect(await readRuns(emoji)).toEqual(['😀']);
  });

  test('puts a footnote after its paragraph', async () => {
    const body =
      buildParagraph(buildRun('One') + FOOTNOTE_REFERENCE + buildRun(' two.')) +
      buildParagraph('End.');
    expect(await readDocx({body, footnotes: FOOTNOTES})).toEqual(['One two.', 'Note.', 'End.']);
  });

  test('puts a footnote in a cell after its row', async () => {
    const body = `<w:tbl><w:tr>${buildCell(buildRun('a') + FOOTNOTE_REFERENCE)}${buildCell('b')}</w:tr></w:tbl>`;
    expect(await readDocx({body, footnotes: FOOTNOTES})).toEqual(['a · b', 'Note.']);
  });

  test('drops a custom note mark', async () => {
    const reference =
      '<w:r><w:footnoteReference w:customMarkFollows="1" w:id="2"/><w:t>†</w:t></w:r>';
    expect(await readRuns(buildRun('One'), reference)).toEqual(['One']);
  });

  test('puts endnotes at the end', async () => {
    const outline = await readDocx({
      body:
        buildParagraph(`${buildRun('One.')}<w:r><w:endnoteReference w:id="2"/></w:r>`) +
        buildParagraph('End.'),
      endnotes: `<w:endnote w:id="2">${buildParagraph('Note.')}</w:endnote>`,
    });
    expect(outline).toEqual(['One.', 'End.', 'Note.']);
  });
});

test('reads a typed bullet of the Symbol font as a list item', async () => {
  expect(await readDocx({body: buildParagraph('\uf0b7 Rope')})).toEqual(['- Rope']);
});
