import {StyleSheet, View} from 'react-native';
import type {Theme} from '../design-system/theme';
import {radius, spacing} from '../design-system/tokens';
import {useStyles} from '../design-system/useTheme';
import {useAnnouncement} from './hooks/useAnnouncement';
import {Icon} from './Icon';
import {layoutStyles} from './styles/layoutStyles';
import {Text} from './Text';

const TONE_ICONS = {
  information: {name: 'information-outline', color: 'accent'},
  waiting: {name: 'clock-outline', color: 'accent'},
  error: {name: 'alert-circle-outline', color: 'danger'},
} as const;

export type NoticeTone = keyof typeof TONE_ICONS;

/** A result or a warning, which a screen reader announces when it appears. */
export function Notice({message, tone}: {message: string; tone: NoticeTone}) {
  const styles = useStyles(createStyles);
  useAnnouncement(message);
  return (
    <View role="alert" accessible style={styles.notice}>
      <Icon {...TONE_ICONS[tone]} size={20} />
      <Text variant="label" style={layoutStyles.fill}>
        {message}
      </Text>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.md,
      backgroundColor: colors.surfaceVariant,
    },
  });
