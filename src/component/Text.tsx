import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import type {TextVariant} from '../design-system/theme';
import type {ThemeColors} from '../design-system/tokens';
import {useTheme} from '../design-system/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
}

export function Text({variant = 'body', color = 'text', style, ...props}: TextProps) {
  const {typography, colors} = useTheme();
  return (
    // The theme's typography already includes the system text scale.
    <NativeText
      allowFontScaling={false}
      style={[typography[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
