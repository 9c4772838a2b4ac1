import type {StaticScreenProps} from '@react-navigation/native';
import {DocumentLoader} from '../../component/DocumentLoader';
import {ExportFlow} from './components/ExportFlow';

export function ExportPage({route}: StaticScreenProps<{documentId: string}>) {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {loadedDocument => <ExportFlow {...loadedDocument} />}
    </DocumentLoader>
  );
}
