import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, type TextInput, View} from 'react-native';
import {Button} from '../../../component/Button';
import {Dialog} from '../../../component/Dialog';
import {useMeasuredHeight} from '../../../component/hooks/useMeasuredHeight';
import {Notice} from '../../../component/Notice';
import {Screen} from '../../../component/Screen';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {TextField} from '../../../component/TextField';
import {TopBar} from '../../../component/TopBar';
import {useStyles} from '../../../design-system/useTheme';
import {MAX_DOCUMENT_CHAR_COUNT, MAX_TITLE_CHAR_COUNT} from '../../../domain/document';
import type {Draft} from '../../../domain/draft';
import {useLibrary, useServices, useShowToast} from '../../../store/AppContext';
import {insertText, type TextSelection} from '../domain/insertText';
import {useEditor} from '../hooks/useEditor';
import {createEditorStyles} from '../styles/editorStyles';
import {EditorFooter} from './EditorFooter';

/** Above the keyboard in landscape, the footer would leave no room for the text. */
const MIN_HEIGHT_FOR_FOOTER = 200;

interface EditorFormProps {
  initialDraft: Draft;
  isRecovered?: boolean;
}

export function EditorForm({initialDraft, isRecovered = false}: EditorFormProps) {
  const {t} = useTranslation();
  const styles = useStyles(createEditorStyles);
  const {clipboard} = useServices();
  const showToast = useShowToast();
  const isStored = useLibrary(state => initialDraft.documentId in state.documents);
  const editor = useEditor(initialDraft, isRecovered);
  const {draft, isSaving} = editor;
  const showsRecoveryNotice = isRecovered && draft === initialDraft;
  const [formHeight = Infinity, onFormLayout] = useMeasuredHeight();
  const bodyField = useRef<TextInput>(null);
  const selection = useRef<TextSelection | null>(null);

  async function pasteText(): Promise<void> {
    const text = await clipboard.readText().catch(() => '');
    if (text === '') {
      showToast(t('editor.clipboardEmpty'));
      return;
    }
    const result = insertText(draft.body, selection.current, text);
    selection.current = result.selection;
    editor.updateDraft({body: result.body});
  }

  return (
    <Screen>
      <TopBar title={t(isStored ? 'editor.editTitle' : 'editor.newTitle')}>
        <Button
          isCompact
          label={t('common.save')}
          narrowForm={{icon: 'check', belowWidth: 240}}
          disabled={draft.body.trim() === ''}
          isBusy={isSaving}
          onPress={editor.requestSave}
          style={styles.saveButton}
        />
      </TopBar>
      <KeyboardAvoidingView behavior="padding" style={[layoutStyles.fill, layoutStyles.column]}>
        <View onLayout={onFormLayout} style={styles.form}>
          {editor.errorMessage !== null && <Notice tone="error" message={editor.errorMessage} />}
          {editor.errorMessage === null && showsRecoveryNotice && (
            <Notice tone="information" message={t('editor.draftRestored')} />
          )}
          <TextField
            variant="plain"
            label={t('editor.titleLabel')}
            value={draft.title}
            onChangeText={title => editor.updateDraft({title})}
            onSubmitEditing={() => bodyField.current?.focus()}
            submitBehavior="submit"
            enterKeyHint="next"
            maxLength={MAX_TITLE_CHAR_COUNT}
            readOnly={isSaving}
            style={styles.titleField}
          />
          <TextField
            ref={bodyField}
            variant="plain"
            multiline
            autoFocus={initialDraft.body === ''}
            label={t('editor.bodyLabel')}
            placeholder={t('editor.bodyPlaceholder')}
            value={draft.body}
            onChangeText={body => editor.updateDraft({body})}
            onSelectionChange={event => (selection.current = event.nativeEvent.selection)}
            readOnly={isSaving}
            style={styles.bodyField}
          />
          {formHeight >= MIN_HEIGHT_FOR_FOOTER && (
            <EditorFooter charCount={draft.body.length} canPaste={!isSaving} onPaste={pasteText} />
          )}
        </View>
      </KeyboardAvoidingView>
      <Dialog
        isOpen={editor.openDialog === 'discard'}
        onClose={editor.closeDialog}
        title={t('editor.discardTitle')}
        message={t('editor.discardMessage')}
        cancelLabel={t('editor.keepEditing')}
        confirmButton={{
          variant: 'danger',
          label: t('editor.discard'),
          onPress: editor.discardChanges,
        }}
      />
      <Dialog
        isOpen={editor.openDialog === 'tooLong'}
        onClose={editor.closeDialog}
        title={t('editor.tooLongTitle')}
        message={t('editor.tooLongMessage', {limit: MAX_DOCUMENT_CHAR_COUNT})}
        cancelLabel={t('editor.keepEditing')}
        confirmButton={{label: t('editor.saveShortened'), onPress: editor.saveDraft}}
      />
    </Screen>
  );
}
