import type {RawBlock} from '../../formatImporter';
import {BodyStyleEstimator} from './BodyStyleEstimator';
import {groupConsecutive} from './collections';
import {separateColumns} from './columns';
import {joinContinuations, MAX_PAGE_DISTANCE} from './continuations';
import {findHeadingLevel, type OutlineEntry} from './headings';
import {joinLines} from './joinLines';
import {removeLineNumbers} from './lineNumbers';
import {buildLines} from './lines';
import type {BodyStyle, Page, Paragraph, Run, Segment} from './model';
import {removeNoteMarkers} from './noteMarkers';
import {buildParagraphs} from './paragraphs';
import {buildBoxes, orderBoxes} from './readingOrder';
import {findRunningHeaders} from './runningHeaders';
import {buildSegments} from './segments';
import {removeBullet, startsWithListMarker} from './textPatterns';
import {Vocabulary} from './Vocabulary';

const PRIVATE_USE_CHARS = /[\ue000-\uf8ff\ufffd]/g;

export interface LayoutOutput {
  addBlock(block: RawBlock): void;
  /** Awaited between units of work. */
  checkpoint(): Promise<void>;
}

/**
 * Turns pages of positioned text into blocks. Pages are analyzed in batches, since running headers,
 * the body font and the spelling of a broken word show only across many pages.
 */
export class LayoutAnalyzer {
  private readonly bodyStyleEstimator = new BodyStyleEstimator();
  private readonly vocabulary = new Vocabulary();
  private readonly outlineByPage = new Map<number, OutlineEntry[]>();
  private pages: Page<Segment>[] = [];
  /** Paragraphs that a page of the next batch may continue, and those that follow them. */
  private heldParagraphs: Paragraph[] = [];

  constructor(private readonly output: LayoutOutput) {}

  addPage(page: Page<Run>, outlineEntries: OutlineEntry[]): void {
    const content = buildSegments(page.content);
    this.bodyStyleEstimator.addPage(content);
    this.outlineByPage.set(page.pageNumber, outlineEntries);
    this.pages.push({...page, content, sidewaysContent: page.sidewaysContent.map(buildSegments)});
  }

  /** Outputs the blocks of the pages added since the last call. */
  async flushBatch(isLastBatch: boolean): Promise<void> {
    const {pages} = this;
    this.pages = [];
    const body = this.bodyStyleEstimator.getBodyStyle();
    const runningHeaders = findRunningHeaders(pages, body);
    const pageParagraphs = [this.heldParagraphs];
    for (const page of pages) {
      await this.output.checkpoint();
      for (const segments of [page.content, ...page.sidewaysContent]) {
        const bodySegments = segments.filter(segment => !runningHeaders.has(segment));
        pageParagraphs.push(this.findParagraphs(bodySegments, page, body));
      }
    }
    const paragraphs = joinContinuations(pageParagraphs.flat());
    const lastClosedPage = isLastBatch ? Infinity : pages.at(-1)!.pageNumber - MAX_PAGE_DISTANCE;
    const heldIndex = paragraphs.findIndex(({lastPageNumber}) => lastPageNumber > lastClosedPage);
    this.heldParagraphs = heldIndex < 0 ? [] : paragraphs.splice(heldIndex);
    for (const group of groupConsecutive(paragraphs, (a, b) => a.pageNumber === b.pageNumber)) {
      await this.output.checkpoint();
      group.forEach(paragraph => this.output.addBlock(this.createBlock(paragraph, body)));
    }
  }

  private findParagraphs(segments: Segment[], page: Page<Segment>, body: BodyStyle): Paragraph[] {
    const lines = buildLines(separateColumns(removeNoteMarkers(removeLineNumbers(segments))));
    this.vocabulary.addPage(lines);
    return buildParagraphs(orderBoxes(buildBoxes(lines, body)), page, body);
  }

  private createBlock({lines, pageNumber}: Paragraph, body: BodyStyle): RawBlock {
    const fullText = joinLines(lines, this.vocabulary);
    const outlineEntries = this.outlineByPage.get(pageNumber) ?? [];
    const headingLevel = findHeadingLevel(fullText, lines, body, outlineEntries);
    const isListItem = headingLevel === undefined && startsWithListMarker(fullText);
    // No font on the phone has a glyph for a private use character.
    const text = (isListItem ? removeBullet(fullText) : fullText).replace(PRIVATE_USE_CHARS, '');
    return headingLevel === undefined
      ? {kind: isListItem ? 'listItem' : 'paragraph', text, pageNumber}
      : {kind: 'heading', text, headingLevel, pageNumber};
  }
}
