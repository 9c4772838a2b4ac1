import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet} from '../../../component/BottomSheet';
import {Spinner} from '../../../component/Spinner';
import {TAB_LIST_PROPS, TAB_ROLE} from '../../../component/tabRoles';
import {Text} from '../../../component/Text';
import {Touchable} from '../../../component/Touchable';
import {useStyles} from '../../../design-system/useTheme';
import type {JumpTarget} from '../domain/createReaderStore';
import {useReader} from '../hooks/ReaderContext';
import type {OutlineState} from '../hooks/useOutline';
import {createSheetStyles} from '../styles/sheetStyles';
import {BookmarkList} from './BookmarkList';
import {HeadingList} from './HeadingList';
import {LoadFailureView} from './LoadFailureView';
import {PageForm} from './PageForm';

const TAB_KEYS = ['reader.chapters', 'reader.bookmarks.title'] as const;

interface ContentsSheetProps {
  isOpen: boolean;
  onClose(): void;
  outlineState: OutlineState;
}

export function ContentsSheet({isOpen, onClose, outlineState}: ContentsSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles(createSheetStyles);
  const jumpTo = useReader(state => state.jumpTo);
  const [selectedKey, setSelectedKey] = useState<(typeof TAB_KEYS)[number]>('reader.chapters');
  const {status, outline, reload} = outlineState;

  function selectTarget(target: JumpTarget): void {
    onClose();
    void jumpTo(target);
  }

  function renderTabContent() {
    if (selectedKey === 'reader.bookmarks.title') {
      return <BookmarkList outline={outline} onSelect={selectTarget} />;
    }
    if (status === 'loading') {
      return <Spinner />;
    }
    if (status === 'failed') {
      return <LoadFailureView title={t('reader.contentsFailed')} onRetry={reload} />;
    }
    return (
      <>
        {outline.pages.length > 0 && <PageForm pages={outline.pages} onSelect={selectTarget} />}
        <HeadingList headings={outline.headings} onSelect={selectTarget} />
      </>
    );
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} size="tall" title={t('reader.contents')}>
      <View style={styles.section}>
        <View {...TAB_LIST_PROPS} style={styles.tabs}>
          {TAB_KEYS.map(key => (
            <Touchable
              key={key}
              role={TAB_ROLE}
              aria-label={t(key)}
              aria-selected={key === selectedKey}
              onPress={() => setSelectedKey(key)}
              style={[styles.tab, key === selectedKey && styles.selectedTab]}>
              <Text variant={key === selectedKey ? 'bodyStrong' : 'label'}>{t(key)}</Text>
            </Touchable>
          ))}
        </View>
      </View>
      {renderTabContent()}
    </BottomSheet>
  );
}
