import {ErrorCode} from 'react-native-iap';
import {BillingError, type BillingErrorCode} from '../../domain/billingErrors';

/** Any other code is a fault of the connection or of the store's set-up. */
const PURCHASE_ERROR_CODES: Partial<Record<ErrorCode, BillingErrorCode>> = {
  [ErrorCode.UserCancelled]: 'purchaseCancelled',
  [ErrorCode.DeferredPayment]: 'purchasePending',
  [ErrorCode.Pending]: 'purchasePending',
  // During a purchase, Play reports a refused payment method as BILLING_UNAVAILABLE.
  [ErrorCode.BillingUnavailable]: 'purchaseDeclined',
  [ErrorCode.IapNotAvailable]: 'purchaseDeclined',
  [ErrorCode.PurchaseError]: 'purchaseDeclined',
  [ErrorCode.UserError]: 'purchaseDeclined',
};

export function toPurchaseError(storeError: {code: ErrorCode}): BillingError {
  const code = PURCHASE_ERROR_CODES[storeError.code] ?? 'storeUnavailable';
  return new BillingError(code, {cause: storeError});
}

/** Converts the rejection of any other library call. Restore has a sign-in sheet to cancel. */
export function toRequestError(error: unknown): BillingError {
  if (error instanceof BillingError) {
    return error;
  }
  const isCancelled =
    error instanceof Error && 'code' in error && error.code === ErrorCode.UserCancelled;
  return new BillingError(isCancelled ? 'purchaseCancelled' : 'storeUnavailable', {cause: error});
}
