import {type PDFContext, PDFDict, PDFName} from '@cantoo/pdf-lib';

const FONT_NAME_KEYS = [PDFName.of('BaseFont'), PDFName.of('FontName')];
const SUBSET_TAG = /^[A-Z]{6}(?=\+)/;
const TAG_LENGTH = 6;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function formatTag(tagIndex: number): string {
  const digits = tagIndex.toString(LETTERS.length).padStart(TAG_LENGTH, '0');
  return digits.replace(/./g, digit => LETTERS.charAt(parseInt(digit, LETTERS.length)));
}

/**
 * Gives each font subset a tag that is unique in the merged file. Every chunk names its first
 * subset `AAAAAA+…`, and a printer that caches fonts by name would drop the glyphs of later ones.
 */
export class SubsetRenamer {
  private tagCount = 0;

  renameSubsets(chunk: PDFContext): void {
    const tagsByName = new Map<string, string>();
    const dictionaries = chunk
      .enumerateIndirectObjects()
      .flatMap(([, object]) => (object instanceof PDFDict ? [object] : []));
    for (const dictionary of dictionaries) {
      for (const key of FONT_NAME_KEYS) {
        const name = dictionary.lookupMaybe(key, PDFName)?.decodeText();
        if (name !== undefined && SUBSET_TAG.test(name)) {
          const tag = tagsByName.get(name) ?? formatTag(this.tagCount++);
          tagsByName.set(name, tag);
          dictionary.set(key, PDFName.of(name.replace(SUBSET_TAG, tag)));
        }
      }
    }
  }
}
