import * as v from 'valibot';
import type {Draft} from '../domain/draft';
import {createSerialQueue} from '../domain/serialQueue';
import type {KeyValueStorage} from '../service/keyValueStorage';
import {DRAFT_KEY, getDraftPartKey} from './keys';
import {parseRecord, readOptionalRecord, writeRecords} from './records';
import {draftSchema} from './schemas';

/** Keeps a record under 2 MB even if JSON escapes every character. */
const PART_CHAR_COUNT = 250_000;

const getPartKeys = (partCount: number) =>
  Array.from({length: partCount}, (_, partIndex) => getDraftPartKey(partIndex));

export function createDraftRepository(storage: KeyValueStorage) {
  const enqueue = createSerialQueue();

  async function loadDraft(): Promise<Draft | null> {
    const header = await readOptionalRecord(storage, DRAFT_KEY, draftSchema);
    if (header === null) {
      return null;
    }
    const parts = await storage.getMany(getPartKeys(header.partCount));
    const body = parts.map(json => parseRecord(v.string(), json) ?? '').join('');
    return {documentId: header.documentId, title: header.title, body};
  }

  function saveDraft({documentId, title, body}: Draft): Promise<void> {
    const partCount = Math.ceil(body.length / PART_CHAR_COUNT);
    const records: Record<string, unknown> = {[DRAFT_KEY]: {documentId, title, partCount}};
    getPartKeys(partCount).forEach((key, partIndex) => {
      records[key] = body.slice(partIndex * PART_CHAR_COUNT, (partIndex + 1) * PART_CHAR_COUNT);
    });
    return enqueue(() => writeRecords(storage, records));
  }

  function deleteDraft(): Promise<void> {
    return enqueue(async () => {
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(key => key.startsWith(DRAFT_KEY)));
    });
  }

  return {loadDraft, saveDraft, deleteDraft};
}
