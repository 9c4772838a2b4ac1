import {createStores} from '../../src/store/createStores';

/** Creates the stores and waits for the library and its launch clean-up. */
export async function launchStores(services) {
  const stores = await createStores(services);
  await stores.library.getState().load();
  return stores;
}

/** Imports a file through the app's pipeline and returns the document's id. */
export async function seedFile(services, fileName, content, {wordIndex = 0} = {}) {
  const {importer, library, loadContent} = await launchStores(services);
  const file = services.device.createExternalFile(fileName, content);
  const {documentId} = await importer.importFile(file);
  if (wordIndex > 0) {
    const documentContent = await loadContent(library.getState().documents[documentId]);
    const block = await documentContent.loadBlockAtWord(wordIndex);
    await library.getState().savePosition(documentId, {blockIndex: block.index, wordIndex});
  }
  return documentId;
}

export async function seedTypedText(services, title, body) {
  const {importer} = await launchStores(services);
  const documentId = `typed-${services.device.records.size}`;
  await importer.saveTypedText({documentId, title, body});
  return documentId;
}
