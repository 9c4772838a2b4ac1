import {ImportError} from '../../domain/errors';

export const MAX_ENTRY_COUNT = 10_000;
/** The sum over the entries that are read. Images and fonts are not read. */
export const MAX_INFLATED_BYTE_COUNT = 128 * 1024 * 1024;
/** Old pages leave thousands of `font` elements open, and each one adds a level. */
export const MAX_NESTING_DEPTH = 5_000;

/** Throws a `tooComplex` `ImportError` if `value`, which `name` describes, exceeds `limit`. */
export function checkLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ImportError('tooComplex', `${name} ${value} exceeds the limit of ${limit}`);
  }
}

/** Checks the depth of an element that opens inside `ancestorCount` others. */
export function checkNestingDepth(ancestorCount: number): void {
  checkLimit('nesting depth', ancestorCount + 1, MAX_NESTING_DEPTH);
}
