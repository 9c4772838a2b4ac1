import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {Theme} from '../design-system/theme';
import {radius} from '../design-system/tokens';
import {useStyles} from '../design-system/useTheme';
import {getPercentage} from '../domain/position';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Without a label the bar is decorative, for use beside a percentage. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({progress, label, style}: ProgressBarProps) {
  const styles = useStyles(createStyles);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={getPercentage(progress)}
      style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${progress * 100}%`}]} />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    track: {
      height: 4,
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.divider,
    },
    fill: {height: '100%', backgroundColor: colors.accent},
  });
