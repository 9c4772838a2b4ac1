import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../component/Button';
import {useLoad} from '../../../component/hooks/useLoad';
import {Notice} from '../../../component/Notice';
import {Spinner} from '../../../component/Spinner';
import {useStyles} from '../../../design-system/useTheme';
import {BillingError} from '../../../domain/billingErrors';
import type {ProductType} from '../../../domain/entitlement';
import {useObservable, useServices} from '../../../store/AppContext';
import type {Purchase} from '../hooks/usePurchase';
import {createPaywallStyles} from '../styles/paywallStyles';
import {ProductCard} from './ProductCard';

interface ProductListProps {
  /** The products to offer, in order. */
  productTypes: ProductType[];
  purchase: Purchase;
}

/** Loads the store's prices, and again whenever the connection returns. */
export function ProductList({productTypes, purchase}: ProductListProps) {
  const {t} = useTranslation();
  const styles = useStyles(createPaywallStyles);
  const services = useServices();
  const isOnline = useObservable(services.isOnline);
  const [products, reloadProducts] = useLoad(
    useCallback(
      () =>
        isOnline
          ? services.billing.getProducts()
          : Promise.reject(new BillingError('storeUnavailable')),
      [isOnline, services],
    ),
  );

  if (products.status === 'loading') {
    return (
      <View style={styles.offersPlaceholder}>
        <Spinner />
      </View>
    );
  }
  if (products.status === 'failed') {
    return (
      <View style={styles.card}>
        <Notice tone="error" message={t('billing.error.storeUnavailable')} />
        <Button label={t('common.retry')} onPress={reloadProducts} />
      </View>
    );
  }
  return (
    <View style={styles.offers}>
      {productTypes
        .flatMap(type => products.value.filter(product => product.type === type))
        .map(product => (
          <ProductCard key={product.id} product={product} purchase={purchase} />
        ))}
    </View>
  );
}
