import {type RefObject, useRef} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import type {Theme} from '../design-system/theme';
import {MIN_TOUCH_SIZE, radius, spacing} from '../design-system/tokens';
import {useStyles, useTheme} from '../design-system/useTheme';
import {useOverlayAutoFocus} from './hooks/useOverlayAutoFocus';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** `plain` has no background, for a field inside another container. */
  variant?: 'filled' | 'plain';
  ref?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  variant = 'filled',
  ref,
  autoFocus,
  style,
  ...props
}: TextFieldProps) {
  const {colors, isDark} = useTheme();
  const styles = useStyles(createStyles);
  const ownRef = useRef<TextInput>(null);
  const field = ref ?? ownRef;
  const isFocusedOnMount = useOverlayAutoFocus(field, autoFocus);
  return (
    <TextInput
      ref={field}
      autoFocus={isFocusedOnMount}
      aria-label={label}
      placeholder={label}
      allowFontScaling={false}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.outline}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      disableFullscreenUI
      style={[styles.input, variant === 'filled' && styles.filled, style]}
      {...props}
    />
  );
}

const createStyles = ({colors, typography}: Theme) =>
  StyleSheet.create({
    // A lineHeight would shift the text of a single-line field on iOS.
    input: {
      minHeight: MIN_TOUCH_SIZE,
      padding: 0,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    filled: {
      padding: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.md,
      backgroundColor: colors.background,
    },
  });
