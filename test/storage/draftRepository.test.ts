import {createDraftRepository} from '../../src/storage/draftRepository';
import {MemoryDevice} from '../support/MemoryDevice';

test('a draft of several records loads whole', async () => {
  const drafts = createDraftRepository(new MemoryDevice().storage);
  const draft = {documentId: 'note', title: 'Title', body: `x${'😀'.repeat(300_000)}`};
  await drafts.saveDraft(draft);
  expect(await drafts.loadDraft()).toEqual(draft);
});

test('deleting removes the parts of an earlier, longer draft', async () => {
  const device = new MemoryDevice();
  const drafts = createDraftRepository(device.storage);
  await drafts.saveDraft({documentId: 'note', title: '', body: 'x'.repeat(600_000)});
  await drafts.saveDraft({documentId: 'note', title: '', body: 'x'});
  await drafts.deleteDraft();
  expect(device.records.size).toBe(0);
});
