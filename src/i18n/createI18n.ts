// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance, type i18n as I18n} from 'i18next';
import type {Language} from '../domain/settings';
import {resources} from './resources';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React renders values as text, so HTML escaping would corrupt titles.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
