import {ScrollView} from 'react-native';
import {Screen} from '../../component/Screen';
import {layoutStyles} from '../../component/styles/layoutStyles';
import {TopBar} from '../../component/TopBar';
import {useStyles} from '../../design-system/useTheme';
import {useSettings} from '../../store/AppContext';
import {AdFreeView} from './components/AdFreeView';
import {OfferView} from './components/OfferView';
import {usePurchase} from './hooks/usePurchase';
import {createPaywallStyles} from './styles/paywallStyles';

export function PaywallPage() {
  const styles = useStyles(createPaywallStyles);
  const adFree = useSettings(state => state.adFree);
  const purchase = usePurchase();
  return (
    <Screen>
      <TopBar leadingAction="close" />
      {/* The key scrolls back to the top when a purchase replaces the content. */}
      <ScrollView
        key={`${adFree}:${purchase.hasSucceeded}`}
        contentContainerStyle={[
          layoutStyles.column,
          styles.content,
          adFree && styles.centeredContent,
        ]}>
        {adFree ? <AdFreeView purchase={purchase} /> : <OfferView purchase={purchase} />}
      </ScrollView>
    </Screen>
  );
}
