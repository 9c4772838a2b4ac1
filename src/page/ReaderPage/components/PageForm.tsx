import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../component/Button';
import {ErrorText} from '../../../component/ErrorText';
import {TextField} from '../../../component/TextField';
import {useStyles} from '../../../design-system/useTheme';
import type {OutlinePage} from '../../../domain/documentContent';
import type {JumpTarget} from '../domain/createReaderStore';
import {findPage, toJumpTarget} from '../domain/outlineNavigation';
import {createSheetStyles} from '../styles/sheetStyles';

interface PageFormProps {
  pages: OutlinePage[];
  onSelect(target: JumpTarget): void;
}

export function PageForm({pages, onSelect}: PageFormProps) {
  const {t} = useTranslation();
  const styles = useStyles(createSheetStyles);
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const last = pages[pages.length - 1]?.pageNumber;

  function goToPage(): void {
    const page = findPage(pages, text);
    setIsInvalid(page === undefined);
    if (page !== undefined) {
      onSelect(toJumpTarget(page));
    }
  }

  return (
    <View style={styles.section}>
      <View style={styles.pageForm}>
        <TextField
          label={t('reader.pageNumber', {last})}
          value={text}
          onChangeText={setText}
          onSubmitEditing={goToPage}
          inputMode="numeric"
          style={styles.pageField}
        />
        <Button variant="secondary" isCompact label={t('reader.goToPage')} onPress={goToPage} />
      </View>
      {isInvalid && <ErrorText message={t('reader.invalidPage', {last})} />}
    </View>
  );
}
