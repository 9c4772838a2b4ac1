import type {Checkpoint} from '../domain/checkpoint';
import type {BlockKind} from '../domain/document';

/** Text of any length. The block builder normalizes, splits and counts it. */
export interface RawBlock {
  kind: BlockKind;
  /** An ordered list item starts with its number ("3. …"). A bullet character is left out. */
  text: string;
  headingLevel?: number;
  pageNumber?: number;
}

export interface ImportContext {
  /** Appends a block in reading order. A block without visible text is dropped. */
  addBlock(block: RawBlock): void;
  /** True once text past the character cap was added. The importer should then return. */
  isFull(): boolean;
  /** Must be awaited at least every few tens of milliseconds of work on Hermes. */
  checkpoint: Checkpoint;
}

export interface ImportMetadata {
  /** The file's own title, unfiltered. */
  title?: string;
  textlessPageCount?: number;
  missingChapterCount?: number;
}

/** Throws `ImportError` for a known cause. The pipeline reports any other error as `corrupt`. */
export type FormatImporter = (bytes: Uint8Array, context: ImportContext) => Promise<ImportMetadata>;
