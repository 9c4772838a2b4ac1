import {act, fireEvent, screen} from '@testing-library/react-native';
import {MAX_DOCUMENT_CHAR_COUNT} from '../../../src/domain/document';
import {StorageFullError} from '../../../src/domain/errors';
import {createTestServices} from '../../support/createTestServices';
import {readStoredState} from '../../support/readStoredState';
import {flushUpdates, pressButton, renderApp} from '../../support/renderApp';
import {seedTypedText} from '../../support/seedLibrary';

const getBodyField = () => screen.getByLabelText('Text');

async function renderEditor(body) {
  const services = await renderApp();
  await pressButton('Write text');
  fireEvent.changeText(getBodyField(), body);
  await flushUpdates();
  return services;
}

async function relaunchApp({device}) {
  const relaunchedDevice = device.clone();
  screen.unmount();
  await renderApp(createTestServices({device: relaunchedDevice}));
}

test('Save is disabled while the body is blank', async () => {
  await renderEditor(' \n ');
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('Save stores the text and opens the Reader', async () => {
  const {device} = await renderEditor('Reading quickly helps');
  await pressButton('Save');
  expect(await screen.findByRole('button', {name: 'Speed read'})).toBeOnTheScreen();
  expect(Object.keys(await readStoredState(device))).toEqual(['Reading quickly helps']);
});

test('Paste replaces the selection', async () => {
  const {clipboard} = await renderEditor('one two three');
  clipboard.readText.mockResolvedValue('2');
  fireEvent(getBodyField(), 'selectionChange', {nativeEvent: {selection: {start: 4, end: 7}}});
  await pressButton('Paste');
  expect(getBodyField()).toHaveDisplayValue('one 2 three');
});

test('Paste with an empty clipboard says so', async () => {
  await renderEditor('');
  await pressButton('Paste');
  expect(await screen.findByText('There is no text to paste.')).toBeOnTheScreen();
});

test('reopening shows exactly what was typed', async () => {
  const services = createTestServices();
  const body = '  Two  spaces\n\n\n- a list\n';
  await seedTypedText(services, 'Note', body);
  await renderApp(services);
  await pressButton('More actions for Note');
  await pressButton('Edit text');
  expect((await screen.findByLabelText('Text')).props.value).toBe(body);
});

test('leaving with unsaved changes asks first', async () => {
  await renderEditor('Unsaved');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaving without changes does not ask', async () => {
  await renderEditor('');
  await pressButton('Back');
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});

test('an unsaved draft survives a kill', async () => {
  await relaunchApp(await renderEditor('Unsaved'));
  expect(getBodyField()).toHaveDisplayValue('Unsaved');
});

test('going to the background stores the latest draft', async () => {
  const services = await renderEditor('First');
  fireEvent.changeText(getBodyField(), 'Second');
  act(() => services.isForeground.setValue(false));
  await flushUpdates();
  await relaunchApp(services);
  expect(getBodyField()).toHaveDisplayValue('Second');
});

test('a discarded draft does not return', async () => {
  const services = await renderEditor('Unsaved');
  await pressButton('Back');
  await pressButton('Discard');
  await relaunchApp(services);
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});

test('a full device says so and keeps the text', async () => {
  const {device} = await renderEditor('Precious text');
  device.beforeWrite = () => Promise.reject(new StorageFullError());
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/out of space/);
  expect(getBodyField()).toHaveDisplayValue('Precious text');
});

test('text over the cap is not saved before the user confirms', async () => {
  const {device} = await renderEditor('x'.repeat(MAX_DOCUMENT_CHAR_COUNT + 1));
  await pressButton('Save');
  expect(screen.getByText('This text is too long')).toBeOnTheScreen();
  expect(await readStoredState(device.clone())).toEqual({});
});
