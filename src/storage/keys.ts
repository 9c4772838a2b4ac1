/** The key layout of schema version 1. docs/storage.md describes each record. */
export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const DRAFT_KEY = 'draft';

const DOCUMENT_KEY_PATTERN = /^(document|position|bookmarks|content):([^:]+)(?::([^:]+))?/;

export const getSettingKey = (name: string) => `setting:${name}`;
export const getDraftPartKey = (partIndex: number) => `${DRAFT_KEY}:${partIndex}`;
export const getDocumentKey = (documentId: string) => `document:${documentId}`;
export const getPositionKey = (documentId: string) => `position:${documentId}`;
export const getBookmarksKey = (documentId: string) => `bookmarks:${documentId}`;

export function getContentKey(
  {id, revision}: {id: string; revision: string},
  part: 'index' | `chunk:${number}` | `outline:${number}`,
): string {
  return `content:${id}:${revision}:${part}`;
}

/** Returns null for a key that belongs to no document. Only content keys have a `revision`. */
export function parseDocumentKey(key: string) {
  const [, recordType, documentId, revision] = DOCUMENT_KEY_PATTERN.exec(key) ?? [];
  return documentId === undefined ? null : {recordType, documentId, revision};
}
