import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {MIN_TOUCH_SIZE, radius, spacing} from '../design-system/tokens';
import {useTheme} from '../design-system/useTheme';
import {MIN_WIDTH_FOR_DECORATION, useScaledWindowWidth} from './hooks/useScaledWindowWidth';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANT_COLORS = {
  primary: {background: 'accent', content: 'onAccent'},
  secondary: {background: 'surfaceVariant', content: 'text'},
  danger: {background: 'danger', content: 'onAccent'},
  text: {background: null, content: 'accent'},
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** For a button in a crowded row: below this scaled window width it shows only this icon. */
  narrowForm?: {icon: IconName; belowWidth: number};
  isCompact?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  narrowForm,
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const {colors} = useTheme();
  const {background, content} = VARIANT_COLORS[variant];
  const windowWidth = useScaledWindowWidth();
  const isIconOnly = narrowForm !== undefined && windowWidth < narrowForm.belowWidth;
  const leadingIcon = windowWidth < MIN_WIDTH_FOR_DECORATION ? undefined : icon;
  const visibleIcon = isIconOnly ? narrowForm.icon : leadingIcon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isIconOnly && styles.iconOnly,
        background && {backgroundColor: colors[background]},
        style,
      ]}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[content]} />}
      {!isBusy && visibleIcon && (
        <Icon name={visibleIcon} size={isIconOnly ? 24 : 20} color={content} />
      )}
      {!isIconOnly && (
        <Text variant="bodyStrong" color={content} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  iconOnly: {paddingHorizontal: 0},
  label: {flexShrink: 1, textAlign: 'center'},
});
