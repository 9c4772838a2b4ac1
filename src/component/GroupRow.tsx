import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {spacing} from '../design-system/tokens';
import {useRowLayout} from './hooks/useRowLayout';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';
import {Text} from './Text';

interface GroupRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'onPress'> {
  value?: string;
  /** A chevron marks a row that opens a screen or a sheet. */
  accessory?: 'chevron' | 'spinner' | 'none';
}

/** A pressable row of a `RowGroup`. */
export function GroupRow({
  icon,
  label,
  value,
  description,
  accessory = 'chevron',
  ...props
}: GroupRowProps) {
  const {t} = useTranslation();
  const {hasTrailingValue, hasIcon} = useRowLayout();
  return (
    <ListRow
      icon={hasIcon ? icon : undefined}
      label={label}
      description={description ?? (hasTrailingValue ? undefined : value)}
      aria-label={value === undefined ? label : t('settings.rowLabel', {label, value})}
      accessibilityHint={description}
      aria-busy={accessory === 'spinner'}
      style={styles.row}
      {...props}>
      <View style={styles.trailing}>
        {hasTrailingValue && value !== undefined && (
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
