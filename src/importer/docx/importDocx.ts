import {ImportError} from '../../domain/errors';
import {Archive} from '../archive/Archive';
import {readXmlValues, streamXml} from '../archive/xml';
import type {FormatImporter, RawBlock} from '../formatImporter';
import {ListCounters} from './ListCounters';
import {readEmbeddedParts} from './readEmbeddedParts';
import {readFootnotes} from './readFootnotes';
import {readNumbering} from './readNumbering';
import {findPartPath, readRelationships} from './readRelationships';
import {readStyles} from './readStyles';
import {StoryHandler} from './StoryHandler';

const TITLE_KEYS = ['coreProperties', 'title', '#text'];

/** Damaged or oversized metadata costs the title, not the document. */
async function readTitle(archive: Archive, path: string | undefined): Promise<string | undefined> {
  try {
    return path && (await readXmlValues(archive, path, TITLE_KEYS))[0];
  } catch (error) {
    if (error instanceof ImportError) {
      return undefined;
    }
    throw error;
  }
}

/** Removes the blocks from `blocksById`, so that a repeated reference does not repeat them. */
function takeBlocks(blocksById: Map<string, RawBlock[]>, id: string): RawBlock[] {
  const blocks = blocksById.get(id) ?? [];
  blocksById.delete(id);
  return blocks;
}

export const importDocx: FormatImporter = async (bytes, context) => {
  const archive = new Archive(bytes, context);
  const packageParts = await readRelationships(archive, '');
  const mainPath = findPartPath(packageParts, 'officeDocument');
  if (!mainPath) {
    throw new ImportError('corrupt', 'The package has no officeDocument part');
  }
  const title = await readTitle(archive, findPartPath(packageParts, 'core-properties'));
  const parts = await readRelationships(archive, mainPath);
  const resolveStyle = await readStyles(archive, findPartPath(parts, 'styles'));
  const numbering = await readNumbering(archive, findPartPath(parts, 'numbering'));
  const createDefinitions = () => ({
    resolveStyle,
    listCounters: new ListCounters(numbering, resolveStyle),
  });

  const embeddedParts = await readEmbeddedParts(archive, parts, context);
  const footnotesPath = findPartPath(parts, 'footnotes');
  const endnotesPath = findPartPath(parts, 'endnotes');
  archive.setContentPaths([footnotesPath, mainPath, endnotesPath].flatMap(path => path ?? []));
  const footnotes = await readFootnotes(archive, footnotesPath, createDefinitions());

  for (const path of endnotesPath ? [mainPath, endnotesPath] : [mainPath]) {
    const handler = new StoryHandler({
      definitions: createDefinitions(),
      addBlock: block => context.addBlock(block),
      takeFootnote: id => takeBlocks(footnotes, id),
      takeEmbeddedPart: id => takeBlocks(embeddedParts, id),
    });
    const isComplete = await streamXml(archive, path, handler);
    handler.flush();
    if (path === mainPath && !isComplete && !context.isFull()) {
      throw new ImportError('corrupt', 'The main part is not a complete XML document');
    }
  }
  return {title};
};
