import {ImportError} from '../../domain/errors';
import {Archive} from '../archive/archive';
import {readXmlValues, streamXml} from '../archive/xml';
import type {FormatImporter, RawBlock} from '../formatImporter';
import {ListCounters} from './listCounters';
import {readFootnotes} from './readFootnotes';
import {readNumbering} from './readNumbering';
import {readRelationships} from './readRelationships';
import {readStyles} from './readStyles';
import {StoryHandler} from './storyHandler';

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

export const importDocx: FormatImporter = async (bytes, context) => {
  const archive = await Archive.open(bytes, context);
  const packageParts = await readRelationships(archive, '');
  const mainPath = packageParts.get('officeDocument');
  if (!mainPath) {
    throw new ImportError('corrupt', 'The package has no officeDocument part');
  }
  const title = await readTitle(archive, packageParts.get('core-properties'));
  const parts = await readRelationships(archive, mainPath);
  const resolveStyle = await readStyles(archive, parts.get('styles'));
  const numbering = await readNumbering(archive, parts.get('numbering'));
  const createDefinitions = () => ({
    resolveStyle,
    listCounters: new ListCounters(numbering, resolveStyle),
  });

  const footnotesPath = parts.get('footnotes');
  const endnotesPath = parts.get('endnotes');
  archive.setContentPaths([footnotesPath, mainPath, endnotesPath].flatMap(path => path ?? []));
  const footnotes = await readFootnotes(archive, footnotesPath, createDefinitions());
  function takeFootnote(id: string): RawBlock[] {
    const blocks = footnotes.get(id) ?? [];
    footnotes.delete(id);
    return blocks;
  }

  for (const path of endnotesPath ? [mainPath, endnotesPath] : [mainPath]) {
    const handler = new StoryHandler({
      definitions: createDefinitions(),
      addBlock: block => context.addBlock(block),
      takeFootnote,
    });
    const isComplete = await streamXml(archive, path, handler);
    handler.flush();
    if (path === mainPath && !isComplete && !context.isFull()) {
      throw new ImportError('corrupt', 'The main part is not a complete XML document');
    }
  }
  return {title};
};
