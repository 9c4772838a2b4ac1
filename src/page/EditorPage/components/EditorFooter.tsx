import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../component/Button';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import {MAX_DOCUMENT_CHAR_COUNT} from '../../../domain/document';
import {createEditorStyles} from '../styles/editorStyles';

interface EditorFooterProps {
  charCount: number;
  canPaste: boolean;
  onPaste(): void;
}

export function EditorFooter({charCount, canPaste, onPaste}: EditorFooterProps) {
  const {t} = useTranslation();
  const styles = useStyles(createEditorStyles);
  return (
    <View style={styles.footer}>
      <Button
        isCompact
        variant="secondary"
        icon="content-paste"
        label={t('editor.paste')}
        narrowForm={{icon: 'content-paste', belowWidth: 240}}
        disabled={!canPaste}
        onPress={onPaste}
      />
      <Text
        variant="caption"
        color={charCount > MAX_DOCUMENT_CHAR_COUNT ? 'danger' : 'textSecondary'}
        style={styles.charCount}>
        {t('editor.charCount', {count: charCount})}
      </Text>
    </View>
  );
}
