import AxeBuilder from '@axe-core/playwright';
import {MIN_TOUCH_SIZE} from '../../src/design-system/tokens';
import {expect, test} from './support/previewTest';
import {TourDriver} from './support/TourDriver';
import {TOURS} from './support/tours/allTours';

const TOUR_TIMEOUT_MS = 300_000;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]';

async function findAxeViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html.slice(0, 300)}`));
}

function findSmallTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(control => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter(({offsetWidth, offsetHeight}) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(control => `target-size: ${control.ariaLabel ?? control.textContent}`),
    MIN_TOUCH_SIZE,
  );
}

for (const tour of TOURS.filter(({isSlow, logsErrors}) => !isSlow && !logsErrors)) {
  test(`no scene of the ${tour.name} tour has a serious violation`, async ({page}) => {
    test.setTimeout(TOUR_TIMEOUT_MS);
    // Text that is still fading in would fail the contrast rule.
    await page.emulateMedia({reducedMotion: 'reduce'});
    async function onScene(sceneName) {
      const violations = [...(await findSmallTargets(page)), ...(await findAxeViolations(page))];
      expect.soft(violations, sceneName).toEqual([]);
    }
    await TourDriver.runTour(page, tour, {onScene});
  });
}
