import {type Language, LANGUAGES, type LanguageSetting} from '../domain/settings';

/** Automatic takes the first supported language of `languageTags`, else English. */
export function resolveLanguage(setting: LanguageSetting, languageTags: string[]): Language {
  if (setting !== 'auto') {
    return setting;
  }
  const supportedLanguages = languageTags.flatMap(tag => {
    const [languageCode] = tag.toLowerCase().split(/[-_]/);
    return LANGUAGES.filter(language => language === languageCode);
  });
  return supportedLanguages[0] ?? 'en';
}
