import type {PDFPageProxy} from 'pdfjs-dist';

import {addCount, findMostFrequent} from '../layout/collections';
import type {Page, Run} from '../layout/model';
import {repairCharacters} from '../layout/repairCharacters';
import {findShapeBullet, type Shape} from '../layout/shapeBullets';
import type {PatchedTextItem, PdfBox, TextChunk} from './textContent';

/** "BX" and "SX" are TeX's bold series, and "Medi" is the bold of the Nimbus fonts. */
const BOLD_FONT_NAME = /bold|black|heavy|demi|-medi(?!um)|[-,]bd|(?:CM|SF|EC)(?:SS)?(?:B|SX)|TB$/i;
const MONOSPACE_FONT_NAME =
  /mono(?!type)|courier|consol|menlo|monl|typewriter|(?:CM|SF|EC|tx)(?:SL|I)?TT/i;
/** Text that is further from a right angle is a watermark or a slanted chart label. */
const MAX_SKEW_QUARTER_TURNS = 0.12;

/** The reading direction of text turned counterclockwise by 0 to 3 quarter turns. */
const DIRECTIONS = [
  {x: 1, y: 0},
  {x: 0, y: 1},
  {x: -1, y: 0},
  {x: 0, y: -1},
];
const DOWNWARD_QUARTER_TURNS = 3;

interface Font {
  isBold: boolean;
  isMonospace: boolean;
  isVertical: boolean;
}

const UNKNOWN_FONT: Font = {isBold: false, isMonospace: false, isVertical: false};

/** The page as seen after turning it so that text in one direction reads from left to right. */
interface Frame {
  direction: {x: number; y: number};
  left: number;
  top: number;
  width: number;
  height: number;
  runs: Run[];
}

function createFrame([x0 = 0, y0 = 0, x1 = 0, y1 = 0]: number[], quarterTurns: number): Frame {
  const direction = DIRECTIONS[quarterTurns]!;
  const {x, y} = direction;
  const horizontal = [x0 * x + y0 * y, x1 * x + y1 * y];
  const vertical = [x0 * y - y0 * x, x1 * y - y1 * x];
  const left = Math.min(...horizontal);
  const top = Math.min(...vertical);
  const width = Math.max(...horizontal) - left;
  return {direction, left, top, width, height: Math.max(...vertical) - top, runs: []};
}

function getQuarterTurns({transform}: PatchedTextItem, font: Font): number | undefined {
  const turns = Math.atan2(transform[1], transform[0]) / (Math.PI / 2);
  const quarterTurns = Math.round(turns);
  return Math.abs(turns - quarterTurns) <= MAX_SKEW_QUARTER_TURNS
    ? (quarterTurns + 4 + (font.isVertical ? DOWNWARD_QUARTER_TURNS : 0)) % 4
    : undefined;
}

function createRun(
  item: PatchedTextItem,
  text: string,
  font: Font,
  frame: Frame,
  followsSpace: boolean,
): Run {
  const {transform, str, spaces = []} = item;
  const hasLeadingSpace = str.startsWith(' ');
  const {x, y} = frame.direction;
  const left = transform[4] * x + transform[5] * y - frame.left;
  return {
    text,
    left,
    right: left + (font.isVertical ? item.height : item.width),
    baseline: transform[4] * y - transform[5] * x - frame.top,
    // Unlike the item's height, this ignores the slant of simulated italics.
    fontSize: Math.abs(transform[2] * y - transform[3] * x) || item.height || 1,
    isBold: font.isBold,
    isMonospace: font.isMonospace,
    spaces: hasLeadingSpace ? spaces.slice(1) : spaces,
    followsSpace: followsSpace || hasLeadingSpace,
  };
}

function toShape([left, bottom, right, top]: PdfBox, uprightFrame: Frame): Shape {
  return {
    left: left - uprightFrame.left,
    right: right - uprightFrame.left,
    top: -top - uprightFrame.top,
    bottom: -bottom - uprightFrame.top,
  };
}

function addFonts(fonts: Map<string, Font>, styles: TextChunk['styles']): void {
  Object.entries(styles).forEach(([fontId, {name = '', vertical}]) => {
    const familyName = name.slice(name.indexOf('+') + 1);
    fonts.set(fontId, {
      isBold: BOLD_FONT_NAME.test(familyName),
      isMonospace: MONOSPACE_FONT_NAME.test(familyName),
      isVertical: vertical,
    });
  });
}

/** Reads the text of `page`, turned so that most of it is upright. */
export async function readPage(
  page: PDFPageProxy,
  checkpoint: () => Promise<void>,
): Promise<Page<Run>> {
  const frames = DIRECTIONS.map((_, quarterTurns) => createFrame(page.view, quarterTurns));
  const fonts = new Map<string, Font>();
  const charCountByFrame = new Map<Frame, number>();
  const uprightFrame = frames[0]!;
  let followsSpace = false;
  let hasGraphics = false;

  function addItem(item: PatchedTextItem): void {
    hasGraphics ||= item.isGraphic === true;
    const text = repairCharacters(item.str).trim();
    if (text === '') {
      followsSpace = item.isDrawnSpace === true;
      return;
    }
    const font = fonts.get(item.fontName) ?? UNKNOWN_FONT;
    const frame = frames[getQuarterTurns(item, font) ?? -1];
    if (frame) {
      const run = createRun(item, text, font, frame, followsSpace);
      const shape = frame === uprightFrame && item.precedingShape;
      const bullet = shape && findShapeBullet(toShape(shape, frame), run, frame.runs.at(-1));
      if (bullet) {
        frame.runs.push(bullet);
      }
      frame.runs.push(run);
      addCount(charCountByFrame, frame, item.str.length);
    }
    followsSpace = item.str.endsWith(' ');
  }

  // `repairCharacters` covers what pdf.js would normalize.
  const reader = page.streamTextContent({disableNormalization: true}).getReader();
  try {
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      const chunk: TextChunk = result.value;
      addFonts(fonts, chunk.styles);
      chunk.items.forEach(addItem);
      await checkpoint();
    }
  } catch (error) {
    // pdf.js waits for an unread stream forever, and the document could then not be closed.
    await reader.cancel(error).catch(() => undefined);
    throw error;
  }

  const mainFrame = findMostFrequent(charCountByFrame) ?? uprightFrame;
  return {
    pageNumber: page.pageNumber,
    width: mainFrame.width,
    height: mainFrame.height,
    hasGraphics,
    content: mainFrame.runs,
    sidewaysContent: frames
      .filter(frame => frame !== mainFrame && frame.runs.length > 0)
      .map(frame => frame.runs),
  };
}
