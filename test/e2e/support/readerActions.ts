import {getButton, importFile, openPreview} from './previewActions';
import {expect} from './previewTest';

const FILLER =
  'the river carried every small boat toward a distant harbor as the light faded'.split(' ');

/** Returns HTML whose paragraph `p` of chapter `c` begins with `Mark{c}x{p}`, both from 1. */
export function createBook({chapterCount = 40, paragraphCount = 30, wordCount = 50} = {}) {
  const repeat = (count, create) => Array.from({length: count}, (_, index) => create(index + 1));
  const createParagraph = (chapter, paragraph) => {
    const words = repeat(wordCount - 1, index => FILLER[(index + paragraph) % FILLER.length]);
    return `<p>Mark${chapter}x${paragraph} ${words.join(' ')}.</p>`;
  };
  const createChapter = chapter =>
    [
      `<h1>Chapter ${chapter}</h1>`,
      ...repeat(paragraphCount, paragraph => createParagraph(chapter, paragraph)),
    ].join('');
  return repeat(chapterCount, createChapter).join('');
}

export async function openBook(page, html = createBook()) {
  await openPreview(page);
  await importFile(page, 'Book.html', html);
  await waitForText(page);
}

export const getBlocks = page => page.getByTestId(/^block-/);

export const getStatus = page => page.getByText(/^\d+% · /);

/** Returns the first block that shows a line, and how far it starts above the top of the list. */
export function getTopBlock(page) {
  return page.getByTestId('reader-list').evaluate(list => {
    const listTop = list.getBoundingClientRect().top;
    const [topBlock] = [...list.querySelectorAll('[data-testid^="block-"]')]
      .filter(block => block.checkVisibility({opacityProperty: true}))
      .map(block => ({text: block.textContent, box: block.getBoundingClientRect()}))
      .filter(({box}) => box.bottom > listTop + 14)
      .sort((first, second) => first.box.top - second.box.top);
    const {text = null, box} = topBlock ?? {};
    return {text, offset: listTop - box?.top, height: box?.height};
  });
}

export async function waitForText(page) {
  await expect.poll(async () => (await getTopBlock(page)).text).not.toBeNull();
}

export async function expectTopBlock(page, prefix) {
  await expect
    .poll(async () => (await getTopBlock(page)).text?.slice(0, prefix.length))
    .toBe(prefix);
}

/** Scrolls in steps, and returns by how much the text moved other than by the scroll. */
export function scrollText(page, distance, stepDistance = 300) {
  return page.getByTestId('reader-list').evaluate(
    async (list, [stepCount, step]) => {
      const scroller = [...list.querySelectorAll('div')].find(element =>
        /auto|scroll/.test(getComputedStyle(element).overflowY),
      );
      const waitForFrame = () =>
        new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
      const middle = scroller.getBoundingClientRect().top + scroller.clientHeight / 2;
      let maxDrift = 0;
      for (let index = 0; index < stepCount; index += 1) {
        const block = [...list.querySelectorAll('[data-testid^="block-"]')].find(element => {
          const {top, bottom} = element.getBoundingClientRect();
          return top < middle + 50 && bottom > middle - 50;
        });
        const previousTop = block?.getBoundingClientRect().top;
        scroller.scrollTop += step;
        await waitForFrame();
        await waitForFrame();
        const drift = block?.getBoundingClientRect().top - previousTop + step;
        maxDrift = Math.max(maxDrift, Math.abs(drift));
      }
      return maxDrift;
    },
    [Math.abs(distance) / stepDistance, Math.sign(distance) * stepDistance],
  );
}

export async function closeSheet(page) {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function goToChapter(page, chapter) {
  await getButton(page, 'Contents').click();
  await page.getByRole('button', {name: `Chapter ${chapter}, `}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectTopBlock(page, `Chapter ${chapter}`);
}

/** Drags the slider's thumb to `fraction` of its track and leaves the button pressed. */
export async function dragSlider(page, fraction) {
  const slider = page.getByRole('slider', {name: 'Position in the document'});
  const {x, y, width, height} = await slider.boundingBox();
  const thumbSize = 20;
  await page.mouse.move(x + thumbSize / 2, y + height / 2);
  await page.mouse.down();
  const targetX = x + thumbSize / 2 + (width - thumbSize) * fraction;
  await page.mouse.move(targetX, y + height / 2, {steps: 4});
}

/** Returns the bold runs of `text`, a locator. */
export function getBoldRuns(text) {
  return text.evaluate(element =>
    [...element.querySelectorAll('span')]
      .filter(span => getComputedStyle(span).fontWeight === '700')
      .map(span => span.textContent),
  );
}

/** A read of the preview's records completes only after the writes that began before it. */
export function waitForWrites(page) {
  return page.evaluate(
    () =>
      new Promise(resolve => {
        const request = indexedDB.open('fovea-records');
        request.onsuccess = () => {
          const records = request.result.transaction('records').objectStore('records');
          records.count().onsuccess = () => resolve();
        };
      }),
  );
}
