import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestServices} from '../support/createTestServices';
import {readStoredState} from '../support/readStoredState';
import {pressButton, renderApp} from '../support/renderApp';

function shareFile({incomingShare, device}, name, text = `The text of ${name}`) {
  act(() => incomingShare.share({kind: 'file', file: device.createExternalFile(name, text)}));
}

async function findReader(title) {
  await screen.findByRole('heading', {name: title});
  return screen.findByRole('button', {name: 'Speed read'});
}

test('a file that launches the app opens in the Reader', async () => {
  const services = createTestServices();
  shareFile(services, 'Cold.txt');
  await renderApp(services);
  expect(await findReader('Cold')).toBeOnTheScreen();
});

test('shared text becomes a typed document', async () => {
  const {incomingShare} = await renderApp();
  act(() => incomingShare.share({kind: 'text', text: 'A shared sentence.'}));
  await findReader('A shared sentence.');
  await pressButton('Back');
  expect(screen.getByRole('button', {name: /^A shared sentence\., Text, /})).toBeOnTheScreen();
});

test('a file without a name or a type takes its title from its text', async () => {
  shareFile(await renderApp(), null, 'Nameless words.');
  expect(await findReader('Nameless words.')).toBeOnTheScreen();
});

test('a second file that arrives during an import is imported after it', async () => {
  const services = await renderApp();
  shareFile(services, 'First.txt');
  shareFile(services, 'Second.txt');
  await findReader('Second');
  expect(Object.keys(await readStoredState(services.device))).toEqual(['First', 'Second']);
});

test('unsaved editor text is still there after a shared file was read', async () => {
  const services = await renderApp();
  await pressButton('Write text');
  fireEvent.changeText(screen.getByLabelText('Text'), 'Unsaved');
  shareFile(services, 'Shared.txt');
  await findReader('Shared');
  await pressButton('Back');
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Unsaved');
});

test('a file that arrives after a failed import replaces the error', async () => {
  const services = await renderApp();
  shareFile(services, 'Empty.txt', ' ');
  await screen.findByText('This file contains no text.');
  shareFile(services, 'Second.txt');
  expect(await findReader('Second')).toBeOnTheScreen();
});

test('a queued file waits until the error of the file before it is dismissed', async () => {
  const services = await renderApp();
  shareFile(services, 'Empty.txt', ' ');
  shareFile(services, 'Second.txt');
  await screen.findByText('This file contains no text.');
  await pressButton('Back to Library');
  expect(await findReader('Second')).toBeOnTheScreen();
});

test('a file that arrives while the Editor saves is imported too', async () => {
  const services = await renderApp();
  await pressButton('Write text');
  fireEvent.changeText(screen.getByLabelText('Text'), 'Typed');
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  shareFile(services, 'Shared.txt');
  await findReader('Shared');
  expect(Object.keys(await readStoredState(services.device)).sort()).toEqual(['Shared', 'Typed']);
});

test('Back to Library shows the Library when the file arrived over Settings', async () => {
  const services = await renderApp();
  fireEvent.press(screen.getByLabelText('Settings'));
  shareFile(services, 'Empty.txt', ' ');
  await pressButton('Back to Library');
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});
