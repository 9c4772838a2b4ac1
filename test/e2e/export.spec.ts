import {readPrintedPdf} from '../exporter/support/readPrintedPdf';
import {getButton, importFile, openPreview, writeText} from './support/previewActions';
import {expect, test} from './support/previewTest';

const MARGIN = (20 / 25.4) * 72;
const PRINT_BODY = {html: 'Text', layout: {width: 595, height: 842, margin: MARGIN}};
const SENTENCE = 'Reading quickly helps a curious person to finish the books on the shelf.';

/** Three chapters of about 30,000 characters, in which every word is different. */
const CHAPTERS = ['One', 'Two', 'Three'].map(title => ({
  title,
  paragraphs: Array.from({length: 50}, (_, paragraphIndex) =>
    Array.from({length: 60}, (__, index) => `${title}${paragraphIndex}w${index}`).join(' '),
  ),
}));
const BOOK_MARKDOWN = CHAPTERS.flatMap(({title, paragraphs}) => [
  `## ${title}`,
  `### Start${title}`,
  ...paragraphs,
]).join('\n\n');

async function exportPdf(page) {
  const downloadEvent = page.waitForEvent('download', {timeout: 100_000});
  await getButton(page, 'Export PDF').click();
  const download = await downloadEvent;
  return {fileName: download.suggestedFilename(), ...(await readPrintedPdf(await download.path()))};
}

async function exportFile(page, fileName, content, options = {}) {
  await openPreview(page, options);
  await importFile(page, fileName, content);
  return exportPdf(page);
}

const getBoldTexts = runs =>
  runs.filter(run => /Bold/.test(run.fontName)).map(run => run.text.trim());

test('acceptance 9: Export PDF shares a "– bionic.pdf" file with bold prefixes', async ({page}) => {
  await openPreview(page, {locale: 'en-GB'});
  await writeText(page, `${SENTENCE} `.repeat(50));
  const {fileName, pages} = await exportPdf(page);
  const [{width, height}] = pages;
  const runs = pages.flatMap(pdfPage => pdfPage.runs);
  const bodyRuns = runs.filter(run => Math.round(run.fontSize) === 18);

  expect(fileName).toBe('Reading quickly helps a curious person t – bionic.pdf');
  expect([width, height].map(Math.round)).toEqual([595, 842]);
  expect(getBoldTexts(bodyRuns).slice(0, 3)).toEqual(['Re', 'qu', 'he']);
  expect(bodyRuns[1]).toMatchObject({
    text: 'ading',
    fontName: expect.stringMatching(/Literata-Regular/),
  });
  expect(Math.min(...runs.map(run => run.left))).toBeCloseTo(MARGIN, 0);
  expect(Math.max(...runs.map(run => run.right))).toBeLessThan(width - MARGIN + 1);
  expect(Math.min(...runs.map(run => run.baseline))).toBeGreaterThan(MARGIN);
  expect(Math.max(...runs.map(run => run.baseline + run.fontSize))).toBeLessThan(
    height - MARGIN + 1,
  );
  await expect(page.getByRole('heading', {name: 'Your PDF is ready'})).toBeVisible();
});

test('a US device prints on Letter', async ({page}) => {
  const {pages} = await exportFile(page, 'Note.txt', SENTENCE, {locale: 'en-US'});
  expect(pages).toMatchObject([{width: 612, height: 792}]);
});

test('markup in a document prints as text', async ({page}) => {
  const markup = 'Try <script>document.write(1)</script> or <img src=x> &amp; <b>';
  await openPreview(page);
  await writeText(page, markup);
  const {pages} = await exportPdf(page);
  expect(pages[0].text.replace(/\s/g, '')).toContain(markup.replace(/\s/g, ''));
});

test('a word longer than a line wraps without shrinking the page', async ({page}) => {
  const {pages} = await exportFile(page, 'Word.txt', 'x'.repeat(500));
  const wordRuns = pages[0].runs.filter(run => run.text.startsWith('x'));
  expect(wordRuns.map(run => run.text.trim()).join('')).toHaveLength(500);
  expect(new Set(wordRuns.map(run => Math.round(run.fontSize)))).toEqual(new Set([18]));
});

test.describe('a book of several chunks', () => {
  test.describe.configure({mode: 'serial'});
  let book;

  test('has every word in order', async ({page}) => {
    book = await exportFile(page, 'Book.md', BOOK_MARKDOWN);
    expect(book.pages.flatMap(({text}) => text.match(/\w+/g))).toEqual(
      `Book ${BOOK_MARKDOWN}`.match(/\w+/g),
    );
  });

  test('has no half-empty page but the last', () => {
    const lastBaselines = book.pages.slice(0, -1).map(({runs}) => runs.at(-1).baseline);
    expect(Math.max(...lastBaselines)).toBeLessThan(book.pages[0].height / 3);
  });

  test('has no overlapping lines where chunks meet', () => {
    const lineDistances = book.pages
      .flatMap(({runs}) => runs.slice(1).map((run, index) => runs[index].baseline - run.baseline))
      .filter(distance => Math.abs(distance) > 1);
    expect(Math.min(...lineDistances)).toBeGreaterThan(26);
  });

  test('numbers its pages', () => {
    expect(book.pages.map(({printedNumber}) => printedNumber)).toEqual(
      book.pages.map((_, index) => String(index + 1)),
    );
  });

  test('has an outline that leads to its headings', () => {
    const findPageIndex = title => book.pages.findIndex(({text}) => text.includes(`Start${title}`));
    expect(book.outline).toEqual(
      CHAPTERS.map(({title}) => {
        const pageIndex = findPageIndex(title);
        return {title, pageIndex, children: [{title: `Start${title}`, pageIndex, children: []}]};
      }),
    );
  });
});

test('no page ends with a heading', async ({page}) => {
  const sections = Array.from(
    {length: 40},
    (_, index) => `## Heading\n\n${`${SENTENCE} `.repeat(1 + (index % 4))}`,
  );
  const {pages} = await exportFile(page, 'Sections.md', sections.join('\n\n'));
  expect(pages.filter(({text}) => text.trim().endsWith('Heading'))).toEqual([]);
});

test.describe('the print route', () => {
  test('refuses a request from another origin', async ({request}) => {
    const headers = {Origin: 'http://other.invalid'};
    expect((await request.post('/print', {headers, data: PRINT_BODY})).status()).toBe(403);
  });

  test('refuses a request without a layout', async ({request, baseURL}) => {
    const response = await request.post('/print', {headers: {Origin: baseURL}, data: {html: ''}});
    expect(response.status()).toBe(400);
  });
});
