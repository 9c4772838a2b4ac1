import type {TextStyle} from 'react-native';
import type {ThemeName} from '../domain/settings';
import {fontFamily, THEME_COLORS, type ThemeColors} from './tokens';

export interface ThemeOptions {
  name: ThemeName;
  textScale: number;
  dyslexiaFont: boolean;
}

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
  textScale: number;
  /** The font of document text, document titles and the editor. */
  documentFontFamily: string;
  typography: ReturnType<typeof createTypography>;
}

export type TextVariant = keyof Theme['typography'];

/** Titles grow less than body text, as in the platforms' own text scaling. */
const MAX_TITLE_SCALE = 1.6;
const MAX_LARGE_TITLE_SCALE = 1.4;
/** The Reader's status shares a row with three buttons. */
const MAX_BAR_SUBTITLE_SCALE = 1.4;
/** Tab and toolbar labels share one row. */
const MAX_BAR_LABEL_SCALE = 1.2;

function createTextStyle(
  family: string,
  fontWeight: '400' | '700',
  [fontSize, lineHeight]: [number, number],
  scale: number,
) {
  return {
    fontFamily: family,
    fontWeight,
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
  } satisfies TextStyle;
}

function createTypography(scale: number, documentFontFamily: string) {
  const {serif, sans} = fontFamily;
  const titleScale = Math.min(scale, MAX_TITLE_SCALE);
  return {
    largeTitle: createTextStyle(serif, '700', [32, 42], Math.min(scale, MAX_LARGE_TITLE_SCALE)),
    title: createTextStyle(serif, '700', [22, 30], titleScale),
    documentTitle: createTextStyle(documentFontFamily, '700', [17, 24], titleScale),
    featuredDocumentTitle: createTextStyle(documentFontFamily, '700', [20, 27], titleScale),
    body: createTextStyle(sans, '400', [16, 23], scale),
    bodyStrong: createTextStyle(sans, '700', [15, 22], scale),
    label: createTextStyle(sans, '400', [14, 20], scale),
    caption: createTextStyle(sans, '400', [13, 18], scale),
    captionStrong: createTextStyle(sans, '700', [12, 17], scale),
    barSubtitle: createTextStyle(sans, '400', [13, 18], Math.min(scale, MAX_BAR_SUBTITLE_SCALE)),
    barLabel: createTextStyle(sans, '400', [12, 16], Math.min(scale, MAX_BAR_LABEL_SCALE)),
  };
}

export function createTheme({name, textScale, dyslexiaFont}: ThemeOptions): Theme {
  const documentFontFamily = dyslexiaFont ? fontFamily.dyslexia : fontFamily.serif;
  return {
    name,
    isDark: name === 'night',
    colors: THEME_COLORS[name],
    textScale,
    documentFontFamily,
    typography: createTypography(textScale, documentFontFamily),
  };
}
