import {createCheckpoint} from '../../../domain/checkpoint';
import type {DocumentContent} from '../../../domain/documentContent';
import {estimatePageCount} from '../../../exporter/estimatePages';
import type {ExportRequest} from '../../../exporter/exportPdf';
import {findChapter} from '../../../exporter/findChapter';
import {loadPrintBlocks} from '../../../exporter/printBlocks';
import type {PrintStyle} from '../../../exporter/printStyle';

/** A longer export starts only after the user has seen its estimated page count. */
const MAX_UNCONFIRMED_PAGE_COUNT = 500;

export interface ExportOption extends ExportRequest {
  estimatedPageCount: number;
}

export interface ExportPlan {
  wholeDocument: ExportOption;
  currentChapter: ExportOption | null;
  needsConfirmation: boolean;
}

interface ExportSource {
  title: string;
  content: DocumentContent;
  /** The reading position. */
  wordIndex: number;
  style: PrintStyle;
}

export async function planExport({
  title,
  content,
  wordIndex,
  style,
}: ExportSource): Promise<ExportPlan> {
  const createOption = (blocks: ExportRequest['blocks'], chapterTitle: string | null) => ({
    title,
    chapterTitle,
    blocks,
    style,
    estimatedPageCount: estimatePageCount(blocks),
  });
  const wholeDocument = createOption(
    await loadPrintBlocks(content, style, createCheckpoint()),
    null,
  );
  const chapter = findChapter(wholeDocument.blocks, wordIndex);
  return {
    wholeDocument,
    currentChapter: chapter && createOption(chapter.blocks, chapter.title),
    needsConfirmation: wholeDocument.estimatedPageCount > MAX_UNCONFIRMED_PAGE_COUNT,
  };
}
