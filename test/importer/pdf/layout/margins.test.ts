import {stackLines, type TextSpec} from '../buildPdf';
import {BODY_LINES, BODY_TEXT, positionRow, positionText, readTexts} from './analyzePages';

const PAGE_COUNT = 4;
const BODY_TEXTS = Array<string>(PAGE_COUNT).fill(BODY_TEXT);

function createPages(createMargin: (pageIndex: number) => TextSpec[]): TextSpec[][] {
  return BODY_TEXTS.map((_, index) => [...createMargin(index), ...stackLines(BODY_LINES)]);
}

function positionHeader(text: string, fontSize = 9): TextSpec[] {
  return [positionText(text, {baseline: 50, fontSize})];
}

describe('running headers', () => {
  it('drops a header that repeats', async () => {
    expect(await readTexts(...createPages(() => positionHeader('Harbors')))).toEqual(BODY_TEXTS);
  });

  it('drops headers that alternate between left and right pages', async () => {
    const pages = createPages(index => positionHeader(index % 2 === 0 ? 'Harbors' : 'Ada Marsh'));
    expect(await readTexts(...pages)).toEqual(BODY_TEXTS);
  });

  it('drops headers that share only the page numbering', async () => {
    const titles = ['Tides', 'Fog', 'Ice', 'Wind'];
    const pages = createPages(index => positionHeader(`${titles[index]} ${index + 17}`));
    expect(await readTexts(...pages)).toEqual(BODY_TEXTS);
  });

  it('drops a unique header at the height of the others', async () => {
    const pages = createPages(index => positionHeader(index === 3 ? 'Fog' : 'Tides'));
    expect(await readTexts(...pages)).toEqual(BODY_TEXTS);
  });

  it.each(['7', '- 7 -', 'Page 7 of 9', 'vii'])('drops the lone page number %j', async text => {
    const page = [...stackLines(BODY_LINES), positionText(text, {baseline: 760})];
    expect(await readTexts(page)).toEqual([BODY_TEXT]);
  });

  it('keeps a large title that repeats on slides', async () => {
    const texts = await readTexts(...createPages(() => positionHeader('Results', 20)));
    expect(texts.filter(text => text === 'Results')).toHaveLength(PAGE_COUNT);
  });

  it('keeps first lines that differ from page to page', async () => {
    const lines = ['Yes.', 'No.', 'Perhaps.', 'Never.'];
    const pages = createPages(index => positionHeader(lines[index]!, 10));
    expect(await readTexts(...pages)).toEqual(lines.flatMap(line => [line, BODY_TEXT]));
  });

  it('keeps the only line of each page', async () => {
    const lines = ['Sheet 1', 'Sheet 2', 'Sheet 3'];
    expect(await readTexts(...lines.map(line => positionHeader(line)))).toEqual(lines);
  });

  it('drops the footer that a scanner stamps on pages without text', async () => {
    const page = [positionText('Scanned with a phone', {baseline: 780})];
    expect(await readTexts(page, page, page)).toEqual([]);
  });
});

describe('line numbers', () => {
  it('drops the number of every line', async () => {
    const numbers = stackLines(['8', '9', '10', '11'], {left: 25});
    const page = stackLines(BODY_LINES).flatMap((line, index) => [numbers[index]!, line]);
    expect(await readTexts(page)).toEqual([BODY_TEXT]);
  });

  it('drops the number of every fifth line of verse', async () => {
    const verse = Array(10).fill(['The tide comes in,', 'The tide goes out again;']).flat();
    const numbers = stackLines(['5', '10', '15', '20'], {
      left: 300,
      baseline: 248,
      lineDistance: 60,
    });
    expect(await readTexts([...stackLines(verse), ...numbers])).toEqual(verse);
  });

  it('keeps the row numbers of a table', async () => {
    const rows = ['Puffin', 'Tern', 'Gull', 'Skua'].map((name, index) => [
      `${index + 1}`,
      name,
      '40 t',
    ]);
    const page = rows.flatMap((cells, index) => positionRow(cells, 200 + 12 * index));
    expect(await readTexts(page)).toEqual(rows.map(cells => cells.join(' · ')));
  });
});

describe('text close to the body', () => {
  const twoParagraphs = stackLines([...BODY_LINES, ...BODY_LINES], {left: 100});

  it('drops page numbers directly below the last line', async () => {
    const pages = createPages(index => [positionText(`${index + 96}`, {left: 90, baseline: 248})]);
    expect(await readTexts(...pages)).toEqual(BODY_TEXTS);
  });

  it('keeps a number below the last line that no other page continues', async () => {
    const page = [...stackLines(BODY_LINES), positionText('96', {left: 90, baseline: 248})];
    expect(await readTexts(page)).toContain('96');
  });

  it('drops a running title and page numbers in the side margin', async () => {
    const pages = BODY_TEXTS.map((_, index) => [
      ...twoParagraphs,
      ...stackLines(['Harbors', `${index + 61}`], {left: 20, baseline: 230, fontSize: 13}),
    ]);
    expect(await readTexts(...pages)).toEqual([...BODY_TEXTS, ...BODY_TEXTS]);
  });

  it('drops line numbers that count blank lines too', async () => {
    const numbers = stackLines(['1', '2', '3', '4', '5'], {left: 20});
    const page = [...numbers, ...stackLines(['Present:', '', '', 'Ada Marsh.'])];
    expect(await readTexts(page)).toEqual(['Present:', 'Ada Marsh.']);
  });
});
