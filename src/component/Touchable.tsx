import type {ComponentProps, ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {MIN_TOUCH_SIZE} from '../design-system/tokens';
import {useTheme} from '../design-system/useTheme';

export type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'style'> & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role, a 44 pt target and the platform's press feedback. */
export function Touchable({children, style, ...props}: TouchableProps) {
  const {colors} = useTheme();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[styles.touchable, props.disabled && styles.disabled, style]}
      {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  disabled: {opacity: 0.4},
});
