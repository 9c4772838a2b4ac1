import type {TextChunk} from '../decodeText';
import type {ImportContext} from '../formatImporter';
import {readSegments, splitIntoChunks} from '../shared/segments';
import {BlockClassifier} from './BlockClassifier';
import {parseLine} from './line';
import {ParagraphReader} from './ParagraphReader';

const BATCH_LINE_COUNT = 400;

export async function parsePlainTextChunks(
  chunks: Iterable<TextChunk>,
  context: ImportContext,
): Promise<void> {
  const classifier = new BlockClassifier(block => context.addBlock(block));
  const reader = new ParagraphReader(paragraph => classifier.addParagraph(paragraph));
  for (const {text, progress} of readSegments(chunks)) {
    const sourceLines = text.slice(0, -1).split('\n');
    for (let start = 0; start < sourceLines.length; start += BATCH_LINE_COUNT) {
      reader.addLines(sourceLines.slice(start, start + BATCH_LINE_COUNT).map(parseLine));
      await context.checkpoint(progress);
      if (context.isFull()) {
        return;
      }
    }
  }
  reader.flush();
  classifier.flush();
}

/** Adds the paragraphs, headings and list items of a plain text, such as one that the user typed. */
export function parsePlainText(text: string, context: ImportContext): Promise<void> {
  return parsePlainTextChunks(splitIntoChunks(text), context);
}
