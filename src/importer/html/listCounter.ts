import {formatListNumber, type NumberStyle} from '../shared/formatListNumber';
import type {Attributes} from './classifyElement';
import type {StyleTrait} from './stylesheet';

const NUMBER_STYLES = new Map<string | undefined, NumberStyle>([
  ['a', 'lowerLetter'],
  ['A', 'upperLetter'],
  ['i', 'lowerRoman'],
  ['I', 'upperRoman'],
]);

/** Returns the text that precedes the next `li` element, given its attributes. */
export type ListCounter = (itemAttributes: Attributes) => string;

function parseInteger(text: string | undefined): number | null {
  const value = parseInt(text ?? '', 10);
  return Number.isSafeInteger(value) ? value : null;
}

/** Numbers the items of an `ol` element. */
export function createListCounter(
  listAttributes: Attributes,
  traits: readonly StyleTrait[],
): ListCounter {
  const style =
    [...NUMBER_STYLES.values()].find(numberStyle => traits.includes(numberStyle)) ??
    NUMBER_STYLES.get(listAttributes.type) ??
    'decimal';
  const step = listAttributes.reversed === undefined ? 1 : -1;
  // A reversed list starts at its length, which a streaming parser does not know yet.
  let nextValue = parseInteger(listAttributes.start) ?? (step > 0 ? 1 : null);
  return itemAttributes => {
    const value = parseInteger(itemAttributes.value) ?? nextValue;
    if (value === null) {
      return '';
    }
    nextValue = value + step;
    return `${formatListNumber(value, style)}. `;
  };
}
