import {ImportError} from '../../domain/errors';

export const MAX_ENTRY_COUNT = 10_000;
/** The sum over the entries that are read. Images and fonts are not read. */
export const MAX_INFLATED_BYTE_COUNT = 128 * 1024 * 1024;
/**
 * How far an entry may outgrow its declared size before it counts as evading the size limit.
 * A smaller excess is damage, which JSZip reports at the end of the entry.
 */
export const MAX_EXCESS_BYTE_COUNT = 1024 * 1024;
/** Footnotes and embedded pages are held in memory until the text that refers to them is read. */
export const MAX_HELD_CHAR_COUNT = 8_000_000;
export const MAX_HELD_BLOCK_COUNT = 100_000;
export const MAX_XML_DEPTH = 1_000;
/** Old pages leave a `font` element open in each paragraph, and each one adds to the depth. */
export const MAX_HTML_DEPTH = 20_000;

/** Throws a `tooComplex` `ImportError` if `value`, which `name` describes, exceeds `limit`. */
export function checkLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ImportError('tooComplex', `${name} ${value} exceeds the limit of ${limit}`);
  }
}

/** Checks the depth of an XML element or a field that opens inside `ancestorCount` others. */
export function checkNestingDepth(ancestorCount: number): void {
  checkLimit('nesting depth', ancestorCount + 1, MAX_XML_DEPTH);
}
