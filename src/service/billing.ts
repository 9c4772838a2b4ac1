import type {Entitlement, ProductType} from '../domain/entitlement';
import type {Unsubscribe} from './device';

export interface Product {
  id: string;
  type: ProductType;
  localizedPrice: string;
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
