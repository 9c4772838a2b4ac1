import type {ReactNode} from 'react';
import {systemClock} from '../../src/native/systemClock';
import type {AdPlacement, AdService} from '../../src/service/ads';
import type {Clock} from '../../src/service/device';
import {PlaceholderBanner} from './PlaceholderBanner';

export type FakeAdMode = 'normal' | 'slow' | 'fails';

export interface FakeAdOptions {
  mode?: FakeAdMode;
  clock?: Clock;
  /** Draws the interstitial. Without it, the fake only records the request. */
  onInterstitial?(): void;
}

export interface FakeAdRequest {
  placement: AdPlacement | 'interstitial';
  isNonPersonalized: boolean;
}

export const SLOW_AD_DELAY_MS = 5000;

export class FakeAdService implements AdService {
  mode: FakeAdMode;
  readonly requests: FakeAdRequest[] = [];
  private isNonPersonalized = false;

  constructor(private readonly options: FakeAdOptions = {}) {
    this.mode = options.mode ?? 'normal';
  }

  setNonPersonalized(isNonPersonalized: true): void {
    this.isNonPersonalized = isNonPersonalized;
  }

  async showBanner(placement: AdPlacement): Promise<ReactNode> {
    this.receiveRequest(placement);
    if (this.mode === 'slow') {
      const {clock = systemClock} = this.options;
      await new Promise<void>(resolve => clock.startTimer(resolve, SLOW_AD_DELAY_MS));
    }
    return <PlaceholderBanner />;
  }

  async maybeShowInterstitial(): Promise<boolean> {
    this.receiveRequest('interstitial');
    const isPreloaded = this.mode !== 'slow';
    if (isPreloaded) {
      this.options.onInterstitial?.();
    }
    return isPreloaded;
  }

  private receiveRequest(placement: FakeAdRequest['placement']): void {
    this.requests.push({placement, isNonPersonalized: this.isNonPersonalized});
    if (this.mode === 'fails') {
      throw new Error(`Ad request failed: placement=${placement}`);
    }
  }
}
