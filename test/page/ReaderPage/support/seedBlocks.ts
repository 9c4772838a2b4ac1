import {createCheckpoint} from '../../../../src/domain/checkpoint';
import {buildBlocks} from '../../../../src/importer/blockBuilder';
import {createTestServices} from '../../../support/createTestServices';
import {launchStores, seedFile} from '../../../support/seedLibrary';

/** Stores a document titled Book from an importer's raw blocks and metadata. Returns its content. */
export async function seedBlocks(services, rawBlocks, metadata) {
  const documentId = await seedFile(services, 'Book.txt', 'Replaced by the next revision.');
  const {library, loadContent} = await launchStores(services);
  const {parsedText} = await buildBlocks(async ({addBlock}) => {
    rawBlocks.forEach(addBlock);
    return metadata;
  }, createCheckpoint());
  const {wordCount, charCount, notices} = parsedText;
  const changes = {wordCount, charCount, notices, revision: 'raw-blocks'};
  const document = {...library.getState().documents[documentId], ...changes};
  await library
    .getState()
    .saveRevision({document, parsedText, stagedFile: null}, createCheckpoint());
  return loadContent(document);
}

export function createContent(texts) {
  const rawBlocks = texts.map(text => ({kind: 'paragraph', text}));
  return seedBlocks(createTestServices(), rawBlocks);
}
