import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Theme} from '../design-system/theme';
import {radius, spacing} from '../design-system/tokens';
import {useStyles} from '../design-system/useTheme';
import {Button, type ButtonProps} from './Button';
import {Overlay, type OverlayControls} from './Overlay';
import {Text} from './Text';

interface DialogProps extends OverlayControls {
  title: string;
  message?: string;
  cancelLabel?: string;
  confirmButton: ButtonProps;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  cancelLabel,
  confirmButton,
  children,
  ...controls
}: DialogProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const visibility = useSharedValue(0);
  const appearStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{scale: interpolate(visibility.get(), [0, 1], [0.94, 1])}],
  }));

  return (
    <Overlay label={title} visibility={visibility} {...controls}>
      <View style={[styles.frame, {marginTop: insets.top, marginBottom: insets.bottom}]}>
        <Animated.View style={[styles.card, appearStyle]}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            {children}
            <View style={styles.buttons}>
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={controls.onClose}
                style={styles.button}
              />
              <Button {...confirmButton} style={styles.button} />
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.lg,
      pointerEvents: 'box-none',
    },
    card: {
      width: '100%',
      maxWidth: 400,
      flexShrink: 1,
      overflow: 'hidden',
      borderRadius: radius.xl,
      backgroundColor: colors.surface,
    },
    content: {gap: spacing.md, padding: spacing.xl},
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      gap: spacing.sm,
      marginTop: spacing.md,
    },
    button: {flexGrow: 1, maxWidth: '100%'},
  });
