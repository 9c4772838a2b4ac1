import type {RawBlock} from '../formatImporter';

const CELL_SEPARATOR = ' · ';
/** A longer cell is prose, which reads better as a paragraph than as part of a row. */
const MAX_CELL_CHAR_COUNT = 200;
const MAX_ROW_CELL_COUNT = 100;

/**
 * Passes blocks on, joining the short one-paragraph cells of a table row into one block.
 * Any other cell keeps its own blocks, so a table that only lays out a page reads as that page.
 */
export class TableWriter {
  private rowCells: string[] = [];
  private cellBlock: RawBlock | null = null;
  private isAtCellStart = false;

  constructor(private readonly addBlock: (block: RawBlock) => void) {}

  write(block: RawBlock): void {
    const isRowCell =
      this.isAtCellStart && block.kind === 'paragraph' && block.text.length <= MAX_CELL_CHAR_COUNT;
    if (isRowCell) {
      this.cellBlock = block;
      this.isAtCellStart = false;
    } else {
      this.flush();
      this.addBlock(block);
    }
  }

  startCell(): void {
    this.endCell();
    this.isAtCellStart = true;
  }

  endCell(): void {
    if (this.cellBlock) {
      this.rowCells.push(this.cellBlock.text);
      this.cellBlock = null;
    }
    this.isAtCellStart = false;
    if (this.rowCells.length >= MAX_ROW_CELL_COUNT) {
      this.flush();
    }
  }

  /** Writes all buffered text. Call it at the start and the end of each row. */
  flush(): void {
    if (this.rowCells.length > 0) {
      this.addBlock({kind: 'paragraph', text: this.rowCells.join(CELL_SEPARATOR)});
      this.rowCells = [];
    }
    if (this.cellBlock) {
      this.addBlock(this.cellBlock);
      this.cellBlock = null;
    }
    this.isAtCellStart = false;
  }
}
