import type {ReadingSettings} from '../domain/settings';
import type {PdfPageLayout} from '../service/pdfRenderer';

const POINTS_PER_MM = 72 / 25.4;
const MARGIN = 20 * POINTS_PER_MM;
const A4_LAYOUT: PdfPageLayout = {width: 595, height: 842, margin: MARGIN};
const LETTER_LAYOUT: PdfPageLayout = {width: 612, height: 792, margin: MARGIN};
const LETTER_REGION_CODES = 'US PR CA MX PH CL CO VE BZ CR GT HN NI PA SV'.split(' ');

/** In em, `meanAdvance` is the width of a character of prose and `glyphHeight` spans all glyphs. */
const LITERATA = {
  files: {400: 'Literata.ttf', 700: 'Literata_bold.ttf'},
  meanAdvance: 0.49,
  glyphHeight: 1.49,
};
const OPEN_DYSLEXIC = {
  files: {400: 'OpenDyslexic.otf', 700: 'OpenDyslexic_bold.otf'},
  meanAdvance: 0.76,
  glyphHeight: 1.82,
};

/** Font size factors of heading levels 1 to 6. */
export const HEADING_SCALES = [1.5, 1.3, 1.15, 1.05, 1, 1];
/** The space above a block, in em of the block's own font size. */
export const BLOCK_GAPS = {heading: 1.3, paragraph: 0.7, listItem: 0.35};

export type PrintSettings = Pick<
  ReadingSettings,
  'fontSize' | 'lineSpacing' | 'letterSpacing' | 'bionicIntensity' | 'dyslexiaFont'
>;

/** `fontSize` is in points, like the lengths of `layout`. */
export interface PrintStyle extends PrintSettings {
  layout: PdfPageLayout;
}

export function getFont({dyslexiaFont}: PrintStyle) {
  return dyslexiaFont ? OPEN_DYSLEXIC : LITERATA;
}

export function createPrintStyle(settings: PrintSettings, regionCode: string): PrintStyle {
  const {fontSize, lineSpacing, letterSpacing, bionicIntensity, dyslexiaFont} = settings;
  const layout = LETTER_REGION_CODES.includes(regionCode) ? LETTER_LAYOUT : A4_LAYOUT;
  return {fontSize, lineSpacing, letterSpacing, bionicIntensity, dyslexiaFont, layout};
}
