import {type Block, MAX_TITLE_CHAR_COUNT} from './document';
import {truncateText} from './truncateText';

const DEFAULT_TITLE_CHAR_COUNT = 40;

export function normalizeTitle(title: string): string {
  const singleLine = title.normalize('NFC').replace(/\s+/g, ' ').trim();
  return truncateText(singleLine, MAX_TITLE_CHAR_COUNT);
}

/** Returns the first 40 characters of the text. */
export function getDefaultTitle(blocks: Block[]): string {
  const firstTexts = blocks.slice(0, DEFAULT_TITLE_CHAR_COUNT).map(block => block.text);
  return truncateText(firstTexts.join(' '), DEFAULT_TITLE_CHAR_COUNT).trim();
}
