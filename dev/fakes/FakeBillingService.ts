import {BillingError} from '../../src/domain/billingErrors';
import {
  type Entitlement,
  type ProductType,
  type OwnedProduct,
  resolveEntitlement,
} from '../../src/domain/entitlement';
import {systemClock} from '../../src/native/systemClock';
import type {BillingService, Product} from '../../src/service/billing';
import type {Clock, Unsubscribe} from '../../src/service/device';

export type FakeBillingMode =
  'normal' | 'slow' | 'unreachable' | 'cancels' | 'declines' | 'pending';

export interface FakeBillingOptions {
  mode?: FakeBillingMode;
  clock?: Clock;
  /** The delay of each reply outside the `slow` mode. */
  delayMs?: number;
  /** What the store account already owns. */
  ownedProducts?: OwnedProduct[];
  /** Lets the caller keep the store account across restarts and reinstalls. */
  onOwnedProductsChanged?(ownedProducts: OwnedProduct[]): void;
}

const PRODUCTS: Product[] = [
  {id: 'fake.monthly', type: 'monthly', localizedPrice: '$1.99'},
  {id: 'fake.lifetime', type: 'lifetime', localizedPrice: '$14.99'},
];
const DEFAULT_DELAY_MS = 400;
export const SLOW_BILLING_DELAY_MS = 5000;
const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** A store with one account, in memory. */
export class FakeBillingService implements BillingService {
  mode: FakeBillingMode;
  private readonly clock: Clock;
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();
  private ownedProducts: OwnedProduct[];
  private pendingType: ProductType | null = null;

  constructor(private readonly options: FakeBillingOptions = {}) {
    this.mode = options.mode ?? 'normal';
    this.clock = options.clock ?? systemClock;
    this.ownedProducts = options.ownedProducts ?? [];
  }

  async getProducts(): Promise<Product[]> {
    await this.waitForReply();
    return PRODUCTS;
  }

  async purchase(productId: string): Promise<Entitlement> {
    const product = PRODUCTS.find(({id}) => id === productId);
    if (product === undefined) {
      throw new Error(`Unknown product: productId=${productId}`);
    }
    await this.waitForReply();
    switch (this.mode) {
      case 'cancels':
        throw new BillingError('purchaseCancelled');
      case 'declines':
        throw new BillingError('purchaseDeclined');
      case 'pending':
        this.pendingType = product.type;
        throw new BillingError('purchasePending');
      default:
        this.grantProduct(product.type);
        return this.readEntitlement();
    }
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  /** The reply describes the account at the time of the request, so a slow one can be stale. */
  async getEntitlement(): Promise<Entitlement> {
    const entitlement = this.readEntitlement();
    await this.waitForReply();
    return entitlement;
  }

  onEntitlementChanged(listener: (entitlement: Entitlement) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Acts as a user who cancels the subscription on the store's page. */
  async openSubscriptionSettings(): Promise<void> {
    await this.waitForReply();
    this.setOwnedProducts(this.ownedProducts.map(product => ({...product, isRenewing: false})));
  }

  approvePendingPurchase(): void {
    if (this.pendingType !== null) {
      this.grantProduct(this.pendingType);
      this.pendingType = null;
    }
  }

  refundPurchases(): void {
    this.setOwnedProducts([]);
  }

  private grantProduct(type: ProductType): void {
    const isRenewing = type === 'monthly';
    const expiresAtMs = isRenewing ? this.clock.getEpochMs() + SUBSCRIPTION_PERIOD_MS : null;
    const otherProducts = this.ownedProducts.filter(product => product.type !== type);
    this.setOwnedProducts([...otherProducts, {type, expiresAtMs, isRenewing}]);
  }

  private setOwnedProducts(ownedProducts: OwnedProduct[]): void {
    this.ownedProducts = ownedProducts;
    this.options.onOwnedProductsChanged?.(ownedProducts);
    this.listeners.forEach(listener => listener(this.readEntitlement()));
  }

  private readEntitlement(): Entitlement {
    return resolveEntitlement(this.ownedProducts, this.clock.getEpochMs());
  }

  private async waitForReply(): Promise<void> {
    const {mode, options} = this;
    const delayMs = mode === 'slow' ? SLOW_BILLING_DELAY_MS : (options.delayMs ?? DEFAULT_DELAY_MS);
    await new Promise<void>(resolve => this.clock.startTimer(resolve, delayMs));
    if (mode === 'unreachable') {
      throw new BillingError('storeUnavailable');
    }
  }
}
