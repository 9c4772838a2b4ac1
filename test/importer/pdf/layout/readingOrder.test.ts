import {stackLines, type TextSpec} from '../buildPdf';
import {
  analyzePages,
  BODY_LINES,
  BODY_TEXT,
  positionParts,
  positionText,
  readTexts,
} from './analyzePages';

const COLUMNS = [
  [
    'The harbor was quiet when',
    'the ferry came in and the',
    'few passengers walked off',
    'toward the inn that stood',
  ],
  [
    'above the town, where the',
    'landlord had lit the fire',
    'and laid a table for them',
    'in the room that faced on',
  ],
  [
    'the water, although there',
    'was little to see at that',
    'hour but the green lights',
    'of the boats at anchor.',
  ],
];
const COLUMN_TEXT = COLUMNS.flat().join(' ');
const columns = COLUMNS.map((lines, index) => stackLines(lines, {left: 50 + 150 * index}));

const firstPart = stackLines(BODY_LINES.slice(0, 2), {baseline: 500});
const secondPart = stackLines(BODY_LINES.slice(2), {baseline: 400});

function sortByRow(specs: TextSpec[]): TextSpec[] {
  return [...specs].sort((upper, lower) => upper.baseline - lower.baseline);
}

describe('columns', () => {
  it('continues a sentence across three columns', async () => {
    expect(await readTexts(columns.flat())).toEqual([COLUMN_TEXT]);
  });

  it('orders columns that are drawn from right to left', async () => {
    expect(await readTexts([...columns].reverse().flat())).toEqual([COLUMN_TEXT]);
  });

  it('separates columns that are drawn row by row', async () => {
    expect(await readTexts(sortByRow(columns.flat()))).toEqual([COLUMN_TEXT]);
  });

  it('puts a title that is drawn last before the columns', async () => {
    const title = positionText('Arrival', {baseline: 170, fontSize: 18});
    expect(await readTexts([...columns.flat(), title])).toEqual(['Arrival', COLUMN_TEXT]);
  });

  it('moves a margin note that is drawn between two lines out of the sentence', async () => {
    const [firstLine, ...otherLines] = stackLines(BODY_LINES);
    const note = positionText('The ferry', {left: 300, fontSize: 8});
    expect(await readTexts([firstLine!, note, ...otherLines])).toEqual([BODY_TEXT, note.text]);
  });

  it('joins the parts of a line that are drawn apart', async () => {
    const [start, middle, end] = positionParts(['A ', 'slanted', ' word.']);
    const nextLine = positionText('More.', {baseline: 240});
    expect(await readTexts([start!, end!, nextLine, middle!])).toEqual([
      'A slanted word.',
      'More.',
    ]);
  });
});

describe('page breaks', () => {
  it('gives a paragraph the page on which it starts', async () => {
    expect(await analyzePages([firstPart, secondPart])).toEqual([
      {kind: 'paragraph', text: BODY_TEXT, pageNumber: 1},
    ]);
  });

  it('does not continue a paragraph whose last line is short', async () => {
    const pages = [stackLines(BODY_LINES), stackLines(['Nobody spoke.'])];
    expect(await readTexts(...pages)).toEqual([BODY_TEXT, 'Nobody spoke.']);
  });

  it('moves a footnote after the interrupted paragraph', async () => {
    const note = positionText('The ferry was sold in 1921.', {baseline: 540, fontSize: 8});
    expect(await readTexts([...firstPart, note], secondPart)).toEqual([BODY_TEXT, note.text]);
  });

  it('moves a caption after the interrupted paragraph', async () => {
    const caption = positionText('Figure 2: The harbor.', {baseline: 370});
    expect(await readTexts(firstPart, [caption, ...secondPart])).toEqual([BODY_TEXT, caption.text]);
  });

  it('moves a sidebar after the interrupted paragraph', async () => {
    const sidebar = positionText('Boats leave hourly.', {left: 400, baseline: 500});
    expect(await readTexts([...firstPart, sidebar], secondPart)).toEqual([BODY_TEXT, sidebar.text]);
  });

  it('continues a paragraph past a page without text', async () => {
    expect(await readTexts(firstPart, [], secondPart)).toEqual([BODY_TEXT]);
  });

  it('does not move a displayed formula out of its sentence', async () => {
    const formula = positionText('E = m + 1', {left: 150, baseline: 545});
    const rest = stackLines(BODY_LINES.slice(2), {baseline: 580});
    expect((await readTexts([...firstPart, formula, ...rest]))[1]).toBe(formula.text);
  });
});

describe('writing direction', () => {
  it('orders the runs of a right-to-left line and keeps an embedded phrase', async () => {
    const page = [
      positionText('ועוד מילים רבות', {left: 100}),
      positionText('New', {left: 180}),
      positionText('York', {left: 200}),
      positionText('נסענו אל העיר', {left: 225}),
    ];
    expect(await readTexts(page)).toEqual(['נסענו אל העיר New York ועוד מילים רבות']);
  });

  it('restores brackets that are reported mirrored', async () => {
    expect(await readTexts([positionText('שלום )חבר( טוב')])).toEqual(['שלום (חבר) טוב']);
  });

  it('reads vertical lines from right to left', async () => {
    const page = ['港には朝早くから船が来て', 'いた。'].flatMap((line, index) =>
      stackLines([...line], {left: 500 - 15 * index, lineDistance: 10}),
    );
    expect(await readTexts(page)).toEqual(['港には朝早くから船が来ていた。']);
  });
});

describe('text that spans the columns', () => {
  it('follows both columns if it is drawn right after the second', async () => {
    const caption = 'Table 1: The times at which the ferry left the harbor in each month.';
    const page = [
      ...stackLines(COLUMNS[1]!),
      ...stackLines(COLUMNS[2]!, {left: 200, baseline: 199}),
      positionText(caption, {baseline: 254, fontSize: 9}),
    ];
    expect(await readTexts(page)).toEqual([[...COLUMNS[1]!, ...COLUMNS[2]!].join(' '), caption]);
  });
});

describe('a sentence that a figure interrupts', () => {
  it('continues with a capital after the labels and the caption', async () => {
    const nextPage = [
      positionText('The inner harbor', {baseline: 250}),
      positionText('Figure 1: A map.', {baseline: 300}),
      ...stackLines(['Icelandic inn that had stood there for longer than', 'a century.'], {
        baseline: 400,
      }),
    ];
    const [text] = await readTexts(stackLines(BODY_LINES.slice(0, 2), {baseline: 500}), nextPage);
    expect(text).toContain('toward an Icelandic inn');
  });
});
