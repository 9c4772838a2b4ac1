import {formatCounter} from '../../../src/importer/docx/formatCounter';
import {buildParagraph, buildRun, buildStyle} from './buildDocx';
import {readDocx} from './readDocx';

function buildLevel(index: number, format: string, template: string, content = ''): string {
  return `<w:lvl w:ilvl="${index}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${template}"/>${content}</w:lvl>`;
}

function buildInstance(id: number, abstractId: number, content = ''): string {
  return `<w:num w:numId="${id}"><w:abstractNumId w:val="${abstractId}"/>${content}</w:num>`;
}

function buildList(id: number, content: string): string {
  return `<w:abstractNum w:abstractNumId="${id}">${content}</w:abstractNum>${buildInstance(id, id)}`;
}

function buildItems(...items: [id: number, level: number][]): string {
  const buildProperties = (id: number, level: number) =>
    `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${id}"/></w:numPr>`;
  return items.map(item => buildParagraph('x', buildProperties(...item))).join('');
}

const TOP_LEVEL = buildLevel(0, 'upperRoman', '%1.');
const OUTLINE = buildList(1, TOP_LEVEL + buildLevel(1, 'lowerLetter', '%1.%2)'));
const STYLE_NUMBERING = '<w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr>';

test('a bullet is not stored', async () => {
  const numbering = buildList(1, buildLevel(0, 'bullet', 'o'));
  expect(await readDocx({numbering, body: buildItems([1, 0])})).toEqual(['- x']);
});

test('a level restarts after a higher one', async () => {
  const body = buildItems([1, 0], [1, 1], [1, 1], [1, 0], [1, 1]);
  const expectedOutline = ['- I. x', '- I.a) x', '- I.b) x', '- II. x', '- II.a) x'];
  expect(await readDocx({numbering: OUTLINE, body})).toEqual(expectedOutline);
});

test('a level with lvlRestart 0 never restarts', async () => {
  const numbering = buildList(
    1,
    TOP_LEVEL + buildLevel(1, 'decimal', '%2.', '<w:lvlRestart w:val="0"/>'),
  );
  const body = buildItems([1, 1], [1, 0], [1, 1]);
  expect(await readDocx({numbering, body})).toEqual(['- 1. x', '- II. x', '- 2. x']);
});

test('legal numbering is decimal throughout', async () => {
  const numbering = buildList(1, TOP_LEVEL + buildLevel(1, 'decimal', '%1.%2', '<w:isLgl/>'));
  expect(await readDocx({numbering, body: buildItems([1, 1])})).toEqual(['- 1.1 x']);
});

test('instances of one list share their count', async () => {
  const numbering = OUTLINE + buildInstance(2, 1);
  const body = buildItems([1, 0], [2, 0]);
  expect(await readDocx({numbering, body})).toEqual(['- I. x', '- II. x']);
});

test('a start override restarts the count once', async () => {
  const override = '<w:lvlOverride w:ilvl="0"><w:startOverride w:val="5"/></w:lvlOverride>';
  const numbering = OUTLINE + buildInstance(2, 1, override);
  const body = buildItems([1, 0], [2, 0], [2, 0]);
  expect(await readDocx({numbering, body})).toEqual(['- I. x', '- V. x', '- VI. x']);
});

test('a list takes its levels from a linked style', async () => {
  const outline = await readDocx({
    numbering: OUTLINE + buildList(2, '<w:numStyleLink w:val="L"/>'),
    styles: buildStyle('L', 'Outline', STYLE_NUMBERING),
    body: buildItems([2, 0]),
  });
  expect(outline).toEqual(['- I. x']);
});

test('a heading takes its number from its style', async () => {
  const outline = await readDocx({
    numbering: buildList(1, TOP_LEVEL + buildLevel(1, 'decimal', '%1.%2', '<w:pStyle w:val="H"/>')),
    styles: buildStyle('H', 'heading 2', STYLE_NUMBERING),
    body: buildParagraph('x', '<w:pStyle w:val="H"/>'),
  });
  expect(outline).toEqual(['## I.1 x']);
});

test('numId 0 removes the numbering of the style', async () => {
  const outline = await readDocx({
    numbering: OUTLINE,
    styles: buildStyle('L', 'List Number', STYLE_NUMBERING),
    body: buildParagraph('x', '<w:pStyle w:val="L"/><w:numPr><w:numId w:val="0"/></w:numPr>'),
  });
  expect(outline).toEqual(['x']);
});

test('a marker typed before a tab makes a list item', async () => {
  const body = buildParagraph(`${buildRun('-')}<w:r><w:tab/></w:r>${buildRun('x')}`);
  expect(await readDocx({body})).toEqual(['- x']);
});

test.each([
  [28, 'lowerLetter', 'bb'],
  [1994, 'upperRoman', 'MCMXCIV'],
  [7, 'decimalZero', '07'],
  [21, 'chineseCountingThousand', '二十一'],
  [3, 'cardinalText', '3'],
])('formatCounter(%i, %s) is %s', (value, format, expectedText) => {
  expect(formatCounter(value, format)).toBe(expectedText);
});
