import {getButton, getDocumentRow, setPreviewOptions} from './support/previewActions';
import {expect, test} from './support/previewTest';
import {
  closeSheet,
  createBook,
  dragSlider,
  expectTopBlock,
  getBlocks,
  getStatus,
  getTopBlock,
  goToChapter,
  openBook,
  scrollText,
  waitForText,
  waitForWrites,
} from './support/readerActions';

const LINE_HEIGHT = 27;
const TALL_BLOCK_BOOK = createBook({chapterCount: 3, paragraphCount: 3, wordCount: 650});

async function relaunchAndOpen(page) {
  await getButton(page, 'Back').click();
  await getDocumentRow(page, 'Book').waitFor();
  await waitForWrites(page);
  await page.reload();
  await getDocumentRow(page, 'Book').click();
  await waitForText(page);
}

async function getTopFraction(page) {
  const {offset, height} = await getTopBlock(page);
  return offset / height;
}

test('acceptance 6: reading resumes at the same paragraph and at 40 %', async ({page}) => {
  await openBook(page, createBook({chapterCount: 10, paragraphCount: 10}));
  await goToChapter(page, 4);
  while (!(await getStatus(page).textContent()).startsWith('40%')) {
    await scrollText(page, 100, 100);
  }
  await scrollText(page, 60, 60);
  const {text} = await getTopBlock(page);
  await relaunchAndOpen(page);
  await expectTopBlock(page, text);
  await expect(getStatus(page)).toContainText('40%');
});

test('reading resumes near the same line of a block taller than the screen', async ({page}) => {
  await openBook(page, TALL_BLOCK_BOOK);
  await goToChapter(page, 2);
  await scrollText(page, 1_800);
  const {offset} = await getTopBlock(page);
  await relaunchAndOpen(page);
  await expectTopBlock(page, 'Mark2x1 ');
  expect(Math.abs((await getTopBlock(page)).offset - offset)).toBeLessThanOrEqual(2 * LINE_HEIGHT);
});

const LAYOUT_CHANGES = {
  'a rotation': page => page.setViewportSize({width: 844, height: 390}),
  'a larger system text size': page => setPreviewOptions(page, {textScale: 2}),
  'the dyslexia font': async page => {
    await getButton(page, 'Appearance').click();
    await page.getByRole('switch', {name: 'Dyslexia font'}).click();
    await closeSheet(page);
  },
};

for (const [name, changeLayout] of Object.entries(LAYOUT_CHANGES)) {
  test(`${name} keeps the position`, async ({page}) => {
    await openBook(page, TALL_BLOCK_BOOK);
    await goToChapter(page, 2);
    await scrollText(page, 1_800);
    const {height} = await getTopBlock(page);
    const fraction = await getTopFraction(page);
    const status = await getStatus(page).textContent();
    await changeLayout(page);
    await expect.poll(async () => (await getTopBlock(page)).height).not.toBe(height);
    await expectTopBlock(page, 'Mark2x1 ');
    await expect.poll(() => getTopFraction(page)).toBeCloseTo(fraction, 1);
    await expect(getStatus(page)).toHaveText(status);
  });
}

test('scrolling to the end gives 100 %', async ({page}) => {
  await openBook(page, createBook({chapterCount: 1, paragraphCount: 8}));
  await scrollText(page, 3_000);
  await expect(page.getByText('The end')).toBeInViewport();
  await expect(getStatus(page)).toHaveText('100% · Finished');
});

test('a document that fits the screen only after a rotation can be finished', async ({page}) => {
  await page.setViewportSize({width: 844, height: 390});
  await openBook(page, createBook({chapterCount: 1, paragraphCount: 1, wordCount: 40}));
  await page.setViewportSize({width: 390, height: 844});
  await getButton(page, 'Mark as finished').click();
  await expect(getStatus(page)).toHaveText('100% · Finished');
});

test('a jump into the last screen does not finish the document', async ({page}) => {
  await openBook(page, createBook({chapterCount: 4, paragraphCount: 1}));
  await getButton(page, 'Contents').click();
  await getButton(page, 'Chapter 4, 75%').click();
  await expect(page.getByText('The end')).toBeInViewport();
  await relaunchAndOpen(page);
  await expect(getStatus(page)).toContainText('75%');
});

test('the text never jumps while scrolling across chunks', async ({page}) => {
  // At 400 blocks a chunk, each direction crosses a chunk's edge.
  await openBook(page, createBook({chapterCount: 6, paragraphCount: 399, wordCount: 4}));
  await goToChapter(page, 4);
  expect(await scrollText(page, -1_500)).toBeLessThan(2);
  expect(await scrollText(page, 3_000)).toBeLessThan(2);
});

test('the slider previews the chapter, then jumps to it', async ({page}) => {
  await openBook(page);
  await dragSlider(page, 0.51);
  await expect(page.getByTestId('slider-preview')).toHaveText(/^Chapter 215[012]%$/);
  await page.mouse.up();
  await expectTopBlock(page, 'Mark21x');
});

test('a drag past the end of the slider finishes a document without chapters', async ({page}) => {
  await openBook(page, '<p>One more line of text.</p>'.repeat(200));
  await dragSlider(page, 1.1);
  await page.mouse.up();
  await expect(getStatus(page)).toHaveText('100% · Finished');
});

test('Contents opens with the current chapter in view', async ({page}) => {
  await openBook(page);
  await dragSlider(page, 0.76);
  await page.mouse.up();
  await expectTopBlock(page, 'Mark31x');
  await getButton(page, 'Contents').click();
  await expect(getButton(page, 'Chapter 31, 75%, current chapter')).toBeInViewport();
});

test('a match deep in a tall block is highlighted in view', async ({page}) => {
  await openBook(page, TALL_BLOCK_BOOK.replace('.</p><p>Mark3x2', ' Café.</p><p>Mark3x2'));
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('CAFE');
  await page.getByTestId('excerpt').click();
  await expect(page.getByTestId('highlight')).toHaveText('Café');
  await expect(page.getByTestId('highlight')).toBeInViewport();
});

test('after Speed read from here, the Reader highlights the word for a moment', async ({page}) => {
  await openBook(page);
  await page.getByTestId('block-2').hover();
  await page.mouse.down();
  await getButton(page, 'Speed read from here').waitFor();
  await page.mouse.up();
  await getButton(page, 'Speed read from here').click();
  await getButton(page, 'Play').waitFor();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Close').click();
  await expect(page.getByTestId('highlight')).toHaveText('Mark1x2');
  await expect(page.getByTestId('highlight')).toBeHidden();
});

const EXTREME_DOCUMENTS = {
  'one-character blocks': '<p>a'.repeat(20_000),
  'one giant word': 'a'.repeat(200_000),
  'no words': '<p>* * *'.repeat(2_000),
};

for (const [name, html] of Object.entries(EXTREME_DOCUMENTS)) {
  test(`a document of ${name} scrolls with few blocks mounted`, async ({page}) => {
    await openBook(page, html);
    await scrollText(page, 4_500);
    await expect(page.getByTestId('block-0')).not.toBeInViewport();
    await waitForText(page);
    expect(await getBlocks(page).count()).toBeLessThan(80);
  });
}
