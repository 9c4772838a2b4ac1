import type {RawBlock} from '../formatImporter';
import {TableWriter} from '../shared/TableWriter';
import {Paragraph, type Definitions} from './Paragraph';

/** Past this count, deferred blocks are written where they stand, which bounds each write. */
const MAX_DEFERRED_BLOCK_COUNT = 1000;

/** One flow of paragraphs and tables: the body, a text box or a note. */
export class Story {
  readonly table: TableWriter;
  paragraph: Paragraph;
  /** Text boxes and footnotes, which follow the paragraph or table row that anchors them. */
  private deferredBlocks: RawBlock[] = [];
  private rowDepth = 0;

  constructor(
    private readonly definitions: Definitions,
    addBlock: (block: RawBlock) => void,
  ) {
    this.table = new TableWriter(addBlock);
    this.paragraph = new Paragraph(definitions);
  }

  appendText(text: string, verticalAlignment?: string): void {
    this.paragraph.appendText(text, verticalAlignment);
    if (this.paragraph.buffer.isOversized) {
      this.paragraph.takeBlocks(false).forEach(block => this.table.write(block));
    }
  }

  deferBlock(block: RawBlock): void {
    this.deferredBlocks.push(block);
    if (this.deferredBlocks.length > MAX_DEFERRED_BLOCK_COUNT) {
      this.writeParagraph();
      this.writeDeferredBlocks();
    }
  }

  endParagraph(): void {
    const {paragraph} = this;
    if (paragraph.isMarkDeleted || paragraph.properties.isDropCap) {
      // The paragraph whose mark remains gives its properties to the merged text.
      paragraph.properties = {};
      paragraph.isMarkDeleted = false;
      return;
    }
    this.writeParagraph();
    if (this.rowDepth === 0) {
      this.writeDeferredBlocks();
    }
  }

  startRow(): void {
    this.flush();
    this.rowDepth += 1;
  }

  endCell(): void {
    this.writeParagraph();
    this.table.endCell();
  }

  endRow(): void {
    this.rowDepth -= 1;
    this.flush();
  }

  flush(): void {
    this.writeParagraph();
    this.table.flush();
    this.writeDeferredBlocks();
  }

  private writeParagraph(): void {
    this.paragraph.takeBlocks(true).forEach(block => this.table.write(block));
    this.paragraph = new Paragraph(this.definitions);
  }

  private writeDeferredBlocks(): void {
    if (this.deferredBlocks.length > 0) {
      this.deferredBlocks.forEach(block => this.table.write(block));
      this.deferredBlocks = [];
    }
  }
}
