import AxeBuilder from '@axe-core/playwright';
import {getButton, openPreview} from './support/previewActions';
import {expect, test} from './support/previewTest';

/** Each screen has the Settings row that opens it and a control that shows once it is ready. */
const SCREENS = [
  {name: 'Settings', rowName: null, readyButtonName: 'Restore purchases'},
  {name: 'the Paywall', rowName: 'Remove ads', readyButtonName: 'Buy Monthly'},
  {name: 'About', rowName: /^About Fovea/, readyButtonName: 'Language data'},
];

async function openSettings(page, options) {
  await openPreview(page, options);
  await page.getByRole('tab', {name: 'Settings'}).click();
}

async function openScreen(page, {rowName, readyButtonName}, options) {
  await openSettings(page, options);
  if (rowName !== null) {
    await getButton(page, rowName).click();
  }
  await expect(getButton(page, readyButtonName)).toBeVisible();
}

/** Returns the visible texts that extend past a side of the screen. */
function findClippedTexts() {
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(element => {
      const {left, right} = element.getBoundingClientRect();
      return left < 0 || right > window.innerWidth;
    })
    .map(element => element.textContent);
}

for (const screen of SCREENS) {
  test(`${screen.name} has no WCAG violation`, async ({page}) => {
    await openScreen(page, screen);
    const {violations} = await new AxeBuilder({page}).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(violations).toEqual([]);
  });

  test(`${screen.name} fits 320 pt at twice the text size`, async ({page}) => {
    await page.setViewportSize({width: 320, height: 568});
    await openScreen(page, screen, {textScale: 2});
    expect(await page.evaluate(findClippedTexts)).toEqual([]);
  });
}

test('the Appearance row shows the theme chosen in its sheet', async ({page}) => {
  await openSettings(page);
  await getButton(page, 'Appearance: Paper').click();
  await page.getByRole('radio', {name: 'Night'}).click();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Appearance: Night')).toBeVisible();
});
