import {CharacterClass, getCharacterClass} from '../domain/text/characterClass';
import {truncateText} from '../domain/truncateText';

const SENTENCE_MARKS = ['.', '!', '?', '…', '。', '！', '？', '।'];
/**
 * Matches from a sentence mark to the end of its closing quotes. A full stop after an initial or
 * a short title ("Mr."), or before a lower-case letter, does not end a sentence.
 */
const SENTENCE_END_PATTERN =
  /(?:[!?…।]|\.(?<!\b(?:[A-Za-z]|[A-Z][a-z]{1,2})\.))(?:["'”’“«)\]]|\s?»(?= ))*(?= [^a-z»])|[。！？](?![。！？])[”’」』）》]*/y;
/** Bounds the search for a character boundary in a run of combining marks. */
const MAX_EXTENDER_COUNT = 32;

function findLastSentenceEnd(text: string, maxLength: number): number {
  let lastEnd = 0;
  for (const mark of SENTENCE_MARKS) {
    let markIndex = text.lastIndexOf(mark, maxLength - 1);
    for (; markIndex > lastEnd; markIndex = text.lastIndexOf(mark, markIndex - 1)) {
      SENTENCE_END_PATTERN.lastIndex = markIndex;
      if (SENTENCE_END_PATTERN.test(text) && SENTENCE_END_PATTERN.lastIndex <= maxLength) {
        lastEnd = SENTENCE_END_PATTERN.lastIndex;
      }
    }
  }
  return lastEnd;
}

/** Returns the last index up to `maxLength` that is not inside a character or a surrogate pair. */
export function findCharacterBoundary(text: string, maxLength: number): number {
  for (let index = maxLength; index >= Math.max(0, maxLength - MAX_EXTENDER_COUNT); index--) {
    if (getCharacterClass(text, index) !== CharacterClass.EXTENDER) {
      return index;
    }
  }
  return truncateText(text, maxLength).length;
}

/** Returns where to cut `text` to `maxLength`: at a sentence end, else a space, else the limit. */
export function findSplitIndex(text: string, maxLength: number): number {
  return (
    findLastSentenceEnd(text, maxLength) ||
    Math.max(0, text.lastIndexOf(' ', maxLength)) ||
    findCharacterBoundary(text, maxLength)
  );
}
