import {buildZip, type ZipEntries} from '../archive/buildZip';

export interface EpubOptions {
  /** The markup in the `body` of each spine document, which is stored as OPS/chapter-N.xhtml. */
  chapters?: string[];
  metadata?: string;
  /** Markup added to the manifest and to the end of the spine. */
  manifest?: string;
  spine?: string;
  /** The `li` elements of an EPUB 3 table of contents. */
  navigation?: string;
  /** The `navPoint` elements of an EPUB 2 table of contents. */
  ncx?: string;
  /** The stylesheet that every chapter links to. */
  css?: string;
  /** Entries to add or to replace. */
  entries?: ZipEntries;
}

export function buildXhtml(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
<head><title/><link href="style.css" rel="stylesheet"/></head><body>${body}</body></html>`;
}

export function buildContainer(...packagePaths: string[]): string {
  const rootFiles = packagePaths.map(path => `<rootfile full-path="${path}"/>`).join('');
  return `<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">
<rootfiles>${rootFiles}</rootfiles></container>`;
}

export function buildItem(id: string, href: string, mediaType = 'application/xhtml+xml'): string {
  return `<item id="${id}" href="${href}" media-type="${mediaType}"/>`;
}

export function buildEpub(options: EpubOptions): Promise<Uint8Array> {
  const {chapters = [], metadata = '<dc:title>Sample</dc:title>', navigation, ncx, css} = options;
  const entries: ZipEntries = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': buildContainer('OPS/package.opf'),
    'OPS/style.css': css ?? '',
  };
  let manifest = options.manifest ?? '';
  let spine = '';
  chapters.forEach((body, index) => {
    const id = `chapter-${index + 1}`;
    entries[`OPS/${id}.xhtml`] = buildXhtml(body);
    manifest += buildItem(id, `${id}.xhtml`);
    spine += `<itemref idref="${id}"/>`;
  });
  if (navigation) {
    entries['OPS/nav.xhtml'] = buildXhtml(`<nav epub:type="toc"><ol>${navigation}</ol></nav>`);
    manifest +=
      '<item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>';
  }
  if (ncx) {
    entries['OPS/toc.ncx'] = `<ncx><navMap>${ncx}</navMap></ncx>`;
    manifest += buildItem('ncx', 'toc.ncx', 'application/x-dtbncx+xml');
  }
  entries['OPS/package.opf'] = `<package xmlns="http://www.idpf.org/2007/opf" version="3.0">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">${metadata}</metadata>
<manifest>${manifest}</manifest><spine>${spine}${options.spine ?? ''}</spine></package>`;
  return buildZip({...entries, ...options.entries});
}
