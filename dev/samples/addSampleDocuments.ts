import {createId} from '../../src/domain/createId';
import type {Services} from '../../src/service/services';
import {createStores} from '../../src/store/createStores';
import {toExternalFile} from '../browser/indexedDbFiles';
import {SAMPLES, TYPED_SAMPLE} from './sampleTexts';

/** Imports the samples through the app's own pipeline, if the library is empty. */
export async function addSampleDocuments(services: Services): Promise<void> {
  let ageMinutes = 0;
  const clock = {...services.clock, getEpochMs: () => Date.now() - ageMinutes * 60_000};
  const {library, importer, loadContent} = await createStores({...services, clock});
  await library.getState().load();
  if (Object.keys(library.getState().documents).length > 0) {
    return;
  }

  async function setProgress(documentId: string, progress: number): Promise<void> {
    const content = await loadContent(library.getState().documents[documentId]!);
    const wordIndex = Math.round(progress * (content.wordCount - 1));
    const {index: blockIndex} = await content.loadBlockAtWord(wordIndex);
    await library.getState().savePosition(documentId, {blockIndex, wordIndex});
    await library.getState().markOpened(documentId);
  }

  for (const sample of SAMPLES) {
    ageMinutes = sample.ageMinutes;
    const file = toExternalFile(new File([sample.text], sample.fileName));
    await setProgress((await importer.importFile(file)).documentId, sample.progress);
  }
  ageMinutes = TYPED_SAMPLE.ageMinutes;
  const documentId = createId();
  await importer.saveTypedText({documentId, ...TYPED_SAMPLE});
  await setProgress(documentId, TYPED_SAMPLE.progress);
}
