import {getButton, getDocumentRow, openPreview, writeText} from './support/previewActions';
import {expect, test} from './support/previewTest';
import {closeSheet, getBlocks, getBoldRuns, openBook} from './support/readerActions';

async function openTypedText(page) {
  await openPreview(page);
  await writeText(page, 'Reading quickly helps');
  await expect(getBlocks(page)).toHaveText('Reading quickly helps');
}

/** Returns the element's text color and the first opaque background behind it, as RGB arrays. */
function getColors(locator) {
  return locator.evaluate(element => {
    const parseColor = color => color.match(/[\d.]+/g).map(Number);
    let ancestor = element;
    while (parseColor(getComputedStyle(ancestor).backgroundColor).length === 4) {
      ancestor = ancestor.parentElement;
    }
    return {
      text: parseColor(getComputedStyle(element).color),
      background: parseColor(getComputedStyle(ancestor).backgroundColor),
    };
  });
}

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = color
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

async function expectLightOnDark(locator) {
  await expect
    .poll(async () => {
      const {text, background} = await getColors(locator);
      return (getLuminance(text) + 0.05) / (getLuminance(background) + 0.05);
    })
    .toBeGreaterThanOrEqual(4.5);
}

test('acceptance 2: a typed text opens with "Re" of "Reading" emphasized at 50 %', async ({
  page,
}) => {
  await openTypedText(page);
  expect(await getBoldRuns(getBlocks(page))).toEqual(['Re', 'qu', 'he']);
  await getButton(page, 'Back').click();
  await expect(getDocumentRow(page, 'Reading quickly helps')).toHaveCount(1);
});

test('acceptance 2: "Rea" of "Reading" is emphasized at 60 %', async ({page}) => {
  await openTypedText(page);
  await getButton(page, 'Appearance').click();
  await getButton(page, 'Increase: Bionic intensity').click();
  await expect.poll(() => getBoldRuns(getBlocks(page))).toEqual(['Rea', 'qui', 'he']);
});

test('acceptance 3: intensity 0 emphasizes nothing, in the text and the preview', async ({
  page,
}) => {
  await openTypedText(page);
  await getButton(page, 'Appearance').click();
  const preview = page.getByTestId('appearance-preview');
  expect(await getBoldRuns(preview)).not.toEqual([]);
  for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) {
    await getButton(page, 'Decrease: Bionic intensity').click();
  }
  await expect.poll(() => getBoldRuns(preview)).toEqual([]);
  await expect.poll(() => getBoldRuns(getBlocks(page))).toEqual([]);
});

test('acceptance 10: Night turns the text, background and sheets light on dark', async ({page}) => {
  await openTypedText(page);
  await getButton(page, 'Appearance').click();
  await page.getByRole('radio', {name: 'Night'}).click();
  await expectLightOnDark(page.getByRole('heading', {name: 'Appearance'}));
  await expectLightOnDark(page.getByTestId('appearance-preview'));
  await closeSheet(page);
  await expectLightOnDark(getBlocks(page));
  await expectLightOnDark(page.getByText('Contents'));
  await getButton(page, 'Contents').click();
  await expectLightOnDark(page.getByText('No chapters'));
});

test('Line focus puts the current line in a band of three lines', async ({page}) => {
  await openBook(page);
  await getButton(page, 'Appearance').click();
  await page.getByRole('switch', {name: 'Line focus'}).click();
  await closeSheet(page);
  const band = await page.getByTestId('line-focus-band').boundingBox();
  expect(band.height).toBe(3 * 27);
  await expect
    .poll(async () => (await page.getByTestId('block-0').boundingBox()).y)
    .toBeCloseTo(band.y, 0);
});

test('a line has about 70 characters on a tablet', async ({page}) => {
  await page.setViewportSize({width: 1366, height: 1024});
  await openBook(page);
  const block = page.getByTestId('block-1');
  const lineCount = (await block.boundingBox()).height / 27;
  const {length} = await block.textContent();
  expect(length / lineCount).toBeLessThanOrEqual(75);
  expect(length / (lineCount - 1)).toBeGreaterThanOrEqual(60);
});

test('a tap hides the toolbar without moving the text', async ({page}) => {
  await openBook(page);
  const block = page.getByTestId('block-1');
  const box = await block.boundingBox();
  await block.click();
  await expect(page.getByText('Export PDF')).toBeHidden();
  expect(await block.boundingBox()).toEqual(box);
  await block.click();
  await expect(getButton(page, 'Export PDF')).toBeInViewport();
});
