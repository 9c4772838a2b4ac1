import {SLOW_BILLING_DELAY_MS} from '../../dev/fakes/FakeBillingService';
import {
  createBillingServices,
  OWNED_LIFETIME,
  OWNED_MONTHLY,
} from '../support/createBillingServices';
import {launchStores} from '../support/seedLibrary';

const LIFETIME = {id: 'fake.lifetime', type: 'lifetime'};
const MONTHLY = {id: 'fake.monthly', type: 'monthly'};

async function launch(options) {
  const services = await createBillingServices(options);
  const {entitlements, settings} = await launchStores(services);
  return {
    ...services,
    ...entitlements.getState(),
    getState: entitlements.getState,
    isAdFree: () => settings.getState().adFree,
    async relaunch() {
      await services.clock.advance(0);
      return (await launchStores(services)).settings.getState();
    },
  };
}

test('a check caches adFree and its time for the next launch', async () => {
  const app = await launch({ownedProducts: [OWNED_LIFETIME]});
  await app.checkEntitlement();
  expect(await app.relaunch()).toMatchObject({
    adFree: true,
    entitlementCheckedAt: '2027-01-01T00:00:00.000Z',
  });
});

test('a failed check keeps the cached adFree', async () => {
  const app = await launch({mode: 'unreachable', cachedAdFree: true});
  await app.checkEntitlement();
  expect(app.isAdFree()).toBe(true);
});

test('a slow check keeps the cached adFree until it replies', async () => {
  const app = await launch({mode: 'slow', cachedAdFree: true});
  void app.checkEntitlement();
  await app.clock.advance(SLOW_BILLING_DELAY_MS - 1);
  expect(app.isAdFree()).toBe(true);
  await app.clock.advance(1);
  expect(app.isAdFree()).toBe(false);
});

test('the cached adFree is trusted offline', async () => {
  const app = await launch({cachedAdFree: true});
  app.isOnline.setValue(false);
  await app.checkEntitlement();
  expect(app.isAdFree()).toBe(true);
});

test('an inactive reply is ignored if the connection dropped during the check', async () => {
  const app = await launch({mode: 'slow', cachedAdFree: true});
  void app.checkEntitlement();
  app.isOnline.setValue(false);
  await app.clock.advance(SLOW_BILLING_DELAY_MS);
  expect(app.isAdFree()).toBe(true);
});

test('a slow check does not overwrite a later purchase', async () => {
  const app = await launch({mode: 'slow'});
  void app.checkEntitlement();
  app.billing.mode = 'normal';
  await app.purchase(LIFETIME);
  await app.clock.advance(SLOW_BILLING_DELAY_MS);
  expect(app.isAdFree()).toBe(true);
});

test('a slow check does not overwrite a later check', async () => {
  const app = await launch({mode: 'slow', ownedProducts: [OWNED_LIFETIME]});
  void app.checkEntitlement();
  app.billing.mode = 'normal';
  app.billing.refundPurchases();
  await app.checkEntitlement();
  await app.clock.advance(SLOW_BILLING_DELAY_MS);
  expect(app.isAdFree()).toBe(false);
});

test('a restore succeeds although a check during it found nothing', async () => {
  const app = await launch();
  app.billing.restore = async () => {
    await app.checkEntitlement();
    return app.billing.purchase(LIFETIME.id);
  };
  expect(await app.restore()).toBe(true);
});

test('a check after the expiry of Monthly removes adFree', async () => {
  const app = await launch({ownedProducts: [OWNED_MONTHLY], cachedAdFree: true});
  await app.clock.advance(OWNED_MONTHLY.expiresAtMs - app.clock.getEpochMs());
  await app.checkEntitlement();
  expect(app.isAdFree()).toBe(false);
});

test.each([
  ['cancels', 'purchaseCancelled'],
  ['declines', 'purchaseDeclined'],
  ['unreachable', 'storeUnavailable'],
  ['pending', 'purchasePending'],
])('in the %s mode, a purchase rejects with %s and grants nothing', async (mode, code) => {
  const app = await launch({mode});
  await expect(app.purchase(LIFETIME)).rejects.toMatchObject({code});
  expect(app.isAdFree()).toBe(false);
});

test('a second purchase is ignored while the first runs', async () => {
  const app = await launch();
  await Promise.all([app.purchase(MONTHLY), app.purchase(LIFETIME)]);
  expect(app.getState().entitlement.productType).toBe('monthly');
});

test('a pending payment outlasts a cancelled purchase of the other product', async () => {
  const app = await launch({mode: 'pending'});
  await app.purchase(LIFETIME).catch(() => {});
  app.billing.mode = 'cancels';
  await app.purchase(MONTHLY).catch(() => {});
  expect(app.getState().pendingProductType).toBe('lifetime');
});

test('a payment stops being pending once a check finds it', async () => {
  const app = await launch({mode: 'pending'});
  await app.purchase(MONTHLY).catch(() => {});
  app.billing.approvePendingPurchase();
  await app.checkEntitlement();
  expect(app.getState().pendingProductType).toBeNull();
});
