export type ImportErrorCode =
  'tooLarge' | 'noText' | 'protected' | 'corrupt' | 'unsupported' | 'tooComplex' | 'storageFull';

/** An import failure with a user-facing cause. `message` never contains document text. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    options?: {cause: unknown},
  ) {
    super(message, options);
    this.name = 'ImportError';
  }
}

/** Thrown by the storage and file services when a write fails for lack of space. */
export class StorageFullError extends Error {
  constructor(options?: {cause: unknown}) {
    super('Write failed: no space left on device', options);
    this.name = 'StorageFullError';
  }
}

/** Thrown by a long task after its `AbortSignal` is aborted. */
export class CancelledError extends Error {
  constructor() {
    super('Task cancelled: signal is aborted');
    this.name = 'CancelledError';
  }
}

/** A stored record is missing or does not match its schema. */
export class UnreadableRecordError extends Error {
  constructor(key: string) {
    super(`Stored record is missing or invalid: key=${key}`);
    this.name = 'UnreadableRecordError';
  }
}
