import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {GroupRow} from '../../../component/GroupRow';
import {useAnnouncement} from '../../../component/hooks/useAnnouncement';
import {useRestorePurchases} from '../../../component/hooks/useRestorePurchases';
import {RowGroup} from '../../../component/RowGroup';
import {hasRedundantSubscription} from '../../../domain/entitlement';
import {useSettings} from '../../../store/AppContext';
import {useEntitlements} from '../../../store/useEntitlements';

function RestoreRow() {
  const {t} = useTranslation();
  const {status, messageKey, restorePurchases} = useRestorePurchases();
  const message = messageKey && t(messageKey);
  useAnnouncement(message);
  return (
    <GroupRow
      icon="restore"
      label={t('billing.restore')}
      description={message ?? undefined}
      accessory={status === 'restoring' ? 'spinner' : 'none'}
      onPress={restorePurchases}
    />
  );
}

export function PurchaseRows() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const adFree = useSettings(state => state.adFree);
  const entitlement = useEntitlements(state => state.entitlement);
  const productType = entitlement?.productType;
  return (
    <RowGroup>
      <GroupRow
        icon={adFree ? 'check-decagram-outline' : 'star-four-points-outline'}
        label={t(adFree ? 'settings.adFree' : 'settings.removeAds')}
        value={productType ? t(`billing.plans.${productType}`) : undefined}
        description={
          hasRedundantSubscription(entitlement) ? t('paywall.cancelSubscription') : undefined
        }
        onPress={() => navigation.navigate('Paywall')}
      />
      <RestoreRow />
    </RowGroup>
  );
}
