import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {KeyboardAvoidingView, Modal, Platform, StyleSheet, View} from 'react-native';
import {GestureDetector, GestureHandlerRootView, useTapGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import {motionMs} from '../design-system/tokens';
import {useTheme} from '../design-system/useTheme';
import {useCloseOnBlur} from './hooks/useCloseOnBlur';
import {IsInOverlayContext} from './hooks/useOverlayAutoFocus';

export interface OverlayControls {
  isOpen: boolean;
  /** The user asked to close it: by the backdrop, a swipe, Android Back or the escape gesture. */
  onClose(): void;
  /** It has left the screen. iOS can present another modal or the file picker only from here on. */
  onClosed?(): void;
}

interface OverlayProps extends OverlayControls {
  label: string;
  /** Overlay animates it between 0 (hidden) and 1 (shown). */
  visibility: SharedValue<number>;
  children: ReactNode;
}

/** The base of sheets and dialogs. A native modal moves screen reader focus in and back. */
export function Overlay({isOpen, onClose, onClosed, label, visibility, children}: OverlayProps) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isPresented, setIsPresented] = useState(isOpen);
  if (isOpen && !isPresented) {
    setIsPresented(true);
  }
  useCloseOnBlur(isOpen, onClose);

  const dismiss = useEffectEvent(() => {
    setIsPresented(false);
    // Modal has no onDismiss event on Android.
    if (Platform.OS === 'android') {
      onClosed?.();
    }
  });

  useEffect(() => {
    if (!isPresented) {
      return;
    }
    const duration = isOpen ? motionMs.slow : motionMs.normal;
    visibility.set(withTiming(isOpen ? 1 : 0, {duration, easing: Easing.out(Easing.cubic)}));
    if (!isOpen) {
      const timer = setTimeout(dismiss, isMotionReduced ? 0 : duration);
      return () => clearTimeout(timer);
    }
  }, [isOpen, isPresented, isMotionReduced, visibility]);

  const backdropTap = useTapGesture({onActivate: onClose, runOnJS: true});
  const backdropStyle = useAnimatedStyle(() => ({opacity: visibility.get()}));

  return (
    <Modal
      visible={isPresented}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onClosed}>
      <GestureHandlerRootView>
        <GestureDetector gesture={backdropTap}>
          <Animated.View
            testID="backdrop"
            style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}, backdropStyle]}
          />
        </GestureDetector>
        <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
          {/* A flattened view would never receive VoiceOver's escape gesture. */}
          <View collapsable={false} onAccessibilityEscape={onClose} style={styles.passThrough}>
            <IsInOverlayContext value>{children}</IsInOverlayContext>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({passThrough: {flex: 1, pointerEvents: 'box-none'}});
