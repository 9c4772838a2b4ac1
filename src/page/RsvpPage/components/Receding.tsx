import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

/** Unmounts its children while hidden but keeps their height, so that the word never moves. */
export function Receding({isHidden, children}: {isHidden: boolean; children: ReactNode}) {
  const [height, setHeight] = useState<number>();
  return isHidden ? (
    <View key="placeholder" style={{height}} />
  ) : (
    <View onLayout={event => setHeight(event.nativeEvent.layout.height)}>{children}</View>
  );
}
