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
