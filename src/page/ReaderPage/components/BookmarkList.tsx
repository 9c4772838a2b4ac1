import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useStore} from 'zustand';
import {useLoad} from '../../../component/hooks/useLoad';
import {IconButton} from '../../../component/IconButton';
import {ListRow} from '../../../component/ListRow';
import {Spinner} from '../../../component/Spinner';
import {StatusView} from '../../../component/StatusView';
import {useStyles} from '../../../design-system/useTheme';
import type {Outline} from '../../../domain/documentContent';
import {useStores} from '../../../store/AppContext';
import type {JumpTarget} from '../domain/createReaderStore';
import {getPositionAtWord} from '../domain/readerPosition';
import {useFormatProgress, useReaderSession} from '../hooks/ReaderContext';
import {createSheetStyles} from '../styles/sheetStyles';
import {ExcerptRow} from './ExcerptRow';
import {LoadFailureView} from './LoadFailureView';

interface BookmarkListProps {
  outline: Outline;
  onSelect(target: JumpTarget): void;
}

function BookmarkRow({wordIndex, outline, onSelect}: BookmarkListProps & {wordIndex: number}) {
  const {t} = useTranslation();
  const styles = useStyles(createSheetStyles);
  const {showSaveError} = useStores();
  const {content, bookmarks} = useReaderSession();
  const percentage = useFormatProgress()(wordIndex);
  const [position] = useLoad(
    useCallback(
      async () => getPositionAtWord(await content.loadBlockAtWord(wordIndex), wordIndex),
      [content, wordIndex],
    ),
  );

  function removeBookmark(): void {
    const {remove} = bookmarks.getState();
    remove(bookmark => bookmark.wordIndex === wordIndex).catch(showSaveError);
  }

  if (position.status !== 'ready') {
    return <ListRow label={percentage} onPress={() => onSelect({wordIndex})} />;
  }
  return (
    <ExcerptRow position={position.value} outline={outline} onPress={() => onSelect({wordIndex})}>
      <IconButton
        icon="trash-can-outline"
        iconSize={22}
        color="textSecondary"
        label={t('reader.bookmarks.removeAt', {percentage})}
        onPress={removeBookmark}
        style={styles.rowAction}
      />
    </ExcerptRow>
  );
}

export function BookmarkList(props: BookmarkListProps) {
  const {t} = useTranslation();
  const {status, bookmarks, load} = useStore(useReaderSession().bookmarks);

  if (status === 'loading') {
    return <Spinner />;
  }
  if (status === 'failed') {
    return <LoadFailureView title={t('reader.bookmarks.loadFailed')} onRetry={load} />;
  }
  if (bookmarks.length === 0) {
    return (
      <StatusView
        icon="bookmark-outline"
        title={t('reader.bookmarks.emptyTitle')}
        message={t('reader.bookmarks.emptyMessage')}
      />
    );
  }
  return (
    <FlatList
      data={bookmarks}
      keyExtractor={bookmark => String(bookmark.wordIndex)}
      renderItem={({item}) => <BookmarkRow wordIndex={item.wordIndex} {...props} />}
    />
  );
}
