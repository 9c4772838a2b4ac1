import type {DocumentBlock} from './document';

/** Where a chunk, a heading or a page starts. */
export interface TextLocation {
  blockIndex: number;
  firstWordIndex: number;
}

export interface OutlineHeading extends TextLocation {
  level: number;
  title: string;
}

export interface OutlinePage extends TextLocation {
  pageNumber: number;
}

export interface Outline {
  headings: OutlineHeading[];
  /** The PDF pages on which a block starts. Empty for other formats. */
  pages: OutlinePage[];
}

/** Reads one revision of a document's blocks on demand, so opening never loads a whole book. */
export interface DocumentContent {
  blockCount: number;
  wordCount: number;
  totalDurationFactor: number;
  /** A chunk is a run of blocks in one storage record. There is at least one. */
  chunks: TextLocation[];
  /** Cached: repeated calls return the same array. Throws `UnreadableRecordError`. */
  loadChunk(chunkIndex: number): Promise<DocumentBlock[]>;
  /** Returns the block that contains `wordIndex`. */
  loadBlockAtWord(wordIndex: number): Promise<DocumentBlock>;
  loadOutline(): Promise<Outline>;
}
