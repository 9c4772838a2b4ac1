import {useTranslation} from 'react-i18next';
import type {Document} from '../../../domain/document';
import {getPercentage} from '../../../domain/position';
import {useFormatters} from '../../../i18n/useFormatters';
import {useLibrary} from '../../../store/AppContext';
import {getActivityTimestamp} from '../domain/libraryOrder';

export type DocumentSummary = ReturnType<typeof useDocumentSummary>;

/** What a row shows and speaks about `document`. */
export function useDocumentSummary(document: Document, nowMs: number) {
  const {t} = useTranslation();
  const {formatPercentage, formatRelativeDate} = useFormatters();
  const progress = useLibrary(state => state.positions[document.id]?.progress ?? 0);
  const {sourceFormat} = document;
  return {
    title: document.title || t('document.damagedTitle'),
    format: sourceFormat === 'typed' ? t('document.typedFormat') : sourceFormat.toUpperCase(),
    date: formatRelativeDate(Date.parse(getActivityTimestamp(document)), nowMs),
    percentage: formatPercentage(getPercentage(progress)),
    progress,
  };
}
