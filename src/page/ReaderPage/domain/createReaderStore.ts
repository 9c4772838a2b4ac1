import {createStore} from 'zustand';
import type {DocumentBlock} from '../../../domain/document';
import type {DocumentContent} from '../../../domain/documentContent';
import {clampWordIndex} from '../../../domain/position';
import {findIndexByBlock, getPositionAtWord, type ReaderPosition} from './readerPosition';

/** `blockIndex` tells apart the blocks without words that share a `wordIndex`. */
export interface JumpTarget {
  wordIndex: number;
  blockIndex?: number;
}

export interface Highlight {
  kind: 'match' | 'word';
  position: ReaderPosition;
}

export interface ReaderState {
  /** Null until the first chunks are loaded. */
  position: ReaderPosition | null;
  /** The blocks of the chunk at `position` and of its two neighbors. */
  blocks: DocumentBlock[];
  /** Increases whenever `position` changes other than by scrolling. */
  jumpCount: number;
  highlight: Highlight | null;
  returnPosition: ReaderPosition | null;
  /** Shows a position that is already stored, so it saves nothing. */
  restore(target: JumpTarget, options?: {isHighlighted: boolean}): Promise<void>;
  jumpTo(target: JumpTarget): Promise<void>;
  jumpToMatch(match: ReaderPosition): Promise<void>;
  jumpBack(): Promise<void>;
  /** Records a position that the user scrolled to. */
  trackPosition(position: ReaderPosition): void;
  clearHighlight(): void;
  clearReturnPosition(): void;
}

interface ReaderStoreOptions {
  content: DocumentContent;
  savePosition(location: Required<JumpTarget>): void;
  onLoadError(error: unknown): void;
}

type JumpChanges = Partial<Pick<ReaderState, 'highlight' | 'returnPosition'>>;

export type ReaderStore = ReturnType<typeof createReaderStore>;

export function createReaderStore({content, savePosition, onLoadError}: ReaderStoreOptions) {
  const {chunks, wordCount} = content;
  let centerChunkIndex = -1;
  let lastJumpId = 0;

  async function loadBlocksAround(chunkIndex: number): Promise<DocumentBlock[]> {
    const chunkIndexes = [chunkIndex - 1, chunkIndex, chunkIndex + 1].filter(
      index => index >= 0 && index < chunks.length,
    );
    return (await Promise.all(chunkIndexes.map(index => content.loadChunk(index)))).flat();
  }

  async function loadPosition(target: JumpTarget): Promise<ReaderPosition> {
    const {blockIndex = Infinity} = target;
    const wordIndex = clampWordIndex(target.wordIndex, wordCount);
    const chunkIndex = findIndexByBlock(chunks, {index: blockIndex, firstWordIndex: wordIndex});
    const blocks = await content.loadChunk(chunkIndex);
    const block =
      blocks.find(({index}) => index === blockIndex) ?? (await content.loadBlockAtWord(wordIndex));
    return getPositionAtWord(block, wordIndex);
  }

  function reportPosition({block, wordIndex}: ReaderPosition): void {
    savePosition({blockIndex: block.index, wordIndex: clampWordIndex(wordIndex, wordCount)});
  }

  return createStore<ReaderState>()((set, get) => {
    /** Resolves to null if a later jump superseded this one or a chunk failed to load. */
    async function showPosition(
      source: ReaderPosition | Promise<ReaderPosition>,
      getChanges: (position: ReaderPosition) => JumpChanges,
    ): Promise<ReaderPosition | null> {
      const jumpId = ++lastJumpId;
      try {
        const position = await source;
        const chunkIndex = findIndexByBlock(chunks, position.block);
        const blocks = await loadBlocksAround(chunkIndex);
        if (jumpId !== lastJumpId) {
          return null;
        }
        centerChunkIndex = chunkIndex;
        const jumpCount = get().jumpCount + 1;
        set({position, blocks, jumpCount, highlight: null, ...getChanges(position)});
        return position;
      } catch (error) {
        onLoadError(error);
        return null;
      }
    }

    async function jump(source: ReaderPosition | Promise<ReaderPosition>, changes: JumpChanges) {
      const position = await showPosition(source, () => changes);
      if (position !== null) {
        reportPosition(position);
      }
    }

    function recenterBlocks(chunkIndex: number): void {
      centerChunkIndex = chunkIndex;
      loadBlocksAround(chunkIndex).then(blocks => {
        if (centerChunkIndex === chunkIndex) {
          set({blocks});
        }
      }, onLoadError);
    }

    return {
      position: null,
      blocks: [],
      jumpCount: 0,
      highlight: null,
      returnPosition: null,

      async restore(target, options) {
        await showPosition(loadPosition(target), position =>
          options?.isHighlighted ? {highlight: {kind: 'word', position}} : {},
        );
      },

      jumpTo: target => jump(loadPosition(target), {returnPosition: get().position}),

      jumpToMatch(match) {
        const {position, highlight, returnPosition} = get();
        // From match to match, the way back still leads to where the search began.
        const origin = (highlight?.kind === 'match' && returnPosition) || position;
        return jump(match, {highlight: {kind: 'match', position: match}, returnPosition: origin});
      },

      async jumpBack() {
        const {returnPosition} = get();
        if (returnPosition !== null) {
          await jump(returnPosition, {returnPosition: null});
        }
      },

      trackPosition(position) {
        const previous = get().position;
        if (position.block === previous?.block && position.range.start === previous.range.start) {
          return;
        }
        set({position});
        reportPosition(position);
        const chunkIndex = findIndexByBlock(chunks, position.block);
        if (chunkIndex !== centerChunkIndex) {
          recenterBlocks(chunkIndex);
        }
      },

      clearHighlight: () => set({highlight: null}),
      clearReturnPosition: () => set({returnPosition: null}),
    };
  });
}
