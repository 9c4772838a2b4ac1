import type {OutlineEntry} from '../../../../src/importer/pdf/layout/model';
import {stackLines, type TextStyle} from '../buildPdf';
import {analyzePages, BODY_LINES} from './analyzePages';

const body = stackLines([...BODY_LINES, ...BODY_LINES], {baseline: 400});

async function readHeadings(lines: string[], style: TextStyle, outline: OutlineEntry[] = []) {
  const blocks = await analyzePages([[...stackLines(lines, style), ...body]], outline);
  return blocks
    .filter(({kind}) => kind === 'heading')
    .map(block => [block.text, block.headingLevel]);
}

describe('headings', () => {
  it.each([
    [18, 1],
    [13, 2],
    [11.5, 3],
  ])('gives text of size %d level %d', async (fontSize, level) => {
    expect(await readHeadings(['Tides'], {fontSize})).toEqual([['Tides', level]]);
  });

  it('finds a bold line of body size', async () => {
    expect(await readHeadings(['Tides'], {isBold: true})).toEqual([['Tides', 4]]);
  });

  it('takes the level from the section number', async () => {
    expect(await readHeadings(['2.1 Tides'], {fontSize: 18})).toEqual([['2.1 Tides', 2]]);
  });

  it('gives an unnumbered heading the level of numbered ones in its style', async () => {
    const headings = await readHeadings(['1 Tides', 'References'], {
      fontSize: 12,
      lineDistance: 60,
    });
    expect(headings[1]).toEqual(['References', 1]);
  });

  it('finds a plain line that the outline names', async () => {
    const outline = [{title: 'Spring tides', level: 3}];
    expect(await readHeadings(['A.1 Spring Tides'], {}, outline)).toEqual([
      ['A.1 Spring Tides', 3],
    ]);
  });

  it('finds a plain chapter title', async () => {
    expect(await readHeadings(['Chapter IV'], {})).toEqual([['Chapter IV', 2]]);
  });

  it('finds a large chapter number at the top of the page', async () => {
    expect(await readHeadings(['7'], {fontSize: 12, baseline: 100})).toEqual([['7', 3]]);
  });

  it('ignores a large variable in a figure', async () => {
    expect(await readHeadings(['x + y'], {fontSize: 18})).toEqual([]);
  });

  it('joins the lines of a title', async () => {
    expect(await readHeadings(['Tides of the', 'North Sea'], {fontSize: 18})).toEqual([
      ['Tides of the North Sea', 1],
    ]);
  });

  it('ignores a list of chapter titles', async () => {
    expect(await readHeadings(['Chapter 1', 'Chapter 2', 'Chapter 3', 'Chapter 4'], {})).toEqual(
      [],
    );
  });

  it('ignores a bold sentence', async () => {
    expect(await readHeadings(['Do not swim here.'], {isBold: true})).toEqual([]);
  });

  it('ignores a bold caption', async () => {
    expect(await readHeadings(['Table 1: Tides'], {isBold: true})).toEqual([]);
  });

  it('ignores a lead paragraph in large type', async () => {
    const lines = ['Twice a day the sea walks out of this town', 'and twice a day it is forgiven.'];
    expect(await readHeadings(lines, {fontSize: 13})).toEqual([]);
  });
});

describe('headings in the font of the body', () => {
  it('finds a numbered title in capitals', async () => {
    expect(await readHeadings(['II. TIDES'], {})).toEqual([['II. TIDES', 1]]);
  });

  it('finds a subsection by its number', async () => {
    expect(await readHeadings(['2.1 Spring tides'], {})).toEqual([['2.1 Spring tides', 2]]);
  });

  it('finds a lettered subsection below a Roman number', async () => {
    const headings = await readHeadings(['II. TIDES', '', 'A. Spring tides'], {});
    expect(headings[1]).toEqual(['A. Spring tides', 2]);
  });

  it('takes an initial for no subsection letter', async () => {
    expect(await readHeadings(['A. Marsh'], {})).toEqual([]);
  });
});

describe('a title that fills its line', () => {
  const title = 'How The Tides Change Over The Course Of One Day';

  it('ends where bold type ends', async () => {
    expect(await readHeadings([title], {isBold: true, baseline: 388})).toEqual([[title, 4]]);
  });

  it('is not continued by a title on the next page', async () => {
    const page = [...stackLines([title], {fontSize: 12}), ...body];
    const blocks = await analyzePages([page, stackLines([title], {fontSize: 12})]);
    expect(blocks[0]?.text).toBe(title);
  });
});
