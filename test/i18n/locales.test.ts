import {LANGUAGES} from '../../src/domain/settings';
import {resources} from '../../src/i18n/resources';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const getMessages = language => new Map(flattenMessages(resources[language].translation));

const getPlaceholders = message => (message.match(/{{.*?}}/g) ?? []).sort();

const englishMessages = getMessages('en');

describe.each(LANGUAGES)('%s', language => {
  const messages = getMessages(language);

  test('has every key, in each of its plural forms', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()]
      .filter(key => !key.endsWith('_one'))
      .flatMap(key =>
        key.endsWith('_other') ? pluralCategories.map(form => key.replace(/other$/, form)) : key,
      );
    expect([...messages.keys()].sort()).toEqual(expectedKeys.sort());
  });

  test('has the placeholders of the English text', () => {
    const mismatchedKeys = [...messages].flatMap(([key, message]) => {
      const englishMessage = englishMessages.get(key.replace(/_many$/, '_other'));
      return `${getPlaceholders(message)}` === `${getPlaceholders(englishMessage)}` ? [] : key;
    });
    expect(mismatchedKeys).toEqual([]);
  });
});
