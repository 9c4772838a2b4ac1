import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {BionicText} from '../../../component/BionicText';
import {MAX_CONTENT_WIDTH, SCREEN_MARGIN} from '../../../design-system/tokens';
import {useStyles, useTheme} from '../../../design-system/useTheme';
import {useSettings} from '../../../store/AppContext';
import type {RsvpPlayer} from '../domain/rsvpPlayer';
import {estimateWidthEm} from '../domain/textWidth';
import {getWord} from '../domain/wordCursor';
import {createStageStyles} from '../styles/stageStyles';

const WORD_SIZE_FACTOR = 2.4;
const MAX_FONT_SIZE_TO_SCREEN_HEIGHT = 0.1;
const STAGE_HEIGHT_EM = 2.7;
const MAX_STAGE_TO_SCREEN_HEIGHT = 0.24;

interface CurrentWordProps {
  player: RsvpPlayer;
  maxFontSize: number;
  maxWidth: number;
}

/** The only component that renders for every word. */
function CurrentWord({player, maxFontSize, maxWidth}: CurrentWordProps) {
  const styles = useStyles(createStageStyles);
  const {documentFontFamily} = useTheme();
  const letterSpacingEm = useSettings(state => state.letterSpacing);
  const cursor = useStore(player, state => state.cursor);
  const {start, end} = getWord(cursor);
  const text = cursor.block.text.slice(start, end);
  const widthEm = estimateWidthEm(text, documentFontFamily, letterSpacingEm);
  const fontSize = Math.min(maxFontSize, maxWidth / widthEm);
  return (
    <BionicText
      testID="rsvp-word"
      text={text}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.word, {fontSize, letterSpacing: fontSize * letterSpacingEm}]}
    />
  );
}

/** Hidden from screen readers, which get the paused sentence instead of flashing words. */
export function WordStage({player}: {player: RsvpPlayer}) {
  const styles = useStyles(createStageStyles);
  const {textScale} = useTheme();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const readingFontSize = useSettings(state => state.fontSize) * textScale;
  const maxFontSize = Math.min(
    readingFontSize * WORD_SIZE_FACTOR,
    height * MAX_FONT_SIZE_TO_SCREEN_HEIGHT,
  );
  const maxWidth =
    Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  const stageHeight = Math.min(maxFontSize * STAGE_HEIGHT_EM, height * MAX_STAGE_TO_SCREEN_HEIGHT);
  return (
    <View aria-hidden style={[styles.stage, {width: maxWidth, height: stageHeight}]}>
      <View style={styles.focalMarker} />
      <CurrentWord player={player} maxFontSize={maxFontSize} maxWidth={maxWidth} />
      <View style={styles.focalMarker} />
    </View>
  );
}
