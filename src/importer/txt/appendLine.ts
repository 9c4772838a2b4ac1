import {isWideChar} from '../shared/characters';
import type {Vocabulary} from '../shared/Vocabulary';
import type {Line} from './line';

const ATTACHED_DASH = /[^\s-](?:-{1,2}|[—–\u00ad])$/;
const BROKEN_WORD_END = /^[a-zß-ÿа-я]-$/;
/** "Ein- und Ausgang", "pre- and post-war". */
const CONJUNCTION = /^(?:and|or|und|oder|eta|edo) /;
/** Text that was typeset with hyphenation ends at least this many lines in a hyphen. */
const MIN_BROKEN_WORD_COUNT = 3;
const MIN_BROKEN_WORD_SHARE = 0.03;

function endsInBrokenWord({text}: Line): boolean {
  return text.endsWith('-') && BROKEN_WORD_END.test(text.slice(-2));
}

/** False if the hyphens at the ends of `lines` are so few that they all belong to compounds. */
export function isHyphenated(lines: readonly Line[]): boolean {
  const minCount = Math.max(MIN_BROKEN_WORD_COUNT, lines.length * MIN_BROKEN_WORD_SHARE);
  return lines.filter(endsInBrokenWord).length >= minCount;
}

function isUnspacedBreak(line: Line, nextLine: Line): boolean {
  const hasWideChars = line.width > line.indentWidth + line.text.length;
  if (hasWideChars && (isWideChar(line.text.slice(-1)) || isWideChar(nextLine.text.charAt(0)))) {
    return true;
  }
  return ATTACHED_DASH.test(line.text.slice(-3)) && !CONJUNCTION.test(nextLine.text);
}

/** Appends `nextLine` to `text`, which ends with `line`. `vocabulary` is for hyphenated text. */
export function appendLine(
  text: string,
  line: Line,
  nextLine: Line,
  vocabulary: Vocabulary | null,
): string {
  if (vocabulary && endsInBrokenWord(line)) {
    return text.slice(0, -1) + vocabulary.resolveHyphen(line.text, nextLine.text) + nextLine.text;
  }
  return text + (isUnspacedBreak(line, nextLine) ? '' : ' ') + nextLine.text;
}
