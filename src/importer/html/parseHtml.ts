import {Parser} from 'htmlparser2';
import type {TextChunk} from '../decodeText';
import type {ImportContext, ImportMetadata} from '../formatImporter';
import {splitIntoChunks} from '../shared/segments';
import {HtmlHandler} from './HtmlHandler';

export function createHtmlParser(handler: HtmlHandler, isXhtml: boolean): Parser {
  // XHTML is parsed as HTML too, because books use HTML entities and are often not well-formed.
  return new Parser(handler, {
    recognizeSelfClosing: true,
    recognizeCDATA: isXhtml,
    detachStrings: false,
  });
}

/** Adds the readable text of an HTML document, given in consecutive `chunks`, to `context`. */
export async function parseHtmlChunks(
  chunks: Iterable<TextChunk>,
  context: ImportContext,
): Promise<ImportMetadata> {
  const handler = new HtmlHandler({addBlock: block => context.addBlock(block)});
  let parser: Parser | undefined;
  for (const {text, progress} of chunks) {
    parser ??= createHtmlParser(handler, text.startsWith('<?xml'));
    parser.write(text);
    await context.checkpoint(progress);
    if (context.isFull()) {
      break;
    }
  }
  parser?.end();
  return {title: handler.title};
}

/** Adds the readable text of an HTML document or fragment to `context`. */
export function parseHtml(html: string, context: ImportContext): Promise<ImportMetadata> {
  return parseHtmlChunks(splitIntoChunks(html), context);
}
