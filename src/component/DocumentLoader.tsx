import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useCallback, useEffect, useState} from 'react';
import type {Document} from '../domain/document';
import type {DocumentContent} from '../domain/documentContent';
import {useLibrary, useStores} from '../store/AppContext';
import {DocumentLoadError} from './DocumentLoadError';
import {useLoad} from './hooks/useLoad';
import {Screen} from './Screen';
import {Spinner} from './Spinner';
import {TopBar} from './TopBar';

export interface LoadedDocument {
  document: Document;
  content: DocumentContent;
  /** Replaces the screen with the error state. Call it when a chunk fails to load. */
  onLoadError(error: unknown): void;
}

interface DocumentLoaderProps {
  documentId: string;
  children(loadedDocument: LoadedDocument): ReactNode;
}

/** Gives a page its document's content, and shows the loading and error screens until then. */
export function DocumentLoader({documentId, children}: DocumentLoaderProps) {
  const navigation = useNavigation();
  const document = useLibrary(state => state.documents[documentId]);
  const isDeleted = document === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    document && (
      <ContentLoader key={document.revision} document={document}>
        {children}
      </ContentLoader>
    )
  );
}

function ContentLoader({
  document,
  children,
}: {document: Document} & Pick<DocumentLoaderProps, 'children'>) {
  const {loadContent} = useStores();
  const {id, revision} = document;
  const [state, reload] = useLoad(
    useCallback(() => loadContent({id, revision}), [id, loadContent, revision]),
  );
  const [chunkFailure, setChunkFailure] = useState<{error: unknown} | null>(null);
  const onLoadError = useCallback((error: unknown) => setChunkFailure({error}), []);

  if (state.status === 'failed') {
    return <DocumentLoadError document={document} error={state.error} onRetry={reload} />;
  }
  if (chunkFailure !== null) {
    const retry = () => setChunkFailure(null);
    return <DocumentLoadError document={document} error={chunkFailure.error} onRetry={retry} />;
  }
  if (state.status === 'loading') {
    return (
      <Screen>
        <TopBar title={document.title} />
        <Spinner />
      </Screen>
    );
  }
  return children({document, content: state.value, onLoadError});
}
