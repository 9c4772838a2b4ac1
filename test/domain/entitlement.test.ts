import {hasRedundantSubscription, resolveEntitlement} from '../../src/domain/entitlement';

const NOW_MS = Date.UTC(2027, 0, 1);
const LIFETIME = {type: 'lifetime', expiresAtMs: null, isRenewing: false};
const MONTHLY = {type: 'monthly', expiresAtMs: NOW_MS + 1, isRenewing: true};

test('an account without products is inactive', () => {
  expect(resolveEntitlement([], NOW_MS)).toMatchObject({
    id: 'no_ads',
    active: false,
    productType: null,
  });
});

test('Lifetime never expires', () => {
  expect(resolveEntitlement([{...LIFETIME, expiresAtMs: 0}], NOW_MS)).toMatchObject({
    active: true,
    expiresAt: null,
  });
});

test('Monthly is active before its expiry', () => {
  expect(resolveEntitlement([MONTHLY], NOW_MS)).toMatchObject({
    active: true,
    expiresAt: '2027-01-01T00:00:00.001Z',
  });
});

test('Monthly is inactive from its expiry on', () => {
  expect(resolveEntitlement([MONTHLY], NOW_MS + 1).active).toBe(false);
});

test('Monthly without an expiry date is active', () => {
  expect(resolveEntitlement([{...MONTHLY, expiresAtMs: null}], NOW_MS).active).toBe(true);
});

test('Lifetime takes precedence over Monthly', () => {
  expect(resolveEntitlement([MONTHLY, LIFETIME], NOW_MS).productType).toBe('lifetime');
});

test.each([
  ['a renewing subscription beside Lifetime', [MONTHLY, LIFETIME], true],
  ['a cancelled subscription beside Lifetime', [{...MONTHLY, isRenewing: false}, LIFETIME], false],
  ['a subscription alone', [MONTHLY], false],
])('hasRedundantSubscription: %s', (_name, products, expected) => {
  expect(hasRedundantSubscription(resolveEntitlement(products, NOW_MS))).toBe(expected);
});
