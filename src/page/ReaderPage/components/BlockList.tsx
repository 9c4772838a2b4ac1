import {LegendList} from '@legendapp/list/react-native';
import {memo, useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {estimateRowHeight} from '../domain/lineGeometry';
import {getBlockKey} from '../domain/scrollAnchor';
import {useReader, useReaderSession} from '../hooks/ReaderContext';
import {useListAlignment} from '../hooks/useListAlignment';
import type {ReadingLayout} from '../hooks/useReadingLayout';
import {type BlockHandlers, BlockRow} from './BlockRow';
import {BlockText} from './BlockText';
import {ClosingMark} from './ClosingMark';

const DRAW_DISTANCE = 300;

interface BlockListProps {
  layout: ReadingLayout;
  handlers: BlockHandlers;
}

/** Opens at the current position. A jump remounts it, since only the initial scroll is exact. */
export const BlockList = memo(function MemoizedBlockList({layout, handlers}: BlockListProps) {
  const {content, reader} = useReaderSession();
  const blocks = useReader(state => state.blocks);
  const alignment = useListAlignment(layout);
  const {listRef, isAligned, initialScroll, probe} = alignment;
  const [isScrollable, setIsScrollable] = useState(true);
  const [estimatedRowHeight] = useState(() =>
    estimateRowHeight(
      blocks,
      reader.getState().position!.block,
      layout.rows.paragraph,
      layout.lineCharCount,
    ),
  );
  const lastBlock = blocks[blocks.length - 1];

  // It never sets true again, because the button that it adds can make the list scrollable.
  const detectUnscrollableList = useCallback(() => {
    const list = listRef.current?.getState();
    if (list && list.contentLength <= list.scrollLength) {
      setIsScrollable(false);
    }
  }, [listRef]);

  useEffect(() => {
    if (isAligned) {
      detectUnscrollableList();
    }
  }, [detectUnscrollableList, isAligned]);

  return (
    <View testID="reader-list" onLayout={alignment.detectResize} style={layoutStyles.fill}>
      {initialScroll && (
        <LegendList
          ref={listRef}
          data={blocks}
          extraData={layout}
          keyExtractor={getBlockKey}
          renderItem={({item}) => <BlockRow block={item} layout={layout} handlers={handlers} />}
          recycleItems={false}
          estimatedItemSize={estimatedRowHeight}
          drawDistance={DRAW_DISTANCE}
          initialScrollIndex={initialScroll}
          alwaysRender={{keys: alignment.pinnedKeys}}
          maintainVisibleContentPosition
          // The indicator would show the offset within the loaded chunks, not within the document.
          showsVerticalScrollIndicator={false}
          ListHeaderComponent={<View style={{height: layout.readingLineTop}} />}
          estimatedHeaderSize={layout.readingLineTop}
          ListFooterComponent={
            lastBlock?.index === content.blockCount - 1 ? (
              <ClosingMark lastBlock={lastBlock} layout={layout} isScrollable={isScrollable} />
            ) : null
          }
          onReady={() => {
            alignment.finishOpening();
            detectUnscrollableList();
          }}
          onScroll={alignment.trackScroll}
          style={layoutStyles.fill}
        />
      )}
      {probe && (
        <View
          key={probe.key}
          aria-hidden

          onLayout={alignment.alignToProbe}
          style={styles.probe}>
          <BlockText
            block={probe.position.block}
            layout={layout}
            textEnd={probe.position.range.end}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  probe: {position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none'},
});
