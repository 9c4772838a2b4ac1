import {View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';
import {useTheme} from '../design-system/useTheme';

/** Each word is [x, width] in the 200-unit view box. */
const LINES = [
  [
    [46, 44],
    [96, 26],
    [128, 28],
  ],
  [
    [46, 26],
    [78, 52],
    [136, 18],
  ],
  [
    [46, 56],
    [108, 42],
  ],
  [
    [46, 22],
    [74, 38],
    [118, 38],
  ],
  [
    [46, 46],
    [98, 50],
  ],
  [
    [46, 34],
    [86, 24],
  ],
] as const;
const PREFIX_RATIO = 0.42;

/** A page of words with emphasized prefixes. */
export function PageIllustration({size}: {size: number}) {
  const {colors} = useTheme();
  const page = {x: 28, y: 14, width: 144, height: 168, rx: 14};
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Rect {...page} fill={colors.surfaceVariant} transform="rotate(5 100 100) translate(8 4)" />
        <G transform="rotate(-4 100 100)">
          <Rect {...page} fill={colors.surface} stroke={colors.divider} strokeWidth={1.5} />
          {LINES.flatMap((words, lineIndex) =>
            words.map(([x, width]) => {
              const word = {x, y: 39 + lineIndex * 22, height: 8, rx: 4};
              return (
                <G key={`${lineIndex}:${x}`}>
                  <Rect {...word} width={width} fill={colors.divider} />
                  <Rect {...word} width={width * PREFIX_RATIO} fill={colors.accent} />
                </G>
              );
            }),
          )}
        </G>
      </Svg>
    </View>
  );
}
