import {StyleSheet, View} from 'react-native';
import type {Theme} from '../../../design-system/theme';
import {useStyles} from '../../../design-system/useTheme';
import type {ReadingLayout} from '../hooks/useReadingLayout';

const BAND_LINE_COUNT = 3;
const MASK_OPACITY = 0.78;
/** The width of the soft edge, which lies outside the band. */
const FADE_SIZE = 8;

/** Dims the text above and below a fixed band. */
export function LineFocusMask({layout}: {layout: ReadingLayout}) {
  const styles = useStyles(createStyles);
  const bandHeight = layout.rows.paragraph.lineHeight * BAND_LINE_COUNT;
  return (
    <View style={styles.container}>
      <View style={[styles.mask, {height: layout.readingLineTop - FADE_SIZE}]} />
      <View testID="line-focus-band" style={[styles.band, {height: bandHeight}]} />
      <View style={[styles.mask, styles.lowerMask]} />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    container: {position: 'absolute', inset: 0, pointerEvents: 'none'},
    mask: {
      opacity: MASK_OPACITY,
      backgroundColor: colors.background,
      boxShadow: `0 0 ${FADE_SIZE}px ${FADE_SIZE / 2}px ${colors.background}`,
    },
    lowerMask: {flex: 1},
    band: {marginVertical: FADE_SIZE},
  });
