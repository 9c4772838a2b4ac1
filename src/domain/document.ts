export const FILE_FORMATS = ['pdf', 'epub', 'docx', 'txt', 'md', 'rtf', 'html'] as const;
export const SOURCE_FORMATS = [...FILE_FORMATS, 'typed'] as const;
export const BLOCK_KINDS = ['heading', 'paragraph', 'listItem'] as const;

export const MAX_FILE_BYTE_COUNT = 50 * 1024 * 1024;
export const MAX_DOCUMENT_CHAR_COUNT = 2_000_000;
export const MAX_BLOCK_CHAR_COUNT = 4_000;
export const MAX_TITLE_CHAR_COUNT = 200;

export type FileFormat = (typeof FILE_FORMATS)[number];
export type SourceFormat = (typeof SOURCE_FORMATS)[number];
export type BlockKind = (typeof BLOCK_KINDS)[number];

/** What an import could not keep. The Reader shows it on first opening. */
export interface ImportNotices {
  isTruncated: boolean;
  textlessPageCount: number;
  /** EPUB chapters that the book lists but does not contain. */
  missingChapterCount: number;
}

export interface Document {
  id: string;
  title: string;
  sourceFormat: SourceFormat;
  originalFileName: string | null;
  wordCount: number;
  charCount: number;
  createdAt: string;
  updatedAt: string;
  lastOpenedAt: string | null;
  /** `failed` marks a stored record that is unreadable. */
  status: 'importing' | 'ready' | 'failed';
  errorCode: string | null;
  notices: ImportNotices;
  /** SHA-256 of the imported file, for duplicate detection. Null for typed text. */
  sourceHash: string | null;
  /** The source copy's name in the `sources` directory. */
  sourceFileName: string;
  /** Identifies the current blocks. An edit or a rebuild replaces it. */
  revision: string;
}

/** A block before it belongs to a stored document. */
export interface Block {
  kind: BlockKind;
  /** One line of NFC text. An ordered list item starts with its number; a bullet is not stored. */
  text: string;
  firstWordIndex: number;
  /** Sum of the RSVP duration factors of all earlier words. */
  durationOffset: number;
  /** 1 to 6 for a heading, else null. */
  headingLevel: number | null;
  /** The 1-based page on which a PDF block starts, else null. */
  pageNumber: number | null;
}

export interface DocumentBlock extends Block {
  documentId: string;
  index: number;
}

/** The counted blocks that the import pipeline produces and the repository stores. */
export interface ParsedText {
  blocks: Block[];
  wordCount: number;
  charCount: number;
  /** Sum of the RSVP duration factors of all words. */
  totalDurationFactor: number;
  notices: ImportNotices;
}

export interface ReadingPosition {
  documentId: string;
  blockIndex: number;
  wordIndex: number;
  progress: number;
  updatedAt: string;
}

export interface Bookmark {
  wordIndex: number;
  createdAt: string;
}
