import type {Document} from '../domain/document';
import type {Services} from '../service/services';
import {parseDocumentKey} from './keys';
import {parseSourceFileName} from './sourceFiles';

/**
 * Removes the records and source copies that no document references: what a delete, an edit or
 * an interrupted import left. `documents` must be the complete stored library. Everything of a
 * document whose record is unreadable is kept.
 */
export async function removeOrphans(
  {storage, files}: Pick<Services, 'storage' | 'files'>,
  documents: Record<string, Document>,
): Promise<void> {
  function isOrphan(documentId: string, isReferencedBy: (document: Document) => boolean): boolean {
    const document = documents[documentId];
    return document === undefined || (document.status === 'ready' && !isReferencedBy(document));
  }

  const orphanKeys = (await storage.getAllKeys()).filter(key => {
    const {documentId, revision} = parseDocumentKey(key) ?? {};
    return (
      documentId !== undefined &&
      isOrphan(documentId, document => revision === undefined || revision === document.revision)
    );
  });
  if (orphanKeys.length > 0) {
    await storage.removeMany(orphanKeys);
  }
  for (const {name} of await files.listFiles('sources')) {
    const {documentId} = parseSourceFileName(name);
    if (isOrphan(documentId, document => document.sourceFileName === name)) {
      await files.deleteFile({directory: 'sources', name});
    }
  }
}
