import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Document} from '../domain/document';
import {UnreadableRecordError} from '../domain/errors';
import {Button} from './Button';
import {DeleteDocumentDialog} from './DeleteDocumentDialog';
import {Screen} from './Screen';
import {StatusView} from './StatusView';
import {TopBar} from './TopBar';

interface DocumentLoadErrorProps {
  document: Document;
  error: unknown;
  onRetry(): void;
}

/** A whole screen. An unreadable record offers a rebuild, and any other error a retry. */
export function DocumentLoadError({document, error, onRetry}: DocumentLoadErrorProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const rebuildDocument = () =>
    navigation.navigate('Import', {request: {kind: 'rebuild', documentId: document.id}});

  return (
    <Screen>
      <TopBar title={document.title || undefined} />
      {error instanceof UnreadableRecordError ? (
        <StatusView
          isError
          icon="book-alert-outline"
          title={t('document.damagedTitle')}
          message={t('document.damagedMessage')}>
          <Button icon="wrench-outline" label={t('document.repair')} onPress={rebuildDocument} />
          <Button
            variant="secondary"
            label={t('common.delete')}
            onPress={() => setIsDeleteOpen(true)}
          />
        </StatusView>
      ) : (
        <StatusView
          isError
          icon="alert-circle-outline"
          title={t('document.loadFailedTitle')}
          message={t('error.launchMessage')}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </StatusView>
      )}
      <DeleteDocumentDialog
        document={document}
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
      />
    </Screen>
  );
}
