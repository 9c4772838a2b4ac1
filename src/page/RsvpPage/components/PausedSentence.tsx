import {Fragment, useState} from 'react';
import {type LayoutRectangle, Text, View} from 'react-native';
import {useStore} from 'zustand';
import {useReadingTextStyle} from '../../../component/hooks/useReadingTextStyle';
import {useStyles, useTheme} from '../../../design-system/useTheme';
import type {RsvpPlayer} from '../domain/rsvpPlayer';
import {findSentence, findVisiblePart} from '../domain/sentences';
import {estimateWidthEm} from '../domain/textWidth';
import {createStageStyles} from '../styles/stageStyles';

const ELLIPSIS = '…';
const MIN_LINE_COUNT = 2;
const MIN_FONT_SIZE = 14;
/** The share of a line that text fills, since lines break between words. */
const LINE_FILL_RATIO = 0.85;

function SentenceText({player, area}: {player: RsvpPlayer; area: LayoutRectangle}) {
  const styles = useStyles(createStageStyles);
  const {colors} = useTheme();
  const readingStyle = useReadingTextStyle();
  const {cursor, moveToWord} = useStore(player);
  const {block, words, wordOffset} = cursor;

  // Large text shrinks until two lines fit above the word.
  const scale = Math.min(
    1,
    Math.max(
      area.height / (MIN_LINE_COUNT * readingStyle.lineHeight),
      MIN_FONT_SIZE / readingStyle.fontSize,
    ),
  );
  const fontSize = readingStyle.fontSize * scale;
  const lineHeight = Math.floor(readingStyle.lineHeight * scale);
  const letterSpacing = readingStyle.letterSpacing * scale;

  const sentence = findSentence(cursor);
  const sentenceText = block.text.slice(words[sentence.start]!.start, words[sentence.end - 1]!.end);
  const widthEm = estimateWidthEm(sentenceText, readingStyle.fontFamily, letterSpacing / fontSize);
  const charWidth = (widthEm * fontSize) / sentenceText.length;
  const lineCount = Math.max(1, Math.floor(area.height / lineHeight));
  const maxCharCount = (lineCount * area.width * LINE_FILL_RATIO) / charWidth;
  const {start, end} = findVisiblePart(cursor, sentence, maxCharCount);

  return (
    <Text
      testID="rsvp-sentence"
      allowFontScaling={false}
      style={[readingStyle, {fontSize, lineHeight, letterSpacing, color: colors.textSecondary}]}>
      {start > sentence.start && ELLIPSIS}
      {words.slice(start, end).map((word, index) => (
        <Fragment key={start + index}>
          {index > 0 && block.text.slice(words[start + index - 1]!.end, word.start)}
          <Text
            role="none"
            onPress={() => moveToWord(block.firstWordIndex + start + index)}
            style={start + index === wordOffset && styles.currentWord}>
            {block.text.slice(word.start, word.end)}
          </Text>
        </Fragment>
      ))}
      {end < sentence.end && ELLIPSIS}
    </Text>
  );
}

/** Shows as much of the current sentence as fits. A tap on a word moves to it. */
export function PausedSentence({player}: {player: RsvpPlayer}) {
  const styles = useStyles(createStageStyles);
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  return (
    <View
      testID="rsvp-sentence-area"
      style={styles.sentenceArea}
      onLayout={event => setArea(event.nativeEvent.layout)}>
      {area && <SentenceText player={player} area={area} />}
    </View>
  );
}
