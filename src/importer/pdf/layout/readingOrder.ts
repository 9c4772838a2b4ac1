import {
  hasSameFontSize,
  isSmallerThan,
  overlapsHorizontally,
  type BodyStyle,
  type Line,
  type TextBox,
} from './model';

/** The space that ends a box, beyond the distance between two lines of the body. */
const MAX_EXTRA_GAP_EM = 1.3;
const MAX_INDENT_EM = 3;
/** A line that starts this far left of the one above, after a gap, spans several columns. */
const MIN_SPANNING_OUTDENT_EM = 12;
const MIN_SPANNING_GAP_EM = 0.3;
const ASCENT_EM = 0.7;
/** Ordering is quadratic. A page with more boxes, such as a map, keeps its drawing order. */
const MAX_ORDERED_BOX_COUNT = 120;

function createBox(lines: Line[]): TextBox {
  const firstLine = lines[0]!;
  return {
    lines,
    left: lines.reduce((left, line) => Math.min(left, line.left), Infinity),
    right: lines.reduce((right, line) => Math.max(right, line.right), -Infinity),
    top: firstLine.baseline - ASCENT_EM * firstLine.fontSize,
    bottom: lines[lines.length - 1]!.baseline,
  };
}

export function buildBoxes(lines: Line[], body: BodyStyle): TextBox[] {
  const maxDistanceEm = body.lineSpacing + MAX_EXTRA_GAP_EM;
  const continuesBox = (previous: Line, line: Line) => {
    const distance = line.baseline - previous.baseline;
    // A short last line may end left of the indent of the next paragraph.
    const reach = {
      left: line.left - MAX_INDENT_EM * line.fontSize,
      right: line.right + MAX_INDENT_EM * line.fontSize,
    };
    const spansColumns =
      previous.left - line.left >= MIN_SPANNING_OUTDENT_EM * line.fontSize &&
      distance >= (body.lineSpacing + MIN_SPANNING_GAP_EM) * line.fontSize;
    return (
      !spansColumns &&
      distance > 0 &&
      distance <= maxDistanceEm * Math.min(previous.fontSize, line.fontSize) &&
      overlapsHorizontally(previous, hasSameFontSize(previous, line) ? reach : line)
    );
  };
  const groups: Line[][] = [];
  for (const line of lines) {
    const lastGroup = groups.at(-1);
    // A margin note may be drawn between two lines of the main text.
    const followsNote = lastGroup !== undefined && isSmallerThan(lastGroup[0]!, line);
    const openGroup = [followsNote ? groups.at(-2) : undefined, lastGroup].find(
      group => group !== undefined && continuesBox(group.at(-1)!, line),
    );
    if (openGroup) {
      openGroup.push(line);
    } else {
      groups.push([line]);
    }
  }
  return groups.map(createBox);
}

/** True if `first` starts above `second` in its column, or lies directly to its left. */
function precedesBox(first: TextBox, second: TextBox): boolean {
  return overlapsHorizontally(first, second)
    ? first.top < second.top
    : first.left < second.left && first.top < second.bottom && second.top < first.bottom;
}

/**
 * Sorts boxes topologically by position. Where position leaves a choice, drawing order decides:
 * it is the only evidence of whether a grid of boxes is a table or a set of columns.
 */
export function orderBoxes(boxes: TextBox[]): TextBox[] {
  if (boxes.length > MAX_ORDERED_BOX_COUNT) {
    return boxes;
  }
  const pending = boxes.map(box => ({
    box,
    predecessors: new Set(boxes.filter(other => precedesBox(other, box))),
  }));
  const orderedBoxes: TextBox[] = [];
  while (pending.length > 0) {
    // In a cycle no box is ready, and the first drawn is taken.
    const readyIndex = pending.findIndex(({predecessors}) => predecessors.size === 0);
    const {box} = pending.splice(Math.max(readyIndex, 0), 1)[0]!;
    pending.forEach(({predecessors}) => predecessors.delete(box));
    orderedBoxes.push(box);
  }
  return orderedBoxes;
}
