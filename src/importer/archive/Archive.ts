import {TextDecoder} from '@exodus/bytes/encoding.js';
import {ImportError} from '../../domain/errors';
import type {ImportContext} from '../formatImporter';
import {getDeclaredEncoding} from '../shared/getDeclaredEncoding';
import {checkLimit, MAX_EXCESS_BYTE_COUNT, MAX_INFLATED_BYTE_COUNT} from '../shared/limits';
import {createChunkReader} from './createChunkReader';
import {normalizeEntryName} from './paths';
import {readZipDirectory, type ZipEntry} from './readZipDirectory';

/** A ZIP archive whose text entries are inflated and decoded in chunks, within the limits. */
export class Archive {
  private readonly entriesByName = new Map<string, ZipEntry>();
  private readonly entriesByNormalizedName = new Map<string, ZipEntry>();
  private inflatedByteCount = 0;
  private contentByteCount = 0;
  private readContentByteCount = 0;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly context: ImportContext,
  ) {
    for (const entry of readZipDirectory(bytes)) {
      this.entriesByName.set(entry.name, entry);
      this.entriesByNormalizedName.set(normalizeEntryName(entry.name), entry);
    }
  }

  hasEntry(path: string): boolean {
    return this.findEntry(path) !== undefined;
  }

  getDeclaredSize(path: string): number {
    return this.findEntry(path)?.inflatedSize ?? 0;
  }

  /** Names the entries that hold the document's text. Progress is measured against their size. */
  setContentPaths(paths: readonly string[]): void {
    this.readContentByteCount = 0;
    this.contentByteCount = paths.reduce((sum, path) => sum + this.getDeclaredSize(path), 0);
    checkInflatedSize(this.inflatedByteCount + this.contentByteCount);
  }

  /** Passes the text of an entry to `onText` in chunks, until it ends or the document is full. */
  async streamText(path: string, onText: (text: string) => void | Promise<void>): Promise<void> {
    const entry = this.findEntry(path);
    if (!entry) {
      throw new ImportError('corrupt', 'A required ZIP entry is missing');
    }
    this.inflatedByteCount += entry.inflatedSize;
    checkInflatedSize(this.inflatedByteCount);
    const readChunk = await createChunkReader(this.bytes, entry);
    await this.context.checkpoint(this.getProgress());
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    let entryByteCount = 0;
    for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
      entryByteCount += chunk.length;
      checkLimit('inflated entry size', entryByteCount, entry.inflatedSize + MAX_EXCESS_BYTE_COUNT);
      decoder ??= new TextDecoder(getDeclaredEncoding(chunk, 'xml') ?? 'utf-8');
      await onText(decoder.decode(chunk, {stream: true}));
      this.readContentByteCount += chunk.length;
      await this.context.checkpoint(this.getProgress());
      if (this.context.isFull()) {
        return;
      }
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

  private findEntry(path: string): ZipEntry | undefined {
    return (
      this.entriesByName.get(path) ?? this.entriesByNormalizedName.get(normalizeEntryName(path))
    );
  }

  private getProgress(): number {
    return this.contentByteCount > 0
      ? Math.min(1, this.readContentByteCount / this.contentByteCount)
      : 0;
  }
}

function checkInflatedSize(byteCount: number): void {
  checkLimit('inflated size', byteCount, MAX_INFLATED_BYTE_COUNT);
}
