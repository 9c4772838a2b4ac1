import {INTERSTITIAL_INTERVAL_MS} from '../../src/domain/adPolicy';
import {createBillingServices} from '../support/createBillingServices';
import {launchStores} from '../support/seedLibrary';

/** Each call is a new launch, so whatever carries over was stored. */
async function launchAndLeaveReader(services) {
  await (await launchStores(services)).adPresenter.showInterstitialIfDue();
  await services.clock.advance(0);
}

test('an interstitial is non-personalized', async () => {
  const services = await createBillingServices({cachedAdFree: false});
  await launchAndLeaveReader(services);
  expect(services.ads.requests).toEqual([{placement: 'interstitial', isNonPersonalized: true}]);
});

test.each([
  [INTERSTITIAL_INTERVAL_MS - 1, 1],
  [INTERSTITIAL_INTERVAL_MS, 2],
])('two launches %d ms apart show %d interstitials', async (intervalMs, expectedCount) => {
  const services = await createBillingServices({cachedAdFree: false});
  await launchAndLeaveReader(services);
  await services.clock.advance(intervalMs);
  await launchAndLeaveReader(services);
  expect(services.ads.requests).toHaveLength(expectedCount);
});

test('no interstitial is requested while one is showing', async () => {
  const services = await createBillingServices({cachedAdFree: false});
  const {adPresenter} = await launchStores(services);
  await Promise.all([adPresenter.showInterstitialIfDue(), adPresenter.showInterstitialIfDue()]);
  expect(services.ads.requests).toHaveLength(1);
});

test.each(['slow', 'fails'])(
  'an interstitial missed in the %s mode starts no interval',
  async adMode => {
    const services = await createBillingServices({cachedAdFree: false, adMode});
    await launchAndLeaveReader(services);
    await launchAndLeaveReader(services);
    expect(services.ads.requests).toHaveLength(2);
  },
);

test('an ad-free user gets no interstitial', async () => {
  const services = await createBillingServices({cachedAdFree: true});
  await launchAndLeaveReader(services);
  expect(services.ads.requests).toEqual([]);
});

test('no interstitial is requested offline', async () => {
  const services = await createBillingServices({cachedAdFree: false});
  services.isOnline.setValue(false);
  await launchAndLeaveReader(services);
  expect(services.ads.requests).toEqual([]);
});

test('a new installation gets no interstitial before its first check', async () => {
  const services = await createBillingServices();
  await launchAndLeaveReader(services);
  expect(services.ads.requests).toEqual([]);
});
