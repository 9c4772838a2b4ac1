import {act, fireEvent, screen} from '@testing-library/react-native';
import {SLOW_BILLING_DELAY_MS} from '../../../dev/fakes/FakeBillingService';
import {
  advanceClock,
  createBillingServices,
  openSettings,
  OWNED_LIFETIME,
  OWNED_MONTHLY,
  setObservable,
} from '../../support/createBillingServices';
import {flushUpdates, pressButton, renderApp} from '../../support/renderApp';

const UNAVAILABLE_MESSAGE = 'Store unavailable — try again online.';

async function openPaywall(options) {
  const services = await renderApp(await createBillingServices(options));
  await openSettings();
  await pressButton(/^(Remove ads|Ad-free)/);
  return services;
}

test("it shows the store's prices", async () => {
  await openPaywall();
  expect(screen.getAllByText(/^\$/).map(price => price.props.children)).toEqual([
    '$14.99',
    '$1.99',
  ]);
});

test('it states the renewal terms and the privacy note', async () => {
  await openPaywall();
  expect(screen.getByText(/^Monthly renews automatically/)).toBeOnTheScreen();
  expect(screen.getByText(/^The store links your purchase/)).toBeOnTheScreen();
});

test('a slow store shows a spinner until the prices arrive', async () => {
  const services = await openPaywall({mode: 'slow'});
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await advanceClock(services, SLOW_BILLING_DELAY_MS);
  expect(screen.getByText('$14.99')).toBeOnTheScreen();
});

test('an unreachable store can be tried again', async () => {
  const {billing} = await openPaywall({mode: 'unreachable'});
  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  billing.mode = 'normal';
  await pressButton('Try again');
  expect(screen.getByText('$14.99')).toBeOnTheScreen();
});

test('offline it says so, and recovers with the connection', async () => {
  const {isOnline} = await openPaywall();
  await setObservable(isOnline, false);
  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  await setObservable(isOnline, true);
  expect(screen.getByText('$14.99')).toBeOnTheScreen();
});

test('during a purchase, its button is busy and the other is disabled', async () => {
  const {billing} = await openPaywall();
  billing.mode = 'slow';
  await pressButton('Buy Lifetime');
  expect(screen.getByRole('button', {name: 'Buy Lifetime'})).toBeBusy();
  expect(screen.getByRole('button', {name: 'Buy Monthly'})).toBeDisabled();
});

test('a double tap buys once', async () => {
  const {billing} = await openPaywall();
  const purchase = jest.spyOn(billing, 'purchase');
  const button = screen.getByRole('button', {name: 'Buy Lifetime'});
  // One act, so that the second press arrives before the button is rendered as busy.
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a purchase of Monthly shows the renewal date', async () => {
  await openPaywall();
  await pressButton('Buy Monthly');
  expect(screen.getByText(/renews on January 3[01], 2027\.$/)).toBeOnTheScreen();
});

test.each([
  ['cancels', /^Purchase cancelled/],
  ['declines', /^The store didn't accept this purchase/],
  ['unreachable', UNAVAILABLE_MESSAGE],
  ['pending', /^Waiting for the payment/],
])('a purchase in the %s mode shows its message', async (mode, message) => {
  const {billing} = await openPaywall();
  billing.mode = mode;
  await pressButton('Buy Lifetime');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a pending purchase succeeds when it is approved', async () => {
  const {billing} = await openPaywall({mode: 'pending'});
  await pressButton('Buy Lifetime');
  act(() => billing.approvePendingPurchase());
  await flushUpdates();
  expect(screen.getByRole('heading', {name: 'Thank you!'})).toBeOnTheScreen();
});

test('a pending purchase is still shown on the next visit', async () => {
  await openPaywall({mode: 'pending'});
  await pressButton('Buy Lifetime');
  await pressButton('Close');
  await pressButton('Remove ads');
  expect(screen.getByText(/^Waiting for the payment/)).toBeOnTheScreen();
});

test.each([
  ['a Lifetime owner', {ownedProducts: [OWNED_LIFETIME]}],
  ['a cached ad-free user whose store is unreachable', {mode: 'unreachable', cachedAdFree: true}],
])('%s is offered nothing', async (_name, options) => {
  await openPaywall(options);
  expect(screen.getByRole('heading', {name: "You're ad-free"})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Buy/})).toBeNull();
});

test('a subscriber who buys Lifetime is told to cancel the subscription', async () => {
  await openPaywall({ownedProducts: [OWNED_MONTHLY]});
  await pressButton('Buy Lifetime');
  expect(screen.getByRole('alert')).toHaveTextContent(/subscription is still running/);
});

test('the reminder ends once the subscription is cancelled', async () => {
  await openPaywall({ownedProducts: [OWNED_MONTHLY, OWNED_LIFETIME]});
  await pressButton('Manage subscription');
  expect(screen.queryByText(/subscription is still running/)).toBeNull();
});

test('a cancelled subscription shows its last day', async () => {
  await openPaywall({ownedProducts: [{...OWNED_MONTHLY, isRenewing: false}]});
  expect(screen.getByText(/^Ads are off until January 2[01], 2027\./)).toBeOnTheScreen();
});

test('Restore turns the Paywall ad-free', async () => {
  const {billing} = await openPaywall({mode: 'unreachable', ownedProducts: [OWNED_LIFETIME]});
  billing.mode = 'normal';
  await pressButton('Restore purchases');
  expect(screen.getByRole('heading', {name: "You're ad-free"})).toBeOnTheScreen();
});
