import {StyleSheet} from 'react-native';
import type {Theme} from '../../../design-system/theme';
import {MAX_CONTENT_WIDTH, radius, spacing} from '../../../design-system/tokens';

export const createToolbarStyles = ({colors}: Theme) =>
  StyleSheet.create({
    overlay: {position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none'},
    bar: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
    controls: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
    wideControls: {maxWidth: 1000, flexDirection: 'row', alignItems: 'center'},
    sliderRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
      flexGrow: 1,
    },
    // A disabled button must not swallow the release of a slider drag that ends over it.
    disabledChapterButton: {pointerEvents: 'none'},
    buttonRow: {flexDirection: 'row', paddingHorizontal: spacing.xs},
    wideButtonRow: {width: 380},
    button: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: spacing.xs,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
      borderRadius: radius.md,
    },
    floatingRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.md,
      pointerEvents: 'box-none',
    },
    pill: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.xl,
      backgroundColor: colors.surface,
    },
    pillButton: {flexShrink: 1, paddingLeft: spacing.md, paddingRight: 0},
    preview: {
      maxWidth: 320,
      flexShrink: 1,
      alignItems: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.md,
      backgroundColor: colors.text,
    },
  });
