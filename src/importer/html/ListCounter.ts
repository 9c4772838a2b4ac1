import type {RawBlock} from '../formatImporter';
import {formatListNumber, type NumberStyle} from '../shared/formatListNumber';
import {checkLimit, MAX_HELD_BLOCK_COUNT} from '../shared/limits';
import type {Attributes} from './classifyElement';
import type {StyleTrait} from './stylesheet';

const NUMBER_STYLES = new Map<string | undefined, NumberStyle>([
  ['a', 'lowerLetter'],
  ['A', 'upperLetter'],
  ['i', 'lowerRoman'],
  ['I', 'upperRoman'],
]);

interface DeferredItem {
  attributes: Attributes;
  block?: RawBlock;
}

function parseInteger(text: string | undefined): number | null {
  const value = parseInt(text ?? '', 10);
  return Number.isSafeInteger(value) ? value : null;
}

/** Writes the marker of a list item into the item's first block. */
export type MarkerWriter = (block: RawBlock) => void;

/** Numbers the items of an `ol` element. */
export class ListCounter {
  /** True for a reversed list that starts at its length: its markers are written by `end`. */
  readonly isDeferred: boolean;
  private readonly style: NumberStyle;
  private readonly step: number;
  private nextValue: number;
  private readonly deferredItems: DeferredItem[] = [];

  constructor({type, reversed, start}: Attributes, traits: readonly StyleTrait[]) {
    this.style =
      [...NUMBER_STYLES.values()].find(style => traits.includes(style)) ??
      NUMBER_STYLES.get(type) ??
      'decimal';
    this.step = reversed === undefined ? 1 : -1;
    this.nextValue = parseInteger(start) ?? 1;
    this.isDeferred = reversed !== undefined && parseInteger(start) === null;
  }

  addItem(attributes: Attributes): MarkerWriter {
    if (!this.isDeferred) {
      const marker = this.takeMarker(attributes);
      return block => (block.text = marker + block.text);
    }
    const item: DeferredItem = {attributes};
    this.deferredItems.push(item);
    checkLimit('reversed list item count', this.deferredItems.length, MAX_HELD_BLOCK_COUNT);
    return block => (item.block = block);
  }

  end(): void {
    this.nextValue = this.deferredItems.length;
    for (const {attributes, block} of this.deferredItems) {
      const marker = this.takeMarker(attributes);
      if (block) {
        block.text = marker + block.text;
      }
    }
  }

  private takeMarker(itemAttributes: Attributes): string {
    const value = parseInteger(itemAttributes.value) ?? this.nextValue;
    this.nextValue = value + this.step;
    return `${formatListNumber(value, this.style)}. `;
  }
}
