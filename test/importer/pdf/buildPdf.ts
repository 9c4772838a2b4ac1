import {degrees, PDFDocument, PDFName, PDFString, StandardFonts} from '@cantoo/pdf-lib';

export const PAGE_WIDTH = 600;
export const PAGE_HEIGHT = 800;

/** In points from the top left corner of the page. */
export interface TextSpec {
  text: string;
  left: number;
  baseline: number;
  fontSize: number;
  isBold?: boolean;
  isMonospace?: boolean;
  /** Counterclockwise. */
  rotationDegrees?: number;
}

export type TextStyle = Partial<Omit<TextSpec, 'text'>> & {lineDistance?: number};

/** Positions `lines` one below the other. Each leading space indents a line by one em. */
export function stackLines(lines: string[], style: TextStyle = {}): TextSpec[] {
  const {left = 50, baseline = 200, fontSize = 10, lineDistance = 1.2 * fontSize} = style;
  return lines
    .map((line, index) => ({
      ...style,
      text: line.trim(),
      left: left + fontSize * (line.length - line.trimStart().length),
      baseline: baseline + index * lineDistance,
      fontSize,
    }))
    .filter(({text}) => text !== '');
}

export async function createPdfDocument(pages: TextSpec[][]): Promise<PDFDocument> {
  const document = await PDFDocument.create({updateMetadata: false});
  const regularFont = await document.embedFont(StandardFonts.Helvetica);
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  const monospaceFont = await document.embedFont(StandardFonts.Courier);
  for (const specs of pages) {
    const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    for (const spec of specs) {
      const proportionalFont = spec.isBold ? boldFont : regularFont;
      page.drawText(spec.text, {
        x: spec.left,
        y: PAGE_HEIGHT - spec.baseline,
        size: spec.fontSize,
        font: spec.isMonospace ? monospaceFont : proportionalFont,
        rotate: degrees(spec.rotationDegrees ?? 0),
      });
    }
  }
  return document;
}

export async function buildPdf(pages: TextSpec[][]): Promise<Uint8Array> {
  return (await createPdfDocument(pages)).save();
}

/** Adds an outline with one entry, which points to the first page. */
export function addOutlineEntry(document: PDFDocument, title: string): void {
  const {context} = document;
  const entry = context.register(
    context.obj({Title: PDFString.of(title), Dest: [document.getPage(0).ref, 'Fit']}),
  );
  const outline = context.register(context.obj({Type: 'Outlines', First: entry, Last: entry}));
  document.catalog.set(PDFName.of('Outlines'), outline);
}

type PdfDictionary = Parameters<PDFDocument['context']['stream']>[1];

export const HELVETICA: PdfDictionary = {Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica'};

/** Builds one page whose content stream is `operators`, with the font dictionary `font` as /F1. */
export async function buildRawPdf(font: PdfDictionary, operators: string): Promise<Uint8Array> {
  const document = await createPdfDocument([[]]);
  const {context} = document;
  const {node} = document.getPage(0);
  node.setFontDictionary(PDFName.of('F1'), context.register(context.obj(font ?? {})));
  node.addContentStream(context.register(context.stream(operators)));
  return document.save();
}
