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
  expiresAt: string | null;
}

export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  onEntitlementChanged(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
