import {endsSentence, isWideChar, startsLowerCase} from './characters';

/** How the forced line breaks of a paragraph are read. */
export type LineMode =
  /** One block, as in a heading. */
  | 'joined'
  /** A block a line, as in source code. */
  | 'separate'
  /** A block a line, unless a long line stops inside a sentence, as in preformatted prose. */
  | 'wrapped'
  /** A block a line, unless the break falls inside a sentence. */
  | 'prose';

/** A line this long that does not end a sentence was wrapped for its width. */
const MIN_WRAPPED_CHAR_COUNT = 60;
const MIN_WRAPPED_CJK_CHAR_COUNT = 25;

const CJK_CHAR = /[\u3001-\u30ff\u3400-\u9fff\uf900-\ufaff\uff01-\uff60]/;
const CJK_LINE_WRAP = new RegExp(
  `(${CJK_CHAR.source})[ \\t]*(?:\\r\\n?|\\n)[ \\t]*(?=${CJK_CHAR.source})`,
  'g',
);

/** Removes source line ends between Chinese or Japanese characters, where they are no space. */
export function removeCjkLineWraps(text: string): string {
  return (text.includes('\n') || text.includes('\r')) && CJK_CHAR.test(text)
    ? text.replace(CJK_LINE_WRAP, '$1')
    : text;
}

/** Returns the text that joins `nextLine` to `line`, or null if `nextLine` starts a block. */
function getLineSeparator(
  line: string,
  nextLine: string,
  mode: LineMode,
  isHardWrapped: boolean,
): string | null {
  if (mode === 'joined' || mode === 'separate') {
    return mode === 'joined' ? ' ' : null;
  }
  if (line === '' || endsSentence(line)) {
    return null;
  }
  if (isWideChar(line.slice(-1)) && isWideChar(nextLine.charAt(0))) {
    return line.length >= MIN_WRAPPED_CJK_CHAR_COUNT ? '' : null;
  }
  const isContinuation = mode === 'prose' && startsLowerCase(nextLine);
  return isContinuation || (isHardWrapped && line.length >= MIN_WRAPPED_CHAR_COUNT) ? ' ' : null;
}

/** Returns the non-empty block texts for the trimmed `lines` of one paragraph. */
export function joinLines(lines: readonly string[], mode: LineMode): string[] {
  // In verse or a list of titles no line starts in lower case, however long the lines are.
  const isHardWrapped = lines.length > 1 && lines.slice(1).some(startsLowerCase);
  const texts: string[] = [];
  let previousLine = '';
  for (const line of lines) {
    if (line !== '') {
      const separator =
        texts.length > 0 ? getLineSeparator(previousLine, line, mode, isHardWrapped) : null;
      texts.push(separator === null ? line : texts.pop() + separator + line);
    }
    previousLine = line;
  }
  return texts;
}
