import {type PDFContext, PDFHexString, type PDFRef} from '@cantoo/pdf-lib';
import type {Checkpoint} from '../../domain/checkpoint';

export interface OutlineEntry {
  title: string;
  level: number;
  pageRef: PDFRef;
  /** In points from the page's bottom edge. */
  top: number;
}

interface OutlineNode {
  ref: PDFRef;
  level: number;
  children: (OutlineNode & OutlineEntry)[];
}

function buildTree(context: PDFContext, entries: OutlineEntry[]): OutlineNode {
  const root: OutlineNode = {ref: context.nextRef(), level: 0, children: []};
  const ancestors = [root];
  for (const entry of entries) {
    while (ancestors.at(-1)!.level >= entry.level) {
      ancestors.pop();
    }
    const node = {...entry, ref: context.nextRef(), children: []};
    ancestors.at(-1)!.children.push(node);
    ancestors.push(node);
  }
  return root;
}

/** A negative `Count` marks a collapsed item. */
function getChildLinks({children}: OutlineNode) {
  return children.length === 0
    ? {}
    : {First: children[0]!.ref, Last: children.at(-1)!.ref, Count: -children.length};
}

/** Adds the bookmarks of a viewer's sidebar, and returns their root. */
export async function writeOutline(
  context: PDFContext,
  entries: OutlineEntry[],
  checkpoint: Checkpoint,
): Promise<PDFRef> {
  async function writeChildren({ref, children}: OutlineNode): Promise<void> {
    for (const [index, child] of children.entries()) {
      const item = context.obj({
        Title: PDFHexString.fromText(child.title),
        Dest: [child.pageRef, 'XYZ', null, child.top, null],
        Parent: ref,
        Prev: children[index - 1]?.ref,
        Next: children[index + 1]?.ref,
        ...getChildLinks(child),
      });
      context.assign(child.ref, item);
      await checkpoint(0);
      await writeChildren(child);
    }
  }

  const root = buildTree(context, entries);
  const rootEntries = {Type: 'Outlines', ...getChildLinks(root), Count: root.children.length};
  context.assign(root.ref, context.obj(rootEntries));
  await writeChildren(root);
  return root.ref;
}
