import type {Services} from '../../src/service/services';
import {type FakeAdMode, FakeAdService} from '../fakes/FakeAdService';
import {type FakeBillingMode, FakeBillingService} from '../fakes/FakeBillingService';
import {previewOptions} from './previewOptions';
import {showPreviewInterstitial} from './showPreviewInterstitial';

/** In localStorage, which the dev panel's Reinstall leaves alone. */
const STORE_ACCOUNT_KEY = 'fovea.fakeStoreAccount';

function createPreviewBilling(): FakeBillingService {
  const billing = new FakeBillingService({
    ownedProducts: JSON.parse(localStorage.getItem(STORE_ACCOUNT_KEY) ?? '[]'),
    onOwnedProductsChanged: products =>
      localStorage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(products)),
  });

  function applyOption(option: string): void {
    billing.mode = option === 'refunds' ? 'normal' : (option as FakeBillingMode);
    if (option === 'refunds') {
      billing.refundPurchases();
    } else if (option === 'normal') {
      billing.approvePendingPurchase();
    }
  }

  applyOption(previewOptions.getState().billing);
  previewOptions.subscribe((options, previousOptions) => {
    if (options.billing !== previousOptions.billing) {
      applyOption(options.billing);
    }
  });
  return billing;
}

/** `none` stands for a build without an ad network, so it applies only at launch. */
function createPreviewAds(): FakeAdService | null {
  const option = previewOptions.getState().ads;
  if (option === 'none') {
    return null;
  }
  const ads = new FakeAdService({
    mode: option as FakeAdMode,
    onInterstitial: showPreviewInterstitial,
  });
  previewOptions.subscribe(options => {
    ads.mode = options.ads === 'none' ? 'fails' : (options.ads as FakeAdMode);
  });
  return ads;
}

export function createPreviewStoreServices(): Pick<Services, 'billing' | 'ads'> {
  return {billing: createPreviewBilling(), ads: createPreviewAds()};
}
