export const INTERSTITIAL_INTERVAL_MS = 10 * 60 * 1000;

export interface AdConditions {
  adFree: boolean;
  isOnline: boolean;
}

export function areAdsAllowed({adFree, isOnline}: AdConditions): boolean {
  return !adFree && isOnline;
}

/** `routeNames` are the screens before and after one navigation. */
export function isInterstitialTransition(routeNames: {from?: string; to?: string}): boolean {
  return routeNames.from === 'Reader' && routeNames.to === 'Library';
}

/** The distance is absolute, so a clock that was set far back does not suspend interstitials. */
export function isInterstitialDue(lastInterstitialAt: string | null, nowMs: number): boolean {
  return (
    lastInterstitialAt === null ||
    Math.abs(nowMs - Date.parse(lastInterstitialAt)) >= INTERSTITIAL_INTERVAL_MS
  );
}
