import {useCallback} from 'react';
import {DocumentLoadError} from '../../../component/DocumentLoadError';
import {useLoad} from '../../../component/hooks/useLoad';
import {Screen} from '../../../component/Screen';
import {Spinner} from '../../../component/Spinner';
import {TopBar} from '../../../component/TopBar';
import type {Document} from '../../../domain/document';
import {useStores} from '../../../store/AppContext';
import {EditorForm} from './EditorForm';

export function StoredTextLoader({document}: {document: Document}) {
  const {importer} = useStores();
  const [body, reload] = useLoad(
    useCallback(() => importer.loadTypedText(document), [document, importer]),
  );
  switch (body.status) {
    case 'loading':
      return (
        <Screen>
          <TopBar />
          <Spinner />
        </Screen>
      );
    case 'failed':
      return <DocumentLoadError document={document} error={body.error} onRetry={reload} />;
    case 'ready':
      return (
        <EditorForm
          initialDraft={{documentId: document.id, title: document.title, body: body.value}}
        />
      );
  }
}
