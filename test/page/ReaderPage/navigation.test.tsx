import {getVisibleLine, settleLayout} from './support/simulateLayout';
import {fireEvent, screen} from '@testing-library/react-native';
import {createTestServices} from '../../support/createTestServices';
import {pressButton} from '../../support/renderApp';
import {seedFile} from '../../support/seedLibrary';
import {
  createBook,
  formatWord,
  getStoredPosition,
  openReader,
  pressAndSettle,
  renderReader,
} from './support/renderReader';

/** Chapter `n` starts at word `801n`. */
const BOOK = createBook({chapterCount: 10, paragraphCount: 100});

async function searchFor(query) {
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search in this document'), query);
}

async function selectFirstExcerpt() {
  fireEvent.press((await screen.findAllByTestId('excerpt'))[0]);
  await settleLayout();
}

async function openBookmarks() {
  await pressButton('Contents');
  await pressButton('Bookmarks');
}

test('Next chapter shows the next heading', async () => {
  await renderReader(BOOK, {wordIndex: 3_501});
  await pressAndSettle('Next chapter');
  expect(getVisibleLine()).toBe(formatWord(4_005));
});

test('one tap returns to the position before a jump', async () => {
  await renderReader(BOOK, {wordIndex: 3_501});
  await pressAndSettle('Next chapter');
  await pressAndSettle('Back to 44%');
  expect(getVisibleLine()).toContain(formatWord(3_501));
});

test('a screen reader moves the slider by 5 %', async () => {
  await renderReader(BOOK);
  fireEvent(screen.getByLabelText('Position in the document'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });
  expect(await screen.findByText(/^5% · /)).toBeOnTheScreen();
});

test('Contents says when a document has no headings', async () => {
  await renderReader('<p>Reading quickly helps</p>');
  await pressButton('Contents');
  expect(screen.getByText('No chapters')).toBeOnTheScreen();
});

test('a match is shown below three lines of context', async () => {
  await renderReader(createBook({paragraphCount: 20, paragraphWordCount: 200}));
  await searchFor(formatWord(3_150));
  await selectFirstExcerpt();
  expect(getVisibleLine(3)).toContain(formatWord(3_150));
});

test('Next match highlights the following match', async () => {
  await renderReader('<p>A cafe.</p><p>A Café.</p>');
  await searchFor('cafe');
  await selectFirstExcerpt();
  await pressAndSettle('Next match');
  expect(screen.getByTestId('highlight')).toHaveTextContent('Café');
});

test('a search without a match says so', async () => {
  await renderReader('<p>Reading quickly helps</p>');
  await searchFor('zebra');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a bookmark leads back to its word after a restart', async () => {
  const {device} = await renderReader(BOOK, {wordIndex: 3_501});
  await pressButton('Add bookmark');
  await pressAndSettle('Next chapter');
  screen.unmount();
  await openReader(createTestServices({device}));
  await openBookmarks();
  await selectFirstExcerpt();
  expect(getVisibleLine()).toContain(formatWord(3_501));
});

test('the list removes a bookmark', async () => {
  await renderReader('<p>Reading quickly helps</p>');
  await pressButton('Add bookmark');
  await openBookmarks();
  await pressButton('Remove bookmark at 0%');
  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});

test('a jump is saved as the position', async () => {
  const services = await renderReader(BOOK);
  await pressAndSettle('Next chapter');
  expect(await getStoredPosition(services)).toMatchObject({blockIndex: 101, wordIndex: 801});
});

test('a chunk that fails to load shows the error screen', async () => {
  const services = createTestServices();
  await seedFile(services, 'Book.html', BOOK);
  services.device.beforeRead = async keys => {
    if (keys.some(key => key.includes('chunk:'))) {
      throw new Error('Injected read failure');
    }
  };
  await openReader(services);
  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});
