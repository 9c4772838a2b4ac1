import {
  type NavigationAction,
  StackActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {MAX_DOCUMENT_CHAR_COUNT} from '../../../domain/document';
import type {Draft} from '../../../domain/draft';
import {ImportError} from '../../../domain/errors';
import {useStores} from '../../../store/AppContext';
import {getSaveErrorKey} from '../../../store/saveError';
import {useDraftBackup} from './useDraftBackup';

/** `isRecovered` marks an `initialDraft` that is not saved yet. */
export function useEditor(initialDraft: Draft, isRecovered: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {importer} = useStores();
  const [draft, setDraft] = useState(initialDraft);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [openDialog, setOpenDialog] = useState<'discard' | 'tooLong' | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  const hasUnsavedChanges =
    exitAction === null &&
    (isRecovered || draft.title !== initialDraft.title || draft.body !== initialDraft.body);
  useDraftBackup(hasUnsavedChanges ? draft : null);

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (!isSaving) {
      Keyboard.dismiss();
      setBlockedAction(data.action);
      setOpenDialog('discard');
    }
  });

  // The dispatch waits for the render that lifts usePreventRemove. It also waits for focus, since
  // the action applies to the top screen, and a shared file can cover the Editor during a save.
  useEffect(() => {
    if (exitAction !== null && isFocused) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, isFocused, navigation]);

  async function saveDraft(): Promise<void> {
    setOpenDialog(null);
    setErrorMessage(null);
    setIsSaving(true);
    try {
      await importer.saveTypedText(draft);
      setExitAction(StackActions.replace('Reader', {documentId: draft.documentId}));
    } catch (error) {
      setErrorMessage(t(error instanceof ImportError ? 'editor.noWords' : getSaveErrorKey(error)));
      setIsSaving(false);
    }
  }

  return {
    draft,
    isSaving,
    errorMessage,
    openDialog,
    updateDraft: (changes: Partial<Draft>) => setDraft(previous => ({...previous, ...changes})),
    requestSave: () =>
      draft.body.length > MAX_DOCUMENT_CHAR_COUNT ? setOpenDialog('tooLong') : saveDraft(),
    saveDraft,
    closeDialog: () => setOpenDialog(null),
    discardChanges() {
      setOpenDialog(null);
      setExitAction(blockedAction);
    },
  };
}
