import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {type AccessibilityActionEvent, Pressable} from 'react-native';
import type {DocumentBlock} from '../../../domain/document';
import {useReader} from '../hooks/ReaderContext';
import {useBlockActions} from '../hooks/useBlockActions';
import type {ReadingLayout} from '../hooks/useReadingLayout';
import {BlockText} from './BlockText';

export interface BlockHandlers {
  onToggleToolbar(): void;
  onShowToolbar(): void;
  onOpenActions(block: DocumentBlock): void;
}

interface BlockRowProps {
  block: DocumentBlock;
  layout: ReadingLayout;
  handlers: BlockHandlers;
}

export const BlockRow = memo(function MemoizedBlockRow({block, layout, handlers}: BlockRowProps) {
  const {t} = useTranslation();
  const {actions, isBookmarked} = useBlockActions(block);
  const highlight = useReader(({highlight: current}) =>
    current?.position.block.index === block.index ? current.position.range : undefined,
  );

  // A screen reader's double tap only ever shows the toolbar, so it cannot lose the controls.
  function runAccessibilityAction({nativeEvent}: AccessibilityActionEvent): void {
    const action = actions.find(({label}) => label === nativeEvent.actionName);
    (action?.onSelect ?? handlers.onShowToolbar)();
  }

  return (
    <Pressable
      role={block.kind === 'heading' ? 'heading' : undefined}
      accessibilityActions={[
        {name: 'activate', label: t('reader.showToolbar')},
        ...actions.map(({label}) => ({name: label, label})),
      ]}
      onAccessibilityAction={runAccessibilityAction}
      onAccessibilityTap={handlers.onShowToolbar}
      onPress={handlers.onToggleToolbar}
      onLongPress={() => handlers.onOpenActions(block)}>
      <BlockText block={block} layout={layout} highlight={highlight} isBookmarked={isBookmarked} />
    </Pressable>
  );
});
