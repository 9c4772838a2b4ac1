import {MAX_DOCUMENT_CHAR_COUNT} from '../../domain/document';
import type {RawBlock} from '../formatImporter';
import {joinLines} from '../shared/joinLines';
import {formatSubscript, formatSuperscript} from '../shared/superscript';
import {TableWriter} from '../shared/TableWriter';
import type {Baseline} from './groupState';

/** Past these sizes a paragraph is written in parts, which bounds memory and the time per write. */
const MAX_LINE_COUNT = 2_000;
const MAX_RUN_CHAR_COUNT = 8_000;
const MAX_PENDING_CHAR_COUNT = MAX_DOCUMENT_CHAR_COUNT;
const MAX_MARKER_CHAR_COUNT = 100;
/** A raised run of at most this length directly before a footnote is its custom mark. */
const MAX_NOTE_MARK_CHAR_COUNT = 4;

/** A list without list markup, as pandoc writes it and as people type it: a marker and a tab. */
const TYPED_MARKER = /^(?:[•◦▪]\s|(?:[·–*-]|\(?(?:\d{1,3}|[a-z]|[ivxlc]{2,6})[.)]) ?\t)/i;
/** Word draws its second-level bullet as the letter "o". */
const BULLET_MARKER = /^(?:o|[^\w\u0370-\u1fff\u2460-\u24ff\u3040-\ud7af\uff10-\uff5a]*)$/;

export interface ParagraphFormat {
  headingLevel: number | null;
  isInList: boolean;
  isInTable: boolean;
}

/** Returns the text that a list marker contributes to its item: a number, but no bullet. */
function formatMarker(marker: string, isHeading: boolean): string {
  if (BULLET_MARKER.test(marker)) {
    return '';
  }
  return /^\d+$/.test(marker) && !isHeading ? `${marker}. ` : `${marker} `;
}

/** Builds the blocks of one stream of paragraphs: the body, a footnote or a text box. */
export class TextFlow {
  private readonly table: TableWriter;
  private lines: string[] = [];
  private line = '';
  private shiftedRun = '';
  private baseline: Baseline = 'normal';
  private marker: string | null = null;
  /** The notes and text boxes of the current paragraph, which follow it. */
  private attachedBlocks: RawBlock[] = [];
  private pendingCharCount = 0;
  private isInCell = false;

  constructor(addBlock: (block: RawBlock) => void) {
    this.table = new TableWriter(addBlock);
  }

  get isOversized(): boolean {
    const itemCount = this.lines.length + this.attachedBlocks.length;
    return this.pendingCharCount > MAX_PENDING_CHAR_COUNT || itemCount > MAX_LINE_COUNT;
  }

  appendText(text: string, baseline: Baseline): void {
    if (baseline !== this.baseline || this.shiftedRun.length > MAX_RUN_CHAR_COUNT) {
      this.endRun();
      this.baseline = baseline;
    }
    if (baseline === 'normal') {
      this.line += text;
    } else {
      this.shiftedRun += text;
    }
    this.pendingCharCount += text.length;
  }

  appendMarkerText(text: string): void {
    this.marker = ((this.marker ?? '') + text).slice(0, MAX_MARKER_CHAR_COUNT);
  }

  attachBlock(block: RawBlock): void {
    this.attachedBlocks.push(block);
    this.pendingCharCount += block.text.length;
  }

  /** Ends a raised or lowered run, which is formatted as a whole. */
  endRun(): void {
    if (this.shiftedRun !== '') {
      const format = this.baseline === 'raised' ? formatSuperscript : formatSubscript;
      this.line += format(this.shiftedRun);
      this.shiftedRun = '';
    }
  }

  dropNoteMark(): void {
    if (this.baseline === 'raised' && this.shiftedRun.length <= MAX_NOTE_MARK_CHAR_COUNT) {
      this.shiftedRun = '';
    }
  }

  breakLine(): void {
    this.endRun();
    this.lines.push(this.line.trim());
    this.line = '';
  }

  endParagraph(format: ParagraphFormat): void {
    if (format.isInTable && !this.isInCell) {
      this.table.startCell();
      this.isInCell = true;
    }
    this.breakLine();
    this.writeLines(format);
    this.attachedBlocks.forEach(block => this.table.write(block));
    this.lines = [];
    this.marker = null;
    this.attachedBlocks = [];
    this.pendingCharCount = 0;
  }

  endCell(format: ParagraphFormat): void {
    this.endParagraph({...format, isInTable: true});
    this.table.endCell();
    this.isInCell = false;
  }

  endRow(): void {
    this.table.flush();
    this.isInCell = false;
  }

  private writeLines({headingLevel, isInList}: ParagraphFormat): void {
    const {lines} = this;
    const typedMarker = this.marker === null ? TYPED_MARKER.exec(lines[0] ?? '')?.[0] : undefined;
    if (typedMarker) {
      lines[0] = lines[0]!.slice(typedMarker.length);
    }
    const marker = (typedMarker ?? this.marker)?.trim();
    const isHeading = headingLevel !== null;
    const isListItem = isInList || marker !== undefined;
    for (const lineText of joinLines(lines, isHeading || isListItem ? 'joined' : 'prose')) {
      const text = marker ? formatMarker(marker, isHeading) + lineText : lineText;
      this.table.write(
        isHeading
          ? {kind: 'heading', text, headingLevel}
          : {kind: isListItem ? 'listItem' : 'paragraph', text},
      );
    }
  }
}
