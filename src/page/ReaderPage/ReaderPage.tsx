import {useState} from 'react';
import {useStore} from 'zustand';
import {DocumentLoader, type LoadedDocument} from '../../component/DocumentLoader';
import {Screen} from '../../component/Screen';
import {Spinner} from '../../component/Spinner';
import {TopBar} from '../../component/TopBar';
import {ReaderView} from './components/ReaderView';
import {ReaderContext} from './hooks/ReaderContext';
import {useNewReaderSession} from './hooks/useNewReaderSession';

function Reader(loadedDocument: LoadedDocument) {
  const {document} = loadedDocument;
  const [isFirstOpening] = useState(document.lastOpenedAt === null);
  const session = useNewReaderSession(loadedDocument);
  const isLoaded = useStore(session.reader, state => state.position !== null);

  return (
    <Screen hasBottomInset={false}>
      {isLoaded ? (
        <ReaderContext value={session}>
          <ReaderView document={document} isFirstOpening={isFirstOpening} />
        </ReaderContext>
      ) : (
        <>
          <TopBar title={document.title} />
          <Spinner />
        </>
      )}
    </Screen>
  );
}

export function ReaderPage({route}: {route: {params: {documentId: string}}}) {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {loadedDocument => <Reader {...loadedDocument} />}
    </DocumentLoader>
  );
}
