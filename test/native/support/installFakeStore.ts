import type {NitroProduct, NitroPurchase} from 'react-native-iap';
import {PRODUCT_IDS} from '../../../src/native/billing/productIds';
import type {ProductType} from '../../../src/domain/entitlement';
import type {BillingService} from '../../../src/service/billing';
import {ManualClock} from '../../support/ManualClock';
import type {PhonePlatform} from './createFakeFileSystem';
import {installFakePhone} from './installFakePhone';

interface ErrorEvent {
  code: string;
  productId?: string;
}

/** Both bridges reject with a plain error whose message holds the JSON of the store's error. */
export function createBridgeError(code: string): Error {
  return new Error(JSON.stringify({code, message: 'Store request failed'}));
}

/**
 * Replaces react-native-iap's native module, so that the library's own JavaScript runs, and creates
 * the adapter on it. The shapes follow HybridRnIap.kt and HybridRnIap.swift.
 */
export function installFakeStore(platform: PhonePlatform) {
  installFakePhone(platform);
  // The library logs every failure that it passes on.
  jest.spyOn(console, 'error').mockImplementation(() => {});

  const listedPurchases: NitroPurchase[] = [];
  const bufferedErrors: ErrorEvent[] = [];
  let purchaseListener: (purchase: NitroPurchase) => void;
  let errorListener: ((error: ErrorEvent) => void) | null = null;

  const getStoreType = (productId: string) =>
    productId === PRODUCT_IDS.monthly ? 'subs' : 'in-app';

  function createProduct(id: string, displayPrice: string) {
    return {
      id,
      displayPrice,
      platform,
      type: getStoreType(id),
      title: id,
      description: '',
    } as NitroProduct;
  }

  function createPurchase(type: ProductType, overrides: Partial<NitroPurchase> = {}) {
    return {
      id: `${type}-transaction`,
      transactionId: `${type}-transaction`,
      purchaseToken: `${type}-token`,
      productId: PRODUCT_IDS[type],
      store: platform === 'ios' ? 'apple' : 'google',
      purchaseState: 'purchased',
      isAutoRenewing: type === 'monthly',
      isAcknowledgedAndroid: platform === 'android' ? false : undefined,
      transactionDate: 0,
      quantity: 1,
      ...overrides,
    } as NitroPurchase;
  }

  function emitError(event: ErrorEvent): void {
    const error = {responseCode: -1, message: 'Purchase failed', ...event};
    if (errorListener === null) {
      bufferedErrors.push(error);
    } else {
      errorListener(error);
    }
  }

  const bridge = {
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [
      createProduct(PRODUCT_IDS.monthly, '1,99 €'),
      createProduct(PRODUCT_IDS.lifetime, '14,99 €'),
    ]),
    getAvailablePurchases: jest.fn(async ({android}: {android?: {type: string}}) =>
      listedPurchases.filter(({productId}) => !android || android.type === getStoreType(productId)),
    ),
    requestPurchase: jest.fn(async (_request: unknown): Promise<void> => {}),
    finishTransaction: jest.fn(async (_parameters: unknown) => true),
    syncIOS: jest.fn(async () => true),
    deepLinkToSubscriptionsIOS: jest.fn(async () => true),
    deepLinkToSubscriptionsAndroid: jest.fn(async (_options: unknown) => {}),
    addPurchaseUpdatedListener(listener: typeof purchaseListener) {
      purchaseListener = listener;
      return 1;
    },
    addPurchaseErrorListener(listener: (error: ErrorEvent) => void) {
      errorListener = listener;
      bufferedErrors.splice(0).forEach(listener);
    },
    removePurchaseErrorListener() {
      errorListener = null;
    },
  };
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: {createHybridObject: () => bridge},
  }));

  const clock = new ManualClock();
  const billing: BillingService =
    require('../../../src/native/billing/createStoreBilling').createStoreBilling(clock);

  return {
    billing,
    bridge,
    clock,
    emitError,
    emitPurchase: (type: ProductType, overrides?: Partial<NitroPurchase>) =>
      purchaseListener(createPurchase(type, overrides)),
    listPurchase: (type: ProductType, overrides?: Partial<NitroPurchase>) =>
      listedPurchases.push(createPurchase(type, overrides)),
    /** Sets what happens while the purchase sheet is open. */
    onPurchaseSheet(action: () => void) {
      bridge.requestPurchase.mockImplementation(async () => action());
    },
  };
}
