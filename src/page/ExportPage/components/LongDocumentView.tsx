import {useTranslation} from 'react-i18next';
import {Button} from '../../../component/Button';
import {useAnnouncement} from '../../../component/hooks/useAnnouncement';
import {StatusView} from '../../../component/StatusView';
import type {ExportOption, ExportPlan} from '../domain/planExport';
import {DetailCard} from './DetailCard';

/** The estimate is accurate to a few percent, so more digits would mislead. */
const SIGNIFICANT_DIGIT_COUNT = 2;

const roundPageCount = ({estimatedPageCount}: ExportOption) =>
  Number(estimatedPageCount.toPrecision(SIGNIFICANT_DIGIT_COUNT));

interface LongDocumentViewProps {
  plan: ExportPlan;
  onChoose(option: ExportOption): void;
}

export function LongDocumentView({plan, onChoose}: LongDocumentViewProps) {
  const {t} = useTranslation();
  const {wholeDocument, currentChapter} = plan;
  const title = t('export.estimatedPageCount', {count: roundPageCount(wholeDocument)});
  useAnnouncement(title);
  return (
    <StatusView
      icon="book-open-page-variant-outline"
      title={title}
      message={t(currentChapter ? 'export.longMessageWithChapter' : 'export.longMessage')}>
      {currentChapter?.chapterTitle && (
        <>
          <DetailCard
            icon="bookmark-outline"
            title={currentChapter.chapterTitle}
            detail={t('export.estimatedPageCount', {count: roundPageCount(currentChapter)})}
          />
          <Button label={t('export.exportChapter')} onPress={() => onChoose(currentChapter)} />
        </>
      )}
      <Button
        variant={currentChapter ? 'secondary' : 'primary'}
        label={t('export.exportWhole')}
        onPress={() => onChoose(wholeDocument)}
      />
    </StatusView>
  );
}
