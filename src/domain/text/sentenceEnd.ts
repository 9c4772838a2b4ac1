import type {Word} from './tokenizer';
import {hasSentenceMark} from './wordDuration';

/** Abbreviations of the app's languages that usually precede a capital letter or a number. */
const ABBREVIATIONS = new Set(
  (
    'mr mrs ms dr prof st jr sr rev hon capt col gen lt sgt mt vs cf fig vol pp approx ' +
    'sra srta dra ud uds vd pág núm hr fr nr bzw ca vgl ggf evtl inkl abb bd str ' +
    'mme mlle mm mgr sig dott avv ing pag adib'
  ).split(' '),
);
/** An initial ("J", the "z" and "B" of "z. B.") or a dotted form ("e.g"). "I" is a pronoun. */
const INITIALS_PATTERN = /^(?!I$)(?:\p{L}{1,2}\.)*[\p{Lu}\p{Ll}]$/u;
const LIST_NUMBER_PATTERN = /^[\d.]+$/;
const LOWER_CASE_PATTERN = /^\p{Ll}/u;

/** True if `words[wordOffset]` ends a sentence of `text`. The last word always does. */
export function isSentenceEnd(text: string, words: Word[], wordOffset: number): boolean {
  const word = words[wordOffset]!;
  const nextWord = words[wordOffset + 1];
  if (nextWord === undefined) {
    return true;
  }
  if (!hasSentenceMark(text, word) || LOWER_CASE_PATTERN.test(text.charAt(nextWord.coreStart))) {
    return false;
  }
  const core = text.slice(word.coreStart, word.coreEnd);
  const isAbbreviation =
    ABBREVIATIONS.has(core.toLowerCase()) ||
    INITIALS_PATTERN.test(core) ||
    (wordOffset === 0 && LIST_NUMBER_PATTERN.test(core));
  return !(isAbbreviation && text.slice(word.coreEnd, word.end) === '.');
}
