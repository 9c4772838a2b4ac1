import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../component/ActionSheet';
import type {DocumentBlock} from '../../../domain/document';
import {useBlockActions} from '../hooks/useBlockActions';

interface BlockActionSheetProps {
  block: DocumentBlock;
  isOpen: boolean;
  onClose(): void;
}

export function BlockActionSheet({block, ...controls}: BlockActionSheetProps) {
  const {t} = useTranslation();
  const {actions} = useBlockActions(block);
  return <ActionSheet title={t('reader.paragraph')} actions={actions} {...controls} />;
}
