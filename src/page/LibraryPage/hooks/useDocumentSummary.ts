import {useTranslation} from 'react-i18next';
import type {Document} from '../../../domain/document';
import {getPercentage} from '../../../domain/position';
import {useFormatters} from '../../../i18n/useFormatters';
import {useLibrary} from '../../../store/AppContext';
import {getActivityTimestamp} from '../domain/libraryOrder';

export type DocumentSummary = ReturnType<typeof useDocumentSummary>;

function getHeadlineKey(progress: number) {
  if (progress === 0) {
    return 'library.startReading';
  }
  return progress < 1 ? 'library.continueReading' : 'library.finished';
}

/** What a row shows and speaks about `document`. */
export function useDocumentSummary(document: Document, nowMs: number) {
  const {t} = useTranslation();
  const {formatPercentage, formatRelativeDate} = useFormatters();
  // Both values are coarse, so that most position saves cause no render.
  const percentage = useLibrary(state =>
    getPercentage(state.positions[document.id]?.progress ?? 0),
  );
  const headlineKey = useLibrary(state =>
    getHeadlineKey(state.positions[document.id]?.progress ?? 0),
  );
  const {sourceFormat} = document;
  return {
    title: document.title || t('document.damagedTitle'),
    format: sourceFormat === 'typed' ? t('document.typedFormat') : sourceFormat.toUpperCase(),
    date: formatRelativeDate(Date.parse(getActivityTimestamp(document)), nowMs),
    percentage: formatPercentage(percentage),
    progress: percentage / 100,
    headline: t(headlineKey),
  };
}
