import {type Checkpoint, createCheckpoint, type TaskOptions} from '../domain/checkpoint';
import type {AppFile} from '../service/files';
import type {PdfRenderer} from '../service/pdfRenderer';
import {buildChunkHtml} from './buildChunkHtml';
import {buildStyleSheet} from './buildStyleSheet';
import {getExportFileName} from './exportFileName';
import {
  CHUNK_FILE,
  deleteStaleFiles,
  enqueueExportTask,
  type ExportFileServices,
  MERGED_FILE,
} from './exportFiles';
import {findChunkEnd} from './findChunkEnd';
import type {PrintBlock} from './printBlocks';
import type {PrintStyle} from './printStyle';

export interface ExportRequest {
  title: string;
  /** Set when `blocks` is one chapter. It becomes part of the file name. */
  chapterTitle: string | null;
  blocks: PrintBlock[];
  style: PrintStyle;
}

export interface ExportDependencies extends ExportFileServices {
  pdfRenderer: PdfRenderer;
  readFile(file: AppFile, checkpoint: Checkpoint): Promise<Uint8Array>;
  appendToFile(file: AppFile, bytes: Uint8Array): Promise<void>;
}

export interface ExportedPdf {
  file: AppFile;
  pageCount: number;
}

export function getExportTitle({title, chapterTitle}: ExportRequest): string {
  return chapterTitle === null ? title : `${title} – ${chapterTitle}`;
}

/** Drops a first heading that only repeats the printed title. */
function getBodyBlocks({title, blocks}: ExportRequest): PrintBlock[] {
  const isTitleRepeated = blocks[0]?.kind === 'heading' && blocks[0].text === title;
  return isTitleRepeated && blocks.length > 1 ? blocks.slice(1) : blocks;
}

/** Writes `MERGED_FILE` and returns its page count. */
async function printChunks(
  request: ExportRequest,
  {pdfRenderer, readFile, appendToFile}: ExportDependencies,
  {signal, onProgress}: TaskOptions,
): Promise<number> {
  const {style} = request;
  const blocks = getBodyBlocks(request);
  // Progress is reported per chunk, since the renderer reports none within one.
  const checkpoint = createCheckpoint({signal});
  await checkpoint(0);
  const styleSheet = await buildStyleSheet(pdfRenderer, style);
  // The PDF library is large, so it stays out of launch.
  const {PdfMerger} = require('./merge/PdfMerger') as typeof import('./merge/PdfMerger');
  const merger = new PdfMerger(style, bytes => appendToFile(MERGED_FILE, bytes), checkpoint);

  for (let startIndex = 0; startIndex < blocks.length;) {
    const endIndex = findChunkEnd(blocks, startIndex);
    const chunkBlocks = blocks.slice(startIndex, endIndex);
    const options = {
      styleSheet,
      bionicIntensity: style.bionicIntensity,
      title: startIndex === 0 ? request.title : null,
      topOffset: merger.getTopOffset(),
    };
    const html = await buildChunkHtml(chunkBlocks, options, checkpoint);
    await pdfRenderer.renderPdf(html, style.layout, CHUNK_FILE);
    const bytes = await readFile(CHUNK_FILE, checkpoint);
    await merger.appendChunk({bytes, blocks: chunkBlocks, isLast: endIndex === blocks.length});
    onProgress?.(endIndex / blocks.length);
    startIndex = endIndex;
  }
  return merger.finish(getExportTitle(request));
}

/** Prints `request` to a PDF in the `exports` directory. Throws `CancelledError` after an abort. */
export function exportPdf(
  request: ExportRequest,
  dependencies: ExportDependencies,
  options: TaskOptions = {},
): Promise<ExportedPdf> {
  const {files} = dependencies;
  return enqueueExportTask(async () => {
    await deleteStaleFiles(dependencies);
    try {
      const pageCount = await printChunks(request, dependencies, options);
      const name = getExportFileName(getExportTitle(request));
      const file: AppFile = {directory: 'exports', name};
      await files.deleteFile(file);
      await files.moveFile(MERGED_FILE, file);
      return {file, pageCount};
    } finally {
      await files.deleteFile(CHUNK_FILE);
      await files.deleteFile(MERGED_FILE);
    }
  });
}
