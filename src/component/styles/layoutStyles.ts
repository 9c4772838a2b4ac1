import {StyleSheet} from 'react-native';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../design-system/tokens';

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  /** A centered column with the screen margins, for any width. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  centeredText: {textAlign: 'center'},
});
