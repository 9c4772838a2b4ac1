import {StyleSheet} from 'react-native';
import type {Theme} from '../../design-system/theme';
import {fontFamily, radius, SCREEN_MARGIN, spacing} from '../../design-system/tokens';

export const SWITCH_THUMB_TRAVEL = 20;

export const createAppearanceStyles = ({colors}: Theme) =>
  StyleSheet.create({
    content: {paddingHorizontal: SCREEN_MARGIN},
    preview: {
      flexGrow: 0,
      flexShrink: 0,
      marginHorizontal: SCREEN_MARGIN,
      marginBottom: spacing.xs,
      borderRadius: radius.md,
      backgroundColor: colors.background,
    },
    previewContent: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    themeRow: {
      flexDirection: 'row',
      gap: spacing.sm,
      marginTop: spacing.sm,
      marginBottom: spacing.md,
    },
    themeOption: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: spacing.xs,
      borderWidth: 2,
      borderColor: colors.divider,
      borderRadius: radius.md,
    },
    selectedThemeOption: {borderColor: colors.accent},
    themeLabel: {flexDirection: 'row', alignItems: 'center', gap: 2},
    sliderLabels: {flexDirection: 'row', gap: spacing.sm, marginBottom: -spacing.xs},
    sliderRow: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md},
    switchRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: spacing.xs,
    },
    dyslexiaLabel: {fontFamily: fontFamily.dyslexia},
    switchTrack: {
      width: 50,
      padding: 3,
      borderWidth: 2,
      borderColor: colors.outline,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    switchTrackOn: {borderColor: colors.accent, backgroundColor: colors.accent},
    switchThumb: {
      width: 20,
      height: 20,
      borderRadius: radius.pill,
      backgroundColor: colors.outline,
    },
    switchThumbOn: {backgroundColor: colors.onAccent},
  });
