import {resolveLanguage} from '../../src/i18n/resolveLanguage';

test.each([
  [['ca-ES'], 'ca'],
  [['eu-ES', 'es-ES'], 'eu'],
  [['zh-Hant-TW'], 'zh'],
  [['de_AT'], 'de'],
  [['gl-ES', 'es-ES'], 'es'],
  [['pt-BR'], 'en'],
  [[], 'en'],
])('Automatic resolves %j to %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage('auto', languageTags)).toBe(expectedLanguage);
});

test('a manual choice overrides the device', () => {
  expect(resolveLanguage('fr', ['de-DE'])).toBe('fr');
});
