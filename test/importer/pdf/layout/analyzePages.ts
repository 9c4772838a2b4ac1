import type {RawBlock} from '../../../../src/importer/formatImporter';
import {LayoutAnalyzer} from '../../../../src/importer/pdf/layout/LayoutAnalyzer';
import type {OutlineEntry, Run} from '../../../../src/importer/pdf/layout/model';
import {isWideChar} from '../../../../src/importer/shared/characters';
import {PAGE_HEIGHT, PAGE_WIDTH, stackLines, type TextSpec, type TextStyle} from '../buildPdf';

/** Three full lines of running text and a short one, which fix the body's size and measure. */
export const BODY_LINES = [
  'The harbor was quiet when the ferry came in and',
  'the few passengers walked up the hill toward an',
  'inn that had stood there for longer than anyone',
  'could say.',
];
export const BODY_TEXT = BODY_LINES.join(' ');

/** A character is half an em wide, and a CJK character one em. */
export function getRight({text, left, fontSize}: TextSpec): number {
  return [...text].reduce((right, char) => right + fontSize * (isWideChar(char) ? 1 : 0.5), left);
}

export function positionText(text: string, style: TextStyle = {}): TextSpec {
  return stackLines([text], style)[0]!;
}

/** Positions `parts` side by side. A part that starts with ^ is raised, and with _ lowered. */
export function positionParts(parts: string[], style: TextStyle = {}): TextSpec[] {
  const line = positionText('-', style);
  let left = line.left;
  return parts.map(part => {
    const shift = {'^': -4, _: 2}[part.charAt(0)];
    const spec =
      shift === undefined
        ? {...line, text: part, left}
        : {text: part.slice(1), left, baseline: line.baseline + shift, fontSize: 6};
    left = getRight(spec);
    return spec;
  });
}

/** Positions each of `cells` 100 points right of the one before. */
export function positionRow(cells: string[], baseline: number): TextSpec[] {
  return cells.map((text, index) => positionText(text, {left: 50 + 100 * index, baseline}));
}

function createRun(spec: TextSpec): Run {
  const spaces = spec.text
    .split(' ')
    .slice(1)
    .map(() => ({widthEm: 0.5, isDrawn: true}));
  return {
    isBold: false,
    isMonospace: false,
    ...spec,
    right: getRight(spec),
    spaces,
    followsSpace: false,
  };
}

export async function analyzePages(
  pages: TextSpec[][],
  outlineEntries: OutlineEntry[] = [],
): Promise<RawBlock[]> {
  const blocks: RawBlock[] = [];
  const analyzer = new LayoutAnalyzer({
    addBlock: block => blocks.push(block),
    checkpoint: async () => {},
  });
  pages.forEach((specs, index) => {
    const size = {width: PAGE_WIDTH, height: PAGE_HEIGHT};
    const content = specs.map(createRun);
    analyzer.addPage(
      {...size, pageNumber: index + 1, content, sidewaysContent: [], hasGraphics: false},
      outlineEntries,
    );
  });
  await analyzer.flushBatch(true);
  return blocks;
}

export async function readTexts(...pages: TextSpec[][]): Promise<string[]> {
  return (await analyzePages(pages)).map(block => block.text);
}
