import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../component/Button';
import {StatusView} from '../../../component/StatusView';
import {TaskProgressView} from '../../../component/TaskProgressView';
import {getExportFileName} from '../../../exporter/exportFileName';
import {type ExportRequest, getExportTitle} from '../../../exporter/exportPdf';
import {useExport} from '../hooks/useExport';
import {FinishedView} from './FinishedView';

export function ExportTask({request}: {request: ExportRequest}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [state, retry] = useExport(request);
  const close = () => navigation.goBack();

  switch (state.status) {
    case 'running':
      return (
        <TaskProgressView
          title={t('export.progressTitle')}
          fileName={getExportFileName(getExportTitle(request))}
          progress={state.progress}
          note={t('export.progressNote')}
          onCancel={close}
        />
      );
    case 'finished':
      return <FinishedView pdf={state.pdf} onDone={close} />;
    case 'failed':
      return (
        <StatusView
          isError
          icon={state.failure === 'storageFull' ? 'database-alert-outline' : 'file-alert-outline'}
          title={t('export.failedTitle')}
          message={t(`export.failure.${state.failure}`)}>
          <Button icon="refresh" label={t('common.retry')} onPress={retry} />
          <Button variant="secondary" label={t('export.backToReading')} onPress={close} />
        </StatusView>
      );
  }
}
