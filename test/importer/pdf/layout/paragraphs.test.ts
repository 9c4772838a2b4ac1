import {stackLines} from '../buildPdf';
import {
  analyzePages,
  BODY_LINES,
  BODY_TEXT,
  positionRow,
  positionText,
  readTexts,
} from './analyzePages';

const FULL_LINES = [
  'The harbor was quiet when the ferry came in and',
  'the few passengers walked up the hill together.',
];
const FULL_TEXT = FULL_LINES.join(' ');

describe('paragraphs', () => {
  it('joins wrapped lines', async () => {
    expect(await readTexts(stackLines(BODY_LINES))).toEqual([BODY_TEXT]);
  });

  it('joins a full line that ends a sentence to the next line', async () => {
    const page = stackLines([...FULL_LINES, 'Nobody spoke.']);
    expect(await readTexts(page)).toEqual([`${FULL_TEXT} Nobody spoke.`]);
  });

  it('starts a paragraph at an indent', async () => {
    const page = stackLines([...FULL_LINES, ' Nobody spoke.']);
    expect(await readTexts(page)).toEqual([FULL_TEXT, 'Nobody spoke.']);
  });

  it('starts a paragraph after a gap', async () => {
    const page = [...stackLines(FULL_LINES), positionText('Nobody spoke.', {baseline: 230})];
    expect(await readTexts(page)).toEqual([FULL_TEXT, 'Nobody spoke.']);
  });

  it('starts a paragraph after a short line', async () => {
    const page = stackLines([...BODY_LINES, 'Nobody spoke.']);
    expect(await readTexts(page)).toEqual([BODY_TEXT, 'Nobody spoke.']);
  });

  it('separates indented one-line paragraphs that fill the line', async () => {
    const reply = '“It was never going to be as simple as that.”';
    const page = stackLines([...BODY_LINES, ` ${reply}`, ' “No.”']);
    expect(await readTexts(page)).toEqual([BODY_TEXT, reply, '“No.”']);
  });

  it('separates entries with a hanging indent', async () => {
    const entry = [
      'Adams, J. A history of the northern harbors and',
      ' of the ferries that served them. Leeds, 1990.',
    ];
    const page = stackLines([...entry, 'Brown, K. Tides.']);
    expect(await readTexts(page)).toEqual([entry.join(''), 'Brown, K. Tides.']);
  });

  it('joins double-spaced lines', async () => {
    expect(await readTexts(stackLines(BODY_LINES, {lineDistance: 24}))).toEqual([BODY_TEXT]);
  });

  it('keeps the lines of an address apart', async () => {
    const lines = ['Ada Marsh', '12 Harbor Street', 'Whitby'];
    expect(await readTexts(stackLines(lines))).toEqual(lines);
  });

  it('joins lines that a figure narrows', async () => {
    const lines = [
      ...FULL_LINES,
      ' Beside the picture the',
      'text ran more narrowly.',
      'Then it stopped.',
    ];
    expect(await readTexts(stackLines(lines))).toEqual([
      FULL_TEXT,
      'Beside the picture the text ran more narrowly. Then it stopped.',
    ]);
  });

  it('joins a word that overflows a hard-wrapped line', async () => {
    const lines = [BODY_LINES[0]!, 'then', ...BODY_LINES.slice(1)];
    expect(await readTexts(stackLines(lines))).toEqual([lines.join(' ')]);
  });

  it('keeps lines of code apart', async () => {
    const code = ['for x in range(9):', 'print(x)'];
    const page = [
      ...stackLines(BODY_LINES),
      ...stackLines(code, {baseline: 260, isMonospace: true}),
    ];
    expect(await readTexts(page)).toEqual([BODY_TEXT, ...code]);
  });

  it('joins typewritten sentences', async () => {
    const note = ['the parcel was left with a neighbor and it can', 'be collected.'];
    const page = [
      ...stackLines(BODY_LINES),
      ...stackLines(note, {baseline: 260, isMonospace: true}),
    ];
    expect(await readTexts(page)).toEqual([BODY_TEXT, note.join(' ')]);
  });
});

