import {act, fireEvent, screen} from '@testing-library/react-native';
import {FakeAdService} from '../../dev/fakes/FakeAdService';
import {FakeBillingService} from '../../dev/fakes/FakeBillingService';
import {saveSettings} from '../../src/storage/settingsRepository';
import {createTestServices} from './createTestServices';
import {ManualClock} from './ManualClock';
import {flushUpdates} from './renderApp';

export const OWNED_LIFETIME = {type: 'lifetime', expiresAtMs: null, isRenewing: false};
export const OWNED_MONTHLY = {
  type: 'monthly',
  expiresAtMs: Date.UTC(2027, 0, 20, 12),
  isRenewing: true,
};

/** Replies without a delay at once. A slow reply waits for `advance`. */
class StoreClock extends ManualClock {
  startDelayedTimer = this.startTimer;

  startTimer = (callback, delayMs) => {
    if (delayMs > 0) {
      return this.startDelayedTimer(callback, delayMs);
    }
    callback();
    return () => {};
  };
}

/** Test services with the fake store and ads. `cachedAdFree` is the result of an earlier launch. */
export async function createBillingServices({mode, ownedProducts, adMode, cachedAdFree} = {}) {
  const clock = new StoreClock();
  const services = createTestServices({
    clock,
    billing: new FakeBillingService({clock, delayMs: 0, mode, ownedProducts}),
    ads: new FakeAdService({clock, mode: adMode}),
  });
  if (cachedAdFree !== undefined) {
    await saveSettings(services.storage, {
      adFree: cachedAdFree,
      entitlementCheckedAt: '2026-12-31T00:00:00.000Z',
    });
  }
  return services;
}

export function advanceClock({clock}, durationMs) {
  return act(() => clock.advance(durationMs));
}

export async function setObservable(observable, value) {
  act(() => observable.setValue(value));
  await flushUpdates();
}

export async function openSettings() {
  fireEvent.press(screen.getByRole('button', {name: 'Settings'}));
  // The tab navigator updates its state once more on a short timer.
  await flushUpdates(50);
}
