import type {TaskOptions} from '../../../domain/checkpoint';
import {createId} from '../../../domain/createId';
import type {IncomingItem} from '../../../service/sharing';
import type {DocumentImporter, ImportResult} from '../../../store/documentImporter';

export type ImportRequest = IncomingItem | {kind: 'rebuild'; documentId: string};

export async function runImport(
  request: ImportRequest,
  importer: DocumentImporter,
  options: TaskOptions,
): Promise<ImportResult> {
  switch (request.kind) {
    case 'file':
      return importer.importFile(request.file, options);
    case 'text': {
      const documentId = createId();
      await importer.saveTypedText({documentId, title: '', body: request.text}, options);
      return {documentId, isDuplicate: false};
    }
    case 'rebuild':
      await importer.rebuildDocument(request.documentId, options);
      return {documentId: request.documentId, isDuplicate: false};
  }
}
