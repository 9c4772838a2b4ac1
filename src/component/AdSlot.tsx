import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../design-system/tokens';
import {areAdsAllowed} from '../domain/adPolicy';
import type {AdPlacement} from '../service/ads';
import {useObservable, useServices, useSettings, useStores} from '../store/AppContext';
import {useEntitlements} from '../store/useEntitlements';
import {useLoad} from './hooks/useLoad';

const BANNER_HEIGHT = 50;

function Banner({placement}: {placement: AdPlacement}) {
  const {adPresenter} = useStores();
  const [banner] = useLoad(
    useCallback(() => adPresenter.loadBanner(placement), [adPresenter, placement]),
  );
  return banner.status === 'ready' ? banner.value : null;
}

/** Sits below the content at a fixed height, so that a slow or failed ad moves nothing. */
export function AdSlot({placement}: {placement: AdPlacement}) {
  const services = useServices();
  const isOnline = useObservable(services.isOnline);
  const adFree = useSettings(state => state.adFree);
  const isAwaitingFirstCheck = useEntitlements(state => state.isAwaitingFirstCheck);
  if (services.ads === null || !areAdsAllowed({adFree, isOnline})) {
    return null;
  }
  return (
    <View testID="ad-slot" style={styles.slot}>
      {!isAwaitingFirstCheck && <Banner placement={placement} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    height: BANNER_HEIGHT + 2 * spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
