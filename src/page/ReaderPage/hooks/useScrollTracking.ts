import type {LegendListRef} from '@legendapp/list/react-native';
import {type RefObject, useMemo, useRef} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import type {DocumentBlock} from '../../../domain/document';
import {findRowIndex, findScrollPosition} from '../domain/findScrollPosition';
import {useReaderSession} from './ReaderContext';
import type {ReadingLayout} from './useReadingLayout';

/** Layout corrections move the text by less than this many points. */
const MIN_SCROLL_DISTANCE = 4;

type Tracking =
  | {status: 'paused'}
  /** The reading line is `offset` points into the row `key`, where the app put it. */
  | {status: 'resting'; key: string; offset: number}
  | {status: 'following'};

export const getBlockKey = (block: DocumentBlock) => String(block.index);

/**
 * Updates the position when the user scrolls. The list also emits scroll events as it measures
 * rows, so tracking begins only once the text has moved from where the app put it. That covers
 * every input: touch, wheel, keyboard and screen reader.
 */
export function useScrollTracking(listRef: RefObject<LegendListRef | null>, layout: ReadingLayout) {
  const {reader, content} = useReaderSession();
  const tracking = useRef<Tracking>({status: 'paused'});

  const controls = useMemo(
    () => ({
      pauseTracking(): void {
        tracking.current = {status: 'paused'};
      },
      resumeTracking(): void {
        const list = listRef.current?.getState();
        if (list) {
          const index = findRowIndex(list);
          const offset = list.scroll - list.positionAtIndex(index);
          tracking.current = {status: 'resting', key: getBlockKey(list.data[index]), offset};
        }
      },
    }),
    [listRef],
  );

  function trackScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current?.getState();
    const {current} = tracking;
    if (!list || current.status === 'paused') {
      return;
    }
    // A rotation can clamp the offset before the list learns its new size.
    const isResizing = Math.abs(nativeEvent.layoutMeasurement.height - list.scrollLength) > 1;
    const isResting =
      current.status === 'resting' &&
      Math.abs((list.positionByKey(current.key) ?? Infinity) + current.offset - list.scroll) <
        MIN_SCROLL_DISTANCE;
    if (!isResizing && !isResting) {
      tracking.current = {status: 'following'};
      reader.getState().trackPosition(findScrollPosition(list, content.blockCount, layout.rows));
    }
  }

  return {...controls, trackScroll};
}
