import {truncateText} from '../domain/truncateText';

const SUFFIX = ' – bionic.pdf';
const MAX_NAME_BYTE_COUNT = 255;
const FALLBACK_STEM = 'Fovea';
/** What a file system rejects, a lone surrogate, or a control that reorders a displayed name. */
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTER = /^[/\\:*?"<>|\0-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069]$/;
/** A leading dot hides a file. */
const LEADING_DOTS = /^[.\s]+/;

/** iOS decomposes a file name, which can lengthen it. */
function getStoredByteCount(name: string): number {
  return encodeURIComponent(name.normalize('NFD')).replace(/%../g, '_').length;
}

export function getExportFileName(title: string): string {
  const characters = Array.from(title, character => character.replace(RESERVED_CHARACTER, '_'));
  let stem = truncateText(characters.join('').replace(LEADING_DOTS, ''), MAX_NAME_BYTE_COUNT);
  while (getStoredByteCount(stem + SUFFIX) > MAX_NAME_BYTE_COUNT) {
    stem = truncateText(stem, stem.length - 1);
  }
  return (stem.trim() || FALLBACK_STEM) + SUFFIX;
}
