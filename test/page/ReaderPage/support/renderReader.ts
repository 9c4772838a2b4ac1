import {settleLayout} from './simulateLayout';
import {createTestServices} from '../../../support/createTestServices';
import {pressButton, renderApp} from '../../../support/renderApp';
import {launchStores, seedFile} from '../../../support/seedLibrary';

/** With its space a word has 10 characters, so a simulated line at 18 pt has 4 words. */
export const formatWord = wordIndex => `w${String(wordIndex).padStart(8, '0')}`;

/** Returns HTML in which word `n` is `formatWord(n)`. A chapter's heading is one word. */
export function createBook({chapterCount = 1, paragraphCount, paragraphWordCount = 8}) {
  let wordIndex = 0;
  const repeat = (count, create) => Array.from({length: count}, create).join(' ');
  const createWords = count => repeat(count, () => formatWord(wordIndex++));
  const createParagraph = () => `<p>${createWords(paragraphWordCount)}</p>`;
  return repeat(
    chapterCount,
    () => `<h1>${createWords(1)}</h1>${repeat(paragraphCount, createParagraph)}`,
  );
}

export async function pressAndSettle(name) {
  await pressButton(name);
  await settleLayout();
}

export async function openReader(services) {
  await renderApp(services);
  await pressAndSettle(/^Book, /);
}

export async function renderReader(html, {wordIndex = 0} = {}) {
  const services = createTestServices();
  await seedFile(services, 'Book.html', html, {wordIndex});
  await openReader(services);
  return services;
}

export async function getStoredPosition(services) {
  const {library} = await launchStores(services);
  return Object.values(library.getState().positions)[0];
}
