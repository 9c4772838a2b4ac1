import en from './locales/en.json';
import enBilling from './locales/en.billing.json';
import enExport from './locales/en.export.json';
import enReader from './locales/en.reader.json';
import enRsvp from './locales/en.rsvp.json';

export const resources = {
  en: {translation: {...en, ...enBilling, ...enExport, ...enReader, ...enRsvp}},
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}
