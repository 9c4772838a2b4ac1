import {SETTING_RANGES} from '../../src/domain/settings';

const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};

const LARGEST_DYSLEXIA_SETTINGS = {
  dyslexiaFont: true,
  fontSize: SETTING_RANGES.fontSize.max,
  lineSpacing: SETTING_RANGES.lineSpacing.max,
  letterSpacing: SETTING_RANGES.letterSpacing.max,
};

/** `options` are the preview's URL parameters, and `settings` the app's stored settings. */
export const VARIANTS = [
  {name: 'paper', viewport: PHONE},
  {name: 'sepia', viewport: PHONE, settings: {theme: 'sepia'}},
  {name: 'night', viewport: PHONE, settings: {theme: 'night'}},
  {name: 'german-320', viewport: SMALL_PHONE, options: {locale: 'de-DE'}},
  {name: 'basque-320', viewport: SMALL_PHONE, options: {locale: 'eu-ES'}},
  {name: 'text-200', viewport: PHONE, options: {textScale: '2'}},
  {
    name: 'german-text-200',
    viewport: {width: 360, height: 740},
    options: {locale: 'de-DE', textScale: '2'},
  },
  {name: 'dyslexia', viewport: PHONE, settings: LARGEST_DYSLEXIA_SETTINGS},
  {name: 'chinese', viewport: PHONE, options: {locale: 'zh-Hans-CN'}},
  {name: 'landscape', viewport: {width: 844, height: 390}},
  {name: 'tablet', viewport: {width: 820, height: 1180}},
];
