import {useEffect} from 'react';
import {useServices, useStores} from './AppContext';

/** Checks the entitlement at launch, on foreground and on reconnection, and follows its changes. */
export function useEntitlementChecks(): void {
  const {billing, isForeground, isOnline} = useServices();
  const {entitlements} = useStores();

  useEffect(() => {
    const {checkEntitlement, receiveEntitlement} = entitlements.getState();

    function checkIfForeground(): void {
      if (isForeground.getValue()) {
        void checkEntitlement();
      }
    }

    const subscriptions = [
      billing.onEntitlementChanged(receiveEntitlement),
      isForeground.subscribe(checkIfForeground),
      isOnline.subscribe(checkIfForeground),
    ];
    void checkEntitlement();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [billing, entitlements, isForeground, isOnline]);
}
