import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {StorageFullError} from '../../../src/domain/errors';
import {createTestServices} from '../../support/createTestServices';
import {readStoredState} from '../../support/readStoredState';
import {flushUpdates, pressButton, renderApp} from '../../support/renderApp';
import {seedFile} from '../../support/seedLibrary';

const PNG_BYTES = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 0x0d];

async function pickFile({picker, device}, name, content, overrides = {}) {
  picker.pickFile.mockResolvedValue({...device.createExternalFile(name, content), ...overrides});
  await pressButton('Import file');
}

test('a successful import opens the Reader and is announced', async () => {
  await pickFile(await renderApp(), 'Notes.txt', 'Some words.');
  expect(await screen.findByRole('button', {name: 'Speed read'})).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Import finished');
});

test('Cancel returns to the Library and stores nothing', async () => {
  const services = await renderApp();
  let resumeWrite;
  services.device.beforeWrite = () => new Promise(resolve => (resumeWrite = resolve));
  await pickFile(services, 'Notes.txt', 'Some words.');
  await pressButton('Cancel');
  services.device.beforeWrite = async () => {};
  resumeWrite();
  await flushUpdates(50);
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  expect(await readStoredState(services.device)).toEqual({});
});

test.each([
  ['a.txt', 'x', {byteCount: 60e6}, 'File too large (max 50 MB)'],
  ['a.txt', ' \n', {}, 'This file contains no text.'],
  ['a.pdf', PNG_BYTES, {}, "Couldn't read this file."],
  ['a.png', PNG_BYTES, {}, 'Fovea opens PDF, EPUB, DOCX, TXT, Markdown, RTF and HTML files.'],
])('a failure of %s (%j, %j) is shown and announced', async (name, content, overrides, message) => {
  await pickFile(await renderApp(), name, content, overrides);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
});

test('a full device says so', async () => {
  const services = await renderApp();
  services.device.beforeWrite = () => Promise.reject(new StorageFullError());
  await pickFile(services, 'Notes.txt', 'Some words.');
  expect(await screen.findByText('This device is out of space.')).toBeOnTheScreen();
});

test('importing the same file again says so', async () => {
  const services = createTestServices();
  await seedFile(services, 'Notes.txt', 'Some words.');
  await renderApp(services);
  await pressButton('Add');
  await pickFile(services, 'Copy.txt', 'Some words.');
  expect(await screen.findByText(/Already in your library/)).toBeOnTheScreen();
});

test('Repair rebuilds a damaged document and opens it', async () => {
  const services = createTestServices();
  const documentId = await seedFile(services, 'Notes.txt', 'Some words.');
  services.device.records.set(`document:${documentId}`, 'not JSON');
  await renderApp(services);
  await pressButton(/^Damaged document, /);
  await pressButton('Repair');
  expect(await screen.findByRole('button', {name: 'Speed read'})).toBeOnTheScreen();
});
