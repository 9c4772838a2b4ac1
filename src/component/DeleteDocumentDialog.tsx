import {useTranslation} from 'react-i18next';
import type {Document} from '../domain/document';
import {useShowToast, useStores} from '../store/AppContext';
import {Dialog} from './Dialog';

interface DeleteDocumentDialogProps {
  document: Document;
  isOpen: boolean;
  onClose(): void;
}

export function DeleteDocumentDialog({document, isOpen, onClose}: DeleteDocumentDialogProps) {
  const {t} = useTranslation();
  const {library, showSaveError} = useStores();
  const showToast = useShowToast();

  function deleteDocument(): void {
    onClose();
    library
      .getState()
      .deleteDocument(document.id)
      .then(() => showToast(t('library.deleted')), showSaveError);
  }

  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      title={t('document.deleteTitle')}
      message={t('document.deleteMessage', {title: document.title || t('document.damagedTitle')})}
      confirmButton={{variant: 'danger', label: t('common.delete'), onPress: deleteDocument}}
    />
  );
}
