import {getButton, getDocumentRow, openPreview} from './support/previewActions';
import {expect, test} from './support/previewTest';

/** An element starts at one position and ends at another. Any further one is an animation frame. */
const UNANIMATED_POSITION_COUNT = 2;
const FRAME_MS = 16;
const RECORDED_FRAME_COUNT = 30;

/**
 * Clicks `trigger` and counts the vertical positions of the element at `selector`. The page's
 * clock moves one frame at a time, so that the count does not depend on the machine's load.
 */
async function countPositions(page, trigger, selector) {
  await trigger.waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await trigger.dispatchEvent('click');
  const positions = new Set();
  for (let frameIndex = 0; frameIndex < RECORDED_FRAME_COUNT; frameIndex += 1) {
    await page.clock.runFor(FRAME_MS);
    const [top] = await page
      .locator(selector)
      .evaluateAll(elements => elements.map(element => element.getBoundingClientRect().top));
    positions.add(top);
  }
  positions.delete(undefined);
  return positions.size;
}

const TRANSITIONS = {
  'a sheet': page => countPositions(page, getButton(page, 'Add'), '[role=dialog] [role=heading]'),
  async "the Reader's toolbar"(page) {
    await getDocumentRow(page, 'Sonntag am Fluss').click();
    return countPositions(page, page.getByTestId('block-0'), '[role=toolbar]');
  },
};

async function launchApp(page, reducedMotion) {
  await page.emulateMedia({reducedMotion});
  await page.clock.install();
  await openPreview(page, {samples: 1});
}

for (const [name, runTransition] of Object.entries(TRANSITIONS)) {
  test(`${name} slides`, async ({page}) => {
    await launchApp(page, 'no-preference');
    expect(await runTransition(page)).toBeGreaterThan(2 * UNANIMATED_POSITION_COUNT);
  });

  test(`${name} does not slide under reduced motion`, async ({page}) => {
    await launchApp(page, 'reduce');
    expect(await runTransition(page)).toBeLessThanOrEqual(UNANIMATED_POSITION_COUNT);
  });
}
