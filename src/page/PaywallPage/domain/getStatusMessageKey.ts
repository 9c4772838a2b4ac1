import type {Entitlement} from '../../../domain/entitlement';

/** Describes an ad-free user's plan. `entitlement` is null until the store has replied. */
export function getStatusMessageKey(entitlement: Entitlement | null) {
  if (entitlement === null) {
    return 'paywall.status.unknown';
  }
  if (entitlement.productType === 'lifetime') {
    return 'paywall.status.lifetime';
  }
  if (entitlement.isSubscriptionRenewing) {
    return entitlement.expiresAt ? 'paywall.status.renewsOn' : 'paywall.status.renews';
  }
  return entitlement.expiresAt ? 'paywall.status.endsOn' : 'paywall.status.ends';
}
