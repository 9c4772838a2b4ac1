import type {ReactNode} from 'react';

export type AdPlacement = 'library' | 'settings';

export interface AdService {
  /** Resolves with the banner view once it has loaded. */
  showBanner(placement: AdPlacement): Promise<ReactNode>;
  /** Resolves with whether an interstitial was shown. */
  maybeShowInterstitial(): Promise<boolean>;
  setNonPersonalized(isNonPersonalized: true): void;
}