describe('lists', () => {
  it.each(['•', '\uf0b7', '-'])('removes the bullet %j from list items', async bullet => {
    const blocks = await analyzePages([stackLines([`${bullet} Rope`, `${bullet} Oars`])]);
    expect(blocks).toMatchObject([
      {kind: 'listItem', text: 'Rope'},
      {kind: 'listItem', text: 'Oars'},
    ]);
  });

  it('keeps the number of an ordered item, and its wrapped line', async () => {
    const page = stackLines([
      '1. Untie the boat and push it well clear of the',
      '  pier.',
      '2. Row.',
    ]);
    expect(await analyzePages([page])).toMatchObject([
      {kind: 'listItem', text: '1. Untie the boat and push it well clear of the pier.'},
      {kind: 'listItem', text: '2. Row.'},
    ]);
  });

  it('does not start an item at a number that ends a wrapped sentence', async () => {
    const lines = [
      BODY_LINES[0]!,
      'the few passengers were told to wait for number',
      '12. They did.',
    ];
    expect(await readTexts(stackLines(lines))).toEqual([lines.join(' ')]);
  });
});

describe('tables', () => {
  it('reads a table row by row', async () => {
    const page = [...positionRow(['Ferry', 'Fare'], 200), ...positionRow(['Puffin', '4.50'], 212)];
    expect(await readTexts(page)).toEqual(['Ferry · Fare', 'Puffin · 4.50']);
  });

  it('joins the wrapped rest of the last cell', async () => {
    const rest = positionText('on weekdays', {left: 150, baseline: 212});
    const page = [...positionRow(['Puffin', 'Sails hourly'], 200), rest];
    expect(await readTexts(page)).toEqual(['Puffin · Sails hourly on weekdays']);
  });

  it('does not take the wide spaces of a justified line for cells', async () => {
    const words = ['very', 'wide', 'gaps'].map((text, index) =>
      positionText(text, {left: 50 + 40 * index}),
    );
    expect(await readTexts(words)).toEqual(['very wide gaps']);
  });

  it('shortens the dot leaders of a table of contents', async () => {
    const page = stackLines(['Tides . . . . . . . . . . 3', 'currents ................ 14']);
    expect(await readTexts(page)).toEqual(['Tides … 3', 'currents … 14']);
  });

  it('collects the labels of a figure in one block', async () => {
    const labels = stackLines(['Bow', 'Keel', 'Stern'], {
      baseline: 300,
      fontSize: 7,
      lineDistance: 40,
    });
    expect(await readTexts([...stackLines(BODY_LINES), ...labels])).toEqual([
      BODY_TEXT,
      'Bow · Keel · Stern',
    ]);
  });
});

describe('the first line of a paragraph', () => {
  it('may start with a title in larger type', async () => {
    const page = [
      positionText('Arrival by sea.', {fontSize: 12}),
      positionText('It was quiet there when the', {left: 145}),
      ...stackLines(BODY_LINES.slice(1), {baseline: 212}),
    ];
    expect(await readTexts(page)).toHaveLength(1);
  });

  it('is not the number of the equation above it', async () => {
    const page = [
      positionText('(3)', {left: 270, baseline: 188}),
      ...stackLines(BODY_LINES.slice(1)),
    ];
    expect((await readTexts(page))[0]).toBe('(3)');
  });
});

describe('a sentence that ends at the foot of a page', () => {
  it('continues an indented paragraph if the next page has no indent', async () => {
    const firstPage = stackLines([
      `  ${FULL_LINES[0]}`,
      FULL_LINES[0]!,
      'the few passengers walked up the hill.',
    ]);
    expect(await readTexts(firstPage, stackLines(BODY_LINES))).toHaveLength(1);
  });

  it('ends its paragraph if another speaker follows', async () => {
    const speech = stackLines([`“${FULL_LINES[0]}`, `${FULL_LINES[1]}”`]);
    expect(await readTexts(speech, speech)).toHaveLength(2);
  });
});
