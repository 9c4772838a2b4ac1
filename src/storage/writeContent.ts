import type {Checkpoint} from '../domain/checkpoint';
import type {Block, Document, ParsedText} from '../domain/document';
import type {Outline, TextLocation} from '../domain/documentContent';
import {truncateText} from '../domain/truncateText';
import type {KeyValueStorage} from '../service/keyValueStorage';
import {getContentKey} from './keys';
import {writeRecords} from './records';
import type {StoredChunk, StoredContentIndex} from './schemas';

const CHUNK_CHAR_COUNT = 32_000;
const MAX_CHUNK_BLOCK_COUNT = 400;
const CHUNKS_PER_WRITE = 8;
const OUTLINE_PART_ENTRY_COUNT = 1_000;
const MAX_HEADING_CHAR_COUNT = 160;

function findChunkEnd(blocks: Block[], startIndex: number): number {
  const maxEndIndex = Math.min(blocks.length, startIndex + MAX_CHUNK_BLOCK_COUNT);
  let endIndex = startIndex;
  for (let charCount = 0; endIndex < maxEndIndex && charCount < CHUNK_CHAR_COUNT; endIndex += 1) {
    charCount += blocks[endIndex]!.text.length;
  }
  return endIndex;
}

function encodeChunk(blocks: Block[]): StoredChunk {
  return blocks.map(block => [
    block.kind,
    block.text,
    block.firstWordIndex,
    block.durationOffset,
    block.headingLevel,
    block.pageNumber,
  ]);
}

function addToOutline(outline: Outline, block: Block, blockIndex: number): void {
  const {firstWordIndex, headingLevel, pageNumber} = block;
  if (block.kind === 'heading') {
    const title = truncateText(block.text, MAX_HEADING_CHAR_COUNT);
    outline.headings.push({blockIndex, firstWordIndex, level: headingLevel ?? 1, title});
  }
  if (
    pageNumber !== null &&
    pageNumber > (outline.pages[outline.pages.length - 1]?.pageNumber ?? 0)
  ) {
    outline.pages.push({blockIndex, firstWordIndex, pageNumber});
  }
}

/** Returns the number of records written. */
async function writeOutline(
  storage: KeyValueStorage,
  document: Document,
  {headings, pages}: Outline,
): Promise<number> {
  const partCount = Math.ceil(Math.max(headings.length, pages.length) / OUTLINE_PART_ENTRY_COUNT);
  for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
    const start = partIndex * OUTLINE_PART_ENTRY_COUNT;
    const end = start + OUTLINE_PART_ENTRY_COUNT;
    const part: Outline = {headings: headings.slice(start, end), pages: pages.slice(start, end)};
    await writeRecords(storage, {[getContentKey(document, `outline:${partIndex}`)]: part});
  }
  return partCount;
}

/** Writes the records of `document.revision`. They are unreferenced until `document` is written. */
export async function writeContent(
  storage: KeyValueStorage,
  document: Document,
  {blocks, wordCount, totalDurationFactor}: ParsedText,
  checkpoint: Checkpoint,
): Promise<void> {
  const chunks: TextLocation[] = [];
  const outline: Outline = {headings: [], pages: []};
  let pendingRecords: Record<string, unknown> = {};
  for (let startIndex = 0; startIndex < blocks.length;) {
    const chunkBlocks = blocks.slice(startIndex, findChunkEnd(blocks, startIndex));
    pendingRecords[getContentKey(document, `chunk:${chunks.length}`)] = encodeChunk(chunkBlocks);
    chunks.push({blockIndex: startIndex, firstWordIndex: chunkBlocks[0]!.firstWordIndex});
    for (const block of chunkBlocks) {
      addToOutline(outline, block, startIndex);
      startIndex += 1;
    }
    if (chunks.length % CHUNKS_PER_WRITE === 0) {
      await writeRecords(storage, pendingRecords);
      pendingRecords = {};
      await checkpoint(startIndex / blocks.length);
    }
  }
  const index: StoredContentIndex = {
    blockCount: blocks.length,
    wordCount,
    totalDurationFactor,
    chunks,
    outlinePartCount: await writeOutline(storage, document, outline),
  };
  await writeRecords(storage, {...pendingRecords, [getContentKey(document, 'index')]: index});
}
