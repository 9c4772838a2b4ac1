import type {TextItem, TextStyle} from 'pdfjs-dist/types/src/display/api';

import type {Space} from '../layout/model';

export type PdfBox = [left: number, bottom: number, right: number, top: number];

/** An item of `streamTextContent`, with the fields that patches/pdfjs-dist adds. */
export interface PatchedTextItem extends TextItem {
  /** One for each space in `str`. */
  spaces?: Space[];
  /** The item is a space glyph, and not a gap. */
  isDrawnSpace?: boolean;
  /** The bounding box of the last path that was painted since the previous item. */
  precedingShape?: PdfBox | null;
  /** The item stands for an image or many curves, and has no position. */
  isGraphic?: boolean;
}

export interface TextChunk {
  items: PatchedTextItem[];
  /** `name` is added by patches/pdfjs-dist. */
  styles: Record<string, TextStyle & {name?: string}>;
}
