import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useShowToast, useStores} from '../../../store/AppContext';
import type {ImportResult} from '../../../store/documentImporter';
import {getImportFailure, type ImportFailure} from '../domain/importFailure';
import {type ImportRequest, runImport} from '../domain/runImport';

/** An Editor stays below the Reader, because it may hold unsaved text. */
const KEPT_ROUTE_NAMES = ['Tabs', 'Editor'];

/** Runs `request` and opens the Reader when it succeeds. Leaving the screen cancels it. */
export function useImport(request: ImportRequest) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {importer} = useStores();
  const showToast = useShowToast();
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<ImportFailure | null>(null);

  const openReader = useEffectEvent(({documentId, isDuplicate}: ImportResult) => {
    if (isDuplicate) {
      showToast(t('import.duplicate'));
    } else {
      AccessibilityInfo.announceForAccessibility(t('import.finished'));
    }
    navigation.dispatch(state => {
      const keptRoutes = state.routes.filter(route => KEPT_ROUTE_NAMES.includes(route.name));
      const routes = [...keptRoutes, {name: 'Reader', params: {documentId}}];
      return CommonActions.reset({...state, routes, index: keptRoutes.length});
    });
  });

  const showFailure = useEffectEvent((error: unknown) => {
    setFailure(getImportFailure(error));
    navigation.dispatch(CommonActions.setParams({hasFailed: true}));
  });

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    runImport(request, importer, {signal, onProgress: setProgress}).then(
      result => signal.aborted || openReader(result),
      (error: unknown) => signal.aborted || showFailure(error),
    );
    return () => controller.abort();
  }, [importer, request]);

  return {progress, failure};
}
