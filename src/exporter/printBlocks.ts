import type {Checkpoint} from '../domain/checkpoint';
import type {Block} from '../domain/document';
import type {DocumentContent} from '../domain/documentContent';
import {estimatePageFraction} from './estimatePages';
import type {PrintStyle} from './printStyle';

export interface PrintBlock extends Pick<
  Block,
  'kind' | 'text' | 'headingLevel' | 'firstWordIndex'
> {
  /** The estimated height as a fraction of a page. */
  pageFraction: number;
}

export async function loadPrintBlocks(
  content: DocumentContent,
  style: PrintStyle,
  checkpoint: Checkpoint,
): Promise<PrintBlock[]> {
  const blocks: PrintBlock[] = [];
  for (let chunkIndex = 0; chunkIndex < content.chunks.length; chunkIndex++) {
    for (const block of await content.loadChunk(chunkIndex)) {
      const {kind, text, headingLevel, firstWordIndex} = block;
      const pageFraction = estimatePageFraction(block, style);
      blocks.push({kind, text, headingLevel, firstWordIndex, pageFraction});
    }
    await checkpoint(chunkIndex / content.chunks.length);
  }
  return blocks;
}
