import {useWindowDimensions} from 'react-native';
import {useTheme} from '../../design-system/useTheme';

/** Below this scaled width, icons and covers beside a text leave their room to it. */
export const MIN_WIDTH_FOR_DECORATION = 240;

/** The window's width divided by the text scale: large text has as little room as a narrow screen. */
export function useScaledWindowWidth(): number {
  return useWindowDimensions().width / useTheme().textScale;
}
