import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../component/Button';
import {useServices, useShowToast, useStores} from '../../../store/AppContext';

export function ManageSubscriptionButton(props: Omit<ButtonProps, 'label' | 'onPress'>) {
  const {t} = useTranslation();
  const {billing} = useServices();
  const {entitlements} = useStores();
  const showToast = useShowToast();

  function openSubscriptionSettings(): void {
    billing.openSubscriptionSettings().then(
      // On iOS it is a sheet inside the app, so no foreground check follows.
      () => entitlements.getState().checkEntitlement(),
      () => showToast(t('billing.error.storeUnavailable')),
    );
  }

  return (
    <Button label={t('paywall.manageSubscription')} onPress={openSubscriptionSettings} {...props} />
  );
}
