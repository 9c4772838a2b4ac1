import type {RawBlock} from '../../formatImporter';
import {Vocabulary} from '../../shared/Vocabulary';
import {createBlocks} from './blocks';
import {BodyStyleEstimator} from './BodyStyleEstimator';
import {groupBy} from './collections';
import {separateColumns} from './columns';
import {joinContinuations, MAX_PAGE_DISTANCE} from './continuations';
import {HeadingClassifier} from './HeadingClassifier';
import {removeLineNumbers} from './lineNumbers';
import {buildLines} from './lines';
import type {BodyStyle, OutlineEntry, Page, Paragraph, Run, Segment} from './model';
import {removeNoteMarkers} from './noteMarkers';
import {buildParagraphs, type TextArea} from './paragraphs';
import {buildBoxes, orderBoxes} from './readingOrder';
import {findRunningHeaders} from './runningHeaders';
import {segmentPage} from './segments';
import {findStamps} from './stamps';
import {mergeWrappedRows} from './tableRows';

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
  /** Pages that have graphics, and no text besides a running header, a page number or a stamp. */
  textlessPageCount = 0;

  private readonly bodyStyleEstimator = new BodyStyleEstimator();
  private readonly vocabulary = new Vocabulary();
  private readonly headingClassifier = new HeadingClassifier();
  private pages: Page<Segment>[] = [];
  /** Paragraphs that a page of the next batch may continue, and those that follow them. */
  private heldParagraphs: Paragraph[] = [];

  constructor(private readonly output: LayoutOutput) {}

  addPage(page: Page<Run>, outlineEntries: OutlineEntry[]): void {
    const segmentedPage = segmentPage(page);
    this.bodyStyleEstimator.addPage(segmentedPage.content);
    this.headingClassifier.addOutlineEntries(page.pageNumber, outlineEntries);
    this.pages.push(segmentedPage);
  }

  /** Outputs the blocks of the pages added since the last call. */
  async flushBatch(isLastBatch: boolean): Promise<void> {
    const {pages} = this;
    this.pages = [];
    const body = this.bodyStyleEstimator.getBodyStyle();
    const repeatedSegments = new Set([...findRunningHeaders(pages, body), ...findStamps(pages)]);
    const pageParagraphs = [this.heldParagraphs];
    for (const page of pages) {
      await this.output.checkpoint();
      const paragraphs = [page.content, ...page.sidewaysContent].flatMap(segments => {
        const bodySegments = segments.filter(segment => !repeatedSegments.has(segment));
        const area = {...page, isSideways: segments !== page.content};
        return this.findParagraphs(bodySegments, area, body);
      });
      this.textlessPageCount += page.hasGraphics && paragraphs.length === 0 ? 1 : 0;
      pageParagraphs.push(paragraphs);
    }
    const paragraphs = joinContinuations(pageParagraphs.flat());
    const lastClosedPage = isLastBatch ? Infinity : pages.at(-1)!.pageNumber - MAX_PAGE_DISTANCE;
    const heldIndex = paragraphs.findIndex(({lastPageNumber}) => lastPageNumber > lastClosedPage);
    this.heldParagraphs = heldIndex < 0 ? [] : paragraphs.splice(heldIndex);
    const context = {body, vocabulary: this.vocabulary, headingClassifier: this.headingClassifier};
    for (const group of groupBy(paragraphs, ({pageNumber}) => pageNumber).values()) {
      await this.output.checkpoint();
      createBlocks(group, context).forEach(block => this.output.addBlock(block));
    }
  }

  private findParagraphs(segments: Segment[], area: TextArea, body: BodyStyle): Paragraph[] {
    const textSegments = separateColumns(removeNoteMarkers(removeLineNumbers(segments)));
    const lines = buildLines(mergeWrappedRows(textSegments, this.vocabulary));
    this.vocabulary.addPage(lines);
    return buildParagraphs(orderBoxes(buildBoxes(lines, body)), area, body);
  }
}
