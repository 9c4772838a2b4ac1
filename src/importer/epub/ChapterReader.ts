import type {Parser} from 'htmlparser2';
import {MAX_DOCUMENT_CHAR_COUNT} from '../../domain/document';
import type {Archive} from '../archive/Archive';
import type {ImportContext, RawBlock} from '../formatImporter';
import {HtmlHandler} from '../html/HtmlHandler';
import {createHtmlParser} from '../html/parseHtml';
import {MAX_HELD_BLOCK_COUNT} from '../shared/limits';
import {ChapterHeadings} from './ChapterHeadings';
import {checkIsMarkup} from './checkEncryption';
import {createStylesheetLoader, type StylesheetLoader} from './createStylesheetLoader';
import type {NavigationEntry} from './readNavigation';
import {recoverFromDamage} from './recoverFromDamage';

/** Reads content documents. Their blocks are held until the end, where the checksum is known. */
export class ChapterReader {
  private readonly headings: ChapterHeadings;
  private readonly loadStylesheets: StylesheetLoader;
  private readonly heldBlocks: RawBlock[] = [];
  private heldCharCount = 0;

  constructor(
    private readonly archive: Archive,
    navigationEntries: readonly NavigationEntry[],
    private readonly context: ImportContext,
  ) {
    this.headings = new ChapterHeadings(navigationEntries, block => this.holdBlock(block));
    this.loadStylesheets = createStylesheetLoader(archive);
  }

  /** Adds the blocks of the document at `path`. Resolves to false if it is missing or damaged. */
  async readChapter(path: string, {isCover}: {isCover: boolean}): Promise<boolean> {
    this.headings.startDocument(path);
    const isIntact = await recoverFromDamage(
      this.parseDocument(path).then(() => true),
      false,
    );
    if (isIntact) {
      this.headings.endDocument({isCover});
      this.releaseBlocks();
    } else {
      this.headings.discardDocument();
      this.takeBlocks();
    }
    return isIntact;
  }

  private async parseDocument(path: string): Promise<void> {
    let parser: Parser | undefined;
    await this.archive.streamText(path, async text => {
      parser ??= await this.createParser(path, text);
      parser.write(text);
    });
    parser?.end();
  }

  private async createParser(path: string, firstChunk: string): Promise<Parser> {
    checkIsMarkup(this.archive, firstChunk);
    const handler = new HtmlHandler({
      addBlock: block => this.headings.write(block),
      onAnchor: id => this.headings.reachAnchor(id),
      isBook: true,
      stylesheets: await this.loadStylesheets(path, firstChunk),
    });
    return createHtmlParser(handler, true);
  }

  private holdBlock(block: RawBlock): void {
    this.heldBlocks.push(block);
    this.heldCharCount += block.text.length;
    // Bounds memory, and lets the import stop at the character cap inside one huge document.
    if (
      this.heldCharCount > MAX_DOCUMENT_CHAR_COUNT ||
      this.heldBlocks.length > MAX_HELD_BLOCK_COUNT
    ) {
      this.releaseBlocks();
    }
  }

  private releaseBlocks(): void {
    this.takeBlocks().forEach(block => this.context.addBlock(block));
  }

  private takeBlocks(): RawBlock[] {
    this.heldCharCount = 0;
    return this.heldBlocks.splice(0);
  }
}
