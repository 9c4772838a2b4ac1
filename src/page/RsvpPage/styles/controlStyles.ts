import {StyleSheet} from 'react-native';
import type {Theme} from '../../../design-system/theme';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../../design-system/tokens';

const PLAY_BUTTON_SIZE = 68;

export const createControlStyles = ({colors}: Theme) =>
  StyleSheet.create({
    aboveWord: {flexGrow: 3, flexShrink: 1, flexBasis: 120},
    belowWord: {flexGrow: 2, minHeight: spacing.lg},
    controls: {gap: spacing.xs, paddingBottom: spacing.lg},
    captions: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    trailingCaption: {flex: 1, textAlign: 'right'},
    // The two groups share a row where the screen is wide enough, as in landscape.
    buttonGroups: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: spacing.xl,
      rowGap: spacing.lg,
    },
    transport: {
      flexGrow: 1,
      flexBasis: 260,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    playButton: {width: PLAY_BUTTON_SIZE, height: PLAY_BUTTON_SIZE, backgroundColor: colors.accent},
    stepper: {
      minWidth: 240,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      padding: 2,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    stepperValue: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
    },
    digits: {fontVariant: ['tabular-nums']},
    playingOverlay: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      justifyContent: 'flex-end',
    },
    quietProgress: {height: 2, marginBottom: spacing.xs},
  });
