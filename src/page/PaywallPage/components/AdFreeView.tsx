import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../component/Button';
import {useAnnouncement} from '../../../component/hooks/useAnnouncement';
import {Notice} from '../../../component/Notice';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {Text} from '../../../component/Text';
import {hasRedundantSubscription} from '../../../domain/entitlement';
import {useEntitlements} from '../../../store/useEntitlements';
import {getStatusMessageKey} from '../domain/getStatusMessageKey';
import type {Purchase} from '../hooks/usePurchase';
import {Hero} from './Hero';
import {ManageSubscriptionButton} from './ManageSubscriptionButton';
import {ProductList} from './ProductList';

/** The Paywall after a purchase, and of a user who was ad-free already. */
export function AdFreeView({purchase}: {purchase: Purchase}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlements(state => state.entitlement);
  const mustCancelSubscription = hasRedundantSubscription(entitlement);
  const canUpgrade = entitlement?.productType === 'monthly' && !purchase.hasSucceeded;
  const date = entitlement?.expiresAt && new Date(entitlement.expiresAt);
  const message = t(getStatusMessageKey(entitlement), {date});
  useAnnouncement(message);

  return (
    <>
      <Hero
        hasCheckMark
        title={t(purchase.hasSucceeded ? 'paywall.successTitle' : 'paywall.adFreeTitle')}
        message={message}
      />
      {canUpgrade && <ProductList productTypes={['lifetime']} purchase={purchase} />}
      {canUpgrade && entitlement.isSubscriptionRenewing && (
        <Text variant="caption" color="textSecondary" style={layoutStyles.centeredText}>
          {t('paywall.upgradeHint')}
        </Text>
      )}
      {mustCancelSubscription && (
        <>
          <Notice tone="information" message={t('paywall.cancelSubscription')} />
          <ManageSubscriptionButton />
        </>
      )}
      {!canUpgrade && (
        <Button
          variant={mustCancelSubscription ? 'secondary' : 'primary'}
          label={t('paywall.done')}
          onPress={() => navigation.goBack()}
        />
      )}
      {entitlement?.productType !== 'lifetime' && <ManageSubscriptionButton variant="text" />}
    </>
  );
}
