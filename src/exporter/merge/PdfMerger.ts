import {
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFObjectCopier,
  type PDFPageLeaf,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type {Checkpoint} from '../../domain/checkpoint';
import {normalizeTitle} from '../../domain/title';
import type {PrintBlock} from '../printBlocks';
import type {PrintStyle} from '../printStyle';
import {
  createPartialPage,
  drawPageNumber,
  drawPartialPage,
  PAGE_NUMBER_FONT,
  type PartialPage,
} from './drawOnPage';
import {GlyphPool} from './GlyphPool';
import {PdfFileWriter} from './PdfFileWriter';
import {SubsetRenamer} from './SubsetRenamer';
import {type Marker, takeMarkers} from './takeMarkers';
import {type OutlineEntry, writeOutline} from './writeOutline';

export interface RenderedChunk {
  bytes: Uint8Array;
  blocks: PrintBlock[];
  isLast: boolean;
}

/** The parser yields to the UI after this many objects. */
const PARSE_BATCH_SIZE = 50;
/** In points. A page with less free height than this is not continued. */
const MIN_FREE_HEIGHT = 36;

/** Joins rendered chunks into one PDF, with only one chunk in memory at a time. */
export class PdfMerger {
  private readonly writer: PdfFileWriter;
  private readonly glyphPool = new GlyphPool();
  private readonly subsetRenamer = new SubsetRenamer();
  private readonly pageTreeRef: PDFRef;
  private readonly pageNumberFontRef: PDFRef;
  private readonly pageRefs: PDFRef[] = [];
  private readonly outlineEntries: OutlineEntry[] = [];
  private pageCount = 0;
  private partialPage: PartialPage | null = null;

  constructor(
    private readonly style: PrintStyle,
    appendBytes: (bytes: Uint8Array) => Promise<void>,
    private readonly checkpoint: Checkpoint,
  ) {
    this.writer = new PdfFileWriter(appendBytes, checkpoint);
    const {context} = this.writer;
    this.pageTreeRef = context.nextRef();
    this.pageNumberFontRef = context.register(context.obj(PAGE_NUMBER_FONT));
  }

  /** Returns the height in points that the next chunk must leave blank below its top margin. */
  getTopOffset(): number {
    const {height, margin} = this.style.layout;
    return this.partialPage ? Math.max(0, height - margin - this.partialPage.bottom) : 0;
  }

  async appendChunk({bytes, blocks, isLast}: RenderedChunk): Promise<void> {
    const source = await PDFDocument.load(bytes, {
      parseSpeed: PARSE_BATCH_SIZE,
      updateMetadata: false,
      throwOnInvalidObject: true,
    });
    this.subsetRenamer.renameSubsets(source.context);
    const copier = PDFObjectCopier.for(source.context, this.writer.context);
    await this.glyphPool.copyFonts(source.context, copier, this.checkpoint);

    const sourcePages = source.getPages();
    if (sourcePages.length === 0) {
      throw new Error(`Rendered chunk has no pages: blockCount=${blocks.length}`);
    }
    for (const sourcePage of sourcePages) {
      const markers = takeMarkers(sourcePage.node);
      this.addOutlineEntries(markers, blocks);
      const page = copier.copy(sourcePage.node);
      if (this.partialPage) {
        drawPartialPage(page, this.partialPage, this.style.fontSize);
        this.partialPage = null;
      }
      const hasContinuation = !isLast && sourcePage === sourcePages.at(-1);
      // A renderer that drops links leaves no marker, and the next chunk then starts a page.
      const textBottom = markers.find(marker => marker.blockIndex === blocks.length)?.y ?? 0;
      if (hasContinuation && textBottom > this.style.layout.margin + MIN_FREE_HEIGHT) {
        this.partialPage = await createPartialPage(page, textBottom);
      } else {
        const isOnlyPage = isLast && sourcePages.length === 1 && this.pageCount === 0;
        this.addPage(page, {isNumbered: !isOnlyPage});
      }
      await this.checkpoint(0);
    }
    await this.writer.flushObjects();
  }

  /** Completes the file and returns its page count. */
  async finish(title: string): Promise<number> {
    const {context} = this.writer;
    const {pageCount} = this;
    context.assign(
      this.pageTreeRef,
      context.obj({Type: 'Pages', Kids: this.pageRefs, Count: pageCount}),
    );
    const catalog = context.obj({
      Type: 'Catalog',
      Pages: this.pageTreeRef,
      Outlines: await writeOutline(context, this.outlineEntries, this.checkpoint),
      ViewerPreferences: {DisplayDocTitle: true},
    });
    const info = context.obj({
      Title: PDFHexString.fromText(title),
      Creator: PDFHexString.fromText('Fovea'),
    });
    await this.writer.finish({Root: context.register(catalog), Info: context.register(info)});
    return pageCount;
  }

  /** A heading on a partial page needs the reference before the page is complete. */
  private getCurrentPageRef(): PDFRef {
    return (this.pageRefs[this.pageCount] ??= this.writer.context.nextRef());
  }

  private addOutlineEntries(markers: Marker[], blocks: PrintBlock[]): void {
    for (const {blockIndex, y} of markers) {
      const block = blocks[blockIndex];
      if (block?.headingLevel) {
        const title = normalizeTitle(block.text);
        this.outlineEntries.push({
          title,
          level: block.headingLevel,
          pageRef: this.getCurrentPageRef(),
          top: y,
        });
      }
    }
  }

  private addPage(page: PDFPageLeaf, {isNumbered}: {isNumbered: boolean}): void {
    const {context} = this.writer;
    if (isNumbered) {
      drawPageNumber(page, this.pageCount + 1, this.pageNumberFontRef, this.style.layout);
    }
    // The chunk's structure tree is not copied.
    page.delete(PDFName.of('StructParents'));
    page.setParent(this.pageTreeRef);
    context.assign(this.getCurrentPageRef(), page);
    this.pageCount += 1;
  }
}
