import type {ComponentType} from 'react';
// A cold transform of the app is slow. Loading it here keeps that out of the first test's timeout.
import '../../src/App';
import {MAX_FILE_BYTE_COUNT} from '../../src/domain/document';
import {ANDROID_DATA, IOS_CONTAINER} from './support/createFakeFileSystem';
import {installFakePhone, type FakePhone} from './support/installFakePhone';

type TestingLibrary = typeof import('@testing-library/react-native/pure');

const FILE_NAME = 'Field notes.txt';
const FILE_TEXT = 'The heron stood still.';
const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A12';
const PICKED_PATH = `/private${IOS_CONTAINER}/tmp/app.fovea.reader-Inbox/${FILE_NAME}`;
const INBOX_PATH = `/private${IOS_CONTAINER}/Documents/Inbox/${FILE_NAME}`;

// The native side of react-native-iap, on a device whose store is unavailable.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      addPurchaseErrorListener: () => {},
      addPurchaseUpdatedListener: () => 1,
      initConnection: async () => false,
    }),
  },
}));

let testingLibrary: TestingLibrary;

afterEach(() => testingLibrary.cleanupAsync());

/** Runs index.js and renders the component that it registers under the native projects' name. */
async function launchApp() {
  // `installFakePhone` resets the module registry, so React must be loaded after it.
  testingLibrary = require('@testing-library/react-native/pure');
  testingLibrary.configure({asyncUtilTimeout: 10_000});
  const registerComponent = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
  require('../../index');
  expect(registerComponent).toHaveBeenLastCalledWith('Fovea', expect.any(Function));
  const getRootComponent = registerComponent.mock.lastCall?.[1] as () => ComponentType;
  return testingLibrary.renderAsync(require('react').createElement(getRootComponent()));
}

/** Returns the URI of a new file at `location`, which is an iOS path or a content URI. */
function provideFile(phone: FakePhone, location: string): string {
  phone.fileSystem.addFile(location, FILE_TEXT);
  return location.startsWith('/') ? `file://${encodeURI(location)}` : location;
}

/** Waits for the Reader and returns its first block. */
function findFirstBlock() {
  const {screen, fireEvent, waitFor} = testingLibrary;
  return waitFor(() => {
    // Legend List renders no row until it receives a layout event.
    for (const list of screen.UNSAFE_root.findAll(node => `${node.type}` === 'RCTScrollView')) {
      fireEvent(list, 'layout', {nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 700}}});
    }
    return screen.getByTestId('block-0');
  });
}

test.each([
  ['ios', PICKED_PATH],
  ['android', CONTENT_URI],
] as const)('opens a picked file in the Reader on %s', async (platform, location) => {
  const phone = installFakePhone(platform);
  phone.modules.RNDocumentPicker.pick.mockResolvedValue([
    {uri: provideFile(phone, location), name: FILE_NAME, size: null, type: null, nativeType: null},
  ]);
  const screen = await launchApp();
  await testingLibrary.fireEventAsync.press(
    await screen.findByRole('button', {name: 'Import file'}),
  );
  expect(await findFirstBlock()).toHaveTextContent(FILE_TEXT);
});

test('keeps only the source copy of the file that launched the app on iOS', async () => {
  const phone = installFakePhone('ios');
  phone.setLaunchUrl(provideFile(phone, INBOX_PATH));
  await launchApp();
  await findFirstBlock();
  expect(phone.fileSystem.listPaths()).toEqual([
    expect.stringContaining('/Library/Application Support/sources/'),
  ]);
});

test('opens a nameless content URI by its MIME type on Android', async () => {
  const phone = installFakePhone('android');
  phone.sendIntent({uri: provideFile(phone, CONTENT_URI), mimeType: 'text/plain'});
  await launchApp();
  expect(await findFirstBlock()).toHaveTextContent(FILE_TEXT);
});

test('opens text that is shared to the running app on Android', async () => {
  const phone = installFakePhone('android');
  const screen = await launchApp();
  await screen.findByText('No documents yet');
  await testingLibrary.act(async () => phone.sendIntent({text: FILE_TEXT}));
  expect(await findFirstBlock()).toHaveTextContent(FILE_TEXT);
});

test('refuses an oversized shared file without copying it', async () => {
  const phone = installFakePhone('android');
  phone.sendIntent({uri: CONTENT_URI, name: FILE_NAME, byteCount: MAX_FILE_BYTE_COUNT + 1});
  const screen = await launchApp();
  await screen.findByText('File too large (max 50 MB)');
  expect(phone.modules.ReactNativeFs.copyFile).not.toHaveBeenCalled();
});

test('reports a shared URI in private data as unreadable', async () => {
  const phone = installFakePhone('android');
  const uri = 'content://app.fovea.reader.rnshare.fileprovider/rnshare2/a.txt';
  phone.fileSystem.addFile(uri, FILE_TEXT);
  phone.sendIntent({uri, name: 'a.txt'});
  const screen = await launchApp();
  expect(await screen.findByText(/^Couldn.t read this file/)).toBeTruthy();
});

test('deletes the temporary PDF of an interrupted export at launch', async () => {
  const {fileSystem} = installFakePhone('android');
  fileSystem.addFile(`${ANDROID_DATA}/cache/fovea-render4817265.pdf`, '%PDF');
  const screen = await launchApp();
  await screen.findByText('No documents yet');
  expect(fileSystem.listPaths()).toEqual([]);
});
