import {act, screen} from '@testing-library/react-native';
import {SLOW_AD_DELAY_MS} from '../../dev/fakes/FakeAdService';
import {SLOW_BILLING_DELAY_MS} from '../../dev/fakes/FakeBillingService';
import {
  advanceClock,
  createBillingServices,
  openSettings,
  OWNED_LIFETIME,
  setObservable,
} from '../support/createBillingServices';
import {flushUpdates, renderApp} from '../support/renderApp';

const launchApp = async options => renderApp(await createBillingServices(options));

test('Library and Settings each request a non-personalized banner', async () => {
  const {ads} = await launchApp();
  await openSettings();
  expect(ads.requests).toEqual([
    {placement: 'library', isNonPersonalized: true},
    {placement: 'settings', isNonPersonalized: true},
  ]);
});

test('a build without an ad network has no slot', async () => {
  await renderApp({...(await createBillingServices()), ads: null});
  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

test('the slot is gone offline', async () => {
  const {isOnline} = await launchApp();
  await setObservable(isOnline, false);
  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

test('a failed ad leaves the slot empty', async () => {
  await launchApp({adMode: 'fails'});
  expect(screen.getByTestId('ad-slot')).toBeEmptyElement();
});

test('a slow ad fills the slot when it arrives', async () => {
  const services = await launchApp({adMode: 'slow'});
  expect(screen.getByTestId('ad-slot')).toBeEmptyElement();
  await advanceClock(services, SLOW_AD_DELAY_MS);
  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
});

test.each([
  ['with a cached result', true],
  ['after a reinstall', undefined],
])('an ad-free user gets no banner at launch %s', async (_name, cachedAdFree) => {
  const services = await launchApp({mode: 'slow', ownedProducts: [OWNED_LIFETIME], cachedAdFree});
  await advanceClock(services, SLOW_BILLING_DELAY_MS);
  expect(services.ads.requests).toEqual([]);
});

test('a new installation shows the banner once its first check has failed', async () => {
  await launchApp({mode: 'unreachable'});
  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
});

test('a refund brings the banner back', async () => {
  const {billing} = await launchApp({ownedProducts: [OWNED_LIFETIME]});
  act(() => billing.refundPurchases());
  await flushUpdates();
  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
});

test.each(['isForeground', 'isOnline'])(
  'the entitlement is checked when %s turns true',
  async name => {
    const services = await launchApp({mode: 'unreachable', ownedProducts: [OWNED_LIFETIME]});
    await setObservable(services[name], false);
    services.billing.mode = 'normal';
    await setObservable(services[name], true);
    expect(screen.queryByTestId('ad-slot')).toBeNull();
  },
);

test('an unmounted app checks no more', async () => {
  const {billing, isForeground} = await launchApp();
  const getEntitlement = jest.spyOn(billing, 'getEntitlement');
  screen.unmount();
  isForeground.setValue(false);
  isForeground.setValue(true);
  expect(getEntitlement).not.toHaveBeenCalled();
});
