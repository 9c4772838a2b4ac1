import {StyleSheet} from 'react-native';
import type {Theme} from '../../../design-system/theme';
import {spacing} from '../../../design-system/tokens';

export const createStageStyles = ({colors, documentFontFamily}: Theme) =>
  StyleSheet.create({
    stage: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'space-between',
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.divider,
    },
    focalMarker: {width: 2, height: '10%', backgroundColor: colors.accent},
    word: {width: '100%', textAlign: 'center', fontFamily: documentFontFamily},
    sentenceArea: {
      flex: 1,
      justifyContent: 'center',
      overflow: 'hidden',
      marginVertical: spacing.xs,
    },
    currentWord: {color: colors.onAccent, backgroundColor: colors.accent, borderRadius: 4},
  });
