import {useIsFocused} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReader} from '../hooks/ReaderContext';
import {useReadingLayout} from '../hooks/useReadingLayout';
import {BlockList} from './BlockList';
import type {BlockHandlers} from './BlockRow';
import {LineFocusMask} from './LineFocusMask';

export const ReadingArea = memo(function MemoizedReadingArea({
  handlers,
}: {
  handlers: BlockHandlers;
}) {
  const layout = useReadingLayout();
  const jumpCount = useReader(state => state.jumpCount);
  // The rows of a covered screen can measure 0, and the list would mount rows without end.
  const isFocused = useIsFocused();
  return (
    <View style={styles.area}>
      {isFocused && <BlockList key={jumpCount} layout={layout} handlers={handlers} />}
      {layout.hasLineFocus && <LineFocusMask layout={layout} />}
    </View>
  );
});

const styles = StyleSheet.create({area: {flex: 1, overflow: 'hidden'}});
