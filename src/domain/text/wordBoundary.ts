import {CharacterClass, getCharacterClass} from './characterClass';

const {SPACE} = CharacterClass;

/** Punctuation that belongs to the following word. */
const OPENERS = new Set('([{«‹“„‘‚¿¡§「『（《〈【〔〖［｛﹁﹃');
const STRAIGHT_QUOTES = new Set('"\'');
/** A straight quote directly after one of these opens a quotation. */
const QUOTE_INTRODUCERS = new Set(':：-–—―');

function isOpener(text: string, index: number): boolean {
  const character = text.charAt(index);
  return (
    OPENERS.has(character) ||
    (STRAIGHT_QUOTES.has(character) && QUOTE_INTRODUCERS.has(text.charAt(index - 1)))
  );
}

/**
 * Divides the gap [`gapStart`, `gapEnd`) between two word cores, and returns the index at which
 * the second word starts. Attached punctuation stays with its word. Free-standing punctuation
 * goes to the first word, up to the first opener.
 */
export function findWordStart(text: string, gapStart: number, gapEnd: number): number {
  let attachedOpenerIndex = gapEnd;
  let lastSpaceIndex = -1;
  for (let index = gapStart; index < gapEnd; index++) {
    if (getCharacterClass(text, index) === SPACE) {
      lastSpaceIndex = index;
    } else if (isOpener(text, index)) {
      if (lastSpaceIndex >= 0) {
        return lastSpaceIndex + 1;
      }
      attachedOpenerIndex = Math.min(attachedOpenerIndex, index);
    }
  }
  return lastSpaceIndex >= 0 ? lastSpaceIndex + 1 : attachedOpenerIndex;
}
