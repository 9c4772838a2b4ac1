import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useObservable, useServices} from '../../../store/AppContext';

const MINUTE_MS = 60_000;

/** Returns the epoch time, updated every minute while the screen is visible. */
export function useCurrentMinute(): number {
  const {clock, isForeground: foreground} = useServices();
  const isForeground = useObservable(foreground);
  const [nowMs, setNowMs] = useState(() => clock.getEpochMs());

  useFocusEffect(
    useCallback(() => {
      if (isForeground) {
        const updateTime = () => setNowMs(clock.getEpochMs());
        updateTime();
        const timer = setInterval(updateTime, MINUTE_MS);
        return () => clearInterval(timer);
      }
    }, [clock, isForeground]),
  );

  return nowMs;
}
