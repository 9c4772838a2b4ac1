import type {Document, ReadingPosition} from '../domain/document';
import type {Services} from '../service/services';
import {getDocumentKey, getPositionKey, parseDocumentKey} from './keys';
import {parseRecord} from './records';
import {documentSchema, positionSchema} from './schemas';
import {parseSourceFileName} from './sourceFiles';

export interface Library {
  documents: Record<string, Document>;
  positions: Record<string, ReadingPosition>;
}

type StorageServices = Pick<Services, 'storage' | 'files'>;

/** Represents an unreadable record, so that the user can rebuild or delete its document. */
async function createFailedDocument({files}: StorageServices, id: string): Promise<Document> {
  const [source] = (await files.listFiles('sources'))
    .filter(({name}) => parseSourceFileName(name).documentId === id)
    .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
  const timestamp = new Date(source?.modifiedAtMs ?? 0).toISOString();
  return {
    id,
    title: '',
    sourceFormat: parseSourceFileName(source?.name ?? '').sourceFormat,
    originalFileName: null,
    wordCount: 0,
    charCount: 0,
    createdAt: timestamp,
    updatedAt: timestamp,
    lastOpenedAt: null,
    status: 'failed',
    errorCode: 'corrupt',
    notices: {isTruncated: false, textlessPageCount: 0, missingChapterCount: 0},
    sourceHash: null,
    sourceFileName: source?.name ?? id,
    revision: '',
  };
}

export async function loadLibrary(services: StorageServices): Promise<Library> {
  const {storage} = services;
  const documentIds = (await storage.getAllKeys())
    .filter(key => key.startsWith(getDocumentKey('')))
    .flatMap(key => parseDocumentKey(key)?.documentId ?? []);
  const [documentRecords, positionRecords] = await Promise.all([
    storage.getMany(documentIds.map(getDocumentKey)),
    storage.getMany(documentIds.map(getPositionKey)),
  ]);
  const library: Library = {documents: {}, positions: {}};
  for (const [index, id] of documentIds.entries()) {
    library.documents[id] =
      parseRecord(documentSchema, documentRecords[index]) ??
      (await createFailedDocument(services, id));
    const position = parseRecord(positionSchema, positionRecords[index]);
    if (position !== null) {
      library.positions[id] = position;
    }
  }
  return library;
}
