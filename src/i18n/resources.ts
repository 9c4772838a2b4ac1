import ca from './locales/ca.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import eu from './locales/eu.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import zh from './locales/zh.json';

export const resources = {
  en: {translation: en},
  es: {translation: es},
  de: {translation: de},
  zh: {translation: zh},
  fr: {translation: fr},
  it: {translation: it},
  ca: {translation: ca},
  eu: {translation: eu},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}
