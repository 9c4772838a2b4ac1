import type {Parser} from 'htmlparser2';
import {ImportError} from '../../domain/errors';
import {Archive} from '../archive/Archive';
import type {FormatImporter} from '../formatImporter';
import {HtmlHandler} from '../html/HtmlHandler';
import {createHtmlParser} from '../html/parseHtml';
import {ChapterHeadings} from './ChapterHeadings';
import {checkEncryption, checkIsMarkup} from './checkEncryption';
import {createStylesheetLoader, type StylesheetLoader} from './createStylesheetLoader';
import {readNavigation} from './readNavigation';
import {readPackage} from './readPackage';

async function readContentDocument(
  archive: Archive,
  path: string,
  headings: ChapterHeadings,
  loadStylesheets: StylesheetLoader,
): Promise<void> {
  async function createParser(firstChunk: string): Promise<Parser> {
    checkIsMarkup(archive, firstChunk);
    const handler = new HtmlHandler({
      addBlock: block => headings.write(block),
      onAnchor: id => headings.reachAnchor(id),
      isBook: true,
      stylesheets: await loadStylesheets(path, firstChunk),
    });
    return createHtmlParser(handler, true);
  }

  let parser: Parser | undefined;
  await archive.streamText(path, async text => {
    parser ??= await createParser(text);
    parser.write(text);
  });
  parser?.end();
}

export const importEpub: FormatImporter = async (bytes, context) => {
  const archive = new Archive(bytes, context);
  await checkEncryption(archive);
  const epubPackage = await readPackage(archive);
  // Books often list a cover or an advertisement that was removed from the archive.
  const paths = epubPackage.spinePaths.filter(path => archive.hasEntry(path));
  if (paths.length * 2 < epubPackage.spinePaths.length) {
    throw new ImportError(
      'corrupt',
      `The archive holds ${paths.length} of ${epubPackage.spinePaths.length} spine documents`,
    );
  }
  const navigationEntries = await readNavigation(archive, epubPackage);
  const headings = new ChapterHeadings(navigationEntries, block => context.addBlock(block));
  const loadStylesheets = createStylesheetLoader(archive);

  archive.setContentPaths(paths);
  for (const [index, path] of paths.entries()) {
    if (context.isFull()) {
      break;
    }
    headings.startDocument(path);
    await readContentDocument(archive, path, headings, loadStylesheets);
    headings.endDocument({isCover: index === 0});
  }
  return {title: epubPackage.title};
};
