import type {Checkpoint} from '../domain/checkpoint';
import {
  MAX_BLOCK_CHAR_COUNT,
  MAX_DOCUMENT_CHAR_COUNT,
  type Block,
  type ParsedText,
} from '../domain/document';
import {measureWords} from '../domain/text/wordDuration';
import {findCharacterBoundary, findSplitIndex} from './findSplitIndex';
import type {ImportContext, ImportMetadata, RawBlock} from './formatImporter';
import {normalizeText} from './normalizeText';

/** A raw block is processed in slices of this length, with a checkpoint between them. */
const SLICE_CHAR_COUNT = 4_000;
/** The fixed cost of a block, as a number of characters that take as long to process. */
const BLOCK_COST_CHAR_COUNT = 32;
const MAX_HEADING_LEVEL = 6;
/** Matches a character other than whitespace, a joiner or a direction mark. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/;

/** Normalizes, splits, caps and counts raw blocks. */
class BlockBuilder {
  readonly blocks: Block[] = [];
  wordCount = 0;
  charCount = 0;
  totalDurationFactor = 0;
  isTruncated = false;

  /** The normalized text of the current raw block that is not in a block yet. */
  private remainder = '';
  private isContinuation = false;

  /** Processes the slice of `rawBlock.text` that begins at `sliceStart`, and returns its end. */
  addSlice(rawBlock: RawBlock, sliceStart: number): number {
    const {text} = rawBlock;
    const isLastSlice = text.length - sliceStart <= SLICE_CHAR_COUNT;
    const sliceEnd = isLastSlice
      ? text.length
      : findCharacterBoundary(text, sliceStart + SLICE_CHAR_COUNT);
    let remainder = normalizeText(this.remainder + text.slice(sliceStart, sliceEnd)).trimStart();
    while (remainder.trimEnd().length > MAX_BLOCK_CHAR_COUNT) {
      const splitIndex = findSplitIndex(remainder, MAX_BLOCK_CHAR_COUNT);
      this.appendBlock(rawBlock, remainder.slice(0, splitIndex).trimEnd());
      remainder = remainder.slice(splitIndex).trimStart();
    }
    if (isLastSlice) {
      this.appendBlock(rawBlock, remainder.trimEnd());
      this.isContinuation = false;
    }
    this.remainder = isLastSlice ? '' : remainder;
    return sliceEnd;
  }

  private appendBlock(rawBlock: RawBlock, text: string): void {
    if (this.isTruncated || !VISIBLE_CHARACTER_PATTERN.test(text)) {
      return;
    }
    const freeCharCount = MAX_DOCUMENT_CHAR_COUNT - this.charCount;
    if (text.length > freeCharCount) {
      this.appendBlock(rawBlock, text.slice(0, findSplitIndex(text, freeCharCount)).trimEnd());
      this.isTruncated = true;
      return;
    }
    // A split list item has one bullet, and a split heading one entry in the contents.
    const kind = this.isContinuation ? 'paragraph' : rawBlock.kind;
    this.blocks.push({
      kind,
      text,
      firstWordIndex: this.wordCount,
      durationOffset: this.totalDurationFactor,
      headingLevel: kind === 'heading' ? clampHeadingLevel(rawBlock.headingLevel) : null,
      pageNumber: rawBlock.pageNumber ?? null,
    });
    const {wordCount, totalDurationFactor} = measureWords(text);
    this.wordCount += wordCount;
    this.totalDurationFactor += totalDurationFactor;
    this.charCount += text.length;
    this.isContinuation = true;
  }
}

function clampHeadingLevel(headingLevel: number | undefined): number {
  return Math.min(Math.max(headingLevel || 1, 1), MAX_HEADING_LEVEL);
}

/**
 * Runs `importBlocks` and turns the raw blocks that it adds into counted blocks. `addBlock` only
 * queues: the work happens in `context.checkpoint`, where it can yield, so `isFull` changes there.
 */
export async function buildBlocks(
  importBlocks: (context: ImportContext) => Promise<ImportMetadata | void>,
  checkpoint: Checkpoint,
): Promise<{parsedText: ParsedText; metadataTitle: string | undefined}> {
  const builder = new BlockBuilder();
  let queue: RawBlock[] = [];

  async function flushQueue(progress: number): Promise<void> {
    const rawBlocks = queue;
    queue = [];
    let workCharCount = 0;
    for (let index = 0; index < rawBlocks.length && !builder.isTruncated; index++) {
      const rawBlock = rawBlocks[index]!;
      let sliceStart = 0;
      while (sliceStart < rawBlock.text.length && !builder.isTruncated) {
        const sliceEnd = builder.addSlice(rawBlock, sliceStart);
        workCharCount += sliceEnd - sliceStart + BLOCK_COST_CHAR_COUNT;
        sliceStart = sliceEnd;
        if (workCharCount >= SLICE_CHAR_COUNT) {
          workCharCount = 0;
          await checkpoint(progress);
        }
      }
    }
    await checkpoint(progress);
  }

  const metadata = await importBlocks({
    addBlock: rawBlock => {
      queue.push(rawBlock);
    },
    isFull: () => builder.isTruncated,
    checkpoint: progress => (queue.length > 0 ? flushQueue(progress) : checkpoint(progress)),
  });
  await flushQueue(1);

  const {blocks, wordCount, charCount, totalDurationFactor, isTruncated} = builder;
  const notices = {
    isTruncated,
    textlessPageCount: metadata?.textlessPageCount ?? 0,
    missingChapterCount: metadata?.missingChapterCount ?? 0,
  };
  return {
    parsedText: {blocks, wordCount, charCount, totalDurationFactor, notices},
    metadataTitle: metadata?.title,
  };
}
