import './support/simulateLayout';
import {fireEvent, screen} from '@testing-library/react-native';
import {createTestServices} from '../../support/createTestServices';
import {pressButton} from '../../support/renderApp';
import {createBook, openReader, pressAndSettle, renderReader} from './support/renderReader';
import {seedBlocks} from './support/seedBlocks';

const TEXT = '<h1>A title</h1><p>Reading quickly helps</p>';
const PDF_BLOCKS = [1, 2, 3].map(pageNumber => ({
  kind: 'paragraph',
  text: `The text of page ${pageNumber}.`,
  pageNumber,
}));

async function renderPdf(metadata) {
  const services = createTestServices();
  await seedBlocks(services, PDF_BLOCKS, metadata);
  await openReader(services);
}

async function goToPage(text) {
  await pressButton('Contents');
  fireEvent.changeText(screen.getByLabelText('Page number (1–3)'), text);
  await pressAndSettle('Go to page');
}

function runAccessibilityAction(actionName) {
  fireEvent(screen.getByTestId('block-1'), 'accessibilityAction', {nativeEvent: {actionName}});
}

test('a screen reader gets a heading as a header of plain words', async () => {
  await renderReader(TEXT);
  expect(screen.getByRole('heading', {name: 'A title'})).toBeOnTheScreen();
});

test('an unordered item gets a bullet and an ordered item keeps its number', async () => {
  await renderReader('<ul><li>Bread</li></ul><ol><li>Knead</li></ol>');
  const markers = screen.getAllByText(/^(•|1\.)$/, {includeHiddenElements: true});
  expect(markers.map(marker => marker.props.children).sort()).toEqual(['1. ', '•']);
});

test('a long press copies the paragraph', async () => {
  const {clipboard} = await renderReader(TEXT);
  fireEvent(screen.getByTestId('block-1'), 'longPress');
  await pressButton('Copy');
  await screen.findByText('Copied');
  expect(clipboard.writeText).toHaveBeenCalledWith('Reading quickly helps');
});

test('a screen reader has the long-press actions as custom actions', async () => {
  const {clipboard} = await renderReader(TEXT);
  runAccessibilityAction('Copy');
  expect(clipboard.writeText).toHaveBeenCalledWith('Reading quickly helps');
});

test('a screen reader brings back a hidden toolbar', async () => {
  await renderReader(TEXT);
  fireEvent.press(screen.getByTestId('block-1'));
  expect(screen.queryByRole('button', {name: 'Contents'})).toBeNull();
  runAccessibilityAction('activate');
  expect(await screen.findByRole('button', {name: 'Contents'})).toBeOnTheScreen();
});

test('the top bar shows the time left at the RSVP pace', async () => {
  await renderReader(createBook({paragraphCount: 75}), {wordIndex: 1});
  expect(screen.getByText('0% · 2 min left')).toBeOnTheScreen();
});

test('Go to page shows that page of a PDF', async () => {
  await renderPdf();
  await goToPage('3');
  expect(screen.getByText(/ · p\. 3 · /)).toBeOnTheScreen();
});

test('Go to page refuses a page that the PDF does not have', async () => {
  await renderPdf();
  await goToPage('4');
  expect(screen.getByText('Enter a page from 1 to 3.')).toBeOnTheScreen();
});

test('an import notice shows on the first opening only', async () => {
  const notice = '2 pages have no selectable text and were left out.';
  await renderPdf({textlessPageCount: 2});
  expect(screen.getByText(notice)).toBeOnTheScreen();
  await pressButton('Back');
  await pressAndSettle(/^Book, /);
  expect(screen.queryByText(notice)).toBeNull();
});
