import {getButton, getDocumentRow, openPreview} from './support/previewActions';
import {expect, test} from './support/previewTest';

async function swipeRow(page, title) {
  const {x, y, width, height} = await getDocumentRow(page, title).boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, {steps: 10});
  await page.mouse.up();
}

test('acceptance 1: a fresh install shows the empty state', async ({page}) => {
  await openPreview(page);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(getButton(page, 'Import file')).toBeVisible();
  await expect(getButton(page, 'Write text')).toBeVisible();
});

test('search filters the rows by title', async ({page}) => {
  await openPreview(page, {samples: 1});
  await page.getByRole('searchbox').fill('BIÓLOGY');
  await expect(page.getByRole('button', {name: '% read, '})).toHaveText([/Biology notes/]);
});

test('a swipe renames a document, and the title survives a reload', async ({page}) => {
  await openPreview(page, {samples: 1});
  await swipeRow(page, 'Biology notes, week 4');
  await page.getByTestId('swipe-rename').nth(1).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('The eye');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(getDocumentRow(page, 'The eye')).toBeVisible();
});

test('a swipe deletes the continue-reading card after confirmation', async ({page}) => {
  await openPreview(page, {samples: 1});
  await swipeRow(page, 'The Keeper of the Light');
  await page.getByTestId('swipe-delete').first().click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('button', {name: '% read, '})).toHaveCount(4);
});

test('a swipe closes the row that was open before', async ({page}) => {
  await openPreview(page, {samples: 1});
  const firstRow = getDocumentRow(page, 'Biology notes, week 4');
  const closedBox = await firstRow.boundingBox();
  await swipeRow(page, 'Biology notes, week 4');
  await page.getByTestId('swipe-rename').nth(1).hover();
  await swipeRow(page, 'Sonntag am Fluss');
  await expect.poll(() => firstRow.boundingBox()).toEqual(closedBox);
});

test('the empty state keeps its actions in view in landscape', async ({page}) => {
  await page.setViewportSize({width: 844, height: 390});
  await openPreview(page);
  await expect(getButton(page, 'Write text')).toBeInViewport({ratio: 1});
});

test('a sheet closes with a swipe down', async ({page}) => {
  await openPreview(page, {samples: 1});
  await getButton(page, 'Add').click();
  await page.getByRole('heading', {name: 'Add to your library'}).hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, {steps: 10});
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet closes with a tap on the backdrop', async ({page}) => {
  await openPreview(page, {samples: 1});
  await getButton(page, 'Add').click();
  await page.getByTestId('backdrop').click({position: {x: 100, y: 100}});
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('focus moves into a sheet and back', async ({page}) => {
  await openPreview(page, {samples: 1});
  await getButton(page, 'Add').press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Add')).toBeFocused();
});

test('a wide window shows the app in a frame that the dev panel controls', async ({page}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto('/');
  const label = page.frameLocator('iframe').getByText('Import file');
  await label.waitFor();
  await page.getByLabel('Text scale').selectOption('2');
  await expect(label).toHaveCSS('font-size', '30px');
});
