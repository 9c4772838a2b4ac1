import type {TextChunk} from '../decodeText';

/** marked is quadratic in the length of its input. The longer a part, the worse a cut may be. */
const BLOCK_CUT_CHAR_COUNT = 2_000;
const LIST_ITEM_CUT_CHAR_COUNT = 4_000;
const LINE_CUT_CHAR_COUNT = 8_000;
const LIST_ITEM = /^\s*(?:[-*+]|\d{1,9}[.)])\s/;
const UNINDENTED = /^\S/;

function isCutBefore(line: string, previousLine: string, charCount: number): boolean {
  if (charCount + line.length < BLOCK_CUT_CHAR_COUNT) {
    return false;
  }
  return (
    charCount + line.length >= LINE_CUT_CHAR_COUNT ||
    (previousLine.trim() === '' && UNINDENTED.test(line)) ||
    (charCount >= LIST_ITEM_CUT_CHAR_COUNT && LIST_ITEM.test(line))
  );
}

/** Regroups whole lines into parts of a few kilobytes, between blocks where possible. */
export function* splitMarkdown(segments: Iterable<TextChunk>): Generator<TextChunk> {
  let part = '';
  let previousLine = '';
  for (const {text, progress} of segments) {
    const parts: string[] = [];
    text
      .slice(0, -1)
      .split('\n')
      .forEach(line => {
        if (isCutBefore(line, previousLine, part.length)) {
          parts.push(part);
          part = '';
        }
        part += `${line}\n`;
        previousLine = line;
      });
    yield* parts.map(partText => ({text: partText, progress}));
  }
  yield {text: part, progress: 1};
}
