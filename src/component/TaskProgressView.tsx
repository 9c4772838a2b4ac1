import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {spacing} from '../design-system/tokens';
import {getPercentage} from '../domain/position';
import {useFormatters} from '../i18n/useFormatters';
import {Button} from './Button';
import {ProgressBar} from './ProgressBar';
import {StatusView} from './StatusView';
import {layoutStyles} from './styles/layoutStyles';
import {Text} from './Text';

interface TaskProgressViewProps {
  title: string;
  fileName: string;
  /** From 0 to 1. */
  progress: number;
  note: string;
  onCancel(): void;
}

/** The progress state of an import or an export. */
export function TaskProgressView({
  title,
  fileName,
  progress,
  note,
  onCancel,
}: TaskProgressViewProps) {
  const {t} = useTranslation();
  const {formatPercentage} = useFormatters();
  return (
    <StatusView illustrationSize={150} title={title} message={fileName}>
      <View style={styles.progressRow}>
        <ActivityIndicator aria-hidden size={18} />
        <ProgressBar progress={progress} label={title} style={layoutStyles.fill} />
        <Text aria-hidden variant="caption" color="textSecondary" style={styles.percentage}>
          {formatPercentage(getPercentage(progress))}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" style={layoutStyles.centeredText}>
        {note}
      </Text>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
        style={styles.cancel}
      />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  progressRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  percentage: {minWidth: 36, textAlign: 'right', fontVariant: ['tabular-nums']},
  cancel: {marginTop: spacing.lg},
});
