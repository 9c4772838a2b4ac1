import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useStore} from 'zustand';
import {MAX_CONTENT_WIDTH, radius} from '../design-system/tokens';
import {useStores} from '../store/AppContext';
import {Text} from './Text';

const TOAST_DURATION_MS = 5_000;
/** Clears the tab bar and the Reader's toolbar. */
const BOTTOM_OFFSET = 108;

export function ToastHost() {
  const {toast, hideToast} = useStore(useStores().toasts);

  useEffect(() => {
    if (toast !== null) {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  return (
    toast && (
      <Snackbar
        key={toast.message}
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={hideToast}
        accessibilityLiveRegion="none"
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}>
        <Text variant="label" color="background">
          {toast.message}
        </Text>
      </Snackbar>
    )
  );
}

const styles = StyleSheet.create({
  wrapper: {
    bottom: BOTTOM_OFFSET,
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  snackbar: {borderRadius: radius.md},
});
