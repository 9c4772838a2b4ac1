import {PRODUCT_IDS} from '../../src/native/billing/productIds';
import {flushPromises, PLATFORMS} from './support/installFakePhone';
import {createBridgeError, installFakeStore} from './support/installFakeStore';

const UNAVAILABLE = {code: 'storeUnavailable'};

describe.each(PLATFORMS)('on %s', platform => {
  test('lists both products with their localized prices', async () => {
    expect(await installFakeStore(platform).billing.getProducts()).toEqual([
      {id: PRODUCT_IDS.lifetime, type: 'lifetime', localizedPrice: '14,99 €'},
      {id: PRODUCT_IDS.monthly, type: 'monthly', localizedPrice: '1,99 €'},
    ]);
  });

  test('an empty product list is storeUnavailable', async () => {
    const {billing, bridge} = installFakeStore(platform);
    bridge.fetchProducts.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toMatchObject(UNAVAILABLE);
  });

  test('an account without purchases is inactive', async () => {
    expect(await installFakeStore(platform).billing.getEntitlement()).toMatchObject({
      active: false,
    });
  });

  test.each([
    ['initConnection', 'init-connection'],
    ['getAvailablePurchases', 'service-disconnected'],
    ['fetchProducts', 'network-error'],
  ] as const)('a check rejects when %s fails with %s', async (method, code) => {
    const {billing, bridge} = installFakeStore(platform);
    bridge[method].mockRejectedValue(createBridgeError(code));
    await expect(billing.getEntitlement()).rejects.toMatchObject(UNAVAILABLE);
  });

  test("a purchase in the device's cache counts without the store's server", async () => {
    const {billing, bridge, listPurchase} = installFakeStore(platform);
    listPurchase('lifetime');
    bridge.fetchProducts.mockRejectedValue(createBridgeError('network-error'));
    expect(await billing.getEntitlement()).toMatchObject({active: true, productType: 'lifetime'});
  });

  test('a purchase of an unknown product grants nothing', async () => {
    const {billing, listPurchase} = installFakeStore(platform);
    listPurchase('lifetime', {productId: 'other'});
    expect(await billing.getEntitlement()).toMatchObject({active: false});
  });

  test('a purchase made while the app was closed is finished once, and not consumed', async () => {
    const {billing, bridge, listPurchase} = installFakeStore(platform);
    listPurchase('lifetime');
    await billing.getEntitlement();
    await billing.getEntitlement();
    const parameters = {
      ios: {transactionId: 'lifetime-transaction'},
      android: {purchaseToken: 'lifetime-token', isConsumable: false},
    };
    expect(bridge.finishTransaction.mock.calls).toEqual([[{[platform]: parameters[platform]}]]);
  });

  test('the next check repeats a failed finishTransaction', async () => {
    const {billing, bridge, listPurchase} = installFakeStore(platform);
    listPurchase('lifetime');
    bridge.finishTransaction.mockRejectedValueOnce(createBridgeError('network-error'));
    await billing.getEntitlement();
    await flushPromises();
    await billing.getEntitlement();
    expect(bridge.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['lifetime', 'in-app'],
    ['monthly', 'subs'],
  ] as const)('requests %s as "%s"', async (productType, type) => {
    const {billing, bridge, onPurchaseSheet, emitPurchase} = installFakeStore(platform);
    const sku = PRODUCT_IDS[productType];
    onPurchaseSheet(() => emitPurchase(productType));
    await billing.purchase(sku);
    expect(bridge.requestPurchase.mock.calls[0]?.[0]).toMatchObject(
      platform === 'ios' ? {type, apple: {sku}} : {type, google: {skus: [sku]}},
    );
  });

  test('a purchase is finished', async () => {
    const {billing, bridge, onPurchaseSheet, emitPurchase} = installFakeStore(platform);
    onPurchaseSheet(() => emitPurchase('lifetime'));
    await billing.purchase(PRODUCT_IDS.lifetime);
    expect(bridge.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('a paid purchase is granted even if the list cannot be read', async () => {
    const {billing, bridge, onPurchaseSheet, emitPurchase} = installFakeStore(platform);
    bridge.getAvailablePurchases.mockRejectedValue(createBridgeError('service-error'));
    onPurchaseSheet(() => emitPurchase('lifetime'));
    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({active: true});
  });

  test('buying Lifetime reports a subscription that still renews', async () => {
    const {billing, listPurchase, onPurchaseSheet, emitPurchase} = installFakeStore(platform);
    listPurchase('monthly');
    onPurchaseSheet(() => emitPurchase('lifetime'));
    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({
      productType: 'lifetime',
      isSubscriptionRenewing: true,
    });
  });

  test.each([
    ['user-cancelled', 'purchaseCancelled'],
    ['deferred-payment', 'purchasePending'],
    ['billing-unavailable', 'purchaseDeclined'],
    ['purchase-error', 'purchaseDeclined'],
    ['network-error', 'storeUnavailable'],
    ['service-disconnected', 'storeUnavailable'],
  ])('the error event %s rejects a purchase with %s', async (storeCode, code) => {
    const {billing, onPurchaseSheet, emitError} = installFakeStore(platform);
    onPurchaseSheet(() => emitError({code: storeCode, productId: PRODUCT_IDS.lifetime}));
    await expect(billing.purchase(PRODUCT_IDS.lifetime)).rejects.toMatchObject({code});
  });

  test('an error from before a purchase does not fail it', async () => {
    const {billing, onPurchaseSheet, emitError, emitPurchase} = installFakeStore(platform);
    emitError({code: 'network-error', productId: PRODUCT_IDS.lifetime});
    onPurchaseSheet(() => emitPurchase('lifetime'));
    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({active: true});
  });

  test('a renewal of Monthly does not complete a purchase of Lifetime', async () => {
    const {billing, onPurchaseSheet, emitError, emitPurchase} = installFakeStore(platform);
    onPurchaseSheet(() => {
      emitPurchase('monthly');
      emitError({code: 'user-cancelled', productId: PRODUCT_IDS.lifetime});
    });
    await expect(billing.purchase(PRODUCT_IDS.lifetime)).rejects.toMatchObject({
      code: 'purchaseCancelled',
    });
  });

  test('a purchase that completes outside the sheet notifies the listeners', async () => {
    const {billing, emitPurchase} = installFakeStore(platform);
    const listener = jest.fn();
    billing.onEntitlementChanged(listener);
    emitPurchase('lifetime');
    await flushPromises();
    expect(listener.mock.calls).toEqual([[expect.objectContaining({active: true})]]);
  });

  test("openSubscriptionSettings opens the store's page", async () => {
    const {billing, bridge} = installFakeStore(platform);
    await billing.openSubscriptionSettings();
    expect(
      platform === 'ios'
        ? bridge.deepLinkToSubscriptionsIOS
        : bridge.deepLinkToSubscriptionsAndroid,
    ).toHaveBeenCalledTimes(1);
  });
});
