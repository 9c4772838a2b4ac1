import {memo, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {BottomSheet} from '../../../component/BottomSheet';
import {useAnnouncement} from '../../../component/hooks/useAnnouncement';
import {SearchField} from '../../../component/SearchField';
import {Spinner} from '../../../component/Spinner';
import {StatusView} from '../../../component/StatusView';
import {Text} from '../../../component/Text';
import {useStyles} from '../../../design-system/useTheme';
import type {Outline} from '../../../domain/documentContent';
import {getPositionAtRange, type ReaderPosition} from '../domain/readerPosition';
import {MAX_MATCH_COUNT, type SearchMatch, type SearchResult} from '../domain/searchDocument';
import {useReader} from '../hooks/ReaderContext';
import {useSearch} from '../hooks/useSearch';
import {createSheetStyles} from '../styles/sheetStyles';
import {ExcerptRow} from './ExcerptRow';
import {LoadFailureView} from './LoadFailureView';

/** In screen heights. */
const RENDERED_SCREEN_COUNT = 5;

interface MatchProps {
  outline: Outline;
  onSelect(position: ReaderPosition): void;
}

function MatchRow({match, outline, onSelect}: MatchProps & {match: SearchMatch}) {
  const position = useMemo(() => getPositionAtRange(match.block, match.range), [match]);
  return (
    <ExcerptRow isMatch position={position} outline={outline} onPress={() => onSelect(position)} />
  );
}

const MatchList = memo(function MemoizedMatchList({
  result: {query, matches, isTruncated},
  ...props
}: MatchProps & {result: SearchResult & {query: string}}) {
  const {t} = useTranslation();
  const styles = useStyles(createSheetStyles);
  const summary = isTruncated
    ? t('reader.search.firstMatches', {limit: MAX_MATCH_COUNT})
    : t('reader.search.matchCount', {count: matches.length});
  useAnnouncement(summary);

  if (matches.length === 0) {
    return (
      <StatusView
        icon="magnify"
        title={t('reader.search.noMatchesTitle')}
        message={t('reader.search.noMatchesMessage', {query})}
      />
    );
  }
  return (
    <FlatList
      key={query}
      data={matches}
      windowSize={RENDERED_SCREEN_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <Text variant="caption" color="textSecondary" style={styles.section}>
          {summary}
        </Text>
      }
      renderItem={({item}) => <MatchRow match={item} {...props} />}
    />
  );
});

interface SearchSheetProps {
  isOpen: boolean;
  onClose(): void;
  outline: Outline;
  /** Receives all matches of the search from which the user picked one. */
  onMatchesChange(matches: SearchMatch[]): void;
}

export function SearchSheet({isOpen, onClose, outline, onMatchesChange}: SearchSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles(createSheetStyles);
  const jumpToMatch = useReader(state => state.jumpToMatch);
  const [query, setQuery] = useState('');
  const [search, retrySearch] = useSearch(query);

  const selectMatch = useCallback(
    (position: ReaderPosition) => {
      onMatchesChange(search.status === 'ready' ? search.matches : []);
      onClose();
      void jumpToMatch(position);
    },
    [jumpToMatch, onClose, onMatchesChange, search],
  );

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} size="tall" title={t('reader.search.title')}>
      <View style={styles.section}>
        <SearchField
          label={t('reader.search.label')}
          query={query}
          onQueryChange={setQuery}
          autoFocus={query === ''}
        />
      </View>
      {search.status === 'idle' && (
        <StatusView
          icon="text-search"
          title={t('reader.search.hintTitle')}
          message={t('reader.search.hintMessage')}
        />
      )}
      {search.status === 'searching' && <Spinner />}
      {search.status === 'failed' && (
        <LoadFailureView title={t('reader.search.failed')} onRetry={retrySearch} />
      )}
      {search.status === 'ready' && (
        <MatchList result={search} outline={outline} onSelect={selectMatch} />
      )}
    </BottomSheet>
  );
}
