import {PDFName, PDFPageEmbedder, type PDFPageLeaf, type PDFRef} from '@cantoo/pdf-lib';
import type {PdfPageLayout} from '../../service/pdfRenderer';

/** A chunk's last page, whose text ends at `bottom` points from the page's bottom edge. */
export interface PartialPage {
  formRef: PDFRef;
  bottom: number;
}

/** Every PDF viewer has Helvetica, so it needs no embedding. */
export const PAGE_NUMBER_FONT = {Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica'};
const PAGE_NUMBER_FONT_SIZE = 10;
const HELVETICA_DIGIT_WIDTH_EM = 0.556;
/** How far descenders reach below a line at the smallest line spacing. */
const DESCENDER_OVERFLOW_EM = 0.2;

export async function createPartialPage(page: PDFPageLeaf, bottom: number): Promise<PartialPage> {
  const embedder = await PDFPageEmbedder.for(page);
  const formRef = await embedder.embedIntoContext(page.context);
  return {formRef, bottom};
}

/** Draws `partialPage` in the space left for it at the top of `page`, and first in reading order. */
export function drawPartialPage(
  page: PDFPageLeaf,
  {formRef, bottom}: PartialPage,
  fontSize: number,
): void {
  const {context} = page;
  const formName = page.newXObject('PartialPage', formRef);
  const {width} = page.MediaBox().asRectangle();
  // Without the clip, a white background that the renderer paints would cover the form.
  const clipHeight = bottom - DESCENDER_OVERFLOW_EM * fontSize;
  const start = `q ${formName.asString()} Do Q q 0 0 ${width} ${clipHeight.toFixed(2)} re W n\n`;
  page.wrapContentStreams(
    context.register(context.stream(start)),
    context.getPopGraphicsStateContentStream(),
  );
}

/** Centers `pageNumber` in the bottom margin. */
export function drawPageNumber(
  page: PDFPageLeaf,
  pageNumber: number,
  fontRef: PDFRef,
  {width, margin}: PdfPageLayout,
): void {
  const {context} = page;
  const textWidth = String(pageNumber).length * HELVETICA_DIGIT_WIDTH_EM * PAGE_NUMBER_FONT_SIZE;
  const position = `${((width - textWidth) / 2).toFixed(2)} ${(margin / 2).toFixed(2)}`;
  const text = `/PageNumber ${PAGE_NUMBER_FONT_SIZE} Tf ${position} Td (${pageNumber}) Tj`;
  page.setFontDictionary(PDFName.of('PageNumber'), fontRef);
  page.addContentStream(
    context.register(context.stream(`\n/Artifact BMC BT 0.35 g ${text} ET EMC\n`)),
  );
}
