import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns a view's height, which is undefined until its first layout, and its `onLayout` prop. */
export function useMeasuredHeight() {
  const [height, setHeight] = useState<number>();
  const onLayout = (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
  return [height, onLayout] as const;
}
