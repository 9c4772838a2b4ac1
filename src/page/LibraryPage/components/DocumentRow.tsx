import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useRowLayout} from '../../../component/hooks/useRowLayout';
import {IconButton} from '../../../component/IconButton';
import {useStyles} from '../../../design-system/useTheme';
import type {Document} from '../../../domain/document';
import {useDocumentSummary} from '../hooks/useDocumentSummary';
import type {RowRef} from '../hooks/useOpenRow';
import {createRowStyles} from '../styles/rowStyles';
import {Cover} from './Cover';
import {DocumentDetails} from './DocumentDetails';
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

/**
 * Uses React Native's Pressable, because gesture-handler's drops `aria-*` props, and on iOS the
 * accessibility actions too. It can fire at the end of a swipe, so a swiped row ignores it.
 */
function SwipeableRow({document, isFeatured, nowMs, onAction, onSwipeStart}: DocumentRowProps) {
  const {t} = useTranslation();
  const styles = useStyles(createRowStyles);
  const summary = useDocumentSummary(document, nowMs);
  const {hasIcon: hasCover} = useRowLayout();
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
      <View style={isFeatured ? styles.cardContent : styles.rowContent}>
        <Pressable
          role="button"
          aria-label={t('library.rowLabel', summary)}
          accessibilityActions={[
            ...(canRename ? [{name: 'rename', label: t('library.rename')}] : []),
            {name: 'delete', label: t('common.delete')},
          ]}
          onAccessibilityAction={event => runAction(event.nativeEvent.actionName as DocumentAction)}
          onPress={() => handlePress('open')}
          onLongPress={() => handlePress('menu')}
          style={({pressed}) => [styles.openButton, pressed && styles.pressed]}>
          {hasCover && <Cover document={document} width={isFeatured ? 72 : 52} />}
          <DocumentDetails summary={summary} isFeatured={isFeatured} />
        </Pressable>
        <IconButton
          icon="dots-vertical"
          iconSize={22}
          color="textSecondary"
          label={t('library.moreActions', summary)}
          onPress={() => handlePress('menu')}
        />
      </View>
    </Swipeable>
  );
}

export const DocumentRow = memo(SwipeableRow);
