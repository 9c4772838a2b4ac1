import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../component/Button';
import {useRestorePurchases} from '../../../component/hooks/useRestorePurchases';
import {Notice} from '../../../component/Notice';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import type {Purchase} from '../hooks/usePurchase';
import {createPaywallStyles} from '../styles/paywallStyles';
import {Hero} from './Hero';
import {ManageSubscriptionButton} from './ManageSubscriptionButton';
import {ProductList} from './ProductList';

/** The Paywall of a user who sees ads. */
export function OfferView({purchase}: {purchase: Purchase}) {
  const {t} = useTranslation();
  const styles = useStyles(createPaywallStyles);
  const {status, messageKey, restorePurchases} = useRestorePurchases();
  const linkProps = {
    variant: 'text',
    isCompact: true,
    disabled: purchase.purchasingProductType !== null,
    style: styles.link,
  } as const;

  return (
    <>
      <Hero title={t('paywall.title')} message={t('paywall.message')} />
      <ProductList productTypes={['lifetime', 'monthly']} purchase={purchase} />
      <View style={styles.links}>
        <Button
          {...linkProps}
          label={t('billing.restore')}
          isBusy={status === 'restoring'}
          onPress={restorePurchases}
        />
        <ManageSubscriptionButton {...linkProps} />
      </View>
      {messageKey && (
        <Notice tone={status === 'failed' ? 'error' : 'information'} message={t(messageKey)} />
      )}
      <View style={styles.finePrint}>
        {(['paywall.renewalTerms', 'paywall.privacy'] as const).map(key => (
          <Text key={key} variant="caption" color="textSecondary" style={layoutStyles.centeredText}>
            {t(key)}
          </Text>
        ))}
      </View>
    </>
  );
}
