import {View} from 'react-native';
import {ProgressBar} from '../../../component/ProgressBar';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import type {DocumentSummary} from '../hooks/useDocumentSummary';
import {createRowStyles} from '../styles/rowStyles';

export function DocumentDetails({
  summary,
  isFeatured,
}: {
  summary: DocumentSummary;
  isFeatured: boolean;
}) {
  const styles = useStyles(createRowStyles);
  return (
    <View style={styles.details}>
      {isFeatured && (
        <Text variant="captionStrong" color="accent">
          {summary.headline}
        </Text>
      )}
      <Text variant={isFeatured ? 'featuredDocumentTitle' : 'documentTitle'} numberOfLines={2}>
        {summary.title}
      </Text>
      <View style={styles.metadata}>
        <View style={styles.badge}>
          <Text variant="captionStrong" color="textSecondary">
            {summary.format}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {summary.date}
        </Text>
      </View>
      <View style={styles.progress}>
        <ProgressBar progress={summary.progress} style={layoutStyles.fill} />
        <Text variant="caption" color="textSecondary" style={styles.percentage}>
          {summary.percentage}
        </Text>
      </View>
    </View>
  );
}
