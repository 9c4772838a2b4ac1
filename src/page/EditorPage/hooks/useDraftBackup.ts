import throttle from 'lodash.throttle';
import {useEffect, useMemo} from 'react';
import type {Draft} from '../../../domain/draft';
import {useServices, useStores} from '../../../store/AppContext';

const BACKUP_INTERVAL_MS = 1_000;

/**
 * Stores `unsavedDraft` so that it survives a kill, and removes it when null. A failed backup is
 * silent: the text is still on screen, and Save reports the same fault.
 */
export function useDraftBackup(unsavedDraft: Draft | null): void {
  const {isForeground} = useServices();
  const {drafts} = useStores();

  const storeDraft = useMemo(
    () =>
      throttle((draft: Draft | null) => {
        (draft ? drafts.saveDraft(draft) : drafts.deleteDraft()).catch(() => {});
      }, BACKUP_INTERVAL_MS),
    [drafts],
  );

  useEffect(() => {
    storeDraft(unsavedDraft);
    if (unsavedDraft === null) {
      // Ends the throttle interval, so that the next change is stored at once.
      storeDraft.flush();
      storeDraft.cancel();
    }
  }, [storeDraft, unsavedDraft]);

  useEffect(() => {
    const unsubscribe = isForeground.subscribe(() => storeDraft.flush());
    return () => {
      unsubscribe();
      storeDraft.flush();
    };
  }, [isForeground, storeDraft]);
}
