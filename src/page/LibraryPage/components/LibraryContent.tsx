import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../../../component/Button';
import {Spinner} from '../../../component/Spinner';
import {StatusView} from '../../../component/StatusView';
import type {Document} from '../../../domain/document';
import {useLibrary} from '../../../store/AppContext';
import {sortByActivity} from '../domain/libraryOrder';
import {DocumentList} from './DocumentList';
import {DocumentOverlays, type OverlayName} from './DocumentOverlays';
import type {DocumentAction} from './DocumentRow';

interface LibraryContentProps {
  onImportFile(): void;
  onWriteText(): void;
}

interface Selection {
  key: number;
  document: Document;
  overlay: OverlayName;
}

export function LibraryContent({onImportFile, onWriteText}: LibraryContentProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useLibrary(state => state.status);
  const loadLibrary = useLibrary(state => state.load);
  const documentsById = useLibrary(state => state.documents);
  const documents = useMemo(() => sortByActivity(Object.values(documentsById)), [documentsById]);
  const [selection, setSelection] = useState<Selection | null>(null);

  const runAction = useCallback(
    (action: DocumentAction, document: Document) => {
      // The search field's keyboard would cover the menu.
      Keyboard.dismiss();
      if (action === 'open') {
        navigation.navigate('Reader', {documentId: document.id});
      } else {
        setSelection(previous => ({key: (previous?.key ?? 0) + 1, document, overlay: action}));
      }
    },
    [navigation],
  );

  if (status === 'loading') {
    return <Spinner />;
  }
  if (status === 'failed') {
    return (
      <StatusView
        isError
        icon="alert-circle-outline"
        title={t('error.launchTitle')}
        message={t('error.launchMessage')}>
        <Button label={t('common.retry')} onPress={loadLibrary} />
      </StatusView>
    );
  }
  return (
    <>
      {documents.length > 0 ? (
        <DocumentList documents={documents} onAction={runAction} />
      ) : (
        <StatusView
          illustrationSize={200}
          title={t('library.emptyTitle')}
          message={t('library.emptyMessage')}>
          <Button
            icon="file-import-outline"
            label={t('library.importFile')}
            onPress={onImportFile}
          />
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t('library.writeText')}
            onPress={onWriteText}
          />
        </StatusView>
      )}
      {selection && (
        <DocumentOverlays
          key={selection.key}
          document={selection.document}
          initialOverlay={selection.overlay}
        />
      )}
    </>
  );
}
