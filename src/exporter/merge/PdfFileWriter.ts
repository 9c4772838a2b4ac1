import {
  mergeUint8Arrays,
  PDFContext,
  PDFCrossRefSection,
  PDFHeader,
  type PDFObject,
  PDFRef,
  PDFTrailer,
  PDFTrailerDict,
  typedArrayFor,
} from '@cantoo/pdf-lib';
import type {Checkpoint} from '../../domain/checkpoint';

type Serializable = Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>;

const WRITE_BYTE_COUNT = 256 * 1024;

/**
 * Writes the objects of `context` to a file in batches. `PDFDocument.save` would hold every page
 * and the whole file in memory, and could not be cancelled.
 */
export class PdfFileWriter {
  /** Holds the objects of the current batch. `flushObjects` replaces it. */
  context = PDFContext.create();
  /** The file offset of each written object, by object number. */
  private readonly objectOffsets: number[] = [];
  private pendingParts: Uint8Array[] = [];
  private byteCount = 0;
  private writtenByteCount = 0;

  constructor(
    private readonly appendBytes: (bytes: Uint8Array) => Promise<void>,
    private readonly checkpoint: Checkpoint,
  ) {
    this.addObject('', PDFHeader.forVersion(1, 7), '\n');
  }

  /** Moves all objects from `context` to the file. Their references stay valid. */
  async flushObjects(): Promise<void> {
    for (const [ref, object] of this.context.enumerateIndirectObjects()) {
      this.objectOffsets[ref.objectNumber] = this.byteCount;
      this.addObject(`${ref.objectNumber} 0 obj\n`, object, '\nendobj\n');
      if (this.byteCount - this.writtenByteCount >= WRITE_BYTE_COUNT) {
        await this.writePendingParts();
      }
      await this.checkpoint(0);
    }
    const {largestObjectNumber} = this.context;
    this.context = Object.assign(PDFContext.create(), {largestObjectNumber});
  }

  async finish(trailerEntries: {Root: PDFRef; Info: PDFRef}): Promise<void> {
    await this.flushObjects();
    const crossReferences = PDFCrossRefSection.create();
    this.objectOffsets.forEach((offset, objectNumber) =>
      crossReferences.addEntry(PDFRef.of(objectNumber), offset),
    );
    const crossReferenceOffset = this.byteCount;
    const trailer = this.context.obj({...trailerEntries, Size: this.objectOffsets.length});
    this.addObject('', crossReferences, '');
    this.addObject('', PDFTrailerDict.of(trailer), '\n');
    this.addObject('', PDFTrailer.forLastCrossRefSectionOffset(crossReferenceOffset), '\n');
    await this.writePendingParts();
  }

  private addObject(prefix: string, object: Serializable, suffix: string): void {
    const bytes = new Uint8Array(prefix.length + object.sizeInBytes() + suffix.length);
    bytes.set(typedArrayFor(prefix));
    object.copyBytesInto(bytes, prefix.length);
    bytes.set(typedArrayFor(suffix), bytes.length - suffix.length);
    this.pendingParts.push(bytes);
    this.byteCount += bytes.length;
  }

  private async writePendingParts(): Promise<void> {
    await this.appendBytes(mergeUint8Arrays(this.pendingParts));
    this.pendingParts = [];
    this.writtenByteCount = this.byteCount;
  }
}
