import {createStore} from 'zustand';
import {BillingError, getBillingErrorCode} from '../domain/billingErrors';
import type {Entitlement, ProductType} from '../domain/entitlement';
import type {Product} from '../service/billing';
import type {Services} from '../service/services';
import type {SettingsStore} from './settingsStore';

export interface EntitlementState {
  /** The store's latest reply since launch. Until then only the cached `adFree` is known. */
  entitlement: Entitlement | null;
  /** True on a new installation until a check ends, since the user may already own a product. */
  isAwaitingFirstCheck: boolean;
  /** The product whose purchase sheet is open. */
  purchasingProductType: ProductType | null;
  /** The product whose payment awaits approval. */
  pendingProductType: ProductType | null;
  /** Never rejects: a failed check keeps the cached value. */
  checkEntitlement(): Promise<void>;
  receiveEntitlement(entitlement: Entitlement): void;
  /** Does nothing while another purchase runs. */
  purchase(product: Product): Promise<void>;
  /** Resolves with whether the account owns a product. */
  restore(): Promise<boolean>;
}

export type EntitlementStore = ReturnType<typeof createEntitlementStore>;

/** Keeps `adFree` in `settings` in step with the store. */
export function createEntitlementStore(
  {billing, clock, isOnline}: Pick<Services, 'billing' | 'clock' | 'isOnline'>,
  settings: SettingsStore,
) {
  // A query is numbered when it starts, and a purchase or an event when it arrives.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  return createStore<EntitlementState>()((set, get) => {
    function applyEntitlement(entitlement: Entitlement, sequenceNumber: number): void {
      const {active, productType} = entitlement;
      appliedSequenceNumber = sequenceNumber;
      settings.getState().updateSettings({
        adFree: active,
        entitlementCheckedAt: new Date(clock.getEpochMs()).toISOString(),
      });
      const isPaymentSettled =
        productType === 'lifetime' || productType === get().pendingProductType;
      set({entitlement, ...(isPaymentSettled && {pendingProductType: null})});
    }

    function assertOnline(): void {
      if (!isOnline.getValue()) {
        throw new BillingError('storeUnavailable');
      }
    }

    /** Resolves with false, and changes nothing, if a newer reply came first. */
    async function runQuery(query: () => Promise<Entitlement>): Promise<boolean> {
      assertOnline();
      const sequenceNumber = ++lastSequenceNumber;
      const entitlement = await query();
      if (!entitlement.active) {
        // The connection may have dropped meanwhile, and the cached value is trusted offline.
        assertOnline();
      }
      const isNewest = sequenceNumber > appliedSequenceNumber;
      if (isNewest) {
        applyEntitlement(entitlement, sequenceNumber);
      }
      return isNewest;
    }

    return {
      entitlement: null,
      isAwaitingFirstCheck: settings.getState().entitlementCheckedAt === null,
      purchasingProductType: null,
      pendingProductType: null,

      async checkEntitlement() {
        if (isOnline.getValue()) {
          await runQuery(() => billing.getEntitlement()).catch(() => {});
          set({isAwaitingFirstCheck: false});
        }
      },

      receiveEntitlement: entitlement => applyEntitlement(entitlement, ++lastSequenceNumber),

      async purchase({id, type}) {
        if (get().purchasingProductType !== null) {
          return;
        }
        set({purchasingProductType: type});
        // The store reports no rejection of a pending payment, so a new attempt replaces it.
        if (get().pendingProductType === type) {
          set({pendingProductType: null});
        }
        try {
          get().receiveEntitlement(await billing.purchase(id));
        } catch (error) {
          if (getBillingErrorCode(error) === 'purchasePending') {
            set({pendingProductType: type});
          }
          throw error;
        } finally {
          set({purchasingProductType: null});
        }
      },

      async restore() {
        // The store's sign-in sheet triggers a foreground check, which starts later than the
        // restore but can read the purchases before they are restored.
        if (!(await runQuery(() => billing.restore()))) {
          await runQuery(() => billing.getEntitlement());
        }
        return settings.getState().adFree;
      },
    };
  });
}
