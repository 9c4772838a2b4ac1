import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../../component/Button';
import {SearchField} from '../../../component/SearchField';
import {StatusView} from '../../../component/StatusView';
import {layoutStyles} from '../../../component/styles/layoutStyles';
import {spacing} from '../../../design-system/tokens';
import type {Document} from '../../../domain/document';
import {filterByTitle} from '../domain/libraryOrder';
import {useCurrentMinute} from '../hooks/useCurrentMinute';
import {useOpenRow} from '../hooks/useOpenRow';
import {type DocumentAction, DocumentRow} from './DocumentRow';

/** In screen heights. A row has gesture handlers, so few stay mounted. */
const RENDERED_SCREEN_COUNT = 5;

interface DocumentListProps {
  documents: Document[];
  onAction(action: DocumentAction, document: Document): void;
}

export function DocumentList({documents, onAction}: DocumentListProps) {
  const {t} = useTranslation();
  const nowMs = useCurrentMinute();
  const setOpenRow = useOpenRow();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByTitle(documents, query), [documents, query]);
  const featuredId = query.trim() === '' ? documents[0]?.id : undefined;

  return (
    <FlatList
      data={matches}
      windowSize={RENDERED_SCREEN_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setOpenRow(null)}
      style={layoutStyles.fill}
      contentContainerStyle={styles.listContent}
      ListHeaderComponent={
        <View style={[layoutStyles.column, styles.search]}>
          <SearchField label={t('library.search')} query={query} onQueryChange={setQuery} />
        </View>
      }
      ListEmptyComponent={
        <StatusView
          icon="magnify"
          title={t('library.noResultsTitle')}
          message={t('library.noResultsMessage', {query: query.trim()})}>
          <Button variant="secondary" label={t('library.showAll')} onPress={() => setQuery('')} />
        </StatusView>
      }
      renderItem={({item}) => (
        <View style={layoutStyles.column}>
          <DocumentRow
            document={item}
            isFeatured={item.id === featuredId}
            nowMs={nowMs}
            onAction={onAction}
            onSwipeStart={setOpenRow}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  search: {paddingBottom: spacing.lg},
  listContent: {flexGrow: 1, paddingBottom: spacing.sm},
});
