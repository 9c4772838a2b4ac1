import {findIndexByWord} from '../domain/position';
import type {PrintBlock} from './printBlocks';

export interface Chapter {
  title: string;
  blocks: PrintBlock[];
}

/**
 * Returns the section that contains `wordIndex`, with its subsections. Consecutive headings
 * ("Chapter 1", "The Journey") start one section, and front matter belongs to the first. Returns
 * null if no heading divides the document.
 */
export function findChapter(blocks: PrintBlock[], wordIndex: number): Chapter | null {
  const isHeading = (index: number) => blocks[index]?.kind === 'heading';
  let startIndex = Math.max(0, findIndexByWord(blocks, wordIndex));
  while (startIndex > 0 && (!isHeading(startIndex) || isHeading(startIndex - 1))) {
    startIndex--;
  }
  const bodyIndex = blocks.findIndex(
    (_, index) => index > startIndex && !isHeading(index) && isHeading(index - 1),
  );
  const heading = blocks[bodyIndex - 1];
  if (heading === undefined) {
    return null;
  }
  const endIndex = blocks.findIndex(
    ({headingLevel}, index) =>
      index > bodyIndex && headingLevel !== null && headingLevel <= heading.headingLevel!,
  );
  const chapterBlocks = blocks.slice(startIndex, endIndex < 0 ? blocks.length : endIndex);
  return chapterBlocks.length < blocks.length ? {title: heading.text, blocks: chapterBlocks} : null;
}
