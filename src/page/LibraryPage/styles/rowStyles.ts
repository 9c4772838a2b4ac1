import {StyleSheet} from 'react-native';
import type {Theme} from '../../../design-system/theme';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../../design-system/tokens';

export const createRowStyles = ({colors, textScale}: Theme) =>
  StyleSheet.create({
    row: {borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.divider},
    rowContent: {flexDirection: 'row', alignItems: 'center', backgroundColor: colors.background},
    card: {
      marginBottom: spacing.xs,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radius.lg,
    },
    cardContent: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingVertical: spacing.xs,
      backgroundColor: colors.surface,
    },
    openButton: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      paddingVertical: spacing.md,
    },
    pressed: {opacity: 0.6},
    details: {flex: 1, gap: spacing.xs},
    metadata: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
    badge: {
      paddingHorizontal: 6,
      paddingVertical: 1,
      borderRadius: 6,
      backgroundColor: colors.surfaceVariant,
    },
    progress: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    percentage: {minWidth: 38 * textScale, textAlign: 'right', fontVariant: ['tabular-nums']},
    // The margin keeps the actions' color from bleeding around the closed row's edge.
    swipeActions: {flexDirection: 'row', margin: 1},
    swipeAction: {
      minWidth: 80,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      backgroundColor: colors.surfaceVariant,
    },
    deleteAction: {backgroundColor: colors.danger},
  });
