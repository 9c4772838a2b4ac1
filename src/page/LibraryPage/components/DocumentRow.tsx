import {memo, useRef} from 'react';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useStyles} from '../../../design-system/useTheme';
import type {Document} from '../../../domain/document';
import type {RowRef} from '../hooks/useOpenRow';
import {createRowStyles} from '../styles/rowStyles';
import {RowContent} from './RowContent';
import {SwipeActions} from './SwipeActions';

export type DocumentAction = 'open' | 'menu' | 'rename' | 'delete';

interface DocumentRowProps {
  document: Document;
  /** Shows the row as the continue-reading card. */
  isFeatured: boolean;
  nowMs: number;
  onAction(action: DocumentAction, document: Document): void;
  onSwipeStart(row: RowRef): void;
}

function SwipeableRow({document, isFeatured, nowMs, onAction, onSwipeStart}: DocumentRowProps) {
  const styles = useStyles(createRowStyles);
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const canRename = document.status === 'ready';

  function runAction(action: DocumentAction): void {
    swipeable.current?.close();
    onAction(action, document);
  }

  function handleSwipeStart(): void {
    isSwiped.current = true;
    onSwipeStart(swipeable);
  }

  // React Native's Pressable can fire at the end of a swipe.
  function handlePress(action: DocumentAction): void {
    if (!isSwiped.current) {
      runAction(action);
    }
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => (isSwiped.current = false)}
      containerStyle={isFeatured ? styles.card : styles.row}
      renderRightActions={() => <SwipeActions canRename={canRename} onSelect={runAction} />}>
      <RowContent
        document={document}
        isFeatured={isFeatured}
        canRename={canRename}
        nowMs={nowMs}
        onPress={handlePress}
        onAccessibilityAction={runAction}
      />
    </Swipeable>
  );
}

export const DocumentRow = memo(SwipeableRow);
