import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../component/Screen';
import {TaskProgressView} from '../../component/TaskProgressView';
import {TopBar} from '../../component/TopBar';
import {useLibrary} from '../../store/AppContext';
import {ImportFailureView} from './components/ImportFailureView';
import type {ImportRequest} from './domain/runImport';
import {useImport} from './hooks/useImport';

function useSourceName(request: ImportRequest): string {
  const {t} = useTranslation();
  const documents = useLibrary(state => state.documents);
  switch (request.kind) {
    case 'file':
      return request.file.name ?? t('import.unnamedFile');
    case 'text':
      return t('import.sharedText');
    case 'rebuild':
      return documents[request.documentId]?.title || t('document.damagedTitle');
  }
}

export function ImportPage({route}: StaticScreenProps<{request: ImportRequest}>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {request} = route.params;
  const sourceName = useSourceName(request);
  const {progress, failure} = useImport(request);

  return (
    <Screen>
      {failure === null ? (
        <TaskProgressView
          title={t(request.kind === 'rebuild' ? 'import.repairTitle' : 'import.title')}
          fileName={sourceName}
          progress={progress}
          note={t('import.privacy')}
          onCancel={() => navigation.goBack()}
        />
      ) : (
        <>
          <TopBar leadingAction="close" title={sourceName} />
          <ImportFailureView failure={failure} />
        </>
      )}
    </Screen>
  );
}
