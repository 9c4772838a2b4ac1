import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createTestServices} from '../../support/createTestServices';
import {ManualClock} from '../../support/ManualClock';
import {flushUpdates, pressButton, renderApp} from '../../support/renderApp';
import {launchStores, seedFile} from '../../support/seedLibrary';

const TEXT = 'One two three four. Five six seven eight nine ten.';

async function renderRsvp({text = TEXT, wordIndex = 0} = {}) {
  const services = createTestServices({clock: new ManualClock()});
  const documentId = await seedFile(services, 'Notes.txt', text, {wordIndex});
  await renderApp(services);
  await pressButton(/^Notes, /);
  await pressButton('Speed read');
  await flushUpdates();
  const getStoredWordIndex = async () =>
    (await launchStores(services)).library.getState().positions[documentId].wordIndex;
  return {...services, getStoredWordIndex, advance: ms => act(() => services.clock.advance(ms))};
}

const getWord = () => screen.getByTestId('rsvp-word', {includeHiddenElements: true});

test('opens paused at the saved position', async () => {
  const {advance} = await renderRsvp({wordIndex: 5});
  await advance(1_000);
  expect(getWord()).toHaveTextContent('six');
});

test('the screen stays awake only during playback', async () => {
  const {keepAwake} = await renderRsvp();
  await pressButton('Play');
  await pressButton('Pause');
  expect(keepAwake.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('going to the background pauses', async () => {
  const {isForeground} = await renderRsvp();
  await pressButton('Play');
  act(() => isForeground.setValue(false));
  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

test('going to the background saves the last word shown', async () => {
  const {isForeground, advance, getStoredWordIndex} = await renderRsvp();
  await pressButton('Play');
  await advance(500);
  act(() => isForeground.setValue(false));
  await flushUpdates();
  expect(await getStoredWordIndex()).toBe(2);
});

test('closing saves the last word shown', async () => {
  const {getStoredWordIndex} = await renderRsvp();
  await pressButton('Next sentence');
  await pressButton('Close');
  expect(await getStoredWordIndex()).toBe(4);
});

test('a shared file pauses playback', async () => {
  const {incomingShare, device, keepAwake} = await renderRsvp();
  await pressButton('Play');
  act(() =>
    incomingShare.share({kind: 'file', file: device.createExternalFile('Other.txt', 'Hi')}),
  );
  await flushUpdates();
  expect(keepAwake.setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('a tap on a word of the sentence moves to it', async () => {
  await renderRsvp();
  const layout = {width: 350, height: 200};
  fireEvent(screen.getByTestId('rsvp-sentence-area'), 'layout', {nativeEvent: {layout}});
  fireEvent.press(screen.getByText('three'));
  await flushUpdates();
  expect(getWord()).toHaveTextContent('three');
});

test('Read again returns from the end to the first word', async () => {
  const {advance} = await renderRsvp({wordIndex: 8});
  await pressButton('Play');
  await advance(1_000);
  await pressButton('Read again');
  expect(getWord()).toHaveTextContent('One');
});

test('the stepper is adjustable and saves the speed', async () => {
  const services = await renderRsvp();
  const stepper = screen.getByRole('adjustable', {name: 'Reading speed'});
  fireEvent(stepper, 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});
  await flushUpdates();
  expect((await launchStores(services)).settings.getState().rsvpWpm).toBe(325);
});

test('holding Slower repeats down to the minimum', async () => {
  await renderRsvp();
  fireEvent(screen.getByRole('button', {name: 'Slower'}), 'longPress');
  expect(await screen.findByRole('adjustable', {value: {now: 100}})).toBeOnTheScreen();
});

test('a screen reader does not get the flashing word', async () => {
  const {advance} = await renderRsvp();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await pressButton('Play');
  await advance(1_000);
  expect(screen.queryByTestId('rsvp-word')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('a document without words says so', async () => {
  await renderRsvp({text: '?!'});
  expect(screen.getByText('This document has no words to show')).toBeOnTheScreen();
});
