import type {Archive} from '../archive/Archive';
import {getAttribute, streamXml} from '../archive/xml';
import type {RawBlock} from '../formatImporter';
import {checkLimit, MAX_HELD_BLOCK_COUNT, MAX_HELD_CHAR_COUNT} from '../shared/limits';
import type {Definitions} from './Paragraph';
import {StoryHandler} from './StoryHandler';

/** Returns the blocks of each footnote by its id. */
export async function readFootnotes(
  archive: Archive,
  path: string | undefined,
  definitions: Definitions,
): Promise<Map<string, RawBlock[]>> {
  const blocksById = new Map<string, RawBlock[]>();
  if (!path) {
    return blocksById;
  }
  let id = '';
  let charCount = 0;
  let blockCount = 0;
  const handler = new StoryHandler({
    definitions,
    addBlock(block) {
      charCount += block.text.length;
      blockCount += 1;
      checkLimit('footnote character count', charCount, MAX_HELD_CHAR_COUNT);
      checkLimit('footnote block count', blockCount, MAX_HELD_BLOCK_COUNT);
      const blocks = blocksById.get(id) ?? [];
      blocks.push(block);
      blocksById.set(id, blocks);
    },
  });
  await streamXml(archive, path, {
    filterMarkup: handler.filterMarkup,
    onOpen(name, attributes, parentName) {
      id = name === 'footnote' ? (getAttribute(attributes, 'id') ?? '') : id;
      handler.onOpen(name, attributes, parentName);
    },
    onText: (text, parentName) => handler.onText(text, parentName),
    onClose(name) {
      handler.onClose(name);
      if (name === 'footnote') {
        handler.flush();
      }
    },
  });
  return blocksById;
}
