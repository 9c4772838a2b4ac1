const MAX_TITLE_CHAR_COUNT = 200;
const MAX_SHORT_TITLE_CHAR_COUNT = 70;

/** In the app's languages, Portuguese and Russian. */
const DIVISION =
  'book|part|volume|act|libro|parte|tomo|acto|atto|livre|partie|tome|acte|buch|teil|band|akt|llibre|' +
  'livro|liburua|zatia|chapter|scene|section|article|canto|letter|stave|appendix|cap[ií]tulo|escena|' +
  'art[ií]culo|chapitre|scène|kapitel|szene|abschnitt|artikel|capitolo|scena|articolo|cap[ií]tol|' +
  'kapitulua|atala|artikulua|artigo|глава|часть|статья';
const ROMAN_NUMERAL = '(?=[clxvi])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})';
const NUMBER_WORD =
  '(?:the )?(?:(?:twenty|thirty|forty|fifty)-?)?(?:one|two|three|four|five|six|seven|eight|nine|ten|' +
  'eleven|twelve|[a-z]{3,5}teen|twenty|thirty|forty|fifty|first|second|third|fourth|fifth|last)|' +
  'primer[oa]?|segund[oa]|tercer[oa]?|premi(?:er|ère)|deuxième|troisième|prim[oa]|second[oae]|terz[oa]|' +
  '(?:ers|zwei|drit|vier|fünf|sechs|sieb|sieben|ach|neun|zehn|elf|zwölf)te[rs]';
const NUMBER = `(?:\\d{1,4}|${ROMAN_NUMERAL}|${NUMBER_WORD})`;

/** "Chapter 3", "CHAPITRE II" and "3. Kapitel". Group 3 is whatever follows. */
const NUMBERED_DIVISION = new RegExp(
  `^(?:(${DIVISION}) +${NUMBER}|${NUMBER}\\.? +(${DIVISION}))((?:[ .:—–-].*)?)$`,
  'i',
);
const CJK_DIVISION =
  /^第 ?[\d０-９一二三四五六七八九十百千零〇○两兩]{1,8} ?([章回节節卷部篇集幕話]|[条條](?=\s|$))/;
const NAMED_DIVISION =
  /^(?:prologue|epilogue|pr[eé]face|foreword|afterword|introduction|contents|pr[oóò]log[ou]?|ep[ií]log[ou]?|prefa[cz]io(?:ne)?|introducci[oó]n?|introduzione|vorwort|nachwort|einleitung|pròleg|epíleg|hitzaurrea|序[言章]?|前言|楔子|尾[声聲]|[后後][记記])\.?$/i;
const BARE_NUMERAL = /^(?=[LXVI])(?:XL|L?X{0,3})(?:IX|IV|V?I{0,3})\.?$/;
const LEADING_NUMERAL = /^[LXVI]{1,8}\.? +[A-ZÀ-Þ][A-ZÀ-Þ' ]/;
const SECTION_NUMBER = /^\d{1,2}(?:\.\d{1,2})*\.? +(?=\S)/;
const UPPER_CASE_WORD = /^[A-ZÀ-ÞΑ-ΩА-Я].*[A-ZÀ-ÞΑ-ΩА-Я]{2}|^\d.*[A-Z]{4}/;
const TRAILING_PUNCTUATION = /[.,;:!?…"”»\]*。，；：！？」-]$/;
const TOP_DIVISION =
  /^(?:book|part|volume|a[ckt]t|l+i[bv]|tom|buch|teil|band|zatia|часть|[卷部篇])/;
/** A dot leader or a wide gap before a page number. */
const PAGE_REFERENCE = /(?:\. ?\. ?\.|\t| {2}) *\d+$/;

function isCapitalized(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase();
}

/** Rejects a sentence such as "Chapter 3 explains why" or "Part one, I think". */
function isSubtitle(suffix: string): boolean {
  const subtitle = suffix.trim();
  const isSeparated = /^[.:—–-]|^$/.test(subtitle);
  return isSeparated || (isCapitalized(subtitle) && !/[a-z][.!?]$/.test(subtitle));
}

/** Returns the division that `text` names in lower case ("chapter", "回"), or null if it is no title. */
export function findDivisionName(text: string): string | null {
  if (text.length > MAX_TITLE_CHAR_COUNT) {
    return null;
  }
  const match = NUMBERED_DIVISION.exec(text);
  if (match) {
    const isTitle = isSubtitle(match[3] ?? '') && !PAGE_REFERENCE.test(match[3] ?? '');
    return isTitle ? (match[1] ?? match[2] ?? '').toLowerCase() : null;
  }
  if (text.length > MAX_SHORT_TITLE_CHAR_COUNT) {
    return null;
  }
  const cjkMatch = CJK_DIVISION.exec(text);
  if (cjkMatch) {
    return /[。，；：]$|。./.test(text) ? null : (cjkMatch[1] ?? null);
  }
  return NAMED_DIVISION.test(text) ? text.toLowerCase() : null;
}

export function getDivisionLevel(divisionName: string): number {
  return TOP_DIVISION.test(divisionName) ? 1 : 2;
}

function isShortPhrase(text: string): boolean {
  return text.length <= MAX_SHORT_TITLE_CHAR_COUNT && !TRAILING_PUNCTUATION.test(text);
}

/** "IV." or "THE OLD BUCCANEER". */
export function isUpperCaseTitle(text: string): boolean {
  if (BARE_NUMERAL.test(text)) {
    return true;
  }
  return isShortPhrase(text) && text === text.toUpperCase() && UPPER_CASE_WORD.test(text);
}

/** True if `text` is the title in capitals, of any line count, below the numeral `previousText`. */
export function isTitleBelowNumeral(text: string, previousText: string): boolean {
  return (
    BARE_NUMERAL.test(previousText) &&
    text.length <= MAX_TITLE_CHAR_COUNT &&
    text === text.toUpperCase() &&
    UPPER_CASE_WORD.test(text)
  );
}

/** "XII THE STOCKADE". */
export function startsWithNumeral(text: string): boolean {
  return LEADING_NUMERAL.test(text);
}

export function isCapitalizedPhrase(text: string): boolean {
  return isShortPhrase(text) && isCapitalized(text);
}

/** "2.1 Scope". */
export function isSectionTitle(text: string): boolean {
  const number = SECTION_NUMBER.exec(text);
  return (
    number !== null &&
    isCapitalizedPhrase(text.slice(number[0].length)) &&
    !PAGE_REFERENCE.test(text)
  );
}
