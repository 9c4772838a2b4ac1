export type BillingErrorCode =
  | 'storeUnavailable'
  | 'purchaseCancelled'
  | 'purchaseDeclined'
  /** The payment awaits approval. `onEntitlementChanged` reports its completion. */
  | 'purchasePending';

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    options?: {cause: unknown},
  ) {
    super(`Billing request failed: code=${code}`, options);
    this.name = 'BillingError';
  }
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'storeUnavailable';
}
