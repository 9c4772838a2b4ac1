import {
  getButton,
  getDocumentRow,
  openPreview,
  setPreviewOptions,
  writeText,
} from './support/previewActions';
import {expect, test} from './support/previewTest';

const getBanner = page => page.getByTestId('ad-banner').filter({visible: true});
const openTab = (page, name) => page.getByRole('tab', {name}).click();

async function buyLifetime(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Remove ads').click();
  await getButton(page, 'Buy Lifetime').click();
}

/** Counts the interstitials, which disappear by themselves. */
function recordInterstitials(page) {
  return page.addInitScript(() => {
    window.interstitialCount = 0;
    new MutationObserver(records => {
      const nodes = records.flatMap(record => [...record.addedNodes]);
      window.interstitialCount += nodes.filter(node => node.id === 'interstitial').length;
    }).observe(document, {childList: true, subtree: true});
  });
}

const getInterstitialCount = page => page.evaluate(() => window.interstitialCount);

async function openReader(page) {
  await recordInterstitials(page);
  await openPreview(page);
  await expect(getBanner(page)).toBeVisible();
  await writeText(page, 'Reading quickly helps');
  await expect(getButton(page, 'Speed read')).toBeVisible();
}

async function leaveReader(page) {
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Add')).toBeVisible();
}

test('acceptance 11: Lifetime removes the banners, and Restore brings it back after a reinstall', async ({
  page,
}) => {
  await openPreview(page);
  await expect(getBanner(page)).toBeVisible();
  await buyLifetime(page);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Ad-free: Lifetime')).toBeVisible();
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);

  // The store is unreachable at launch. Otherwise the launch check would leave nothing to restore.
  await page.setViewportSize({width: 1200, height: 900});
  await page.goto('/?frame=1&billing=unreachable');
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', {name: /^Reinstall/}).click(),
  ]);
  const app = page.frameLocator('iframe');
  await expect(getBanner(app)).toBeVisible();

  await page.getByRole('combobox', {name: 'Store'}).selectOption('normal');
  await openTab(app, 'Settings');
  await getButton(app, 'Restore purchases').click();
  await expect(app.getByText('Your purchase is restored. Ads are off.')).toBeVisible();
  await expect(app.getByTestId('ad-slot')).toHaveCount(0);
});

test('a pending purchase completes when the store approves it', async ({page}) => {
  await openPreview(page, {billing: 'pending'});
  await buyLifetime(page);
  await expect(page.getByRole('alert')).toContainText('Waiting for the payment');
  await setPreviewOptions(page, {billing: 'normal'});
  await expect(page.getByRole('heading', {name: 'Thank you!'})).toBeVisible();
});

test('the content is at the same position with a failed ad as with a banner', async ({page}) => {
  await openPreview(page, {ads: 'fails'});
  const boxWithoutBanner = await getButton(page, 'Import file').boundingBox();
  await openPreview(page);
  await expect(getBanner(page)).toBeVisible();
  expect(await getButton(page, 'Import file').boundingBox()).toEqual(boxWithoutBanner);
});

test('the Reader has no banner', async ({page}) => {
  await openReader(page);
  await expect(getBanner(page)).toHaveCount(0);
});

test('leaving the Reader twice shows one interstitial', async ({page}) => {
  await openReader(page);
  await leaveReader(page);
  await expect.poll(() => getInterstitialCount(page)).toBe(1);
  await getDocumentRow(page, 'Reading quickly helps').click();
  await leaveReader(page);
  expect(await getInterstitialCount(page)).toBe(1);
});

test('entering and leaving RSVP shows no interstitial', async ({page}) => {
  await openReader(page);
  await getButton(page, 'Speed read').click();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Speed read')).toBeVisible();
  expect(await getInterstitialCount(page)).toBe(0);
});
