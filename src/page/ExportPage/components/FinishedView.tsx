import {useTranslation} from 'react-i18next';
import {Button} from '../../../component/Button';
import {ErrorText} from '../../../component/ErrorText';
import {useAnnouncement} from '../../../component/hooks/useAnnouncement';
import {StatusView} from '../../../component/StatusView';
import type {ExportedPdf} from '../../../exporter/exportPdf';
import {useShareSheet} from '../hooks/useShareSheet';
import {DetailCard} from './DetailCard';

interface FinishedViewProps {
  pdf: ExportedPdf;
  onDone(): void;
}

export function FinishedView({pdf, onDone}: FinishedViewProps) {
  const {t} = useTranslation();
  const {hasFailed, share} = useShareSheet(pdf.file);
  useAnnouncement(t('export.finishedTitle'));
  return (
    <StatusView
      icon="check"
      title={t('export.finishedTitle')}
      message={t('export.finishedMessage')}>
      <DetailCard
        icon="file-pdf-box"
        title={pdf.file.name}
        detail={t('export.pageCount', {count: pdf.pageCount})}
      />
      {hasFailed && <ErrorText message={t('export.shareFailed')} />}
      <Button icon="export-variant" label={t('export.shareAgain')} onPress={share} />
      <Button variant="secondary" label={t('export.done')} onPress={onDone} />
    </StatusView>
  );
}
