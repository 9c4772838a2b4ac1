import {flushPromises, installFakePhone} from './support/installFakePhone';

function setUp() {
  const phone = installFakePhone('ios');
  const deviceState: typeof import('../../src/native/deviceState') = require('../../src/native/deviceState');
  return {phone, ...deviceState};
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [false, false],
  [true, true],
  [null, true],
])('maps isConnected %s to isOnline %s', async (isConnected, expectedValue) => {
  const {phone, observeIsOnline} = setUp();
  const isOnline = observeIsOnline();
  await flushPromises();
  phone.setConnected(isConnected);
  expect(isOnline.getValue()).toBe(expectedValue);
});

test('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
  setUp().observeIsOnline();
  await flushPromises();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each(['inactive', 'background'] as const)('is not in the foreground when %s', state => {
  const {phone, observeIsForeground} = setUp();
  const isForeground = observeIsForeground();
  phone.setAppState(state);
  expect(isForeground.getValue()).toBe(false);
});

test('notifies a subscriber of a new text scale', () => {
  const {phone, observeTextScale} = setUp();
  const textScale = observeTextScale();
  const observedScales: number[] = [];
  textScale.subscribe(() => observedScales.push(textScale.getValue()));
  phone.setFontScale(1.3);
  expect(observedScales).toEqual([1.3]);
});

test('reads the locale again on returning to the foreground', () => {
  const {phone, observeLocale} = setUp();
  const locale = observeLocale();
  phone.modules.RNLocalize.getLocales.mockReturnValue([{languageTag: 'eu-ES'}]);
  phone.modules.RNLocalize.getCountry.mockReturnValue('ES');
  phone.setAppState('active');
  expect(locale.getValue()).toEqual({languageTags: ['eu-ES'], regionCode: 'ES'});
});

test('keeps the reference of an unchanged locale', () => {
  const {phone, observeLocale} = setUp();
  const locale = observeLocale();
  const initialValue = locale.getValue();
  phone.setAppState('active');
  expect(locale.getValue()).toBe(initialValue);
});
