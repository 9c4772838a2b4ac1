import {test as baseTest} from '@playwright/test';
import {test} from '../e2e/support/previewTest';
import {TourDriver} from '../e2e/support/TourDriver';
import {TOURS} from '../e2e/support/tours/allTours';
import {VARIANTS} from './variants';

const OUTPUT_DIRECTORY = 'build/screenshots';

// A title is `<variant> <tour>`, so `npm run screenshots -- --grep "night reader"` takes one tour.
for (const {name, viewport, options, settings} of VARIANTS) {
  test.describe(name, () => {
    test.use({viewport, deviceScaleFactor: 2});

    for (const tour of TOURS) {
      (tour.logsErrors ? baseTest : test)(tour.name, async ({page}) => {
        const onScene = sceneName =>
          page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}/${tour.name}-${sceneName}.png`});
        await TourDriver.runTour(page, tour, {options, settings, onScene});
      });
    }
  });
}
