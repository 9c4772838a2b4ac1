import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../design-system/tokens';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface TopBarProps {
  title?: string;
  subtitle?: string;
  /** Both go back. `close` suits a screen that interrupts another. */
  leadingAction?: 'back' | 'close';
  /** Trailing controls. */
  children?: ReactNode;
}

export function TopBar({title, subtitle, leadingAction = 'back', children}: TopBarProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={leadingAction === 'back' ? 'arrow-left' : 'close'}
        label={t(`common.${leadingAction}`)}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {title !== undefined && (
          <Text role="heading" variant="documentTitle" numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="barSubtitle" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titles: {flex: 1, marginHorizontal: spacing.xs},
});
