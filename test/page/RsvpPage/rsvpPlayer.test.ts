import {getRemainingMs} from '../../../src/domain/readingTime';
import {createRsvpPlayer} from '../../../src/page/RsvpPage/domain/rsvpPlayer';
import {getWord, loadCursor} from '../../../src/page/RsvpPage/domain/wordCursor';
import {createTestServices} from '../../support/createTestServices';
import {ManualClock} from '../../support/ManualClock';
import {launchStores, seedTypedText} from '../../support/seedLibrary';

const createWords = count => Array.from({length: count}, (_, index) => `w${index}`);

async function createPlayer(text, {wpm = 300, wordIndex = 0} = {}) {
  const services = createTestServices();
  const documentId = await seedTypedText(services, '', text);
  const {library, loadContent} = await launchStores(services);
  const content = await loadContent(library.getState().documents[documentId]);
  const clock = new ManualClock();
  const onLoadError = jest.fn();
  const initialCursor = await loadCursor(content, wordIndex);
  const player = createRsvpPlayer({
    source: content,
    initialCursor,
    clock,
    getWpm: () => wpm,
    onLoadError,
  });
  const getText = () => {
    const {cursor} = player.getState();
    return cursor.block.text.slice(getWord(cursor).start, getWord(cursor).end);
  };
  const frames = [];
  player.subscribe(({status}) => frames.push({status, text: getText(), timeMs: clock.nowMs}));
  return {...player.getState(), player, clock, content, frames, getText, onLoadError, services};
}

async function playToEnd(text, options) {
  const context = await createPlayer(text, options);
  context.clock.timerDelayMs = options?.timerDelayMs ?? 0;
  context.play();
  await context.clock.advance(600_000);
  return context;
}

const getDurations = frames =>
  frames.slice(1).map((frame, index) => frame.timeMs - frames[index].timeMs);

describe('playback', () => {
  test('60 plain words at 300 WPM take 12 s', async () => {
    const {frames} = await playToEnd(createWords(60).join(' '));
    expect(frames.at(-1)).toEqual({status: 'finished', text: 'w59', timeMs: 12_000});
  });

  test('punctuation and long words hold the word longer', async () => {
    const {frames} = await playToEnd('one two, three. incomprehensible incomprehensible!');
    expect(getDurations(frames)).toEqual([200, 300, 400, 260, 520]);
  });

  test('timer error does not accumulate', async () => {
    const {frames} = await playToEnd(createWords(1000).join(' '), {wpm: 1000, timerDelayMs: 16});
    expect(frames.at(-1).timeMs).toBe(60_016);
  });

  test('every word shows once across blocks and storage chunks', async () => {
    const words = createWords(900);
    const {frames} = await playToEnd(words.join('\n\n'));
    expect(frames.slice(0, -1).map(frame => frame.text)).toEqual(words);
  });

  test('after a stall the next word shows for its full time', async () => {
    const {play, clock, frames} = await createPlayer(createWords(4).join(' '));
    play();
    clock.stall(5_000);
    await clock.advance(1_000);
    expect(getDurations(frames)).toEqual([5_000, 200, 200, 200]);
  });

  test('pause keeps the current word', async () => {
    const {play, pause, clock, getText} = await createPlayer(createWords(10).join(' '));
    play();
    await clock.advance(500);
    pause();
    await clock.advance(5_000);
    expect(getText()).toBe('w2');
  });

  test('the time left equals the time that playback takes', async () => {
    const text = 'First, a clause; then an end.\n\nExtraordinarily long words! And more, and more.';
    const {content, cursor, frames} = await playToEnd(text, {wordIndex: 2});
    expect(getRemainingMs(content, cursor.block, 2, 300)).toBeCloseTo(frames.at(-1).timeMs);
  });

  test('a chunk that fails to load is reported', async () => {
    const {play, clock, services, onLoadError} = await createPlayer(createWords(900).join('\n\n'));
    services.device.beforeRead = () => Promise.reject(new Error('Injected read failure'));
    play();
    await clock.advance(600_000);
    expect(onLoadError).toHaveBeenCalledTimes(1);
  });
});

describe('navigation', () => {
  const TEXT = 'One two three. Four five six.\n\nSeven eight.';

  test.each([
    ['forward goes to the next sentence', 1, 1, 'Four'],
    ['forward crosses a block', 4, 1, 'Seven'],
    ['forward in the last sentence goes to the last word', 6, 1, 'eight.'],
    ['back goes to the start of the sentence', 5, -1, 'Four'],
    ['back from a start goes to the previous sentence', 6, -1, 'Four'],
    ['back at the first word stays', 0, -1, 'One'],
  ])('%s', async (_name, wordIndex, direction, expectedText) => {
    const {stepSentence, clock, getText} = await createPlayer(TEXT, {wordIndex});
    stepSentence(direction);
    await clock.advance(0);
    expect(getText()).toBe(expectedText);
  });

  test('quick steps add up', async () => {
    const {stepWord, clock, getText} = await createPlayer(TEXT, {wordIndex: 4});
    [1, 1, 1].forEach(stepWord);
    await clock.advance(0);
    expect(getText()).toBe('eight.');
  });

  test('Chinese steps by segmented word', async () => {
    const {stepWord, clock, getText} = await createPlayer('我们喜欢图书馆。');
    stepWord(1);
    await clock.advance(0);
    expect(getText()).toBe('喜欢');
  });
});
