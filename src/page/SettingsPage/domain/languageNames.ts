import type {Language} from '../../../domain/settings';

/** Each name is in its own language, so that users find theirs in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  zh: '简体中文',
  fr: 'Français',
  it: 'Italiano',
  ca: 'Català',
  eu: 'Euskara',
};
