import type {StaticScreenProps} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {DocumentLoader, type LoadedDocument} from '../../component/DocumentLoader';
import {useLoad} from '../../component/hooks/useLoad';
import {Screen} from '../../component/Screen';
import {Spinner} from '../../component/Spinner';
import {StatusView} from '../../component/StatusView';
import {TopBar} from '../../component/TopBar';
import {useStores} from '../../store/AppContext';
import {RsvpScreen} from './components/RsvpScreen';
import {loadCursor} from './domain/wordCursor';

function FirstWordLoader({wordIndex, ...loadedDocument}: LoadedDocument & {wordIndex?: number}) {
  const {t} = useTranslation();
  const {library} = useStores();
  const {document, content, onLoadError} = loadedDocument;
  const [cursor] = useLoad(
    useCallback(
      () =>
        loadCursor(content, wordIndex ?? library.getState().positions[document.id]?.wordIndex ?? 0),
      [content, document.id, library, wordIndex],
    ),
  );

  useEffect(() => {
    if (cursor.status === 'failed') {
      onLoadError(cursor.error);
    }
  }, [cursor, onLoadError]);

  if (cursor.status === 'ready' && content.wordCount > 0) {
    return <RsvpScreen {...loadedDocument} initialCursor={cursor.value} />;
  }
  return (
    <Screen>
      <TopBar leadingAction="close" title={document.title} />
      {content.wordCount === 0 ? <StatusView icon="text" title={t('rsvp.noWords')} /> : <Spinner />}
    </Screen>
  );
}

export function RsvpPage({route}: StaticScreenProps<{documentId: string; wordIndex?: number}>) {
  const {documentId, wordIndex} = route.params;
  return (
    <DocumentLoader documentId={documentId}>
      {loadedDocument => <FirstWordLoader {...loadedDocument} wordIndex={wordIndex} />}
    </DocumentLoader>
  );
}
