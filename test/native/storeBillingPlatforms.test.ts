import {PRODUCT_IDS} from '../../src/native/billing/productIds';
import {flushPromises} from './support/installFakePhone';
import {createBridgeError, installFakeStore} from './support/installFakeStore';

const PENDING = {purchaseState: 'pending'} as const;

describe('Play Billing', () => {
  test('a pending purchase rejects with purchasePending', async () => {
    const {billing, onPurchaseSheet, emitPurchase} = installFakeStore('android');
    onPurchaseSheet(() => emitPurchase('lifetime', PENDING));
    await expect(billing.purchase(PRODUCT_IDS.lifetime)).rejects.toMatchObject({
      code: 'purchasePending',
    });
  });

  test('a pending purchase is neither finished nor announced', async () => {
    const {billing, bridge, emitPurchase} = installFakeStore('android');
    const listener = jest.fn();
    billing.onEntitlementChanged(listener);
    emitPurchase('lifetime', PENDING);
    await flushPromises();
    expect(bridge.finishTransaction).not.toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    ['pending', PENDING],
    ['suspended', {isSuspendedAndroid: true}],
  ])('a %s subscription is inactive', async (_name, overrides) => {
    const {billing, listPurchase} = installFakeStore('android');
    listPurchase('monthly', overrides);
    expect(await billing.getEntitlement()).toMatchObject({active: false});
  });

  test('a listed subscription is active without an expiry date', async () => {
    const {billing, listPurchase} = installFakeStore('android');
    listPurchase('monthly');
    expect(await billing.getEntitlement()).toMatchObject({active: true, expiresAt: null});
  });

  test('an acknowledged purchase is not finished again', async () => {
    const {billing, bridge, listPurchase} = installFakeStore('android');
    listPurchase('lifetime', {isAcknowledgedAndroid: true});
    await billing.getEntitlement();
    expect(bridge.finishTransaction).not.toHaveBeenCalled();
  });

  test('an already-owned product is granted', async () => {
    const {billing, listPurchase, onPurchaseSheet, emitError} = installFakeStore('android');
    listPurchase('lifetime');
    onPurchaseSheet(() => emitError({code: 'already-owned'}));
    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({active: true});
  });

  test('an already-owned product that awaits payment is pending', async () => {
    const {billing, listPurchase, onPurchaseSheet, emitError} = installFakeStore('android');
    listPurchase('lifetime', PENDING);
    onPurchaseSheet(() => emitError({code: 'already-owned'}));
    await expect(billing.purchase(PRODUCT_IDS.lifetime)).rejects.toMatchObject({
      code: 'purchasePending',
    });
  });

  test('every request reconnects, since the service can drop', async () => {
    const {billing, bridge} = installFakeStore('android');
    await billing.getProducts();
    await billing.getEntitlement();
    expect(bridge.initConnection).toHaveBeenCalledTimes(2);
  });
});

describe('StoreKit', () => {
  test('a check rejects when initConnection resolves with false', async () => {
    const {billing, bridge} = installFakeStore('ios');
    bridge.initConnection.mockResolvedValue(false);
    await expect(billing.getEntitlement()).rejects.toMatchObject({code: 'storeUnavailable'});
  });

  test('a subscription reports its expiry date', async () => {
    const {billing, listPurchase} = installFakeStore('ios');
    listPurchase('monthly', {expirationDateIOS: Date.UTC(2027, 1, 1)});
    expect(await billing.getEntitlement()).toMatchObject({
      active: true,
      expiresAt: '2027-02-01T00:00:00.000Z',
    });
  });

  test.each([
    ['an expired', {expirationDateIOS: Date.UTC(2026, 11, 1)}],
    ['a refunded', {revocationDateIOS: Date.UTC(2026, 11, 1)}],
  ])('%s subscription is inactive', async (_name, overrides) => {
    const {billing, listPurchase} = installFakeStore('ios');
    listPurchase('monthly', overrides);
    expect(await billing.getEntitlement()).toMatchObject({active: false});
  });

  test('an owned product is granted although the library drops its repeated event', async () => {
    const {billing, clock, listPurchase} = installFakeStore('ios');
    listPurchase('lifetime');
    const entitlement = billing.purchase(PRODUCT_IDS.lifetime);
    await clock.advance(60_000);
    expect(await entitlement).toMatchObject({active: true});
  });

  test("a concurrent query's error does not fail a purchase", async () => {
    const {billing, onPurchaseSheet, emitError, emitPurchase} = installFakeStore('ios');
    onPurchaseSheet(() => {
      emitError({code: 'query-product'});
      emitPurchase('lifetime');
    });
    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({active: true});
  });

  test('restore reads the purchases after the sync', async () => {
    const {billing, bridge, listPurchase} = installFakeStore('ios');
    bridge.syncIOS.mockImplementation(async () => {
      listPurchase('lifetime');
      return true;
    });
    expect(await billing.restore()).toMatchObject({active: true});
  });

  test('closing the sign-in sheet cancels a restore', async () => {
    const {billing, bridge} = installFakeStore('ios');
    bridge.syncIOS.mockRejectedValue(createBridgeError('user-cancelled'));
    await expect(billing.restore()).rejects.toMatchObject({code: 'purchaseCancelled'});
  });
});
