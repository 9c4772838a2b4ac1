import {useEffect} from 'react';
import {AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {MAX_CONTENT_WIDTH, radius, spacing} from '../design-system/tokens';
import {useStores} from '../store/AppContext';
import {useIsShortWindow} from './hooks/useIsShortWindow';
import {layoutStyles} from './styles/layoutStyles';
import {Text} from './Text';

const TOAST_DURATION_MS = 5_000;
/** Both clear the tab bar and the Reader's toolbar. */
const BOTTOM_OFFSET = 120;
const SHORT_WINDOW_BOTTOM_OFFSET = 60;
/** Paper ignores the system's reduced motion setting once it has a custom theme. */
const MOTIONLESS_THEME = {animation: {scale: 0}};

export function ToastHost() {
  const {toast, hideToast} = useStore(useStores().toasts);
  const isMotionReduced = useReducedMotion();
  const bottom = useIsShortWindow() ? SHORT_WINDOW_BOTTOM_OFFSET : BOTTOM_OFFSET;

  useEffect(() => {
    if (toast !== null) {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  return (
    // It stays mounted, because it learns of the keyboard only when the keyboard opens.
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View style={layoutStyles.fill}>
        {toast && (
          <Snackbar
            key={toast.message}
            visible
            theme={isMotionReduced ? MOTIONLESS_THEME : undefined}
            duration={TOAST_DURATION_MS}
            onDismiss={hideToast}
            accessibilityLiveRegion="none"
            elevation={0}
            wrapperStyle={[styles.wrapper, {bottom}]}
            contentStyle={styles.content}
            style={styles.snackbar}>
            <Text variant="label" color="background">
              {toast.message}
            </Text>
          </Snackbar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  wrapper: {
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
  },
  snackbar: {marginHorizontal: spacing.lg, borderRadius: radius.lg},
  // -1 sizes it to the message, and lets it shrink.
  content: {flex: -1},
});
