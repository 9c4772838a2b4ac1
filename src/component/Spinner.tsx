import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import Animated, {FadeIn} from 'react-native-reanimated';
import {motionMs, spacing} from '../design-system/tokens';

/** Fills its parent. It fades in late, so that a quick load shows no flash. */
export function Spinner() {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <Animated.View entering={FadeIn.delay(motionMs.normal)}>
        <ActivityIndicator aria-label={t('common.loading')} size={32} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl},
});
