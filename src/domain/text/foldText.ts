/** Foldings that Unicode decomposition does not give. */
const SPECIAL_FOLDINGS: [characters: string, folded: string][] = [
  ['‘’‚‛ʼ', "'"],
  ['“”„‟', '"'],
  ['\u2010\u2011', '-'],
  ['ø', 'o'],
  ['ł', 'l'],
  ['đ', 'd'],
  ['ħ', 'h'],
  ['ı', 'i'],
  ['ς', 'σ'],
];

/**
 * Accented Latin and Greek, ё, no-break spaces, typographic quotes and hyphens, and full-width
 * ASCII. Other scripts are left alone: й and が are letters of their own, not accented forms.
 */
const FOLDABLE_PATTERN =
  /[\u00a0\u00e0-\u024fʼΐά-ΰςϊ-ώё\u1e00-\u1fff\u2010\u2011‘-‟\u202f\uff01-\uff5e]/g;
const BASE_WITH_MARKS_PATTERN = /^.[\u0300-\u036f]*$/;

const foldedCharacters = new Map(
  SPECIAL_FOLDINGS.flatMap(([characters, folded]) =>
    Array.from(characters, character => [character, folded] as const),
  ),
);

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const decomposed = character.normalize('NFKD');
    const base = BASE_WITH_MARKS_PATTERN.test(decomposed) ? decomposed.charAt(0) : character;
    folded = foldedCharacters.get(base) ?? base;
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/**
 * Folds case, accents and quote style for search. The result has the length of the NFC form of
 * `text`, so a match in a folded block has the same offsets in the block.
 */
export function foldText(text: string): string {
  return (
    text
      .normalize('NFC')
      // İ is the one character whose lower case is longer.
      .replaceAll('İ', 'i')
      .toLowerCase()
      .replace(FOLDABLE_PATTERN, foldCharacter)
  );
}
