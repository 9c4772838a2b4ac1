import {Parser} from 'htmlparser2';
import type {Archive} from '../archive/Archive';
import {decodePercentEscapes, normalizeEntryName, resolvePath} from '../archive/paths';
import {streamXml} from '../archive/xml';
import {checkLimit, checkNestingDepth} from '../shared/limits';
import type {EpubPackage} from './readPackage';

const MAX_NAVIGATION_ENTRY_COUNT = 100_000;

export interface NavigationEntry {
  /** The normalized name of the content document. */
  entryName: string;
  /** The `id` that the entry points to, or '' for the start of the document. */
  fragment: string;
  label: string;
  /** 1 for a top-level entry. */
  depth: number;
}

function addEntry(
  entries: NavigationEntry[],
  basePath: string,
  {href, label, depth}: {href: string; label: string; depth: number},
): void {
  checkLimit('navigation entry count', entries.length + 1, MAX_NAVIGATION_ENTRY_COUNT);
  entries.push({
    entryName: normalizeEntryName(resolvePath(basePath, href)),
    fragment: decodePercentEscapes(href.split('#')[1] ?? ''),
    label: label.trim(),
    depth: Math.max(1, depth),
  });
}

/** Reads the table of contents of an EPUB 3 navigation document. */
async function readNavigationDocument(archive: Archive, path: string): Promise<NavigationEntry[]> {
  const entries: NavigationEntry[] = [];
  let isInContents = false;
  let elementDepth = 0;
  let listDepth = 0;
  let href: string | undefined;
  let label = '';
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        checkNestingDepth(elementDepth);
        elementDepth += 1;
        if (name === 'nav') {
          isInContents = entries.length === 0 && /\btoc\b/.test(attributes['epub:type'] ?? 'toc');
        } else if (name === 'ol' || name === 'ul') {
          listDepth += 1;
        } else if (name === 'a' && isInContents) {
          href = attributes.href;
          label = '';
        } else if (name === 'br') {
          label += ' ';
        }
      },
      ontext(text) {
        label += href === undefined ? '' : text;
      },
      onclosetag(name) {
        elementDepth -= 1;
        if (name === 'nav') {
          isInContents = false;
        } else if (name === 'ol' || name === 'ul') {
          listDepth -= 1;
        } else if (name === 'a' && href !== undefined) {
          addEntry(entries, path, {href, label, depth: listDepth});
          href = undefined;
        }
      },
    },
    {recognizeSelfClosing: true},
  );
  await archive.streamText(path, text => parser.write(text));
  return entries;
}

/** Reads the table of contents of EPUB 2. */
async function readNcx(archive: Archive, path: string): Promise<NavigationEntry[]> {
  const entries: NavigationEntry[] = [];
  let depth = 0;
  let label = '';
  await streamXml(archive, path, {
    onOpen(name, attributes, parentName) {
      if (name === 'navPoint') {
        depth += 1;
      }
      if (name === 'navPoint' || name === 'navLabel') {
        label = '';
      } else if (name === 'content' && parentName === 'navPoint') {
        addEntry(entries, path, {href: attributes.src ?? '', label, depth});
      }
    },
    onText(text, parentName) {
      label += parentName === 'text' ? text : '';
    },
    onClose(name) {
      depth -= name === 'navPoint' ? 1 : 0;
    },
  });
  return entries;
}

/** Returns the entries of the table of contents in order, or none if the book has no such table. */
export async function readNavigation(
  archive: Archive,
  {navigationPath, ncxPath}: EpubPackage,
): Promise<NavigationEntry[]> {
  const entries =
    navigationPath && archive.hasEntry(navigationPath)
      ? await readNavigationDocument(archive, navigationPath)
      : [];
  return entries.length === 0 && ncxPath && archive.hasEntry(ncxPath)
    ? readNcx(archive, ncxPath)
    : entries;
}
