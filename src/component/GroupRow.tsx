import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {spacing} from '../design-system/tokens';
import {useTheme} from '../design-system/useTheme';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';
import {Text} from './Text';

/** In points at the default text size. Below it, the value moves under the label. */
const MIN_WIDTH_FOR_TRAILING_VALUE = 360;

interface GroupRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'onPress'> {
  value?: string;
  /** A chevron marks a row that opens a screen or a sheet. */
  accessory?: 'chevron' | 'spinner' | 'none';
}

/** A pressable row of a `RowGroup`. */
export function GroupRow({
  label,
  value,
  description,
  accessory = 'chevron',
  ...props
}: GroupRowProps) {
  const {t} = useTranslation();
  const {textScale} = useTheme();
  const isWide = useWindowDimensions().width / textScale >= MIN_WIDTH_FOR_TRAILING_VALUE;
  return (
    <ListRow
      label={label}
      description={description ?? (isWide ? undefined : value)}
      aria-label={value === undefined ? label : t('settings.rowLabel', {label, value})}
      accessibilityHint={description}
      aria-busy={accessory === 'spinner'}
      style={styles.row}
      {...props}>
      <View style={styles.trailing}>
        {isWide && value !== undefined && (
          <Text variant="label" color="textSecondary">
            {value}
          </Text>
        )}
        {accessory === 'chevron' && <Icon name="chevron-right" size={20} color="textSecondary" />}
        {accessory === 'spinner' && <ActivityIndicator aria-hidden size={20} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.md, paddingHorizontal: spacing.lg},
  trailing: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
