import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useMeasuredHeight} from '../../../component/hooks/useMeasuredHeight';

/** Unmounts its children while hidden but keeps their height, so that the word never moves. */
export function Receding({isHidden, children}: {isHidden: boolean; children: ReactNode}) {
  const [height, onLayout] = useMeasuredHeight();
  return isHidden ? (
    <View key="placeholder" style={{height}} />
  ) : (
    <View onLayout={onLayout}>{children}</View>
  );
}
