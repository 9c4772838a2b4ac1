import type {FormatImporter} from '../../../src/importer/formatImporter';
import {collectBlocks} from './collectBlocks';

/** Imports `bytes` and returns one line a block, with "#" before a heading and "-" before an item. */
export async function readOutline(importer: FormatImporter, bytes: Uint8Array): Promise<string[]> {
  const blocks = await collectBlocks(importer, bytes);
  return blocks.map(({kind, text, headingLevel}) => {
    if (kind === 'heading') {
      return `${'#'.repeat(headingLevel ?? 0)} ${text}`;
    }
    return kind === 'listItem' ? `- ${text}` : text;
  });
}
