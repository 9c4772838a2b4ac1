import {isWideChar} from '../../shared/characters';
import type {Vocabulary} from '../../shared/Vocabulary';

/** A line can break after these without a space: an unspaced dash, and a slash in a path. */
const UNSPACED_END = /[^ ][—–/]$/;
const UNSPACED_DASH_START = /^—[^ ,.;]/;
const URL_END = /(?:https?:|www\.)\S*$/;
const URL_CONTINUATION = /^(?:\/|[a-z\d-]+[./]\w)/;
const CJK_QUOTATION_MARKS = '“”‘’…—';

function isUnspacedBreak(text: string, nextText: string): boolean {
  const lastChar = text.charAt(text.length - 1);
  const firstChar = nextText.charAt(0);
  if (isWideChar(lastChar) || isWideChar(firstChar)) {
    return true;
  }
  return (
    UNSPACED_END.test(text.slice(-2)) ||
    (CJK_QUOTATION_MARKS.includes(lastChar) && isWideChar(text.charAt(text.length - 2))) ||
    // A dash after a space or a comma opens a parenthesis in Spanish.
    (UNSPACED_DASH_START.test(nextText) && !nextText.includes('— ')) ||
    (URL_CONTINUATION.test(nextText) && URL_END.test(text))
  );
}

function appendLineEnd(text: string, nextText: string, vocabulary: Vocabulary): string {
  if (text.endsWith(' -')) {
    return vocabulary.isDetachedHyphen(text, nextText) ? text.slice(0, -2) : `${text} `;
  }
  if (text.endsWith('-')) {
    return URL_END.test(text) ? text : text.slice(0, -1) + vocabulary.resolveHyphen(text, nextText);
  }
  return isUnspacedBreak(text, nextText) ? text : `${text} `;
}

/** Returns the text of a paragraph, with its broken words made whole. */
export function joinLines(lines: {text: string}[], vocabulary: Vocabulary): string {
  return lines
    .map(({text}, index) => {
      const nextLine = lines[index + 1];
      return nextLine ? appendLineEnd(text, nextLine.text, vocabulary) : text;
    })
    .join('');
}
