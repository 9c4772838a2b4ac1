import {ImportError} from '../../domain/errors';
import {Archive} from '../archive/Archive';
import type {FormatImporter} from '../formatImporter';
import {ChapterReader} from './ChapterReader';
import {checkEncryption} from './checkEncryption';
import {readNavigation} from './readNavigation';
import {readPackage} from './readPackage';
import {recoverFromDamage} from './recoverFromDamage';

export const importEpub: FormatImporter = async (bytes, context) => {
  const archive = new Archive(bytes, context);
  await checkEncryption(archive);
  const epubPackage = await readPackage(archive);
  const {title, spinePaths, unreadableItemCount} = epubPackage;
  const navigationEntries = await recoverFromDamage(readNavigation(archive, epubPackage), []);
  const reader = new ChapterReader(archive, navigationEntries, context);

  archive.setContentPaths(spinePaths);
  let missingChapterCount = unreadableItemCount;
  for (const [index, path] of spinePaths.entries()) {
    if (context.isFull()) {
      break;
    }
    if (!(await reader.readChapter(path, {isCover: index === 0}))) {
      missingChapterCount += 1;
    }
  }
  const chapterCount = spinePaths.length + unreadableItemCount;
  if (missingChapterCount * 2 > chapterCount) {
    throw new ImportError(
      'corrupt',
      `missingChapterCount ${missingChapterCount} is more than half of ${chapterCount}`,
    );
  }
  return {title, missingChapterCount};
};
