import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Theme} from '../design-system/theme';
import {radius, spacing} from '../design-system/tokens';
import {useStyles} from '../design-system/useTheme';
import {useAnnouncement} from './hooks/useAnnouncement';
import {Icon, type IconName} from './Icon';
import {layoutStyles} from './styles/layoutStyles';
import {Text} from './Text';

interface StatusViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** Colors the icon and announces the title to a screen reader. */
  isError?: boolean;
  /** The next steps, stacked at full width. */
  children?: ReactNode;
}

/** The shared layout of empty, error and finished states. */
export function StatusView({
  title,
  message,
  icon,
  illustration,
  isError = false,
  children,
}: StatusViewProps) {
  const styles = useStyles(createStyles);
  useAnnouncement(isError ? title : null);
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={40} color={isError ? 'danger' : 'accent'} />
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="title" style={layoutStyles.centeredText}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" style={layoutStyles.centeredText}>
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
      padding: spacing.xxl,
    },
    iconCircle: {
      padding: spacing.xl,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    texts: {width: '100%', maxWidth: 400, gap: spacing.sm},
    actions: {width: '100%', maxWidth: 360, gap: spacing.md},
  });
