import {useCallback, useEffect, useState} from 'react';
import type {LoadedDocument} from '../../../component/DocumentLoader';
import {useLoad} from '../../../component/hooks/useLoad';
import {createPrintStyle} from '../../../exporter/printStyle';
import {useServices, useStores} from '../../../store/AppContext';
import {type ExportPlan, planExport} from '../domain/planExport';

/** Returns null until the text is loaded. Later changes of settings or position are ignored. */
export function useExportPlan({document, content, onLoadError}: LoadedDocument): ExportPlan | null {
  const {locale} = useServices();
  const {library, settings} = useStores();
  const [source] = useState(() => ({
    title: document.title,
    content,
    wordIndex: library.getState().positions[document.id]?.wordIndex ?? 0,
    style: createPrintStyle(settings.getState(), locale.getValue().regionCode),
  }));
  const [plan] = useLoad(useCallback(() => planExport(source), [source]));

  useEffect(() => {
    if (plan.status === 'failed') {
      onLoadError(plan.error);
    }
  }, [onLoadError, plan]);

  return plan.status === 'ready' ? plan.value : null;
}
