import {type Document, SOURCE_FORMATS, type SourceFormat} from '../domain/document';
import type {AppFile} from '../service/files';

/** The name carries enough to rebuild a document whose record is unreadable. */
export function createSourceFileName(
  documentId: string,
  revision: string,
  sourceFormat: SourceFormat,
): string {
  return `${documentId}.${revision}.${sourceFormat}`;
}

export function parseSourceFileName(name: string) {
  const [documentId = '', , extension] = name.split('.');
  return {documentId, sourceFormat: SOURCE_FORMATS.find(format => format === extension) ?? 'txt'};
}

export function getSourceFile({sourceFileName}: Document): AppFile {
  return {directory: 'sources', name: sourceFileName};
}
