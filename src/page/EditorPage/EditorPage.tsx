import {useState} from 'react';
import {createId} from '../../domain/createId';
import type {Draft} from '../../domain/draft';
import {useStores} from '../../store/AppContext';
import {EditorForm} from './components/EditorForm';
import {StoredTextLoader} from './components/StoredTextLoader';

interface EditorPageProps {
  route: {params?: {documentId?: string; recoveredDraft?: Draft}};
}

export function EditorPage({route}: EditorPageProps) {
  const {library} = useStores();
  const recoveredDraft = route.params?.recoveredDraft;
  const [documentId] = useState(() => route.params?.documentId ?? createId());
  // Read once: saving changes the stored document, and that must not reload the form.
  const [document] = useState(() => library.getState().documents[documentId]);

  if (recoveredDraft) {
    return <EditorForm initialDraft={recoveredDraft} isRecovered />;
  }
  return document ? (
    <StoredTextLoader document={document} />
  ) : (
    <EditorForm initialDraft={{documentId, title: '', body: ''}} />
  );
}
