import type {LegendListRef} from '@legendapp/list/react-native';
import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {DocumentBlock} from '../../../domain/document';
import {getLastLineIndex} from '../domain/lineGeometry';
import {getBlockKey} from '../domain/scrollAnchor';
import {useReaderSession} from './ReaderContext';
import type {ReadingLayout} from './useReadingLayout';
import {useScrollTracking} from './useScrollTracking';

/** Lines kept above a highlighted word. Line focus centers it in the band of three. */
const CONTEXT_LINE_COUNT = {standard: 3, lineFocus: 1};

/** Returns how far below the top of the list the row must start to show line `lineIndex`. */
function getViewOffset(
  block: DocumentBlock,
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
 * layout. While `probe` is set, the caller lays out its block's text up to the position's word and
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
    const key = JSON.stringify([layout, resizeCount]);
    return {key, position: position!, isHighlighted: highlight?.position === position};
  }, [layout, reader, resizeCount]);
  const {block, range} = request.position;
  const latestRequest = useRef(request);
  useLayoutEffect(() => {
    latestRequest.current = request;
    pauseTracking();
  }, [pauseTracking, request]);

  function getScrollTarget(lineIndex: number) {
    return {
      index: block.index - reader.getState().blocks[0]!.index,
      viewOffset: getViewOffset(block, lineIndex, request.isHighlighted, layout),
    };
  }

  // A position at the start of its block needs no probe to open.
  const [opening, setOpening] = useState(() =>
    range.start === 0 ? {request, scrollTarget: getScrollTarget(0)} : null,
  );
  const [measuredRequest, setMeasuredRequest] = useState(opening?.request);
  const [alignedRequest, setAlignedRequest] = useState<typeof request>();
  const isAligned = alignedRequest === request;

  function finishAlignment(viewOffset: number): void {
    if (request === latestRequest.current) {
      setAlignedRequest(request);
      resumeTracking(getBlockKey(block), layout.readingLineTop - viewOffset);
    }
  }

  function scrollToBlock(viewOffset: number): void {
    void listRef.current
      ?.scrollToKey({key: getBlockKey(block), viewOffset, animated: false})
      .then(() => finishAlignment(viewOffset));
  }

  function alignToProbe({nativeEvent}: LayoutChangeEvent): void {
    const {height} = nativeEvent.layout;

    const scrollTarget = getScrollTarget(getLastLineIndex(height, layout.rows[block.kind]));
    setMeasuredRequest(request);
    setOpening(current => current ?? {request, scrollTarget});
    scrollToBlock(scrollTarget.viewOffset);
  }

  function finishOpening(): void {
    const list = listRef.current?.getState();
    if (!list || opening?.request !== request) {
      return;
    }
    // Near the end, the initial scroll stops at a content size that was still an estimate.
    if (list.distanceFromEnd < list.scrollLength) {
      scrollToBlock(opening.scrollTarget.viewOffset);
    } else {
      finishAlignment(opening.scrollTarget.viewOffset);
    }
  }

  function detectResize({nativeEvent}: LayoutChangeEvent): void {
    const previousWidth = listWidth.current;
    listWidth.current = nativeEvent.layout.width;
    if (previousWidth !== 0 && previousWidth !== listWidth.current) {
      pauseTracking();
      setResizeCount(count => count + 1);
    }
  }

  return {
    listRef,
    isAligned,
    initialScroll: opening?.scrollTarget,
    probe: measuredRequest === request ? null : request,
    /** Unless the target row is mounted, an offset past its estimated size lands in a later row. */
    pinnedKeys: isAligned ? [] : [getBlockKey(block)],
    alignToProbe,
    detectResize,
    trackScroll,
    finishOpening,
  };
}
