import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../component/Button';
import {Notice, type NoticeTone} from '../../../component/Notice';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import type {BillingErrorCode} from '../../../domain/billingErrors';
import type {Product} from '../../../service/billing';
import type {Purchase} from '../hooks/usePurchase';
import {createPaywallStyles} from '../styles/paywallStyles';

const ERROR_TONES: Record<BillingErrorCode, NoticeTone> = {
  storeUnavailable: 'error',
  purchaseDeclined: 'error',
  purchaseCancelled: 'information',
  purchasePending: 'waiting',
};

export function ProductCard({product, purchase}: {product: Product; purchase: Purchase}) {
  const {t} = useTranslation();
  const styles = useStyles(createPaywallStyles);
  const {type, localizedPrice} = product;
  const {purchasingProductType} = purchase;
  const isFeatured = type === 'lifetime';
  const errorCode = purchase.getErrorCode(type);
  return (
    <View style={[styles.card, isFeatured && styles.featuredCard]}>
      <View accessible style={styles.cardHeader}>
        <View style={styles.cardTitles}>
          <Text variant="bodyStrong">{t(`billing.plans.${type}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`paywall.planSummary.${type}`)}
          </Text>
        </View>
        <Text variant="title">{localizedPrice}</Text>
      </View>
      {/* Above the button, so that it appears in view. */}
      {errorCode && (
        <Notice tone={ERROR_TONES[errorCode]} message={t(`billing.error.${errorCode}`)} />
      )}
      <Button
        variant={isFeatured ? 'primary' : 'secondary'}
        label={t(`paywall.buy.${type}`)}
        accessibilityHint={localizedPrice}
        isBusy={purchasingProductType === type}
        disabled={purchasingProductType !== null && purchasingProductType !== type}
        onPress={() => purchase.buyProduct(product)}
      />
    </View>
  );
}
