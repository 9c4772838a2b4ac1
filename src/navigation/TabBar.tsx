import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsShortWindow} from '../component/hooks/useIsShortWindow';
import {Icon} from '../component/Icon';
import {TAB_LIST_PROPS, TAB_ROLE} from '../component/tabRoles';
import {Text} from '../component/Text';
import {Touchable} from '../component/Touchable';
import type {Theme} from '../design-system/theme';
import {spacing} from '../design-system/tokens';
import {useStyles} from '../design-system/useTheme';

const TABS = [
  {routeName: 'Library', labelKey: 'tabs.library', icon: 'book-open-page-variant'},
  {routeName: 'Settings', labelKey: 'tabs.settings', icon: 'cog'},
] as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isShortWindow = useIsShortWindow();
  return (
    <View {...TAB_LIST_PROPS} style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TABS.map(({routeName, labelKey, icon}) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={t(labelKey)}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, isShortWindow && styles.inlineTab]}>
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <Text variant="barLabel" color={color}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
    tab: {flex: 1, maxWidth: 240, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
    inlineTab: {flexDirection: 'row', justifyContent: 'center', gap: spacing.sm},
  });
