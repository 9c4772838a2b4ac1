import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../../component/Icon';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {Text} from '../../../component/Text';
import type {Theme} from '../../../design-system/theme';
import {radius, spacing} from '../../../design-system/tokens';
import {useStyles} from '../../../design-system/useTheme';

interface DetailCardProps {
  icon: IconName;
  title: string;
  detail: string;
}

/** Describes a PDF: one that is finished, or one that the user can choose to create. */
export function DetailCard({icon, title, detail}: DetailCardProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <Icon name={icon} size={32} color="accent" />
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginBottom: spacing.md,
      padding: spacing.lg,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radius.lg,
      backgroundColor: colors.surface,
    },
  });
