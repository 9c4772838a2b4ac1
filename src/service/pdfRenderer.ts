import type {AppFile} from './files';

/** All lengths are in points. */
export interface PdfPageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfRenderer {
  /**
   * Prints `html` to `destination` on a white background. One call at a time.
   * The renderer applies `layout`, so `html` must not have an `@page` rule.
   */
  renderPdf(html: string, layout: PdfPageLayout, destination: AppFile): Promise<void>;
  /** Reads a bundled font, such as `Literata_bold.ttf`, for embedding. */
  readFontBase64(fileName: string): Promise<string>;
}
