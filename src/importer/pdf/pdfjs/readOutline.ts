import type {PDFDocumentProxy} from 'pdfjs-dist';

import {groupBy} from '../layout/collections';
import type {OutlineEntry} from '../layout/model';

interface OutlineNode {
  title: string;
  /** A destination's name, or an array that starts with a reference to the page object. */
  dest: string | {num?: number}[] | null;
  items: OutlineNode[];
}

function flattenOutline(nodes: OutlineNode[], level: number): (OutlineNode & OutlineEntry)[] {
  return nodes.flatMap(node => [{...node, level}, ...flattenOutline(node.items, level + 1)]);
}

/** Returns the outline's entries by the object number of the page to which they point. */
export async function readOutline(
  document: PDFDocumentProxy,
  checkpoint: () => Promise<void>,
): Promise<Map<number | undefined, OutlineEntry[]>> {
  const entries = [];
  // The outline only refines headings, so a damaged one does not fail the import.
  const nodes = await document.getOutline().catch(() => null);
  for (const {title, level, dest} of flattenOutline(nodes ?? [], 1)) {
    await checkpoint();
    const destination =
      typeof dest === 'string' ? await document.getDestination(dest).catch(() => null) : dest;
    entries.push({title, level, pageObjectNumber: destination?.[0]?.num});
  }
  return groupBy(entries, entry => entry.pageObjectNumber);
}
