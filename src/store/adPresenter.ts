import type {ReactNode} from 'react';
import {areAdsAllowed, isInterstitialDue} from '../domain/adPolicy';
import type {AdPlacement} from '../service/ads';
import type {Services} from '../service/services';
import type {EntitlementStore} from './entitlementStore';
import type {SettingsStore} from './settingsStore';

/** The app's only caller of the `AdService`. */
export function createAdPresenter(
  {ads, clock, isOnline}: Pick<Services, 'ads' | 'clock' | 'isOnline'>,
  settings: SettingsStore,
  entitlements: EntitlementStore,
) {
  ads?.setNonPersonalized(true);

  async function loadBanner(placement: AdPlacement): Promise<ReactNode> {
    return ads?.showBanner(placement);
  }

  async function showInterstitialIfDue(): Promise<void> {
    const {adFree, lastInterstitialAt, updateSettings} = settings.getState();
    const nowMs = clock.getEpochMs();
    if (
      ads === null ||
      entitlements.getState().isAwaitingFirstCheck ||
      !areAdsAllowed({adFree, isOnline: isOnline.getValue()}) ||
      !isInterstitialDue(lastInterstitialAt, nowMs)
    ) {
      return;
    }
    // Saved first, so that the interval also holds if the app is closed during the ad.
    updateSettings({lastInterstitialAt: new Date(nowMs).toISOString()});
    if (!(await ads.maybeShowInterstitial().catch(() => false))) {
      updateSettings({lastInterstitialAt});
    }
  }

  return {loadBanner, showInterstitialIfDue};
}
