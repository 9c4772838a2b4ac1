import {memo, useId} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {
  COVER_SHADE_COLOR,
  COVER_TEXT_COLOR,
  fontFamily,
  radius,
} from '../../../design-system/tokens';
import type {Document} from '../../../domain/document';
import {getCoverGradient, getCoverInitial} from '../domain/cover';

const ASPECT_RATIO = 1.36;

function CoverImage({document, width}: {document: Document; width: number}) {
  const gradientId = useId();
  const [topColor, bottomColor] = getCoverGradient(document.id);
  const height = Math.round(width * ASPECT_RATIO);
  return (
    <View aria-hidden style={[styles.cover, {width, height, backgroundColor: topColor}]}>
      <Svg width={width} height={height} viewBox="0 0 50 68" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="1" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={50} height={68} fill={`url(#${gradientId})`} />
        <Rect width={3.5} height={68} fill={COVER_SHADE_COLOR} opacity={0.22} />
        <Rect x={3.5} width={0.7} height={68} fill={COVER_TEXT_COLOR} opacity={0.18} />
        <Rect
          x={9}
          y={6}
          width={36}
          height={56}
          rx={2}
          fill="none"
          stroke={COVER_TEXT_COLOR}
          strokeWidth={0.6}
          opacity={0.3}
        />
      </Svg>
      <Text
        allowFontScaling={false}
        style={[styles.initial, {fontSize: width * 0.42, marginLeft: width * 0.08}]}>
        {getCoverInitial(document.title)}
      </Text>
    </View>
  );
}

export const Cover = memo(CoverImage);

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 3,
    borderTopRightRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
  },
  initial: {fontFamily: fontFamily.serif, fontWeight: '700', color: COVER_TEXT_COLOR},
});
