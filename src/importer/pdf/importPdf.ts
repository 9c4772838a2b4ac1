import type {PDFDocumentProxy} from 'pdfjs-dist';

import {ImportError} from '../../domain/errors';
import type {FormatImporter, ImportContext, ImportMetadata} from '../formatImporter';
import {LayoutAnalyzer} from './layout/LayoutAnalyzer';
import {readOutline} from './pdfjs/readOutline';
import {readPage} from './pdfjs/readPage';
import {withPdfDocument} from './pdfjs/withPdfDocument';

/** Bounds both memory and the pages that are read past the character cap. */
const MAX_BATCH_PAGE_COUNT = 64;

/** pdf.js walks the page tree for each page, which is quadratic in a flat tree. */
const MAX_PAGE_COUNT = 10_000;

interface DocumentInfo {
  Title?: string;
  EncryptFilterName?: string | null;
}

async function importDocument(
  document: PDFDocumentProxy,
  context: ImportContext,
): Promise<ImportMetadata> {
  const info: DocumentInfo = (await document.getMetadata()).info;
  if (info.EncryptFilterName) {
    throw new ImportError('protected', 'PDF has an encryption dictionary');
  }
  const pageCount = document.numPages;
  if (pageCount > MAX_PAGE_COUNT) {
    throw new ImportError('tooComplex', `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`);
  }
  // Equal batches: a short last one would have too few pages to reveal its running headers.
  const batchPageCount = Math.ceil(pageCount / Math.ceil(pageCount / MAX_BATCH_PAGE_COUNT));
  let readPageCount = 0;

  const checkpoint = () => context.checkpoint(readPageCount / pageCount);
  const analyzer = new LayoutAnalyzer({addBlock: context.addBlock, checkpoint});
  const outline = await readOutline(document, checkpoint);

  while (readPageCount < pageCount && !context.isFull()) {
    const pageProxy = await document.getPage(readPageCount + 1);
    const page = await readPage(pageProxy, checkpoint);
    analyzer.addPage(page, (pageProxy.ref && outline.get(pageProxy.ref.num)) ?? []);

    readPageCount++;
    if (readPageCount % batchPageCount === 0 || readPageCount === pageCount) {
      await analyzer.flushBatch(readPageCount === pageCount);
    }
    await checkpoint();
  }
  return {title: info.Title, textlessPageCount: analyzer.textlessPageCount};
}

export const importPdf: FormatImporter = (bytes, context) =>
  withPdfDocument(bytes, document => importDocument(document, context)).catch((error: unknown) => {
    throw error instanceof Error && error.name === 'PasswordException'
      ? new ImportError('protected', 'PDF requires a password', {cause: error})
      : error;
  });
