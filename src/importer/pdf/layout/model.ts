/**
 * Horizontal text at a position, in points. The page is turned so that the text reads from left to
 * right, and `baseline` grows downward. A threshold named `…_EM` is a multiple of `fontSize`.
 */
export interface PositionedText {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  isBold: boolean;
  isMonospace: boolean;
}

export interface Space {
  widthEm: number;
  /** False if the page has no space glyph here, and pdf.js inferred the space from a gap. */
  isDrawn: boolean;
}

/** Text in one font, as pdf.js reports it. */
export interface Run extends PositionedText {
  /** One for each space in `text`. */
  spaces: Space[];
  followsSpace: boolean;
}

/** Adjacent runs on one baseline: a line of a column, a table cell or a label. */
export interface Segment extends PositionedText {
  runs: Run[];
  /** It holds all cells of a table row in which a cell wraps. */
  isTableRow?: boolean;
}

export interface Line extends PositionedText {
  /** A table row or an entry in a table of contents. */
  isTabular: boolean;
  lastCellLeft: number;
  /** Starts with the raised label of a footnote. */
  isNote: boolean;
}

/** Consecutive lines, one below the other, without a large gap. */
export interface TextBox {
  lines: Line[];
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A bookmark of the PDF. */
export interface OutlineEntry {
  title: string;
  level: number;
}

export interface Page<Content> {
  pageNumber: number;
  width: number;
  height: number;
  /** In the order in which the page draws it. */
  content: Content[];
  /** Text at a right angle to `content`, a list for each direction. */
  sidewaysContent: Content[][];
  /** It draws an image or many curves, which may show text that cannot be extracted. */
  hasGraphics: boolean;
}

export interface Paragraph {
  lines: Line[];
  pageNumber: number;
  lastPageNumber: number;
  isSideways: boolean;
  /** It is the first of its box and not indented, so it may continue an earlier paragraph. */
  hasOpenStart: boolean;
  /** It is the last of its box and its last line is full, so it may continue later. */
  hasOpenEnd: boolean;
}

/** What the pages read so far say about the document's running text. */
export interface BodyStyle {
  fontSize: number;
  /** The distance between baselines, as a multiple of the font size. */
  lineSpacing: number;
  isBold: boolean;
  isMonospace: boolean;
}

/** The narrowest gap that separates two words. */
export const MIN_SPACE_EM = 0.15;
const FONT_SIZE_TOLERANCE = 0.07;
/** Leaves room for a superscript, a subscript and the parts of an inline fraction. */
const MAX_BASELINE_SHIFT_EM = 0.65;
/** Text may start left of the end of the text before it, as a denominator does. */
const MAX_BACKTRACK_EM = 1;
const EDGE_TOLERANCE_EM = 0.1;

export function hasSameFontSize(first: {fontSize: number}, second: {fontSize: number}): boolean {
  return Math.abs(first.fontSize - second.fontSize) <= FONT_SIZE_TOLERANCE * first.fontSize;
}

export function isSmallerThan(first: {fontSize: number}, second: {fontSize: number}): boolean {
  return first.fontSize < second.fontSize && !hasSameFontSize(second, first);
}

export function overlapsHorizontally(
  first: {left: number; right: number},
  second: {left: number; right: number},
): boolean {
  return first.left < second.right && second.left < first.right;
}

/** True if `next` lies on the line of `previous` and does not start before it. */
export function followsOnLine(previous: PositionedText, next: PositionedText): boolean {
  const fontSize = Math.max(previous.fontSize, next.fontSize);
  return (
    Math.abs(next.baseline - previous.baseline) <= MAX_BASELINE_SHIFT_EM * fontSize &&
    next.left >= previous.left - MAX_BACKTRACK_EM * fontSize
  );
}

export function endsAtSameEdge(first: PositionedText, second: PositionedText): boolean {
  return Math.abs(first.right - second.right) <= EDGE_TOLERANCE_EM * first.fontSize;
}
