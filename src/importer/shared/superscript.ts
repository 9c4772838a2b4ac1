const BASELINE_CHARS = '0123456789+-−–=()n';
const SUPERSCRIPT_CHARS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ⁿ';
const SUBSCRIPT_CHARS = '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₙ';

/** A number or a formula whose characters all have a raised and a lowered form. */
const NUMERIC_TEXT = /^[\d+\-−–=()n, ]+$/;
/** Text that would read as part of a preceding number: "0.5", "2x", "-k". */
const FORMULA_TEXT = /\d|^[+\-−–]/;
const VARIABLE_NAME = /^[ijkmpxyz]$/;

function shiftChars(text: string, shiftedChars: string): string {
  return text.replace(/[^, ]/g, char => shiftedChars.charAt(BASELINE_CHARS.indexOf(char)));
}

/** Applies `format` to `text` without its outer whitespace, which still separates words. */
function formatTrimmed(text: string, format: (trimmedText: string) => string): string {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return text;
  }
  const start = text.indexOf(trimmedText);
  return text.slice(0, start) + format(trimmedText) + text.slice(start + trimmedText.length);
}

/**
 * Returns plain text for a raised run. Numbers use Unicode superscripts (10³, 10⁻⁶), other
 * exponents a caret (10^0.5, 2^k), and letters stay on the baseline (1st, Mme, XIXe).
 * Pass the whole run, not one character at a time. Note references are the caller's to drop.
 */
export function formatSuperscript(text: string): string {
  return formatTrimmed(text, run => {
    if (NUMERIC_TEXT.test(run)) {
      return shiftChars(run, SUPERSCRIPT_CHARS);
    }
    const isExponent = VARIABLE_NAME.test(run) || (FORMULA_TEXT.test(run) && !/[\s[]/.test(run));
    return isExponent ? `^${run}` : run;
  });
}

/** Returns plain text for a lowered run. Numbers use Unicode subscripts (H₂O); the rest stays. */
export function formatSubscript(text: string): string {
  return formatTrimmed(text, run =>
    NUMERIC_TEXT.test(run) ? shiftChars(run, SUBSCRIPT_CHARS) : run,
  );
}
