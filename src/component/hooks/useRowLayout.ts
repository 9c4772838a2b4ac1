import {MIN_WIDTH_FOR_DECORATION, useScaledWindowWidth} from './useScaledWindowWidth';

const MIN_WIDTH_FOR_TRAILING_VALUE = 360;

/** As the text grows or the screen narrows, a grouped row leaves more of its width to the label. */
export function useRowLayout() {
  const width = useScaledWindowWidth();
  return {
    hasTrailingValue: width >= MIN_WIDTH_FOR_TRAILING_VALUE,
    hasIcon: width >= MIN_WIDTH_FOR_DECORATION,
  };
}
