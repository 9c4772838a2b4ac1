import {useState} from 'react';
import {type BillingErrorCode, getBillingErrorCode} from '../../../domain/billingErrors';
import type {ProductType} from '../../../domain/entitlement';
import type {Product} from '../../../service/billing';
import {useEntitlements} from '../../../store/useEntitlements';

interface PurchaseAttempt {
  productType: ProductType;
  errorCode: BillingErrorCode | null;
}

export type Purchase = ReturnType<typeof usePurchase>;

export function usePurchase() {
  const {entitlement, purchase, purchasingProductType, pendingProductType} = useEntitlements(
    state => state,
  );
  const [attempt, setAttempt] = useState<PurchaseAttempt | null>(null);

  function buyProduct(product: Product): void {
    setAttempt({productType: product.type, errorCode: null});
    purchase(product).catch((error: unknown) =>
      setAttempt({productType: product.type, errorCode: getBillingErrorCode(error)}),
    );
  }

  /** A pending payment outlasts the screen. Other errors belong to this visit. */
  function getErrorCode(productType: ProductType): BillingErrorCode | null {
    if (productType === pendingProductType) {
      return 'purchasePending';
    }
    return productType === attempt?.productType ? attempt.errorCode : null;
  }

  return {
    buyProduct,
    getErrorCode,
    purchasingProductType,
    /** Follows the entitlement, because a pending payment succeeds after `purchase` has rejected. */
    hasSucceeded: attempt !== null && attempt.productType === entitlement?.productType,
  };
}
