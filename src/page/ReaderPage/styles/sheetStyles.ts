import {StyleSheet} from 'react-native';
import type {Theme} from '../../../design-system/theme';
import {radius, SCREEN_MARGIN, spacing} from '../../../design-system/tokens';

export const createSheetStyles = ({colors, documentFontFamily}: Theme) =>
  StyleSheet.create({
    section: {gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm},
    tabs: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radius.md,
      backgroundColor: colors.surfaceVariant,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      borderWidth: 1.5,
      borderColor: 'transparent',
      borderRadius: radius.md,
    },
    selectedTab: {borderColor: colors.accent, backgroundColor: colors.surface},
    pageForm: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
    pageField: {flexGrow: 1, flexBasis: 170, minWidth: 0},
    headingRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingRight: SCREEN_MARGIN,
      paddingVertical: spacing.md,
      borderLeftWidth: spacing.xs,
      borderLeftColor: 'transparent',
    },
    currentHeadingRow: {borderLeftColor: colors.accent, backgroundColor: colors.surfaceVariant},
    excerptRow: {
      flexDirection: 'row',
      alignItems: 'center',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.divider,
    },
    excerptButton: {
      flex: 1,
      gap: spacing.xs,
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: spacing.md,
    },
    excerptHeader: {flexDirection: 'row', gap: spacing.md},
    excerpt: {fontFamily: documentFontFamily},
    match: {color: colors.text, fontWeight: '700', backgroundColor: colors.highlight},
    rowAction: {marginRight: spacing.sm},
  });
