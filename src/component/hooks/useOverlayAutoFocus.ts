import {createContext, type RefObject, useContext, useEffect} from 'react';
import type {TextInput} from 'react-native';
import {motionMs} from '../../design-system/tokens';

export const IsInOverlayContext = createContext(false);

/**
 * Returns the `autoFocus` prop for `field`. Inside an overlay it focuses the field after the opening
 * animation instead: Android attaches a modal's views before their window can show a keyboard.
 */
export function useOverlayAutoFocus(
  field: RefObject<TextInput | null>,
  autoFocus = false,
): boolean {
  const isInOverlay = useContext(IsInOverlayContext);

  useEffect(() => {
    if (autoFocus && isInOverlay) {
      const timer = setTimeout(() => field.current?.focus(), motionMs.slow);
      return () => clearTimeout(timer);
    }
  }, [autoFocus, field, isInOverlay]);

  return autoFocus && !isInOverlay;
}
