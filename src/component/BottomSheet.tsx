import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {motionMs, spacing} from '../design-system/tokens';
import {useStyles, useTheme} from '../design-system/useTheme';
import {useIsShortWindow} from './hooks/useIsShortWindow';
import {IconButton} from './IconButton';
import {Overlay, type OverlayControls} from './Overlay';
import {createBottomSheetStyles} from './styles/bottomSheetStyles';
import {Text} from './Text';

const SWIPE_START_DISTANCE = 6;
const SWIPE_CLOSE_DISTANCE = 96;
const SWIPE_CLOSE_VELOCITY = 800;

interface BottomSheetProps extends OverlayControls {
  title: string;
  headerAction?: ReactNode;
  /** Stays in view below the title while the children scroll. */
  pinnedContent?: ReactNode;
  /** `fit` scrolls its children when they overflow. `tall` leaves scrolling to a list inside. */
  size?: 'fit' | 'tall';
  children: ReactNode;
}

export function BottomSheet({
  title,
  headerAction,
  pinnedContent,
  size = 'fit',
  children,
  ...controls
}: BottomSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles(createBottomSheetStyles);
  const insets = useSafeAreaInsets();
  const {onClose} = controls;
  const visibility = useSharedValue(0);
  const sheetHeight = useSharedValue(useWindowDimensions().height);

  const swipe = usePanGesture({
    activeOffsetY: SWIPE_START_DISTANCE,
    onUpdate: ({translationY}) => {
      'worklet';
      visibility.set(1 - Math.max(0, translationY) / sheetHeight.get());
    },
    onDeactivate: ({translationY, velocityY}) => {
      'worklet';
      if (translationY > SWIPE_CLOSE_DISTANCE || velocityY > SWIPE_CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        visibility.set(withTiming(1, {duration: motionMs.normal}));
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - visibility.get()) * sheetHeight.get()}],
  }));
  const {documentTitle, barSubtitle} = useTheme().typography;
  // The sheet stops below the top bar, so that it does not cut through the title.
  const topBarHeight = documentTitle.lineHeight + barSubtitle.lineHeight + spacing.lg;
  const topGap = useIsShortWindow() ? spacing.sm : topBarHeight;
  const frameInsets = {
    paddingTop: insets.top + topGap,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Overlay label={title} visibility={visibility} {...controls}>
      <View style={[styles.frame, frameInsets]}>
        <Animated.View
          onLayout={event => sheetHeight.set(event.nativeEvent.layout.height)}
          style={[
            styles.sheet,
            size === 'tall' && styles.tallSheet,
            {paddingBottom: insets.bottom},
            slideStyle,
          ]}>
          <GestureDetector gesture={swipe}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                {headerAction}
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {pinnedContent}
          {size === 'tall' ? (
            children
          ) : (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </View>
    </Overlay>
  );
}
