import {
  type PDFContext,
  PDFDict,
  PDFName,
  type PDFObject,
  type PDFObjectCopier,
  PDFStream,
} from '@cantoo/pdf-lib';
import {latin1toString} from '@exodus/bytes/single-byte.js';
import type {Checkpoint} from '../../domain/checkpoint';

const CHAR_PROCS = PDFName.of('CharProcs');

/**
 * Stores each Type 3 glyph once. Chromium embeds PostScript-flavored fonts, such as Android's
 * Chinese font, as one stream per glyph, and every chunk repeats thousands of them.
 */
export class GlyphPool {
  private readonly refsByContent = new Map<string, PDFObject>();

  /** Call it before copying pages, which then use the fonts that `copier` has already copied. */
  async copyFonts(source: PDFContext, copier: PDFObjectCopier, checkpoint: Checkpoint) {
    for (const [, font] of source.enumerateIndirectObjects()) {
      if (font instanceof PDFDict && font.has(CHAR_PROCS)) {
        const sourceGlyphs = font.lookup(CHAR_PROCS, PDFDict);
        font.delete(CHAR_PROCS);
        const copiedFont = copier.copy(font);
        const glyphs = PDFDict.withContext(copiedFont.context);
        for (const [name, sourceRef] of sourceGlyphs.entries()) {
          const content = latin1toString(source.lookup(sourceRef, PDFStream).getContents());
          const ref = this.refsByContent.get(content) ?? copier.copy(sourceRef);
          this.refsByContent.set(content, ref);
          glyphs.set(name, ref);
        }
        copiedFont.set(CHAR_PROCS, glyphs);
        await checkpoint(0);
      }
    }
  }
}
