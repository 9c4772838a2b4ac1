import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../../component/hooks/useAnnouncement';
import {Icon} from '../../../component/Icon';
import {IconButton} from '../../../component/IconButton';
import {Text} from '../../../component/Text';
import type {Theme} from '../../../design-system/theme';
import {spacing} from '../../../design-system/tokens';
import {useStyles} from '../../../design-system/useTheme';
import {type ImportNotices, MAX_DOCUMENT_CHAR_COUNT} from '../../../domain/document';

/** Says what the import left out, until the user dismisses it. */
export function ImportNotice({notices}: {notices: ImportNotices}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [isDismissed, setIsDismissed] = useState(false);
  const {isTruncated, textlessPageCount, missingChapterCount} = notices;
  const message = [
    isTruncated && t('reader.truncated', {limit: MAX_DOCUMENT_CHAR_COUNT}),
    textlessPageCount > 0 && t('reader.textlessPages', {count: textlessPageCount}),
    missingChapterCount > 0 && t('reader.missingChapters', {count: missingChapterCount}),
  ]
    .filter(Boolean)
    .join('\n');
  useAnnouncement(message || null);

  if (message === '' || isDismissed) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Icon name="information-outline" size={22} color="accent" />
      <ScrollView style={styles.message} contentContainerStyle={styles.messageContent}>
        <Text variant="label">{message}</Text>
      </ScrollView>
      <IconButton
        icon="close"
        iconSize={20}
        color="textSecondary"
        label={t('reader.dismissNotice')}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    notice: {
      maxHeight: '35%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      backgroundColor: colors.surfaceVariant,
    },
    message: {flex: 1, alignSelf: 'stretch'},
    messageContent: {flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md},
  });
