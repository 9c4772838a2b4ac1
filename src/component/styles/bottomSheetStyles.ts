import {StyleSheet} from 'react-native';
import type {Theme} from '../../design-system/theme';
import {MAX_CONTENT_WIDTH, radius, SCREEN_MARGIN, spacing} from '../../design-system/tokens';

export const createBottomSheetStyles = ({colors}: Theme) =>
  StyleSheet.create({
    frame: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none'},
    sheet: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      flexShrink: 1,
      overflow: 'hidden',
      borderTopLeftRadius: radius.xl,
      borderTopRightRadius: radius.xl,
      backgroundColor: colors.surface,
    },
    tallSheet: {flex: 1, maxHeight: 900},
    handle: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      marginTop: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.divider,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SCREEN_MARGIN,
      paddingRight: spacing.sm,
      paddingBottom: spacing.xs,
    },
    title: {flex: 1, paddingVertical: 6},
    content: {paddingBottom: spacing.md},
  });
