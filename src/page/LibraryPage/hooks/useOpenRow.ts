import {type RefObject, useCallback, useRef} from 'react';
import type {SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';

export type RowRef = RefObject<SwipeableMethods | null>;

/** Returns a function that records the row being swiped, and closes the previous one. */
export function useOpenRow(): (row: RowRef | null) => void {
  const openRow = useRef<RowRef | null>(null);
  return useCallback(row => {
    if (openRow.current !== row) {
      openRow.current?.current?.close();
      openRow.current = row;
    }
  }, []);
}
