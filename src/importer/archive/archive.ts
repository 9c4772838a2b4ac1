import {TextDecoder} from '@exodus/bytes/encoding.js';
import JSZip from 'jszip';
import {ImportError} from '../../domain/errors';
import type {ImportContext} from '../formatImporter';
import {getDeclaredEncoding} from '../html/getDeclaredEncoding';
import {createChunkReader} from './createChunkReader';
import {checkLimit, MAX_INFLATED_BYTE_COUNT} from './limits';
import {normalizeEntryName} from './paths';
import {readZipDirectory} from './readZipDirectory';

/** A ZIP archive whose text entries are inflated and decoded in chunks, within the limits. */
export class Archive {
  private readonly entries = new Map<string, JSZip.JSZipObject>();
  private inflatedByteCount = 0;
  private contentByteCount = 0;
  private contentStartByteCount = 0;

  private constructor(
    private readonly zip: JSZip,
    private readonly declaredSizes: ReadonlyMap<string, number | null>,
    private readonly context: ImportContext,
  ) {
    zip.forEach((name, entry) => {
      if (!entry.dir) {
        this.entries.set(normalizeEntryName(name), entry);
      }
    });
  }

  static async open(bytes: Uint8Array, context: ImportContext): Promise<Archive> {
    const declaredSizes = readZipDirectory(bytes);
    await context.checkpoint(0);
    const zip = await JSZip.loadAsync(bytes).catch((cause: unknown) => {
      throw new ImportError('corrupt', 'ZIP archive does not parse', {cause});
    });
    await context.checkpoint(0);
    return new Archive(zip, declaredSizes, context);
  }

  hasEntry(path: string): boolean {
    return this.findEntry(path) !== undefined;
  }

  getDeclaredSize(path: string): number {
    const entry = this.findEntry(path);
    return (entry && this.declaredSizes.get(entry.unsafeOriginalName ?? entry.name)) ?? 0;
  }

  /** Names the entries that hold the document's text. Progress is measured against their size. */
  setContentPaths(paths: readonly string[]): void {
    this.contentStartByteCount = this.inflatedByteCount;
    this.contentByteCount = paths.reduce((sum, path) => sum + this.getDeclaredSize(path), 0);
    checkInflatedSize(this.inflatedByteCount + this.contentByteCount);
  }

  /** Passes the text of an entry to `onText` in chunks, until it ends or the document is full. */
  async streamText(path: string, onText: (text: string) => void | Promise<void>): Promise<void> {
    const entry = this.findEntry(path);
    if (!entry) {
      throw new ImportError('corrupt', 'A required ZIP entry is missing');
    }
    const declaredSize = this.getDeclaredSize(path);
    checkInflatedSize(this.inflatedByteCount + declaredSize);
    const readChunk = createChunkReader(entry);
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    let entryByteCount = 0;
    for (
      let chunk = await readChunk();
      chunk && !this.context.isFull();
      chunk = await readChunk()
    ) {
      entryByteCount += chunk.length;
      this.inflatedByteCount += chunk.length;
      checkInflatedSize(this.inflatedByteCount);
      // An entry that outgrows its declared size would otherwise evade the early check.
      checkLimit('inflated entry size', entryByteCount, declaredSize || MAX_INFLATED_BYTE_COUNT);
      decoder ??= new TextDecoder(getDeclaredEncoding(chunk) ?? 'utf-8');
      await onText(decoder.decode(chunk, {stream: true}));
      await this.context.checkpoint(this.getProgress());
    }
  }

  /** Returns the whole text of an entry that is expected to be small. */
  async readText(path: string, maxCharCount: number): Promise<string> {
    let text = '';
    await this.streamText(path, chunk => {
      text += chunk;
      checkLimit('entry length', text.length, maxCharCount);
    });
    return text;
  }

  private findEntry(path: string): JSZip.JSZipObject | undefined {
    return this.zip.file(path) ?? this.entries.get(normalizeEntryName(path));
  }

  private getProgress(): number {
    const byteCount = this.inflatedByteCount - this.contentStartByteCount;
    return this.contentByteCount > 0 ? Math.min(1, byteCount / this.contentByteCount) : 0;
  }
}

function checkInflatedSize(byteCount: number): void {
  checkLimit('inflated size', byteCount, MAX_INFLATED_BYTE_COUNT);
}
