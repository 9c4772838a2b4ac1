import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction} from '../../../component/ActionSheet';
import {DeleteDocumentDialog} from '../../../component/DeleteDocumentDialog';
import type {Document} from '../../../domain/document';
import {RenameDialog} from './RenameDialog';

export type OverlayName = 'menu' | 'rename' | 'delete';

interface DocumentOverlaysProps {
  document: Document;
  initialOverlay: OverlayName;
}

/** The row menu and the dialogs that it leads to. Mount it with a new key for each use. */
export function DocumentOverlays({document, initialOverlay}: DocumentOverlaysProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<OverlayName | null>(initialOverlay);
  const closeOverlay = () => setOverlay(null);

  const actions: SheetAction[] = [];
  if (document.status === 'ready') {
    const onSelect = () => setOverlay('rename');
    actions.push({label: t('library.rename'), icon: 'pencil-outline', onSelect});
  }
  if (document.status === 'ready' && document.sourceFormat === 'typed') {
    const onSelect = () => navigation.navigate('Editor', {documentId: document.id});
    actions.push({label: t('library.editText'), icon: 'text-box-edit-outline', onSelect});
  }
  actions.push({
    label: t('common.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onSelect: () => setOverlay('delete'),
  });

  return (
    <>
      <ActionSheet
        isOpen={overlay === 'menu'}
        onClose={closeOverlay}
        title={document.title || t('document.damagedTitle')}
        actions={actions}
      />
      <RenameDialog document={document} isOpen={overlay === 'rename'} onClose={closeOverlay} />
      <DeleteDocumentDialog
        document={document}
        isOpen={overlay === 'delete'}
        onClose={closeOverlay}
      />
    </>
  );
}
