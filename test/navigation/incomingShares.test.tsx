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
