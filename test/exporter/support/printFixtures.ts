import {DEFAULT_READING_SETTINGS} from '../../../src/domain/settings';
import {estimatePageFraction} from '../../../src/exporter/estimatePages';
import {createPrintStyle} from '../../../src/exporter/printStyle';

export function createStyle(settings = {}) {
  return createPrintStyle({...DEFAULT_READING_SETTINGS, ...settings}, 'DE');
}

/**
 * Each line is a block: `## Text` is a heading and `- Text` a list item. The `firstWordIndex` of
 * a block equals its index.
 */
export function createBlocks(lines, style = createStyle()) {
  return lines.map((line, firstWordIndex) => {
    const [, marker = '', text] = /^(?:(#+|-) )?(.*)$/.exec(line);
    const headingLevel = marker.startsWith('#') ? marker.length : null;
    const bodyKind = marker === '-' ? 'listItem' : 'paragraph';
    const block = {kind: headingLevel ? 'heading' : bodyKind, text, headingLevel, firstWordIndex};
    return {...block, pageFraction: estimatePageFraction(block, style)};
  });
}

/** Returns paragraphs of 1,000 characters each. */
export function createParagraphs(paragraphCount) {
  return Array(paragraphCount).fill('word '.repeat(199) + 'last.');
}
