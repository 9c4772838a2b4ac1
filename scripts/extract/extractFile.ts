import type {BlockKind} from '../../src/domain/document';
import {ImportError, type ImportErrorCode} from '../../src/domain/errors';
import {parseFile} from '../../src/importer/parseFile';
import type {Task} from '../hermes/protocol';

export interface Extraction {
  errorCode: ImportErrorCode | null;
  title: string | null;
  isTruncated: boolean;
  wordCount: number;
  charCount: number;
  elapsedMs: number;
  blocks: {kind: BlockKind; text: string}[];
}

export function createFailedExtraction(errorCode: ImportErrorCode, elapsedMs = 0): Extraction {
  return {
    errorCode,
    title: null,
    isTruncated: false,
    wordCount: 0,
    charCount: 0,
    elapsedMs,
    blocks: [],
  };
}

/** Runs the app's import pipeline on the bytes of one file. */
export const extractFile: Task<{fileName: string}, Extraction> = async ({fileName}, bytes) => {
  const startMs = Date.now();
  try {
    const parsedFile = await parseFile({bytes, fileName, mimeType: null});
    const elapsedMs = Date.now() - startMs;
    return {
      errorCode: null,
      title: parsedFile.title,
      isTruncated: parsedFile.notices.isTruncated,
      wordCount: parsedFile.wordCount,
      charCount: parsedFile.charCount,
      elapsedMs,
      blocks: parsedFile.blocks.map(({kind, text}) => ({kind, text})),
    };
  } catch (error) {
    if (!(error instanceof ImportError)) {
      throw error;
    }
    const reason = error.cause instanceof Error ? error.cause.message : error.message;
    console.error(`${fileName}: ${error.code}: ${reason}`);
    return createFailedExtraction(error.code, Date.now() - startMs);
  }
};
