import type {Entitlement, ProductType} from '../service/billing';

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
