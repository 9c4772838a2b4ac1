import type {Unsubscribe} from './device';

export type ProductType = 'monthly' | 'lifetime';

export interface Product {
  id: string;
  type: ProductType;
  localizedPrice: string;
}

export interface Entitlement {
  id: 'no_ads';
  active: boolean;
  productType: ProductType | null;
  /** Null for Lifetime, and for Monthly when the store reports no date. */
  expiresAt: string | null;
  /** Whether the store will charge for Monthly again. Buying Lifetime does not cancel it. */
  isSubscriptionRenewing: boolean;
}

/** Every method rejects with a `BillingError`. An unreachable store never reports "inactive". */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  onEntitlementChanged(listener: (entitlement: Entitlement) => void): Unsubscribe;
  /** Opens the store's own page for changing or cancelling the subscription. */
  openSubscriptionSettings(): Promise<void>;
}
