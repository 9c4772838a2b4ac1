import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExternalFile} from '../../service/files';
import {useServices, useShowToast} from '../../store/AppContext';

/** Returns a function that opens the system picker. A second call while it is open is ignored. */
export function usePickFile(onPick: (file: ExternalFile) => void): () => Promise<void> {
  const {t} = useTranslation();
  const {picker} = useServices();
  const showToast = useShowToast();
  const isPicking = useRef(false);

  return async () => {
    if (isPicking.current) {
      return;
    }
    isPicking.current = true;
    try {
      const file = await picker.pickFile();
      if (file !== null) {
        onPick(file);
      }
    } catch {
      showToast(t('library.pickerFailed'));
    } finally {
      isPicking.current = false;
    }
  };
}
