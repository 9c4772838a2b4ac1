/* eslint-disable no-control-regex -- These patterns exist to remove control characters. */

/** Finds a character outside the common ranges that no step below changes. */
const UNCOMMON_CHARACTER_PATTERN =
  /[^ -~\u00a1-\u00ac\u00ae-\u02ff\u2010-\u2027\u3001-\u3029\u4e00-\u9fff\uff01-\uff5e]/;

/** Controls, soft hyphens and zero-width characters, except a word break in an unspaced script. */
const INVISIBLE_PATTERN =
  /[\0-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u2060\ufeff\ufff9-\ufffc\ufffe\uffff]|\u200b(?![\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff])/g;
const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
/** Whitespace other than a space, except the no-break space of French punctuation. */
const SPECIAL_SPACE_PATTERN = /[^\S \xa0\u202f]|\x85|[\xa0\u202f](?<![«‹].)(?![!?;:»›])/g;
const SPACE_RUN_PATTERN = /[ \xa0\u202f]{2,}/g;

function replaceLoneSurrogate(surrogates: string): string {
  return surrogates.length === 2 ? surrogates : '\ufffd';
}

/** Returns `text` as one well-formed NFC line with collapsed whitespace. It does not trim. */
export function normalizeText(text: string): string {
  if (!UNCOMMON_CHARACTER_PATTERN.test(text)) {
    return text.includes('  ') ? text.replace(SPACE_RUN_PATTERN, ' ') : text;
  }
  return text
    .replace(SURROGATE_PATTERN, replaceLoneSurrogate)
    .replace(INVISIBLE_PATTERN, '')
    .replace(SPECIAL_SPACE_PATTERN, ' ')
    .replace(SPACE_RUN_PATTERN, ' ')
    .normalize('NFC');
}
