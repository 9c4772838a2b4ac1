import {useStore} from 'zustand';
import {useStores} from './AppContext';
import type {EntitlementState} from './entitlementStore';

export function useEntitlements<Selected>(
  selector: (state: EntitlementState) => Selected,
): Selected {
  return useStore(useStores().entitlements, selector);
}
