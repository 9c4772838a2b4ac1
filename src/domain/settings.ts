export const THEME_NAMES = ['paper', 'sepia', 'night'] as const;
export const LANGUAGES = ['en', 'es', 'de', 'zh', 'fr', 'it', 'ca', 'eu'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'auto';

export interface ReadingSettings {
  fontSize: number;
  lineSpacing: number;
  /** In em. */
  letterSpacing: number;
  bionicIntensity: number;
  theme: ThemeName;
  dyslexiaFont: boolean;
  lineFocus: boolean;
  rsvpWpm: number;
}

export interface AppSettings {
  language: LanguageSetting;
  adFree: boolean;
  entitlementCheckedAt: string | null;
  lastInterstitialAt: string | null;
}

export interface SettingRange {
  min: number;
  max: number;
  step: number;
}

export const SETTING_RANGES = {
  fontSize: {min: 12, max: 40, step: 1},
  lineSpacing: {min: 1, max: 2.5, step: 0.1},
  letterSpacing: {min: 0, max: 0.3, step: 0.01},
  bionicIntensity: {min: 0, max: 100, step: 10},
  rsvpWpm: {min: 100, max: 1000, step: 25},
} as const satisfies Record<string, SettingRange>;

export const DEFAULT_APPEARANCE: Omit<ReadingSettings, 'rsvpWpm'> = {
  fontSize: 18,
  lineSpacing: 1.5,
  letterSpacing: 0,
  bionicIntensity: 50,
  theme: 'paper',
  dyslexiaFont: false,
  lineFocus: false,
};

export const DEFAULT_READING_SETTINGS: ReadingSettings = {...DEFAULT_APPEARANCE, rsvpWpm: 300};

export const DEFAULT_APP_SETTINGS: AppSettings = {
  language: 'auto',
  adFree: false,
  entitlementCheckedAt: null,
  lastInterstitialAt: null,
};

export function getStepIndex({min, step}: SettingRange, value: number): number {
  return Math.round((value - min) / step);
}

/** Clamps to `range`, and rounds to two decimals to remove floating-point error. */
export function getStepValue({min, max, step}: SettingRange, stepIndex: number): number {
  const value = Math.round((min + stepIndex * step) * 100) / 100;
  return Math.max(min, Math.min(max, value));
}
