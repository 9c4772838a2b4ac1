import {fireEvent, screen} from '@testing-library/react-native';
import {
  createBillingServices,
  openSettings,
  OWNED_LIFETIME,
  OWNED_MONTHLY,
  setObservable,
} from '../../support/createBillingServices';
import {flushUpdates, pressButton, renderApp} from '../../support/renderApp';
import {launchStores} from '../../support/seedLibrary';

async function renderSettings(options) {
  const services = await renderApp(await createBillingServices(options));
  await openSettings();
  return services;
}

test('each language is listed in its own name', async () => {
  await renderSettings();
  await pressButton('Language: Automatic');
  expect(
    screen
      .getAllByRole('radio')
      .map(option => option.props['aria-label'] ?? option.props.accessibilityLabel),
  ).toEqual([
    'Automatic',
    'English',
    'Español',
    'Deutsch',
    '简体中文',
    'Français',
    'Italiano',
    'Català',
    'Euskara',
  ]);
});

test('a chosen language is stored', async () => {
  const services = await renderSettings();
  await pressButton('Language: Automatic');
  fireEvent.press(screen.getByRole('radio', {name: 'Euskara'}));
  await flushUpdates();
  expect((await launchStores(services)).settings.getState().language).toBe('eu');
});

test('the Appearance row opens the sheet', async () => {
  await renderSettings();
  await pressButton('Appearance: Paper');
  expect(screen.getByRole('radio', {name: 'Night'})).toBeOnTheScreen();
});

test('an ad-free user sees the plan in place of Remove ads', async () => {
  await renderSettings({ownedProducts: [OWNED_MONTHLY]});
  expect(screen.getByRole('button', {name: 'Ad-free: Monthly'})).toBeOnTheScreen();
});

test('a Lifetime owner is reminded of a subscription that still renews', async () => {
  await renderSettings({ownedProducts: [OWNED_MONTHLY, OWNED_LIFETIME]});
  expect(screen.getByText(/subscription is still running/)).toBeOnTheScreen();
});

test.each([
  [{ownedProducts: [OWNED_LIFETIME]}, 'Your purchase is restored. Ads are off.'],
  [{}, 'No purchase was found for this store account.'],
  [{mode: 'unreachable'}, 'Store unavailable — try again online.'],
])('Restore with %j shows "%s"', async (options, message) => {
  await renderSettings(options);
  await pressButton('Restore purchases');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('Restore offline reports the store as unavailable', async () => {
  const {isOnline} = await renderSettings();
  await setObservable(isOnline, false);
  await pressButton('Restore purchases');
  expect(screen.getByText('Store unavailable — try again online.')).toBeOnTheScreen();
});

test('the result of Restore is gone after a purchase', async () => {
  await renderSettings();
  for (const name of ['Restore purchases', 'Remove ads', 'Buy Lifetime', 'Done']) {
    await pressButton(name);
  }
  expect(screen.queryByText(/^No purchase was found/)).toBeNull();
});
