import {isWideChar} from '../../shared/characters';
import {groupConsecutive} from './collections';
import type {PositionedText, Run} from './model';

const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u065f\u066e-\u06ef\u06fa-\u08ff]/;
const LEFT_TO_RIGHT_CHAR = /[\dA-Za-zÀ-ӿ\u0660-\u0669\u06f0-\u06f9]/;
const REVERSED_BRACKET = /(?:^| )\)[^ .,]|[^ ]\((?:[ .,]|$)/;
const MAX_STACK_OFFSET_EM = 0.1;
const MAX_STACK_DISTANCE_EM = 1.1;

export function hasRightToLeftText({text}: {text: string}): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text);
}

export function isRightToLeft(texts: {text: string}[]): boolean {
  const balance = texts.reduce(
    (sum, item) => sum + (hasRightToLeftText(item) ? item.text.length : -item.text.length),
    0,
  );
  return balance > 0;
}

/** Flips a position, so that the rules for indents and columns apply to right-to-left text. */
export function mirrorText<Text extends PositionedText>(text: Text, width: number): Text {
  return {...text, left: width - text.right, right: width - text.left};
}

/**
 * Reverses a right-to-left line whose `parts` are in visual order, and keeps the order of each
 * embedded left-to-right phrase. pdf.js has already reordered the characters within a run.
 */
export function toLogicalOrder(parts: string[]): string[] {
  const isEmbedded = (part = '') =>
    LEFT_TO_RIGHT_CHAR.test(part) && !RIGHT_TO_LEFT_LETTER.test(part);
  // An even index holds the separator between two runs, which is empty or a space.
  const isInPhrase = (index: number) =>
    index % 2 === 0
      ? isEmbedded(parts[index - 1]) && isEmbedded(parts[index + 1])
      : isEmbedded(parts[index]);
  return groupConsecutive(
    parts,
    (_previous, _part, _group, index) => isInPhrase(index - 1) && isInPhrase(index),
  )
    .reverse()
    .flat();
}

/** Some writers report a mirrored bracket by its shape, so that a parenthesis opens with ")". */
export function restoreBrackets(text: string): string {
  return REVERSED_BRACKET.test(text)
    ? text.replace(/[()]/g, char => (char === '(' ? ')' : '('))
    : text;
}

function isStacked(previous: Run | undefined, run: Run): boolean {
  return (
    previous !== undefined &&
    Math.abs(run.left - previous.left) <= MAX_STACK_OFFSET_EM * run.fontSize &&
    run.baseline > previous.baseline &&
    run.baseline - previous.baseline <= MAX_STACK_DISTANCE_EM * run.fontSize &&
    run.text.length === 1 &&
    isWideChar(run.text)
  );
}

/** True for vertical CJK text that is drawn glyph by glyph in a horizontal font. */
export function isStackedVertically(runs: Run[]): boolean {
  return runs.filter((run, index) => isStacked(runs[index - 1], run)).length > runs.length / 2;
}

/** Turns a glyph of a vertical line, so that the rightmost line of the page becomes the top one. */
export function turnStackedRun(run: Run, pageWidth: number): Run {
  const left = run.baseline - run.fontSize;
  return {...run, left, right: run.baseline, baseline: pageWidth - run.left};
}
