import {isInterstitialDue, isInterstitialTransition} from '../../src/domain/adPolicy';

const SHOWN_AT = '2027-01-01T12:00:00.000Z';

test.each([
  ['Reader', 'Library', true],
  ['Reader', 'Rsvp', false],
  ['Rsvp', 'Reader', false],
  ['Rsvp', 'Library', false],
  ['Reader', 'Export', false],
  ['Reader', 'Import', false],
  ['Reader', 'Settings', false],
  ['Library', 'Reader', false],
  ['Editor', 'Library', false],
])('an interstitial between %s and %s is allowed: %s', (from, to, expected) => {
  expect(isInterstitialTransition({from, to})).toBe(expected);
});

test('the first interstitial is due at once', () => {
  expect(isInterstitialDue(null, 0)).toBe(true);
});

test.each([
  ['12:09:59.999', false],
  ['12:10:00.000', true],
  ['11:59:00.000', false],
  ['09:00:00.000', true],
])('after an interstitial at 12:00, the next is due at %s: %s', (time, expected) => {
  expect(isInterstitialDue(SHOWN_AT, Date.parse(`2027-01-01T${time}Z`))).toBe(expected);
});
