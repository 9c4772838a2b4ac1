import type {Document} from '../../../domain/document';
import {foldText} from '../../../domain/text/foldText';

/** A document that was never opened sorts by its creation time. */
export function getActivityTimestamp(document: Document): string {
  return document.lastOpenedAt ?? document.createdAt;
}

export function sortByActivity(documents: Document[]): Document[] {
  // ISO timestamps in UTC sort as strings.
  return [...documents].sort((first, second) =>
    getActivityTimestamp(first) < getActivityTimestamp(second) ? 1 : -1,
  );
}

/** Keeps the documents whose title has every word of `query`, ignoring case and accents. */
export function filterByTitle(documents: Document[], query: string): Document[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) {
    return documents;
  }
  return documents.filter(document => {
    const title = foldText(document.title);
    return terms.every(term => title.includes(term));
  });
}
