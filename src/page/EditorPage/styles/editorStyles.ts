import {StyleSheet} from 'react-native';
import type {Theme} from '../../../design-system/theme';
import {spacing} from '../../../design-system/tokens';

export const createEditorStyles = ({colors, typography, textScale, documentFontFamily}: Theme) =>
  StyleSheet.create({
    saveButton: {marginRight: spacing.sm},
    form: {flex: 1, paddingTop: spacing.xs},
    titleField: {
      marginTop: spacing.xs,
      paddingVertical: spacing.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
      fontFamily: documentFontFamily,
      fontSize: typography.title.fontSize,
      fontWeight: '700',
    },
    bodyField: {
      flex: 1,
      paddingTop: spacing.lg,
      textAlignVertical: 'top',
      fontFamily: documentFontFamily,
      fontSize: 18 * textScale,
      lineHeight: 28 * textScale,
    },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    charCount: {flex: 1, textAlign: 'right'},
  });
