import {truncateText} from '../domain/truncateText';

const SUFFIX = ' – bionic.pdf';
const MAX_NAME_BYTE_COUNT = 255;
const FALLBACK_STEM = 'Fovea';
/** What Android, iOS, Windows or FAT rejects, and the controls that reorder a displayed name. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
/** A leading dot hides a file. */
const LEADING_DOTS = /^[.\s]+/;

/** iOS decomposes a file name, which can lengthen it. */
function getStoredByteCount(name: string): number {
  return encodeURIComponent(name.normalize('NFD')).replace(/%../g, '_').length;
}

export function getExportFileName(title: string): string {
  let stem = title.replace(RESERVED_CHARACTERS, '_').replace(LEADING_DOTS, '');
  stem = truncateText(stem, MAX_NAME_BYTE_COUNT);
  while (getStoredByteCount(stem + SUFFIX) > MAX_NAME_BYTE_COUNT) {
    stem = truncateText(stem, stem.length - 1);
  }
  return (stem.trim() || FALLBACK_STEM) + SUFFIX;
}
