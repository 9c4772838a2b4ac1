import {useCallback, useEffect, useRef, useState} from 'react';
import type {AppFile} from '../../../service/files';
import {useObservable, useServices} from '../../../store/AppContext';

/** Opens the share sheet for `file` once, and again on each call of `share`. */
export function useShareSheet(file: AppFile) {
  const {outgoingShare, isForeground: foregroundState} = useServices();
  const isForeground = useObservable(foregroundState);
  const [hasFailed, setHasFailed] = useState(false);
  const hasOpenedRef = useRef(false);

  const share = useCallback(() => {
    setHasFailed(false);
    outgoingShare.sharePdf(file).catch(() => setHasFailed(true));
  }, [file, outgoingShare]);

  useEffect(() => {
    // An app in the background cannot present the sheet.
    if (isForeground && !hasOpenedRef.current) {
      hasOpenedRef.current = true;
      share();
    }
  }, [isForeground, share]);

  return {hasFailed, share};
}
