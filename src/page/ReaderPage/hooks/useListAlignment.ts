import type {LegendListRef} from '@legendapp/list/react-native';
import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {getLastLineIndex} from '../domain/lineGeometry';
import type {ReaderPosition} from '../domain/readerPosition';
import {useReaderSession} from './ReaderContext';
import type {ReadingLayout} from './useReadingLayout';
import {getBlockKey, useScrollTracking} from './useScrollTracking';

/** Lines kept above a highlighted word. Line focus centers it in the band of three. */
const CONTEXT_LINE_COUNT = {standard: 3, lineFocus: 1};

/** Returns how far below the top of the list the row must start to show line `lineIndex`. */
function getViewOffset(
  {block}: ReaderPosition,
  lineIndex: number,
  isHighlighted: boolean,
  {rows, hasLineFocus, readingLineTop}: ReadingLayout,
): number {
  const {paddingTop, lineHeight} = rows[block.kind];
  const contextLineCount = CONTEXT_LINE_COUNT[hasLineFocus ? 'lineFocus' : 'standard'];
  const topLineIndex = lineIndex - (isHighlighted ? contextLineCount : 0);
  const showsPadding = topLineIndex === 0 && !hasLineFocus;
  return readingLineTop - (showsPadding ? 0 : paddingTop + topLineIndex * lineHeight);
}

/**
 * Puts the line of the current position at the reading line: on mount, and after each change of
 * layout. While `probePosition` is set, the caller lays out its block's text up to that word and
 * passes the result to `alignToProbe`, because the height of that text gives the word's line.
 */
export function useListAlignment(layout: ReadingLayout) {
  const {reader} = useReaderSession();
  const listRef = useRef<LegendListRef>(null);
  const {pauseTracking, resumeTracking, trackScroll} = useScrollTracking(listRef, layout);
  const listWidth = useRef(0);
  const [resizeCount, setResizeCount] = useState(0);

  const request = useMemo(() => {
    const {position, highlight} = reader.getState();
    const isHighlighted = highlight?.position === position;
    return {position: position!, isHighlighted, layout, resizeCount};
  }, [layout, reader, resizeCount]);
  const latestRequest = useRef(request);
  useLayoutEffect(() => {
    latestRequest.current = request;
    pauseTracking();
  }, [pauseTracking, request]);

  function getInitialScroll(lineIndex: number) {
    const {position, isHighlighted} = request;
    return {
      index: position.block.index - reader.getState().blocks[0]!.index,
      viewOffset: getViewOffset(position, lineIndex, isHighlighted, layout),
    };
  }

  // A position at the start of its block needs no probe to open.
  const [initialScroll, setInitialScroll] = useState(() =>
    request.position.range.start === 0 ? getInitialScroll(0) : null,
  );
  const [measuredRequest, setMeasuredRequest] = useState(initialScroll && request);

  function alignToProbe({nativeEvent}: LayoutChangeEvent): void {
    // A screen that is not displayed has no layout.
    if (nativeEvent.layout.height === 0) {
      return;
    }
    const {block} = request.position;
    const scroll = getInitialScroll(
      getLastLineIndex(nativeEvent.layout.height, layout.rows[block.kind]),
    );
    setMeasuredRequest(request);
    setInitialScroll(current => current ?? scroll);
    void listRef.current
      ?.scrollToKey({key: getBlockKey(block), viewOffset: scroll.viewOffset, animated: false})
      .then(() => latestRequest.current === request && resumeTracking());
  }

  function detectResize({nativeEvent}: LayoutChangeEvent): void {
    const previousWidth = listWidth.current;
    listWidth.current = nativeEvent.layout.width;
    if (previousWidth !== 0 && previousWidth !== listWidth.current) {
      pauseTracking();
      setResizeCount(count => count + 1);
    }
  }

  const isMeasured = measuredRequest === request;
  return {
    listRef,
    initialScroll,
    probePosition: isMeasured ? null : request.position,
    alignToProbe,
    detectResize,
    trackScroll,
    startTracking: () => isMeasured && resumeTracking(),
  };
}
