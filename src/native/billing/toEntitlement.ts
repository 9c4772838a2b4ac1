import type {Purchase} from 'react-native-iap';
import {type Entitlement, type OwnedProduct, resolveEntitlement} from '../../domain/entitlement';
import {findProductType} from './productIds';

function isPaid(purchase: Purchase): boolean {
  const isRefunded = 'revocationDateIOS' in purchase && purchase.revocationDateIOS !== null;
  const isOnHold = 'isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid === true;
  return purchase.purchaseState === 'purchased' && !isRefunded && !isOnHold;
}

export function toEntitlement(purchases: Purchase[], nowMs: number): Entitlement {
  const ownedProducts = purchases.filter(isPaid).flatMap((purchase): OwnedProduct[] => {
    const type = findProductType(purchase.productId);
    // Play reports no expiry date: it stops listing an expired subscription.
    const expiresAtMs = 'expirationDateIOS' in purchase ? purchase.expirationDateIOS : null;
    return type
      ? [{type, expiresAtMs: expiresAtMs ?? null, isRenewing: purchase.isAutoRenewing}]
      : [];
  });
  return resolveEntitlement(ownedProducts, nowMs);
}
