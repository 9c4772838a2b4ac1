import {getButton, importFile, openPreview} from './support/previewActions';
import {expect, test} from './support/previewTest';

const WORD_MS = 200;

/** Paragraphs of ten words each, where word `n` reads `wn`. */
function createText(wordCount) {
  const getSeparator = index => (index % 10 === 9 ? '\n\n' : ' ');
  return Array.from({length: wordCount}, (_, index) => `w${index}${getSeparator(index)}`).join('');
}

const getWord = page => page.getByTestId('rsvp-word');

async function openRsvp(page, text, options) {
  await openPreview(page, options);
  await importFile(page, 'Words.md', text);
  await getButton(page, 'Speed read').click();
  await getButton(page, 'Play').waitFor();
}

/** Opens RSVP and starts playback on a clock that only `advanceClock` moves. */
async function playOnControlledClock(page, text) {
  await page.clock.install();
  await openRsvp(page, text);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').waitFor();
}

test('acceptance 7: 60 words at 300 WPM take 12 s', async ({page}) => {
  await playOnControlledClock(page, createText(60));
  await page.clock.runFor(11_900);
  await expect(getWord(page)).toHaveText('w59');
  await page.clock.runFor(200);
  await expect(getButton(page, 'Read again')).toBeVisible();
});

test('acceptance 8: leaving RSVP at word 150 shows its block in the Reader', async ({page}) => {
  await playOnControlledClock(page, createText(1_000));
  await page.clock.runFor(150.5 * WORD_MS);
  await getButton(page, 'Pause').click();
  await expect(getWord(page)).toHaveText('w150');
  await page.clock.resume();
  await getButton(page, 'Close').click();
  await expect(page.getByText(/^w150 w151/)).toBeInViewport();
  await expect(page.getByText(/^w0 w1/)).not.toBeInViewport();
});

test('the word keeps its position when playback starts', async ({page}) => {
  await openRsvp(page, 'same '.repeat(500));
  const pausedBox = await getWord(page).boundingBox();
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').waitFor();
  expect(await getWord(page).boundingBox()).toEqual(pausedBox);
});

for (const word of ['Donaudampfschifffahrtsgesellschaft', 'WWWMMMWWWMMM', '中华人民共和国']) {
  test(`${word} fits on one line at 320 pt and 200 % text`, async ({page}) => {
    await page.setViewportSize({width: 320, height: 640});
    await openRsvp(page, word, {textScale: 2});
    const overflow = await getWord(page).evaluate(node => node.scrollWidth - node.clientWidth);
    expect(overflow).toBe(0);
  });
}
