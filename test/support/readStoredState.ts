import {createTestServices} from './createTestServices';
import {launchStores} from './seedLibrary';

/** Launches on `device` and returns everything that a user could see, by document title. */
export async function readStoredState(device) {
  const {library, loadContent} = await launchStores(createTestServices({device}));
  const {documents, positions, loadBookmarks} = library.getState();
  const state = {};
  for (const document of Object.values(documents)) {
    const content = await loadContent(document);
    const chunks = await Promise.all(content.chunks.map((_, index) => content.loadChunk(index)));
    const sourceBytes = device.readFile({directory: 'sources', name: document.sourceFileName});
    state[document.title] = {
      wordCount: document.wordCount,
      blocks: chunks.flat().map(block => `${block.kind}: ${block.text}`),
      headings: (await content.loadOutline()).headings.map(heading => heading.title),
      source: Buffer.from(sourceBytes).toString(),
      wordIndex: positions[document.id]?.wordIndex,
      bookmarks: (await loadBookmarks(document.id)).map(bookmark => bookmark.wordIndex),
    };
  }
  return state;
}
