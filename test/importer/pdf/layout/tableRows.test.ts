import {stackLines, type TextSpec} from '../buildPdf';
import {positionRow, positionText, readTexts} from './analyzePages';

const header = positionRow(['Boat', 'Route', 'Fare'], 180);
const HEADER_TEXT = 'Boat · Route · Fare';
const routeCell = stackLines(['Around the nor-', 'thern islands', 'and back'], {left: 150});
const ROW_TEXT = 'Ada · Around the northern islands and back · 12';

function createRow(baseline: number): TextSpec[] {
  return [positionText('Ada', {baseline}), ...routeCell, positionText('12', {left: 250, baseline})];
}

describe('a table row with a wrapped cell', () => {
  it.each([
    ['at the top', 200],
    ['in the middle', 212],
  ])('is one block if its cells are aligned %s', async (_name, baseline) => {
    expect(await readTexts([...header, ...createRow(baseline)])).toEqual([HEADER_TEXT, ROW_TEXT]);
  });

  it('is not made of two short columns of running text', async () => {
    const page = [
      ...stackLines(['The harbor was quiet when', 'the ferry came in and the']),
      ...stackLines(['few passengers walked off', 'to the inn.'], {left: 200}),
    ];
    expect(await readTexts(page)).toEqual([
      'The harbor was quiet when the ferry came in and the few passengers walked off to the inn.',
    ]);
  });
});

describe('a loosely justified line', () => {
  it('is no table row', async () => {
    const page = [
      positionText('The harbor was quiet when'),
      positionText('the ferry', {baseline: 212}),
      positionText('came in', {left: 140, baseline: 212}),
      positionText('at last.', {baseline: 224}),
    ];
    expect(await readTexts(page)).toEqual(['The harbor was quiet when the ferry came in at last.']);
  });
});
