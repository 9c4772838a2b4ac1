export type ProductType = 'monthly' | 'lifetime';

export interface Entitlement {
  id: 'no_ads';
  active: boolean;
  productType: ProductType | null;
  /** Null for Lifetime, and for Monthly when the store reports no date. */
  expiresAt: string | null;
  /** Whether the store will charge for Monthly again. Buying Lifetime does not cancel it. */
  isSubscriptionRenewing: boolean;
}

/** A paid purchase that the store has not refunded. */
export interface OwnedProduct {
  type: ProductType;
  expiresAtMs: number | null;
  isRenewing: boolean;
}

/** Lifetime never expires and takes precedence. Monthly lasts until its `expiresAtMs`. */
export function resolveEntitlement(ownedProducts: OwnedProduct[], nowMs: number): Entitlement {
  const validProducts = ownedProducts.filter(
    ({type, expiresAtMs}) => type === 'lifetime' || expiresAtMs === null || expiresAtMs > nowMs,
  );
  const subscription = validProducts.find(({type}) => type === 'monthly');
  const product = validProducts.find(({type}) => type === 'lifetime') ?? subscription;
  const expiresAtMs = product?.type === 'monthly' ? product.expiresAtMs : null;
  return {
    id: 'no_ads',
    active: product !== undefined,
    productType: product?.type ?? null,
    expiresAt: expiresAtMs === null ? null : new Date(expiresAtMs).toISOString(),
    isSubscriptionRenewing: subscription?.isRenewing ?? false,
  };
}

/** The store keeps charging for Monthly after a purchase of Lifetime, until the user cancels. */
export function hasRedundantSubscription(entitlement: Entitlement | null): boolean {
  return entitlement?.productType === 'lifetime' && entitlement.isSubscriptionRenewing;
}
