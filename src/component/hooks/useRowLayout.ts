import {useWindowDimensions} from 'react-native';
import {useTheme} from '../../design-system/useTheme';

/** Both are in points at the default text size. */
const MIN_WIDTH_FOR_TRAILING_VALUE = 360;
const MIN_WIDTH_FOR_ICON = 240;

/** As the text grows or the screen narrows, a grouped row leaves more of its width to the label. */
export function useRowLayout() {
  const {textScale} = useTheme();
  const width = useWindowDimensions().width / textScale;
  return {
    hasTrailingValue: width >= MIN_WIDTH_FOR_TRAILING_VALUE,
    hasIcon: width >= MIN_WIDTH_FOR_ICON,
  };
}
