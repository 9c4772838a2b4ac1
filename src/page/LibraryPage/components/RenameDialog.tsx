import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../component/Dialog';
import {getSaveErrorKey} from '../../../store/saveError';
import {ErrorText} from '../../../component/ErrorText';
import {TextField} from '../../../component/TextField';
import {type Document, MAX_TITLE_CHAR_COUNT} from '../../../domain/document';
import {normalizeTitle} from '../../../domain/title';
import {useLibrary} from '../../../store/AppContext';

interface RenameDialogProps {
  document: Document;
  isOpen: boolean;
  onClose(): void;
}

export function RenameDialog({document, isOpen, onClose}: RenameDialogProps) {
  const {t} = useTranslation();
  const renameDocument = useLibrary(state => state.renameDocument);
  const [text, setText] = useState(document.title);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const title = normalizeTitle(text);

  function saveTitle(): void {
    if (title !== '') {
      renameDocument(document.id, title).then(onClose, (error: unknown) =>
        setErrorMessage(t(getSaveErrorKey(error))),
      );
    }
  }

  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      title={t('library.rename')}
      confirmButton={{label: t('common.save'), disabled: title === '', onPress: saveTitle}}>
      <TextField
        label={t('library.titleLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveTitle}
        maxLength={MAX_TITLE_CHAR_COUNT}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      {errorMessage !== null && <ErrorText message={errorMessage} />}
    </Dialog>
  );
}
