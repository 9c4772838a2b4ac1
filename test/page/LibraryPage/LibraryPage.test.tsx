import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestServices} from '../../support/createTestServices';
import {pressButton, renderApp} from '../../support/renderApp';
import {launchStores, seedFile, seedTypedText} from '../../support/seedLibrary';

async function renderLibrary(...titles) {
  const services = createTestServices();
  for (const title of titles) {
    await seedFile(services, `${title}.txt`, `The text of ${title}.`);
  }
  return renderApp(services);
}

async function getStoredTitles(services) {
  const {library} = await launchStores(services);
  return Object.values(library.getState().documents).map(document => document.title);
}

const getRow = title => screen.getByRole('button', {name: new RegExp(`^${title}, `)});

test('an empty library offers Import file and Write text', async () => {
  await renderLibrary();
  expect(screen.getByRole('button', {name: 'Import file'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Write text'})).toBeOnTheScreen();
});

test('a row speaks its title, format, progress and date', async () => {
  await renderLibrary('Notes');
  expect(getRow('Notes')).toHaveAccessibleName('Notes, TXT, 0% read, Just now');
});

test('a search without a match says so', async () => {
  await renderLibrary('Notes');
  fireEvent.changeText(screen.getByLabelText('Search titles'), 'zebra');
  expect(screen.getByText('No matching titles')).toBeOnTheScreen();
});

test('the row menu renames a document', async () => {
  const services = await renderLibrary('Notes');
  await pressButton('More actions for Notes');
  await pressButton('Rename');
  fireEvent.changeText(await screen.findByLabelText('Title'), '  Lecture   notes ');
  await pressButton('Save');
  expect(await getStoredTitles(services)).toEqual(['Lecture notes']);
});

test('a blank title cannot be saved', async () => {
  await renderLibrary('Notes');
  fireEvent(getRow('Notes'), 'accessibilityAction', {nativeEvent: {actionName: 'rename'}});
  fireEvent.changeText(screen.getByLabelText('Title'), '  ');
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('a confirmed delete removes the document', async () => {
  const services = await renderLibrary('Notes', 'Essay');
  fireEvent(getRow('Notes'), 'accessibilityAction', {nativeEvent: {actionName: 'delete'}});
  await pressButton('Delete');
  expect(await getStoredTitles(services)).toEqual(['Essay']);
});

test('a cancelled delete keeps the document', async () => {
  const services = await renderLibrary('Notes');
  fireEvent(getRow('Notes'), 'accessibilityAction', {nativeEvent: {actionName: 'delete'}});
  await pressButton('Cancel');
  expect(await getStoredTitles(services)).toEqual(['Notes']);
});

test('the Add sheet opens the picker after it has closed', async () => {
  const {picker} = await renderLibrary('Notes');
  await pressButton('Add');
  await pressButton('Import file');
  await waitFor(() => expect(picker.pickFile).toHaveBeenCalledTimes(1));
  expect(screen.queryByText('Add to your library')).toBeNull();
});

test('only a typed document offers Edit text', async () => {
  const services = createTestServices();
  await seedFile(services, 'Imported.txt', 'Some text.');
  await renderApp(services);
  await pressButton('More actions for Imported');
  expect(screen.queryByRole('button', {name: 'Edit text'})).toBeNull();
});

test('Try again loads the library after a failed read', async () => {
  const services = createTestServices();
  await seedTypedText(services, 'Notes', 'Some text.');
  services.device.beforeRead = async keys => {
    if (keys.length === 0) {
      throw new Error('Injected read failure');
    }
  };
  await renderApp(services);
  services.device.beforeRead = async () => {};
  await pressButton('Try again');
  expect(getRow('Notes')).toBeOnTheScreen();
});
