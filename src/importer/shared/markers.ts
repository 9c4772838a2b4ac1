/** Rules that recognize note references and page or line numbers by their text. */

const NOTE_LABEL = /^[[(（〔]?(?:[\d⁰¹²³⁴-⁹]{1,4}|[*†‡§¶]{1,3}|\^?[a-z]|[ivx]{1,5})[\])）〕]?,?$/i;
/** A label that no sentence uses as a word, even on the baseline. */
const EVIDENT_NOTE_LABEL = /^(?:[[〔]\w{1,4}[\]〕]|[*†‡]{1,3}|[⁰¹²³⁴-⁹]{1,4}|[①-⑳])$/;
/** The text of a heading's permalink, or of a link from a note back to its reference. */
const LINK_SYMBOL = /^(?:[#¶§^↑↩↵⤴][\ufe0e\ufe0f]?|🔗)$/;
const BRACKETED_TEXT = /^\[[^\]]{0,40}\](?::.{0,12})?$/;
const WORD = /[a-zÀ-ÿА-я]{3}|[\u3400-\u9fff]{3}/i;
const LOCATOR =
  /^[[({]?(?:[a-z]{1,5}\.?\s)?(?:\D{0,3}\d[\d\s.:–-]{0,8}[a-z]?|[ivxlc]{1,8})\.?[\])}]?$/i;
/** Four letters exclude abbreviations such as "p." and "fig.". */
const WORD_END = /[a-zß-ÿ]{4}[.,;:!?"”’)]*$/;
const PUNCTUATION_ONLY = /^[\s,;[\]()–-]*$/;

/** True if a link with this trimmed `text` and a fragment target refers to a note. */
export function isNoteLinkText(text: string, isRaised: boolean): boolean {
  return EVIDENT_NOTE_LABEL.test(text) || (isRaised && NOTE_LABEL.test(text));
}

/** True for a linked number that is written onto the end of a word, as in "known.12". */
export function isAttachedNumber(text: string, precedingText: string): boolean {
  return /^\d{1,3}$/.test(text) && WORD_END.test(precedingText.slice(-8));
}

export function isLinkSymbol(text: string): boolean {
  return LINK_SYMBOL.test(text);
}

/** False if an element marked as a note reference wraps words of the sentence. */
export function isNoteReferenceText(text: string): boolean {
  return NOTE_LABEL.test(text) || BRACKETED_TEXT.test(text) || !WORD.test(text);
}

/** True for raised text such as "[3]" or "[citation needed]". */
export function isCitationText(text: string): boolean {
  return BRACKETED_TEXT.test(text);
}

/** True for the brackets and commas that remain of a group of removed references. */
export function isReferenceResidue(text: string): boolean {
  return PUNCTUATION_ONLY.test(text);
}

/** False if an element marked as a page or line number wraps other text. */
export function isLocatorText(text: string): boolean {
  return LOCATOR.test(text);
}

/** Returns what replaces a removed marker: a space, if the marker held the space between words. */
export function getMarkerReplacement(text: string): string {
  return text.trim().length < text.length ? ' ' : '';
}
