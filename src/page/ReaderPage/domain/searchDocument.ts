import type {TextRange} from '../../../component/BionicText';
import type {Checkpoint} from '../../../domain/checkpoint';
import type {DocumentBlock} from '../../../domain/document';
import type {DocumentContent} from '../../../domain/documentContent';
import {foldText} from '../../../domain/text/foldText';

export const MAX_MATCH_COUNT = 500;

export interface SearchMatch {
  block: DocumentBlock;
  range: TextRange;
}

export interface SearchResult {
  matches: SearchMatch[];
  /** True if the document has more than `MAX_MATCH_COUNT` matches. */
  isTruncated: boolean;
}

/** Folding costs far more than matching, so each chunk is folded once for all queries. */
const foldedChunks = new WeakMap<DocumentBlock[], string>();

/** Neither a block nor a query contains a line feed, so no match spans two blocks. */
function getFoldedChunk(blocks: DocumentBlock[]): string {
  let foldedChunk = foldedChunks.get(blocks);
  if (foldedChunk === undefined) {
    foldedChunk = foldText(blocks.map(block => block.text).join('\n'));
    foldedChunks.set(blocks, foldedChunk);
  }
  return foldedChunk;
}

function findMatches(blocks: DocumentBlock[], foldedQuery: string, maxCount: number) {
  const foldedChunk = getFoldedChunk(blocks);
  const matches: SearchMatch[] = [];
  let blockOffset = 0;
  let blockStart = 0;
  let index = foldedChunk.indexOf(foldedQuery);
  while (index !== -1 && matches.length < maxCount) {
    while (index > blockStart + blocks[blockOffset]!.text.length) {
      blockStart += blocks[blockOffset++]!.text.length + 1;
    }
    const start = index - blockStart;
    matches.push({block: blocks[blockOffset]!, range: {start, end: start + foldedQuery.length}});
    index = foldedChunk.indexOf(foldedQuery, index + foldedQuery.length);
  }
  return matches;
}

/** Finds `query` as plain text, ignoring case and accents. A blank query matches nothing. */
export async function searchDocument(
  content: DocumentContent,
  query: string,
  checkpoint: Checkpoint,
): Promise<SearchResult> {
  const foldedQuery = foldText(query).replace(/\s+/g, ' ').trim();
  const chunkCount = foldedQuery === '' ? 0 : content.chunks.length;
  const matches: SearchMatch[] = [];
  for (let index = 0; index < chunkCount && matches.length <= MAX_MATCH_COUNT; index += 1) {
    const blocks = await content.loadChunk(index);
    await checkpoint(index / chunkCount);
    matches.push(...findMatches(blocks, foldedQuery, MAX_MATCH_COUNT + 1 - matches.length));
  }
  return {
    matches: matches.slice(0, MAX_MATCH_COUNT),
    isTruncated: matches.length > MAX_MATCH_COUNT,
  };
}
