import {createStore} from 'zustand';
import {immer} from 'zustand/middleware/immer';
import type {Checkpoint} from '../domain/checkpoint';
import type {Bookmark, Document} from '../domain/document';
import {getProgress} from '../domain/position';
import {createSerialQueue} from '../domain/serialQueue';
import type {Services} from '../service/services';
import {createDocumentRepository, type DocumentRevision} from '../storage/documentRepository';
import {type Library, loadLibrary} from '../storage/loadLibrary';
import {removeOrphans} from '../storage/removeOrphans';

export interface WordLocation {
  blockIndex: number;
  wordIndex: number;
}

/** Every action rejects if its write fails. */
export interface LibraryState extends Library {
  status: 'loading' | 'ready' | 'failed';
  load(): Promise<void>;
  saveRevision(revision: DocumentRevision, checkpoint: Checkpoint): Promise<void>;
  renameDocument(documentId: string, title: string): Promise<void>;
  markOpened(documentId: string): Promise<void>;
  deleteDocument(documentId: string): Promise<void>;
  /** Updates `positions` synchronously, before the write. */
  savePosition(documentId: string, location: WordLocation): Promise<void>;
  loadBookmarks(documentId: string): Promise<Bookmark[]>;
  /** `bookmarks` must be sorted by `wordIndex`. */
  saveBookmarks(documentId: string, bookmarks: Bookmark[]): Promise<void>;
}

export type LibraryStore = ReturnType<typeof createLibraryStore>;

export function createLibraryStore(services: Pick<Services, 'storage' | 'files' | 'clock'>) {
  const repository = createDocumentRepository(services);
  const enqueue = createSerialQueue();
  const getTimestamp = () => new Date(services.clock.getEpochMs()).toISOString();

  return createStore<LibraryState>()(
    immer((set, get) => {
      async function cleanUpStorage(): Promise<void> {
        // Without the complete library, every unlisted document would look like an orphan.
        if (get().status === 'ready') {
          // Orphans are invisible to the user, and the next launch removes what this call misses.
          await removeOrphans(services, get().documents).catch(() => {});
        }
      }

      /** Skips `write` if the document was deleted in the meantime or its record is unreadable. */
      function enqueueWrite(documentId: string, write: (document: Document) => Promise<void>) {
        return enqueue(async () => {
          const document = get().documents[documentId];
          if (document?.status === 'ready') {
            await write(document);
          }
        });
      }

      function updateDocument(documentId: string, changes: Partial<Document>): Promise<void> {
        return enqueueWrite(documentId, async document => {
          const updatedDocument = {...document, ...changes};
          await repository.saveDocument(updatedDocument);
          set(state => {
            state.documents[documentId] = updatedDocument;
          });
        });
      }

      return {
        status: 'loading',
        documents: {},
        positions: {},

        load: () =>
          enqueue(async () => {
            set({status: 'loading'});
            try {
              set({...(await loadLibrary(services)), status: 'ready'});
            } catch {
              set({status: 'failed'});
            }
            await cleanUpStorage();
          }),

        saveRevision: (revision, checkpoint) =>
          enqueue(async () => {
            const {id} = revision.document;
            try {
              const position = await repository.saveRevision(
                revision,
                get().positions[id],
                checkpoint,
              );
              set(state => {
                state.documents[id] = revision.document;
                if (position) {
                  state.positions[id] = position;
                }
              });
            } finally {
              await cleanUpStorage();
            }
          }),

        renameDocument: (documentId, title) =>
          updateDocument(documentId, {title, updatedAt: getTimestamp()}),

        markOpened: documentId => updateDocument(documentId, {lastOpenedAt: getTimestamp()}),

        deleteDocument: documentId =>
          enqueue(async () => {
            await repository.deleteDocument(documentId);
            set(state => {
              delete state.documents[documentId];
              delete state.positions[documentId];
            });
            await cleanUpStorage();
          }),

        async savePosition(documentId, {blockIndex, wordIndex}) {
          const document = get().documents[documentId];
          if (document === undefined) {
            return;
          }
          const progress = getProgress(wordIndex, document.wordCount);
          const position = {documentId, blockIndex, wordIndex, progress, updatedAt: getTimestamp()};
          set(state => {
            state.positions[documentId] = position;
          });
          await enqueueWrite(documentId, () => repository.savePosition(position));
        },

        loadBookmarks: documentId => enqueue(() => repository.loadBookmarks(documentId)),

        saveBookmarks: (documentId, bookmarks) =>
          enqueueWrite(documentId, () => repository.saveBookmarks(documentId, bookmarks)),
      };
    }),
  );
}
