import {getButton, getDocumentRow, openPreview} from './support/previewActions';
import {expect, test} from './support/previewTest';

const STORY_TITLE = 'The Keeper of the Light';
const MAX_TAB_COUNT = 40;

/** Presses Tab until `control` has the focus. */
async function tabTo(page, control) {
  await control.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate(element => element === document.activeElement)) {
      return;
    }
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activate(page, control) {
  await tabTo(page, control);
  await page.keyboard.press('Enter');
}

test.beforeEach(({page}) => openPreview(page, {samples: 1}));

test('Tab skips the hidden swipe actions of a row', async ({page}) => {
  await tabTo(page, getButton(page, `More actions for ${STORY_TITLE}`));
  await page.keyboard.press('Tab');
  await expect(getDocumentRow(page, 'Biology notes, week 4').first()).toBeFocused();
});

test('the keyboard opens a document and starts RSVP', async ({page}) => {
  await activate(page, getDocumentRow(page, 'Sonntag am Fluss'));
  await activate(page, getButton(page, 'Speed read'));
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('the keyboard renames a document', async ({page}) => {
  await activate(page, getButton(page, `More actions for ${STORY_TITLE}`));
  await activate(page, getButton(page, 'Rename'));
  await expect(page.getByRole('textbox', {name: 'Title'})).toBeFocused();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('Lighthouse\n');
  await expect(getDocumentRow(page, 'Lighthouse')).toBeVisible();
});

test('the keyboard changes the font size', async ({page}) => {
  await activate(page, page.getByRole('tab', {name: 'Settings'}));
  await activate(page, getButton(page, 'Appearance: Paper'));
  await activate(page, getButton(page, 'Increase: Font size'));
  await expect(page.getByRole('slider', {name: 'Font size'})).toHaveAttribute(
    'aria-valuetext',
    '19 pt',
  );
});
