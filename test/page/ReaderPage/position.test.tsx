import {getVisibleLine, scrollBy, settleLayout} from './support/simulateLayout';
import {act, screen} from '@testing-library/react-native';
import {flushUpdates, pressButton} from '../../support/renderApp';
import {
  createBook,
  formatWord,
  getStoredPosition,
  pressAndSettle,
  renderReader,
} from './support/renderReader';

const LINE_HEIGHT = 27;
/** 24,001 words in 8 chunks. Paragraph `n` starts at word `8n + 1`. */
const LONG_BOOK = createBook({paragraphCount: 3_000});
/** Each paragraph has 90 lines. Paragraph `n` starts at word `360n + 1`. */
const TALL_BLOCK_BOOK = createBook({paragraphCount: 30, paragraphWordCount: 360});

test('opens at the saved paragraph', async () => {
  await renderReader(LONG_BOOK, {wordIndex: 21_601});
  expect(getVisibleLine()).toContain(formatWord(21_601));
});

test('opens at the saved line of a block taller than the screen', async () => {
  await renderReader(TALL_BLOCK_BOOK, {wordIndex: 7_502});
  expect(getVisibleLine()).toContain(formatWord(7_502));
});

test('mounts only the blocks near the screen', async () => {
  await renderReader(LONG_BOOK, {wordIndex: 21_601});
  expect(screen.getAllByTestId(/^block-/).length).toBeLessThan(50);
});

test('opening and leaving keeps the position', async () => {
  const services = await renderReader(TALL_BLOCK_BOOK, {wordIndex: 7_502});
  await pressButton('Back');
  expect(await getStoredPosition(services)).toMatchObject({wordIndex: 7_502});
});

test('the position follows the scroll offset inside a tall block', async () => {
  const services = await renderReader(TALL_BLOCK_BOOK, {wordIndex: 7_241});
  await scrollBy(20 * LINE_HEIGHT);
  await pressButton('Back');
  expect((await getStoredPosition(services)).wordIndex).toBeGreaterThanOrEqual(7_320);
  expect((await getStoredPosition(services)).wordIndex).toBeLessThanOrEqual(7_321);
});

test('a change of text size keeps the word at the top', async () => {
  const services = await renderReader(TALL_BLOCK_BOOK, {wordIndex: 7_502});
  act(() => services.textScale.setValue(2));
  await settleLayout();
  expect(getVisibleLine()).toContain(formatWord(7_502));
});

test('a change of text size keeps the stored position', async () => {
  const services = await renderReader(TALL_BLOCK_BOOK, {wordIndex: 7_502});
  act(() => services.textScale.setValue(2));
  await settleLayout();
  await pressButton('Back');
  expect(await getStoredPosition(services)).toMatchObject({wordIndex: 7_502});
});

test('scrolling back into the previous chunk does not move the text', async () => {
  // Block 1,200, which starts at word 9,593, is the first of its chunk.
  await renderReader(LONG_BOOK, {wordIndex: 9_593});
  await scrollBy(-70);
  expect(getVisibleLine()).toContain(formatWord(9_585));
});

test('going to the background saves the position at once', async () => {
  const services = await renderReader(LONG_BOOK);
  await scrollBy(200);
  await scrollBy(200);
  const topLine = getVisibleLine();
  act(() => services.isForeground.setValue(false));
  await flushUpdates();
  const {blockIndex} = await getStoredPosition(services);
  expect(screen.getByTestId(`block-${blockIndex}`)).toHaveTextContent(topLine.trim(), {
    exact: false,
  });
});

test('a document shorter than the screen can be marked as finished', async () => {
  await renderReader('<p>Reading quickly helps</p>');
  await pressAndSettle('Mark as finished');
  expect(screen.getByText('100% · Finished')).toBeOnTheScreen();
});
