import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from '../../../component/Icon';
import {useStyles} from '../../../design-system/useTheme';
import type {Document} from '../../../domain/document';
import {useDocumentSummary} from '../hooks/useDocumentSummary';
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
}

/** Uses gesture-handler's Pressable, because React Native's also fires after a swipe. */
export const DocumentRow = memo(function DocumentRow({
  document,
  isFeatured,
  nowMs,
  onAction,
}: DocumentRowProps) {
  const {t} = useTranslation();
  const styles = useStyles(createRowStyles);
  const summary = useDocumentSummary(document, nowMs);
  const swipeable = useRef<SwipeableMethods>(null);
  const canRename = document.status === 'ready';

  function runAction(action: DocumentAction): void {
    swipeable.current?.close();
    onAction(action, document);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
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
          onPress={() => runAction('open')}
          onLongPress={() => runAction('menu')}
          style={({pressed}) => [styles.openButton, pressed && styles.pressed]}>
          <Cover document={document} width={isFeatured ? 72 : 52} />
          <DocumentDetails summary={summary} isFeatured={isFeatured} />
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('library.moreActions', summary)}
          onPress={() => runAction('menu')}
          style={({pressed}) => [styles.menuButton, pressed && styles.pressed]}>
          <Icon name="dots-vertical" size={22} color="textSecondary" />
        </Pressable>
      </View>
    </Swipeable>
  );
});
