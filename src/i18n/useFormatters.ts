import {useTranslation} from 'react-i18next';
import {createFormatters, type Formatters} from './formatters';

/** Intl objects are slow to construct on Hermes, so all components share one set per language. */
const formattersByLanguage = new Map<string, Formatters>();

export function useFormatters(): Formatters {
  const {i18n} = useTranslation();
  let formatters = formattersByLanguage.get(i18n.language);
  if (formatters === undefined) {
    formatters = createFormatters(i18n.language, i18n.getFixedT(i18n.language));
    formattersByLanguage.set(i18n.language, formatters);
  }
  return formatters;
}
