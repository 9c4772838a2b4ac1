import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  restorePurchases,
} from 'react-native-iap';
import {BillingError} from '../../domain/billingErrors';
import type {Entitlement} from '../../domain/entitlement';
import type {BillingService, Product} from '../../service/billing';
import type {Clock} from '../../service/device';
import {systemClock} from '../systemClock';
import {findProductType, PRODUCT_IDS} from './productIds';
import {runPurchaseFlow} from './runPurchaseFlow';
import {toRequestError} from './storeErrors';
import {toEntitlement} from './toEntitlement';

/** Connects for every request: Play drops its connection silently, and an open one is reused. */
async function runConnected<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    if (!(await initConnection())) {
      throw new BillingError('storeUnavailable');
    }
    return await request();
  } catch (error) {
    throw toRequestError(error);
  }
}

async function queryProducts(): Promise<Product[]> {
  const storeProducts = await fetchProducts({skus: Object.values(PRODUCT_IDS), type: 'all'});
  const products = (storeProducts ?? []).flatMap(({id, displayPrice}) => {
    const type = findProductType(id);
    return type ? [{id, type, localizedPrice: displayPrice}] : [];
  });
  if (products.length === 0) {
    throw new BillingError('storeUnavailable');
  }
  return products;
}

/** StoreKit and Play Billing. Call it once: its listener lasts as long as the app. */
export function createStoreBilling(clock: Clock = systemClock): BillingService {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  const finishedIds = new Set<string>();

  /** Play refunds a purchase that is not finished within three days. */
  function finishPurchase(purchase: Purchase): void {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    if (
      purchase.purchaseState === 'purchased' &&
      !isAcknowledged &&
      !finishedIds.has(purchase.id)
    ) {
      finishedIds.add(purchase.id);
      // After a failure, the next query tries again.
      finishTransaction({purchase, isConsumable: false}).catch(() =>
        finishedIds.delete(purchase.id),
      );
    }
  }

  /** A purchase that completed while the app was closed has no event, so it is finished here. */
  async function queryPurchases(): Promise<Purchase[]> {
    const purchases = await getAvailablePurchases({onlyIncludeActiveItemsIOS: true});
    purchases.forEach(finishPurchase);
    return purchases;
  }

  async function queryEntitlement(): Promise<Entitlement> {
    const entitlement = toEntitlement(await queryPurchases(), clock.getEpochMs());
    if (!entitlement.active) {
      // Both stores answer from a cache on the device, which lacks a renewal that happened offline.
      // "No purchase" counts only if this request, which needs the store's server, succeeds.
      await queryProducts();
    }
    return entitlement;
  }

  /** The user has paid for `purchase`, even if the list omits it so far or cannot be read. */
  async function queryEntitlementWith(purchase: Purchase): Promise<Entitlement> {
    const listedPurchases = await queryPurchases().catch(() => []);
    return toEntitlement([...listedPurchases, purchase], clock.getEpochMs());
  }

  /** Without a transaction, the list of purchases tells whether the user has the product. */
  async function queryPurchaseResult(productId: string): Promise<Entitlement> {
    const purchases = await queryPurchases();
    const purchase = purchases.find(candidate => candidate.productId === productId);
    if (purchase?.purchaseState !== 'purchased') {
      throw new BillingError(purchase ? 'purchasePending' : 'purchaseDeclined');
    }
    return toEntitlement(purchases, clock.getEpochMs());
  }

  async function purchaseProduct(productId: string): Promise<Entitlement> {
    const purchase = await runPurchaseFlow(productId, clock);
    return purchase ? queryEntitlementWith(purchase) : queryPurchaseResult(productId);
  }

  // The bridges buffer errors while there is no listener, and would pass them to the next purchase.
  purchaseErrorListener(() => {});
  purchaseUpdatedListener(async purchase => {
    finishPurchase(purchase);
    const entitlement = await queryEntitlementWith(purchase);
    // An event can only grant: the query behind an inactive result may have failed.
    if (entitlement.active) {
      listeners.forEach(listener => listener(entitlement));
    }
  });

  return {
    getProducts: () => runConnected(queryProducts),
    getEntitlement: () => runConnected(queryEntitlement),
    purchase: productId => runConnected(() => purchaseProduct(productId)),
    restore: () => runConnected(() => restorePurchases().then(queryEntitlement)),
    openSubscriptionSettings: () =>
      runConnected(() => deepLinkToSubscriptions({skuAndroid: PRODUCT_IDS.monthly})),
    onEntitlementChanged(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
