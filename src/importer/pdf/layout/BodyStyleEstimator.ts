import {addCount, findMostFrequent} from './collections';
import {overlapsHorizontally, type BodyStyle, type PositionedText} from './model';
import {continuesSentence} from './textPatterns';

/** Notes, code or an index in smaller type can outweigh the body, but rarely by more than this. */
const MIN_BODY_SHARE = 0.3;
const DEFAULT_LINE_SPACING = 1.2;
const MIN_LINE_SPACING = 0.9;
const MAX_LINE_SPACING = 3;
const LINE_SPACING_STEP = 0.05;
const FONT_SIZE_STEP = 0.25;

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Accumulates the fonts and line distances of the pages read so far. */
export class BodyStyleEstimator {
  private readonly charCountBySize = new Map<number, number>();
  private readonly charCountBySpacing = new Map<number, number>();
  private charCount = 0;
  private boldCharCount = 0;
  private monospaceCharCount = 0;

  addPage(lines: PositionedText[]): void {
    lines.forEach((line, index) => {
      const charCount = line.text.length;
      this.charCount += charCount;
      this.boldCharCount += line.isBold ? charCount : 0;
      this.monospaceCharCount += line.isMonospace ? charCount : 0;
      addCount(this.charCountBySize, roundToStep(line.fontSize, FONT_SIZE_STEP), charCount);
      // The line above is up to three segments back if line numbers or columns alternate with it.
      const above = lines
        .slice(Math.max(index - 3, 0), index)
        .reverse()
        .find(other => overlapsHorizontally(other, line));
      if (above && continuesSentence(above.text, line.text)) {
        this.addSpacing((line.baseline - above.baseline) / line.fontSize, above.text.length);
      }
    });
  }

  getBodyStyle(): BodyStyle {
    const commonSizes = [...this.charCountBySize]
      .filter(([, charCount]) => charCount >= MIN_BODY_SHARE * this.charCount)
      .map(([fontSize]) => fontSize);
    return {
      fontSize: Math.max(findMostFrequent(this.charCountBySize) ?? 0, ...commonSizes),
      lineSpacing: findMostFrequent(this.charCountBySpacing) ?? DEFAULT_LINE_SPACING,
      isBold: this.boldCharCount > this.charCount / 2,
      isMonospace: this.monospaceCharCount > this.charCount / 2,
    };
  }

  private addSpacing(lineSpacing: number, charCount: number): void {
    if (lineSpacing >= MIN_LINE_SPACING && lineSpacing <= MAX_LINE_SPACING) {
      addCount(this.charCountBySpacing, roundToStep(lineSpacing, LINE_SPACING_STEP), charCount);
    }
  }
}
