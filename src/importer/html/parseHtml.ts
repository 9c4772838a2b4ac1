import {Parser} from 'htmlparser2';
import type {ImportContext, ImportMetadata} from '../formatImporter';
import {HtmlHandler} from './htmlHandler';

/** About 15 ms of dense markup on Hermes. */
export const SLICE_LENGTH = 16 * 1024;

export function createHtmlParser(handler: HtmlHandler, isXhtml: boolean): Parser {
  // XHTML is parsed as HTML too, because books use HTML entities and are often not well-formed.
  return new Parser(handler, {
    recognizeSelfClosing: true,
    recognizeCDATA: isXhtml,
    detachStrings: false,
  });
}

/** Adds the readable text of an HTML document or fragment to `context`. */
export async function parseHtml(html: string, context: ImportContext): Promise<ImportMetadata> {
  const handler = new HtmlHandler({addBlock: block => context.addBlock(block)});
  const parser = createHtmlParser(handler, html.startsWith('<?xml'));
  for (let offset = 0; offset < html.length && !context.isFull(); offset += SLICE_LENGTH) {
    parser.write(html.slice(offset, offset + SLICE_LENGTH));
    await context.checkpoint(offset / html.length);
  }
  parser.end();
  return {title: handler.title};
}
