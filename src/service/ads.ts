import type {ReactNode} from 'react';

export type AdPlacement = 'library' | 'settings';

/** The app applies the ad policy before each call, so an implementation only loads and shows. */
export interface AdService {
  /** Resolves with the banner view, at most 320 × 50 pt, once it has loaded. */
  showBanner(placement: AdPlacement): Promise<ReactNode>;
  /**
   * Shows a preloaded interstitial at once, and resolves with whether there was one. It must not
   * wait for a download: by then the user may be reading again.
   */
  maybeShowInterstitial(): Promise<boolean>;
  setNonPersonalized(isNonPersonalized: true): void;
}
