// Hermes has neither API, so these tests run on the polyfill as the phone does.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
const {createI18n} = require('../../src/i18n/createI18n');
const {createFormatters} = require('../../src/i18n/formatters');

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const NOW_MS = new Date(2027, 0, 20, 12).getTime();

const getFormatters = language => createFormatters(language, createI18n(language).t);

test.each([
  ['en', 0, 'Just now'],
  ['en', MINUTE_MS, '1 minute ago'],
  ['de', 5 * MINUTE_MS, 'Vor 5 Minuten'],
  ['fr', 180 * MINUTE_MS, 'Il y a 3 heures'],
  ['ca', DAY_MS, 'Ahir'],
  ['eu', 3 * DAY_MS, 'Duela 3 egun'],
  ['zh', 15 * DAY_MS, '2 周前'],
  ['it', 800 * DAY_MS, '2 anni fa'],
])('in %s, %d ms ago is "%s"', (language, elapsedMs, expectedText) => {
  expect(getFormatters(language).formatRelativeDate(NOW_MS - elapsedMs, NOW_MS)).toBe(expectedText);
});

test.each([
  ['en', 12_000, '12 s'],
  ['en', 90_000, '1 min 30 s'],
  ['en', 23.4 * MINUTE_MS, '23 min'],
  ['en', 119.8 * MINUTE_MS, '2 h'],
  ['de', 78 * MINUTE_MS, '1 Std. 18 Min.'],
])('in %s, a duration of %d ms is "%s"', (language, durationMs, expectedText) => {
  expect(getFormatters(language).formatDuration(durationMs)).toBe(expectedText);
});

test('numbers and percentages follow the language', () => {
  const {formatNumber, formatPercentage} = getFormatters('eu');
  expect([formatNumber(1.5), formatPercentage(40)]).toEqual(['1,5', '%\u00a040']);
});

test('a count selects its plural form', () => {
  const {t} = createI18n('fr');
  const texts = [0, 2, 2_000_000].map(count => t('editor.charCount', {count}));
  expect(texts).toEqual(['0 caractère', '2 caractères', '2\u202f000\u202f000 caractères']);
});
