import type {Document, DocumentBlock} from '../domain/document';
import type {DocumentContent, Outline} from '../domain/documentContent';
import {clampWordIndex, findIndexByWord} from '../domain/position';
import type {KeyValueStorage} from '../service/keyValueStorage';
import {getContentKey} from './keys';
import {readRecord} from './records';
import {chunkSchema, contentIndexSchema, outlinePartSchema} from './schemas';

/** Caches `load` by its argument. A rejected load is evicted so that a retry reads again. */
function cacheLoads<Key, Value>(load: (key: Key) => Promise<Value>): (key: Key) => Promise<Value> {
  const cache = new Map<Key, Promise<Value>>();
  return key => {
    let result = cache.get(key);
    if (result === undefined) {
      result = load(key);
      result.catch(() => cache.delete(key));
      cache.set(key, result);
    }
    return result;
  };
}

export async function openContent(
  storage: KeyValueStorage,
  document: Pick<Document, 'id' | 'revision'>,
): Promise<DocumentContent> {
  const indexKey = getContentKey(document, 'index');
  const {outlinePartCount, ...index} = await readRecord(storage, indexKey, contentIndexSchema);

  const loadChunk = cacheLoads(async (chunkIndex: number): Promise<DocumentBlock[]> => {
    const key = getContentKey(document, `chunk:${chunkIndex}`);
    const chunk = await readRecord(storage, key, chunkSchema);
    const firstBlockIndex = index.chunks[chunkIndex]!.blockIndex;
    return chunk.map(
      ([kind, text, firstWordIndex, durationOffset, headingLevel, pageNumber], offset) => ({
        documentId: document.id,
        index: firstBlockIndex + offset,
        kind,
        text,
        firstWordIndex,
        durationOffset,
        headingLevel,
        pageNumber,
      }),
    );
  });

  const loadOutline = cacheLoads<void, Outline>(async () => {
    const outline: Outline = {headings: [], pages: []};
    for (let partIndex = 0; partIndex < outlinePartCount; partIndex += 1) {
      const key = getContentKey(document, `outline:${partIndex}`);
      const part = await readRecord(storage, key, outlinePartSchema);
      outline.headings.push(...part.headings);
      outline.pages.push(...part.pages);
    }
    return outline;
  });

  async function loadBlockAtWord(wordIndex: number): Promise<DocumentBlock> {
    const clampedIndex = clampWordIndex(wordIndex, index.wordCount);
    const blocks = await loadChunk(findIndexByWord(index.chunks, clampedIndex));
    return blocks[findIndexByWord(blocks, clampedIndex)]!;
  }

  return {...index, loadChunk, loadBlockAtWord, loadOutline};
}
