import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppearanceSheet} from '../../../component/AppearanceSheet/AppearanceSheet';
import type {Document, DocumentBlock} from '../../../domain/document';
import type {SearchMatch} from '../domain/searchDocument';
import {useReaderSession} from '../hooks/ReaderContext';
import {useOutline} from '../hooks/useOutline';
import {BlockActionSheet} from './BlockActionSheet';
import type {BlockHandlers} from './BlockRow';
import {ContentsSheet} from './ContentsSheet';
import {ImportNotice} from './ImportNotice';
import {MatchStepper} from './MatchStepper';
import {ReaderToolbar, type ToolbarAction} from './ReaderToolbar';
import {ReaderTopBar} from './ReaderTopBar';
import {ReadingArea} from './ReadingArea';
import {ReturnButton} from './ReturnButton';
import {SearchSheet} from './SearchSheet';

type SheetName = 'contents' | 'appearance' | 'search' | 'blockActions';

interface ReaderViewProps {
  document: Document;
  isFirstOpening: boolean;
}

export function ReaderView({document, isFirstOpening}: ReaderViewProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {startSpeedReading} = useReaderSession();
  const outlineState = useOutline();
  const [isToolbarVisible, setIsToolbarVisible] = useState(true);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [selectedBlock, setSelectedBlock] = useState<DocumentBlock | null>(null);
  const [matches, setMatches] = useState<SearchMatch[]>([]);

  const closeSheet = useCallback(() => setOpenSheet(null), []);
  const getSheetControls = (name: SheetName) => ({isOpen: openSheet === name, onClose: closeSheet});

  const blockHandlers = useMemo(
    (): BlockHandlers => ({
      onToggleToolbar: () => setIsToolbarVisible(isVisible => !isVisible),
      onShowToolbar: () => setIsToolbarVisible(true),
      onOpenActions: block => {
        setSelectedBlock(block);
        setOpenSheet('blockActions');
      },
    }),
    [],
  );

  function openSearch(): void {
    // The way back from a match is in the toolbar.
    setIsToolbarVisible(true);
    setOpenSheet('search');
  }

  const toolbarActions: ToolbarAction[] = [
    {
      label: t('reader.contents'),
      icon: 'format-list-bulleted',
      onPress: () => setOpenSheet('contents'),
    },
    {label: t('appearance.title'), icon: 'format-size', onPress: () => setOpenSheet('appearance')},
    {
      label: t('reader.speedRead'),
      icon: 'play-circle',
      isPrimary: true,
      onPress: () => startSpeedReading(),
    },
    {
      label: t('reader.exportPdf'),
      icon: 'export-variant',
      onPress: () => navigation.navigate('Export', {documentId: document.id}),
    },
  ];

  return (
    <View style={styles.container}>
      <ReaderTopBar title={document.title} onSearch={openSearch} />
      {isFirstOpening && <ImportNotice notices={document.notices} />}
      <ReadingArea handlers={blockHandlers} />
      <ReaderToolbar
        isVisible={isToolbarVisible}
        outline={outlineState.outline}
        actions={toolbarActions}>
        <ReturnButton />
        <MatchStepper matches={matches} />
      </ReaderToolbar>
      <ContentsSheet outlineState={outlineState} {...getSheetControls('contents')} />
      <AppearanceSheet {...getSheetControls('appearance')} />
      <SearchSheet
        outline={outlineState.outline}
        onMatchesChange={setMatches}
        {...getSheetControls('search')}
      />
      {selectedBlock && (
        <BlockActionSheet block={selectedBlock} {...getSheetControls('blockActions')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1, overflow: 'hidden'}});
