import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {createCheckpoint, type TaskOptions} from '../domain/checkpoint';
import {createId} from '../domain/createId';
import {type Document, MAX_FILE_BYTE_COUNT, type ParsedText} from '../domain/document';
import type {Draft} from '../domain/draft';
import {CancelledError, ImportError} from '../domain/errors';
import {getDefaultTitle, normalizeTitle} from '../domain/title';
import {parseFile} from '../importer/parseFile';
import {parseTypedText} from '../importer/parseTypedText';
import type {AppFile, ExternalFile} from '../service/files';
import type {Services} from '../service/services';
import {readFileBytes, writeFileBytes} from '../storage/fileBytes';
import {createSourceFileName, getSourceFile} from '../storage/sourceFiles';
import type {LibraryStore} from './libraryStore';

export interface ImportResult {
  documentId: string;
  /** The same bytes were imported before, and `documentId` names that document. */
  isDuplicate: boolean;
}

export type DocumentImporter = ReturnType<typeof createDocumentImporter>;

type DocumentSource = Pick<
  Document,
  'id' | 'title' | 'sourceFormat' | 'originalFileName' | 'sourceHash'
>;

/** The share of the progress bar that each stage fills. */
const STAGE_RANGES = {read: [0, 0.1], parse: [0.1, 0.95], save: [0.95, 1]} as const;

function getStageOptions(options: TaskOptions, stage: keyof typeof STAGE_RANGES): TaskOptions {
  const [start, end] = STAGE_RANGES[stage];
  return {...options, onProgress: value => options.onProgress?.(start + value * (end - start))};
}

function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ImportError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`);
  }
}

/** Turns files and typed text into stored documents. A failure leaves no record and no file. */
export function createDocumentImporter(
  {files, clock}: Pick<Services, 'files' | 'clock'>,
  library: LibraryStore,
) {
  async function withStagedFile<Result>(task: (file: AppFile) => Promise<Result>) {
    const stagedFile: AppFile = {directory: 'imports', name: createId()};
    try {
      return await task(stagedFile);
    } finally {
      // The next launch removes a staged file that cannot be deleted now.
      await files.deleteFile(stagedFile).catch(() => {});
    }
  }

  function readBytes(file: AppFile, options: TaskOptions = {}): Promise<Uint8Array> {
    return readFileBytes(files, file, createCheckpoint(getStageOptions(options, 'read')));
  }

  async function saveDocument(
    {id, title, sourceFormat, originalFileName, sourceHash}: DocumentSource,
    parsedText: ParsedText,
    stagedFile: AppFile | null,
    options: TaskOptions,
  ): Promise<void> {
    const previous = library.getState().documents[id];
    const timestamp = new Date(clock.getEpochMs()).toISOString();
    const revision = createId();
    const document: Document = {
      id,
      title: normalizeTitle(title) || getDefaultTitle(parsedText.blocks),
      sourceFormat,
      originalFileName,
      wordCount: parsedText.wordCount,
      charCount: parsedText.charCount,
      createdAt: previous?.createdAt ?? timestamp,
      updatedAt: timestamp,
      lastOpenedAt: previous?.lastOpenedAt ?? null,
      status: 'ready',
      errorCode: null,
      notices: parsedText.notices,
      sourceHash,
      sourceFileName:
        previous && stagedFile === null
          ? previous.sourceFileName
          : createSourceFileName(id, revision, sourceFormat),
      revision,
    };
    const checkpoint = createCheckpoint(getStageOptions(options, 'save'));
    await library.getState().saveRevision({document, parsedText, stagedFile}, checkpoint);
    if (previous === undefined && options.signal?.aborted) {
      // The abort came during the last write, which cannot be stopped.
      await library.getState().deleteDocument(id);
      throw new CancelledError();
    }
  }

  async function importStagedFile(
    {name, mimeType}: ExternalFile,
    stagedFile: AppFile,
    options: TaskOptions,
  ): Promise<ImportResult> {
    checkFileSize(await files.getByteCount(stagedFile));
    const sourceHash = await files.hashFile(stagedFile);
    const documents = Object.values(library.getState().documents);
    const duplicate = documents.find(document => document.sourceHash === sourceHash);
    if (duplicate) {
      return {documentId: duplicate.id, isDuplicate: true};
    }
    const bytes = await readBytes(stagedFile, options);
    const {title, sourceFormat, ...parsedText} = await parseFile(
      {bytes, fileName: name, mimeType},
      getStageOptions(options, 'parse'),
    );
    const id = createId();
    const source = {id, title: title ?? '', sourceFormat, originalFileName: name, sourceHash};
    await saveDocument(source, parsedText, stagedFile, options);
    return {documentId: id, isDuplicate: false};
  }

  async function importFile(file: ExternalFile, options: TaskOptions = {}): Promise<ImportResult> {
    try {
      checkFileSize(file.byteCount ?? 0);
      return await withStagedFile(async stagedFile => {
        await files.copyExternalFile(file, stagedFile);
        return importStagedFile(file, stagedFile, options);
      });
    } finally {
      // The import's outcome does not depend on the system's temporary copy.
      await files.releaseExternalFile(file).catch(() => {});
    }
  }

  /** Creates the document that `draft.documentId` names, or replaces its text. */
  async function saveTypedText(draft: Draft, options: TaskOptions = {}): Promise<void> {
    const parsedText = await parseTypedText(draft.body, getStageOptions(options, 'parse'));
    const source: DocumentSource = {
      id: draft.documentId,
      title: draft.title,
      sourceFormat: 'typed',
      originalFileName: null,
      sourceHash: null,
    };
    await withStagedFile(async stagedFile => {
      await writeFileBytes(files, stagedFile, utf8fromStringLoose(draft.body));
      await saveDocument(source, parsedText, stagedFile, options);
    });
  }

  async function loadTypedText(document: Document): Promise<string> {
    return utf8toStringLoose(await readBytes(getSourceFile(document)));
  }

  /** Parses the source copy again, after a stored record became unreadable. */
  async function rebuildDocument(documentId: string, options: TaskOptions = {}): Promise<void> {
    const document = library.getState().documents[documentId];
    if (document === undefined) {
      throw new Error(`Cannot rebuild a missing document: documentId=${documentId}`);
    }
    const parseOptions = getStageOptions(options, 'parse');
    if (document.sourceFormat === 'typed') {
      const parsedText = await parseTypedText(await loadTypedText(document), parseOptions);
      return saveDocument(document, parsedText, null, options);
    }
    const sourceFile = getSourceFile(document);
    const bytes = await readBytes(sourceFile, options);
    // A name with only the extension selects the format and contributes no title.
    const fileName = `.${document.sourceFormat}`;
    const parsedFile = await parseFile({bytes, fileName, mimeType: null}, parseOptions);
    const title = document.title || (parsedFile.title ?? '');
    const sourceHash = await files.hashFile(sourceFile);
    return saveDocument({...document, title, sourceHash}, parsedFile, null, options);
  }

  /** Removes what an import left when the app was killed. Must finish before the first import. */
  async function removeStagedFiles(): Promise<void> {
    for (const {name} of await files.listFiles('imports')) {
      await files.deleteFile({directory: 'imports', name});
    }
  }

  return {importFile, saveTypedText, loadTypedText, rebuildDocument, removeStagedFiles};
}
