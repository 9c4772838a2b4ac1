import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../component/IconButton';
import {ProgressBar} from '../../../component/ProgressBar';
import {TopBar} from '../../../component/TopBar';
import {getProgress} from '../../../domain/position';
import {getRemainingMs} from '../../../domain/readingTime';
import {useFormatters} from '../../../i18n/useFormatters';
import {useSettings} from '../../../store/AppContext';
import {useFormatProgress, usePosition, useReaderSession} from '../hooks/ReaderContext';
import {useBookmarkToggle} from '../hooks/useBlockActions';

export function ReaderTopBar({title, onSearch}: {title: string; onSearch(): void}) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const formatProgress = useFormatProgress();
  const {content} = useReaderSession();
  const {block, wordIndex} = usePosition();
  const wpm = useSettings(state => state.rsvpWpm);
  const {isBookmarked, label, toggleBookmark} = useBookmarkToggle(block, wordIndex);

  const progress = getProgress(wordIndex, content.wordCount);
  const percentage = formatProgress(wordIndex);
  const duration = formatDuration(getRemainingMs(content, block, wordIndex, wpm));
  const timeLeft = progress === 1 ? t('reader.finished') : t('time.left', {duration});
  const subtitle =
    block.pageNumber === null
      ? t('reader.status', {percentage, timeLeft})
      : t('reader.statusWithPage', {percentage, timeLeft, page: block.pageNumber});

  return (
    <>
      <TopBar title={title} subtitle={subtitle}>
        <IconButton icon="magnify" label={t('reader.search.title')} onPress={onSearch} />
        <IconButton
          icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
          color={isBookmarked ? 'accent' : 'text'}
          label={label}
          onPress={toggleBookmark}
        />
      </TopBar>
      <ProgressBar progress={progress} style={styles.progress} />
    </>
  );
}

const styles = StyleSheet.create({progress: {height: 2, borderRadius: 0}});
