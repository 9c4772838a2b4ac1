import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {getBillingErrorCode} from '../../domain/billingErrors';
import {useEntitlements} from '../../store/useEntitlements';

const RESULT_MESSAGE_KEYS = {
  idle: null,
  restoring: null,
  restored: 'billing.restored',
  nothingFound: 'billing.nothingToRestore',
  failed: 'billing.error.storeUnavailable',
} as const;

export function useRestorePurchases() {
  const restore = useEntitlements(state => state.restore);
  const [status, setStatus] = useState<keyof typeof RESULT_MESSAGE_KEYS>('idle');
  // A purchase on another screen would make the result false.
  useFocusEffect(useCallback(() => () => setStatus('idle'), []));

  async function restorePurchases(): Promise<void> {
    if (status === 'restoring') {
      return;
    }
    setStatus('restoring');
    try {
      setStatus((await restore()) ? 'restored' : 'nothingFound');
    } catch (error) {
      // Closing the store's sign-in sheet is no failure.
      setStatus(getBillingErrorCode(error) === 'purchaseCancelled' ? 'idle' : 'failed');
    }
  }

  return {status, messageKey: RESULT_MESSAGE_KEYS[status], restorePurchases};
}
