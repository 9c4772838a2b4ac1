import {useEffect, useEffectEvent, useState} from 'react';

const REPEAT_INTERVAL_MS = 90;

/** Returns button props that call `action` on a tap, and repeatedly during a long press. */
export function useRepeatWhileHeld(action: () => void, isEnabled: boolean) {
  const [isHeld, setIsHeld] = useState(false);
  // A button that becomes disabled under the finger may never report the release.
  if (isHeld && !isEnabled) {
    setIsHeld(false);
  }
  const repeatAction = useEffectEvent(action);

  useEffect(() => {
    if (isHeld) {
      const timer = setInterval(() => repeatAction(), REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isHeld]);

  return {
    disabled: !isEnabled,
    onPress: action,
    onLongPress() {
      action();
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
  };
}
