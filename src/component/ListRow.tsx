import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, spacing} from '../design-system/tokens';
import {Icon, type IconName} from './Icon';
import {layoutStyles} from './styles/layoutStyles';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Trailing content, such as a value, a chevron or a check mark. */
  children?: ReactNode;
}

export function ListRow({
  label,
  description,
  icon,
  isDestructive = false,
  children,
  style,
  ...props
}: ListRowProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      style={[styles.row, style]}
      {...props}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={layoutStyles.fill}>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
  },
});
