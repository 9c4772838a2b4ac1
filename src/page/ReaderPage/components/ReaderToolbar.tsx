import {type ReactNode, useEffect, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../../../component/Icon';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {Text} from '../../../component/Text';
import {Touchable} from '../../../component/Touchable';
import {MAX_CONTENT_WIDTH, motionMs} from '../../../design-system/tokens';
import {useStyles} from '../../../design-system/useTheme';
import type {Outline} from '../../../domain/documentContent';
import {createToolbarStyles} from '../styles/toolbarStyles';
import {ChapterSlider} from './ChapterSlider';
import {SliderPreview} from './SliderPreview';

export interface ToolbarAction {
  label: string;
  icon: IconName;
  isPrimary?: boolean;
  onPress(): void;
}

interface ReaderToolbarProps {
  isVisible: boolean;
  outline: Outline;
  actions: ToolbarAction[];
  /** Controls that float above the bar and hide with it. */
  children: ReactNode;
}

/** Lies over the text, so that hiding it moves nothing. */
export function ReaderToolbar({isVisible, outline, actions, children}: ReaderToolbarProps) {
  const styles = useStyles(createToolbarStyles);
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const [previewWordIndex, setPreviewWordIndex] = useState<number | null>(null);
  const height = useSharedValue(0);
  const visibility = useSharedValue(1);

  useEffect(() => {
    visibility.set(withTiming(isVisible ? 1 : 0, {duration: motionMs.normal}));
  }, [isVisible, visibility]);
  const slideStyle = useAnimatedStyle(() => ({
    // Once hidden, the controls also leave the keyboard's focus order.
    display: visibility.get() === 0 ? 'none' : 'flex',
    transform: [{translateY: (1 - visibility.get()) * height.get()}],
  }));

  return (
    <Animated.View
      aria-hidden={!isVisible}
      onLayout={event => height.set(event.nativeEvent.layout.height || height.get())}
      style={[styles.overlay, slideStyle]}>
      <View style={styles.floatingRow}>
        {previewWordIndex === null ? (
          children
        ) : (
          <SliderPreview outline={outline} wordIndex={previewWordIndex} />
        )}
      </View>
      <View role="toolbar" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        <View style={[styles.controls, isWide && styles.wideControls]}>
          <ChapterSlider
            outline={outline}
            previewWordIndex={previewWordIndex}
            onPreview={setPreviewWordIndex}
          />
          <View style={[styles.buttonRow, isWide && styles.wideButtonRow]}>
            {actions.map(({label, icon, isPrimary, onPress}) => {
              const color = isPrimary ? 'accent' : 'text';
              return (
                <Touchable key={icon} aria-label={label} onPress={onPress} style={styles.button}>
                  <Icon name={icon} color={color} />
                  <Text variant="barLabel" color={color} style={layoutStyles.centeredText}>
                    {label}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </View>
      </View>
    </Animated.View>
  );
}
