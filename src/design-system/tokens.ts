import type {ThemeName} from '../domain/settings';

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceVariant: string;
  /** Also the emphasized prefix. */
  text: string;
  /** The rest of an emphasized word. */
  readingText: string;
  textSecondary: string;
  accent: string;
  onAccent: string;
  danger: string;
  success: string;
  outline: string;
  divider: string;
  /** Behind a search match or the word where reading resumes. */
  highlight: string;
  pressed: string;
  scrim: string;
}

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  paper: {
    background: '#FAF6F0',
    surface: '#FFFDFC',
    surfaceVariant: '#F3ECE3',
    text: '#201A17',
    readingText: '#4A403A',
    textSecondary: '#6F6258',
    accent: '#A34A1A',
    onAccent: '#FFFDFC',
    danger: '#A83B33',
    success: '#3F6B45',
    outline: '#8D7865',
    divider: '#E8DDD1',
    highlight: '#F6D9A8',
    pressed: 'rgba(110, 66, 24, 0.14)',
    scrim: 'rgba(52, 34, 20, 0.42)',
  },
  sepia: {
    background: '#F1E4CB',
    surface: '#F8EEDA',
    surfaceVariant: '#E8D8B9',
    text: '#2B1D10',
    readingText: '#54422E',
    textSecondary: '#66533D',
    accent: '#8F3F12',
    onAccent: '#FFF9EE',
    danger: '#9C2F28',
    success: '#38603D',
    outline: '#85704F',
    divider: '#DCC9A4',
    highlight: '#E9C47F',
    pressed: 'rgba(90, 54, 16, 0.14)',
    scrim: 'rgba(43, 29, 16, 0.36)',
  },
  night: {
    background: '#161311',
    surface: '#211C19',
    surfaceVariant: '#2B2521',
    text: '#F5EEE7',
    readingText: '#BFB3A7',
    textSecondary: '#B8AA9D',
    accent: '#E08B56',
    onAccent: '#161311',
    danger: '#E8867D',
    success: '#80B887',
    outline: '#8D7865',
    divider: '#3A302B',
    highlight: '#59371E',
    pressed: 'rgba(245, 238, 231, 0.12)',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
};

/** Book cloth colors as [top, bottom] gradient stops, the same in every theme. */
export const COVER_GRADIENTS = [
  ['#A34F26', '#7A3A1B'],
  ['#41695C', '#2C4A41'],
  ['#4A5B83', '#34405E'],
  ['#7D4259', '#5A2E40'],
  ['#7F6726', '#5B4919'],
  ['#3F6473', '#2B4652'],
] as const;
export const COVER_TEXT_COLOR = '#FFF9EE';
export const COVER_SHADE_COLOR = '#000000';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40} as const;
export const radius = {sm: 8, md: 12, lg: 18, xl: 24, pill: 999} as const;
export const motionMs = {fast: 120, normal: 200, slow: 320} as const;
export const fontFamily = {serif: 'Literata', sans: 'Inter', dyslexia: 'OpenDyslexic'} as const;

export const MIN_TOUCH_SIZE = 44;
export const SCREEN_MARGIN = 20;
/** Lists, forms and sheets stay this narrow on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
