import type {LegendListRef} from '@legendapp/list/react-native';
import {type RefObject, useCallback, useRef} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {findScrollPosition} from '../domain/findScrollPosition';
import {isAtAnchor, type ScrollAnchor} from '../domain/scrollAnchor';
import {useReaderSession} from './ReaderContext';
import type {ReadingLayout} from './useReadingLayout';

type Tracking =
  {status: 'paused'} | {status: 'anchored'; anchor: ScrollAnchor} | {status: 'following'};

/**
 * Updates the position when the user scrolls. The list also emits scroll events as it measures
 * rows, so tracking begins only once the text has moved from where the app put it. That covers
 * every input: touch, wheel, keyboard and screen reader.
 */
export function useScrollTracking(listRef: RefObject<LegendListRef | null>, layout: ReadingLayout) {
  const {reader, content} = useReaderSession();
  const tracking = useRef<Tracking>({status: 'paused'});

  const pauseTracking = useCallback(() => {
    tracking.current = {status: 'paused'};
  }, []);

  /** Call it once the list has scrolled to `targetOffset` points into the row `key`. */
  function resumeTracking(key: string, targetOffset: number): void {
    const list = listRef.current?.getState();
    if (list) {
      const reachedOffset = list.scroll - (list.positionByKey(key) ?? 0);
      tracking.current = {status: 'anchored', anchor: {key, targetOffset, reachedOffset}};
    }
  }

  function trackScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current?.getState();
    const {current} = tracking;
    if (!list || current.status === 'paused') {
      return;
    }
    // A rotation can clamp the offset before the list learns its new size.
    const isResizing = Math.abs(nativeEvent.layoutMeasurement.height - list.scrollLength) > 1;
    const isAnchored = current.status === 'anchored' && isAtAnchor(list, current.anchor);
    if (!isResizing && !isAnchored) {
      tracking.current = {status: 'following'};
      reader.getState().trackPosition(findScrollPosition(list, content.blockCount, layout.rows));
    }
  }

  return {pauseTracking, resumeTracking, trackScroll};
}
