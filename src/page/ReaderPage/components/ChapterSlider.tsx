import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../component/IconButton';
import {Slider} from '../../../component/Slider';
import {useStyles} from '../../../design-system/useTheme';
import type {Outline, TextLocation} from '../../../domain/documentContent';
import {getProgress} from '../../../domain/position';
import {findNextChapter, findPreviousChapter, toJumpTarget} from '../domain/outlineNavigation';
import {findIndexByBlock} from '../domain/readerPosition';
import {useFormatProgress, usePosition, useReader, useReaderSession} from '../hooks/ReaderContext';
import {createToolbarStyles} from '../styles/toolbarStyles';

const MAX_STEP_COUNT = 1_000;
/** A screen reader adjusts the position by 5 %. */
const ADJUSTMENT_COUNT = 20;

interface ChapterSliderProps {
  outline: Outline;
  /** The word under the thumb while it is dragged, else null. */
  previewWordIndex: number | null;
  onPreview(wordIndex: number | null): void;
}

export function ChapterSlider({outline, previewWordIndex, onPreview}: ChapterSliderProps) {
  const {t} = useTranslation();
  const styles = useStyles(createToolbarStyles);
  const formatProgress = useFormatProgress();
  const {wordCount} = useReaderSession().content;
  const jumpTo = useReader(state => state.jumpTo);
  const position = usePosition();

  const lastWordIndex = Math.max(0, wordCount - 1);
  const stepCount = Math.max(1, Math.min(MAX_STEP_COUNT, lastWordIndex));
  const getWordIndex = (stepIndex: number) => Math.round((stepIndex / stepCount) * lastWordIndex);
  const stepIndex = Math.round(getProgress(position.wordIndex, wordCount) * stepCount);
  const percentage = formatProgress(position.wordIndex);
  const title = outline.headings[findIndexByBlock(outline.headings, position.block)]?.title;

  async function finishDrag(finalStepIndex: number): Promise<void> {
    if (finalStepIndex !== stepIndex) {
      await jumpTo({wordIndex: getWordIndex(finalStepIndex)});
    }
    onPreview(null);
  }

  function adjustPosition(direction: 1 | -1): void {
    const wordIndex = position.wordIndex + direction * Math.ceil(wordCount / ADJUSTMENT_COUNT);
    void jumpTo({wordIndex});
  }

  const getChapterButtonProps = (chapter: TextLocation | undefined) => ({
    color: 'textSecondary' as const,
    disabled: chapter === undefined,
    style: chapter === undefined && styles.disabledChapterButton,
    onPress: () => chapter && jumpTo(toJumpTarget(chapter)),
  });

  return (
    <View style={styles.sliderRow}>
      <IconButton
        icon="skip-previous-outline"
        label={t('reader.previousChapter')}
        {...getChapterButtonProps(findPreviousChapter(outline, position))}
      />
      <Slider
        label={t('reader.position')}
        valueText={title ? t('reader.chapterPosition', {title, percentage}) : percentage}
        stepIndex={stepIndex}
        stepCount={stepCount}
        onDragStart={() => onPreview(position.wordIndex)}
        onChange={index => previewWordIndex !== null && onPreview(getWordIndex(index))}
        onDragEnd={finishDrag}
        onAdjust={adjustPosition}
      />
      <IconButton
        icon="skip-next-outline"
        label={t('reader.nextChapter')}
        {...getChapterButtonProps(findNextChapter(outline, position))}
      />
    </View>
  );
}
