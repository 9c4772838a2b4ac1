import {createCheckpoint} from '../../../src/domain/checkpoint';
import type {Block} from '../../../src/domain/document';
import {buildBlocks} from '../../../src/importer/blockBuilder';
import type {FormatImporter} from '../../../src/importer/formatImporter';

/** Runs one importer through the real block builder. Its errors pass through unmapped. */
export async function collectBlocks(importer: FormatImporter, bytes: Uint8Array): Promise<Block[]> {
  const {parsedText} = await buildBlocks(context => importer(bytes, context), createCheckpoint());
  return parsedText.blocks;
}
