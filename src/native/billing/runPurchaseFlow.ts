import {Platform} from 'react-native';
import {
  ErrorCode,
  type EventSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'react-native-iap';
import {BillingError} from '../../domain/billingErrors';
import type {Clock} from '../../service/device';
import {findProductType} from './productIds';
import {toPurchaseError} from './storeErrors';

/** How long the result event may follow the end of `requestPurchase`. */
const PURCHASE_EVENT_TIMEOUT_MS = 5000;

/**
 * Shows the store's purchase sheet. Resolves with null when the store delivers no transaction: the
 * product is already owned, or StoreKit replayed a transaction that the library then dropped.
 */
export async function runPurchaseFlow(productId: string, clock: Clock): Promise<Purchase | null> {
  const subscriptions: EventSubscription[] = [];
  try {
    return await new Promise<Purchase | null>((resolve, reject) => {
      subscriptions.push(
        purchaseUpdatedListener(purchase => {
          if (purchase.productId !== productId) {
            return;
          }
          if (purchase.purchaseState === 'pending') {
            reject(new BillingError('purchasePending'));
          } else {
            resolve(purchase);
          }
        }),
        purchaseErrorListener(error => {
          // On iOS, the failure of a concurrent query also arrives here, without a productId.
          if (Platform.OS === 'ios' && error.productId !== productId) {
            return;
          }
          if (error.code === ErrorCode.AlreadyOwned) {
            resolve(null);
          } else {
            reject(toPurchaseError(error));
          }
        }),
      );
      // It resolves when the sheet closes, whatever the result.
      requestPurchase({
        type: findProductType(productId) === 'monthly' ? 'subs' : 'in-app',
        request: {apple: {sku: productId}, google: {skus: [productId]}},
      }).then(() => clock.startTimer(() => resolve(null), PURCHASE_EVENT_TIMEOUT_MS), reject);
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}
