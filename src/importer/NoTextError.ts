import type {SourceFormat} from '../domain/document';
import {ImportError} from '../domain/errors';

/** The `noText` error. Its message for the user depends on whether `sourceFormat` is PDF. */
export class NoTextError extends ImportError {
  constructor(readonly sourceFormat: SourceFormat) {
    super('noText', `No text blocks in input of sourceFormat ${sourceFormat}`);
    this.name = 'NoTextError';
  }
}
