import {createCheckpoint, type TaskOptions} from '../domain/checkpoint';
import type {ParsedText} from '../domain/document';
import {buildBlocks} from './blockBuilder';
import {NoTextError} from './NoTextError';
import {parsePlainText} from './txt/parsePlainText';

/** Splits typed or pasted text into counted blocks. Throws `NoTextError` if none is visible. */
export async function parseTypedText(text: string, options?: TaskOptions): Promise<ParsedText> {
  const {parsedText} = await buildBlocks(
    context => parsePlainText(text, context),
    createCheckpoint(options),
  );
  if (parsedText.blocks.length === 0) {
    throw new NoTextError('typed');
  }
  return parsedText;
}
