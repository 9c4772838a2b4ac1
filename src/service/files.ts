/**
 * `sources` is permanent and excluded from backups. `imports` and `exports` are in the system
 * cache. The adapter resolves them on each launch, so no absolute path is ever stored.
 */
export type AppDirectory = 'sources' | 'imports' | 'exports';

export interface AppFile {
  directory: AppDirectory;
  name: string;
}

/** A file that the user picked or shared. Providers may omit any of its metadata. */
export interface ExternalFile {
  uri: string;
  name: string | null;
  mimeType: string | null;
  byteCount: number | null;
}

/** Every write throws `StorageFullError` when the device is full. */
export interface FileService {
  copyExternalFile(source: ExternalFile, destination: AppFile): Promise<void>;
  /** Deletes the copy, if any, that the system made to hand `file` to the app. */
  releaseExternalFile(file: ExternalFile): Promise<void>;
  getByteCount(file: AppFile): Promise<number>;
  /** Returns the SHA-256 digest in hexadecimal. */
  hashFile(file: AppFile): Promise<string>;
  /** The range must lie inside the file. */
  readRange(file: AppFile, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates `file` if it is missing. */
  appendBytes(file: AppFile, bytes: Uint8Array): Promise<void>;
  /** `destination` must not exist. */
  moveFile(source: AppFile, destination: AppFile): Promise<void>;
  /** Resolves if `file` is missing. */
  deleteFile(file: AppFile): Promise<void>;
  listFiles(directory: AppDirectory): Promise<{name: string; modifiedAtMs: number}[]>;
}

export interface FilePicker {
  /** Resolves with null when the user dismisses the picker. */
  pickFile(): Promise<ExternalFile | null>;
}
