import NativeSlider from '@react-native-community/slider';
import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../design-system/tokens';
import {useTheme} from '../design-system/useTheme';

interface SliderProps {
  label: string;
  /** What a screen reader says for the current value. */
  valueText: string;
  /** An integer from 0 to `stepCount`. */
  stepIndex: number;
  stepCount: number;
  onChange(stepIndex: number): void;
  onDragStart?(): void;
  onDragEnd?(stepIndex: number): void;
  /** The screen reader's increment (1) or decrement (-1). */
  onAdjust(direction: 1 | -1): void;
}

export const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export function getAdjustDirection(event: AccessibilityActionEvent): 1 | -1 {
  return event.nativeEvent.actionName === 'increment' ? 1 : -1;
}

export function Slider({
  label,
  valueText,
  stepIndex,
  stepCount,
  onChange,
  onDragStart,
  onDragEnd,
  onAdjust,
}: SliderProps) {
  const {colors} = useTheme();
  return (
    // The wrapper is the accessible element, because the native slider can speak only percentages.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={event => onAdjust(getAdjustDirection(event))}
      style={styles.container}>
      <View aria-hidden>
        <NativeSlider
          value={stepIndex}
          maximumValue={stepCount}
          step={1}
          tapToSeek
          onValueChange={onChange}
          onSlidingStart={onDragStart}
          onSlidingComplete={onDragEnd}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, minHeight: MIN_TOUCH_SIZE},
  slider: {height: MIN_TOUCH_SIZE},
});
