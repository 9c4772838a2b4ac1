import type {Archive} from '../archive/Archive';
import {decodePercentEscapes} from '../archive/paths';
import {streamXml} from '../archive/xml';
import type {ImportContext, RawBlock} from '../formatImporter';
import {parseHtml} from '../html/parseHtml';
import {checkLimit, MAX_HELD_CHAR_COUNT} from '../shared/limits';
import type {Relationship} from './readRelationships';

const MAX_PAGE_CHAR_COUNT = 16 * 1024 * 1024;
const PAGE_PATH = /\.(?:x?html?|mht(?:ml)?)$/i;
const MIME_BOUNDARY = /boundary="?([^"\r\n]+)/i;

/** Returns the HTML part of a MIME web archive. */
function extractHtmlPart(mhtml: string): string {
  const boundary = MIME_BOUNDARY.exec(mhtml)?.[1];
  const parts = boundary ? mhtml.split(`--${boundary}`).slice(1) : [mhtml];
  const part = parts.find(text => /^content-type: *text\/html/im.test(text)) ?? '';
  const headerEnd = Math.max(0, part.search(/\r?\n\r?\n/));
  const body = part.slice(headerEnd);
  if (!/quoted-printable/i.test(part.slice(0, headerEnd))) {
    return body;
  }
  return body
    .replace(/[=]\r?\n/g, '')
    .replace(/(?:=[0-9A-F]{2})+/g, escapes => decodePercentEscapes(escapes.replace(/[=]/g, '%')));
}

/** Web applications export whole documents as an embedded page, which Word converts on opening. */
async function readPage(archive: Archive, path: string, context: ImportContext): Promise<void> {
  const text = await archive.readText(path, MAX_PAGE_CHAR_COUNT);
  await parseHtml(/^\s*MIME-Version:/i.test(text) ? extractHtmlPart(text) : text, context);
}

/** Reads the paragraphs of a SmartArt diagram's shapes. */
async function readDiagram(archive: Archive, path: string, context: ImportContext): Promise<void> {
  let paragraphText = '';
  await streamXml(archive, path, {
    onText(text, parentName) {
      paragraphText += parentName === 't' ? text : '';
    },
    onClose(name) {
      if (name === 'br') {
        paragraphText += ' ';
      } else if (name === 'p' && paragraphText.trim() !== '') {
        context.addBlock({kind: 'listItem', text: paragraphText});
        paragraphText = '';
      }
    },
  });
}

/** Returns the blocks of each embedded HTML page (`altChunk`) and diagram, by relationship id. */
export async function readEmbeddedParts(
  archive: Archive,
  relationships: readonly Relationship[],
  context: ImportContext,
): Promise<Map<string, RawBlock[]>> {
  const blocksById = new Map<string, RawBlock[]>();
  let charCount = 0;
  for (const {id, type, path} of relationships) {
    const isPage = type === 'aFChunk' && PAGE_PATH.test(path);
    if (isPage || type === 'diagramData') {
      const blocks: RawBlock[] = [];
      const readPart = isPage ? readPage : readDiagram;
      await readPart(archive, path, {
        addBlock(block) {
          blocks.push(block);
          charCount += block.text.length;
          checkLimit('embedded part character count', charCount, MAX_HELD_CHAR_COUNT);
        },
        isFull: () => false,
        checkpoint: () => context.checkpoint(0),
      });
      blocksById.set(id, blocks);
    }
  }
  return blocksById;
}
