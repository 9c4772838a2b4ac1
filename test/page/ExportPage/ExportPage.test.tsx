import {act, screen, waitFor} from '@testing-library/react-native';
import {StorageFullError} from '../../../src/domain/errors';
import {createFakePdfRenderer, pauseNextRender} from '../../exporter/support/createFakePdfRenderer';
import {createTestServices} from '../../support/createTestServices';
import {pressButton, renderApp} from '../../support/renderApp';
import {launchStores, seedFile} from '../../support/seedLibrary';

const WAIT_OPTIONS = {timeout: 30_000};
/** About 300 pages at the largest font size and spacing. */
const LONG_CHAPTER = `${'word '.repeat(100)}\n\n`.repeat(50);
const LONG_BOOK = `# One\n\n${LONG_CHAPTER}# Two\n\n${LONG_CHAPTER}`;

async function openReader(markdown = 'Reading quickly helps', {wordIndex = 0} = {}) {
  const services = createTestServices();
  services.pdfRenderer = createFakePdfRenderer(services.files);
  await seedFile(services, 'Notes.md', markdown, {wordIndex});
  const {settings} = await launchStores(services);
  settings.getState().updateSettings({fontSize: 40, lineSpacing: 2.5, dyslexiaFont: true});
  await renderApp(services);
  await pressButton(/^Notes, /);
  await screen.findByRole('button', {name: 'Export PDF'}, WAIT_OPTIONS);
  return services;
}

const findText = text => screen.findByText(text, {}, WAIT_OPTIONS);

async function exportDocument() {
  await pressButton('Export PDF');
  await findText('Your PDF is ready');
}

test('a short document goes straight to the share sheet', async () => {
  const {outgoingShare} = await openReader();
  await exportDocument();
  expect(outgoingShare.sharePdf.mock.calls).toEqual([
    [{directory: 'exports', name: 'Notes – bionic.pdf'}],
  ]);
});

test('the finished state shows the file name and page count', async () => {
  await openReader();
  await exportDocument();
  expect(screen.getByText('Notes – bionic.pdf')).toBeOnTheScreen();
  expect(screen.getByText('2 pages')).toBeOnTheScreen();
});

test('Share again reuses the PDF', async () => {
  const {outgoingShare, pdfRenderer} = await openReader();
  await exportDocument();
  await pressButton('Share again');
  expect(outgoingShare.sharePdf).toHaveBeenCalledTimes(2);
  expect(pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
});

test('a share sheet that fails says so', async () => {
  const {outgoingShare} = await openReader();
  outgoingShare.sharePdf.mockRejectedValue(new Error('No activity'));
  await exportDocument();
  expect(await findText(/^Couldn't share the PDF/)).toBeOnTheScreen();
});

test('the share sheet waits until the app is in the foreground', async () => {
  const {outgoingShare, isForeground} = await openReader();
  act(() => isForeground.setValue(false));
  await exportDocument();
  expect(outgoingShare.sharePdf).not.toHaveBeenCalled();
  act(() => isForeground.setValue(true));
  expect(outgoingShare.sharePdf).toHaveBeenCalledTimes(1);
});

test('Try again repeats a failed export', async () => {
  const {pdfRenderer} = await openReader();
  pdfRenderer.renderPdf.mockRejectedValueOnce(new Error('PDF conversion timed out'));
  await pressButton('Export PDF');
  await findText("Couldn't create the PDF");
  await pressButton('Try again');
  expect(await findText('Your PDF is ready')).toBeOnTheScreen();
});

test('a full device is named as the cause', async () => {
  const {pdfRenderer} = await openReader();
  pdfRenderer.renderPdf.mockRejectedValueOnce(new StorageFullError());
  await pressButton('Export PDF');
  expect(await findText(/out of space/)).toBeOnTheScreen();
});

test('Cancel leaves at once and shares nothing', async () => {
  const {pdfRenderer, outgoingShare, files} = await openReader();
  const {resume} = pauseNextRender(pdfRenderer);
  await pressButton('Export PDF');
  await waitFor(() => expect(pdfRenderer.renderPdf).toHaveBeenCalled(), WAIT_OPTIONS);
  await pressButton('Cancel');
  expect(screen.queryByText('Creating your PDF')).toBeNull();
  resume();
  await pdfRenderer.renderPdf.mock.results[0].value;
  await waitFor(async () => expect(await files.listFiles('exports')).toEqual([]), WAIT_OPTIONS);
  expect(outgoingShare.sharePdf).not.toHaveBeenCalled();
});

test('the screen stays awake only during the export', async () => {
  const {keepAwake} = await openReader();
  await exportDocument();
  expect(keepAwake.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('a long document shows its estimated page count before rendering', async () => {
  const {pdfRenderer} = await openReader(LONG_BOOK);
  await pressButton('Export PDF');
  expect(
    await screen.findByRole('heading', {name: /^About \d{3} pages$/}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
  expect(pdfRenderer.renderPdf).not.toHaveBeenCalled();
});

test('a long document offers the chapter at the reading position', async () => {
  await openReader(LONG_BOOK, {wordIndex: 6000});
  await pressButton('Export PDF');
  await findText('Export this chapter');
  await pressButton('Export this chapter');
  await findText('Your PDF is ready');
  expect(screen.getByText('Notes – Two – bionic.pdf')).toBeOnTheScreen();
});

test('a long document without headings offers only the whole document', async () => {
  await openReader(LONG_CHAPTER.repeat(2));
  await pressButton('Export PDF');
  await findText('Export the whole document');
  expect(screen.queryByText('Export this chapter')).toBeNull();
});
