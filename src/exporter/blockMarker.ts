/**
 * A renderer does not report where a block lands, but it prints a link as an annotation with a
 * page and a rectangle. So a marker is an invisible link, whose annotation the merge reads and
 * removes. The `.invalid` domain never resolves.
 */
const MARKER_URL_PREFIX = 'https://block.invalid/';

/** Marks the top of a chunk's block. The index after the last block marks the end of the text. */
export function buildMarkerHtml(blockIndex: number): string {
  return `<a href="${MARKER_URL_PREFIX}${blockIndex}"></a>`;
}

/** Returns the block index, or null for any other URL. */
export function parseMarkerUrl(url: string): number | null {
  return url.startsWith(MARKER_URL_PREFIX) ? Number(url.slice(MARKER_URL_PREFIX.length)) : null;
}
