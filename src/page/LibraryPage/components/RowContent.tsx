import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useRowLayout} from '../../../component/hooks/useRowLayout';
import {IconButton} from '../../../component/IconButton';
import {useStyles} from '../../../design-system/useTheme';
import type {Document} from '../../../domain/document';
import {useDocumentSummary} from '../hooks/useDocumentSummary';
import {createRowStyles} from '../styles/rowStyles';
import {Cover} from './Cover';
import {DocumentDetails} from './DocumentDetails';

interface RowContentProps {
  document: Document;
  isFeatured: boolean;
  canRename: boolean;
  nowMs: number;
  onPress(action: 'open' | 'menu'): void;
  onAccessibilityAction(action: 'rename' | 'delete'): void;
}

/**
 * Subscribes to the position, so that a save does not render the Swipeable around it. It uses React
 * Native's Pressable: gesture-handler's drops `aria-*` props, and on iOS the accessibility actions.
 */
export function RowContent({
  document,
  isFeatured,
  canRename,
  nowMs,
  onPress,
  onAccessibilityAction,
}: RowContentProps) {
  const {t} = useTranslation();
  const styles = useStyles(createRowStyles);
  const summary = useDocumentSummary(document, nowMs);
  const {hasIcon: hasCover} = useRowLayout();
  return (
    <View style={isFeatured ? styles.cardContent : styles.rowContent}>
      <Pressable
        role="button"
        aria-label={t('library.rowLabel', summary)}
        accessibilityActions={[
          ...(canRename ? [{name: 'rename', label: t('library.rename')}] : []),
          {name: 'delete', label: t('common.delete')},
        ]}
        onAccessibilityAction={event =>
          onAccessibilityAction(event.nativeEvent.actionName as 'rename' | 'delete')
        }
        onPress={() => onPress('open')}
        onLongPress={() => onPress('menu')}
        style={({pressed}) => [styles.openButton, pressed && styles.pressed]}>
        {hasCover && <Cover document={document} width={isFeatured ? 72 : 52} />}
        <DocumentDetails summary={summary} isFeatured={isFeatured} />
      </Pressable>
      <IconButton
        icon="dots-vertical"
        iconSize={22}
        color="textSecondary"
        label={t('library.moreActions', summary)}
        onPress={() => onPress('menu')}
      />
    </View>
  );
}
