import {startsLowerCase} from '../../txt/line';

const LETTERS = 'a-zß-öø-ɏά-ώа-џ';
const WORD = new RegExp(`[${LETTERS}-]+`, 'g');
const LAST_WORD = new RegExp(`([${LETTERS}]+-)?([${LETTERS}]*)-$`);
const FIRST_WORD = new RegExp(`^([${LETTERS}]*)(-[${LETTERS}])?`);
/** Bounds the search for the last word of a line. */
const MAX_WORD_LENGTH = 40;
/** Shorter words are also common syllables: "in-to", "be-low". */
const MIN_COMPOUND_PART_LENGTH = 3;
/** Hyphenated text breaks a word on far more lines than this. */
const MAX_UNHYPHENATED_SHARE = 0.015;
const MIN_SAMPLE_LINE_COUNT = 100;

const CONJUNCTION = /^(?:and|or|und|oder|bzw|sowie)$/;
const ENGLISH_COMPOUND_START = /^(?:self|well|(?:twen|thir|for|fif|six|seven|eigh|nine)ty)$/;
const ENGLISH_SUFFIX = /^(?:ish|less|ing|ed)/;

/** What replaces a hyphen at the end of a line. */
type HyphenReplacement = '' | '-' | '- ';

/** The document's own words, which tell a hyphenated word from a compound in any language. */
export class Vocabulary {
  private readonly words = new Set<string>();
  private readonly compoundStarts = new Set<string>();
  private readonly compoundEnds = new Set<string>();
  private lineCount = 0;
  private hyphenatedLineCount = 0;

  addPage(lines: {text: string}[]): void {
    const pageText = lines.map(line => line.text).join('\n');
    let followsHyphen = false;
    (pageText.toLowerCase().match(WORD) ?? []).forEach(word => {
      const endsInHyphen = word.length > 1 && word.endsWith('-');
      // Neither part of a broken word is a word.
      if (!endsInHyphen && !followsHyphen && !this.words.has(word)) {
        this.addWord(word);
      }
      this.hyphenatedLineCount += endsInHyphen ? 1 : 0;
      followsHyphen = endsInHyphen;
    });
    this.lineCount += lines.length;
  }

  /** Decides on the hyphen that ends `text`, where `nextText` is the next line. */
  resolveHyphen(text: string, nextText: string): HyphenReplacement {
    const [, earlierPart, start] = LAST_WORD.exec(text.slice(-MAX_WORD_LENGTH).toLowerCase()) ?? [];
    const [, end, laterPart] = FIRST_WORD.exec(nextText.toLowerCase()) ?? [];
    if (!start || !end || this.words.has(`${start}-${end}`)) {
      return '-';
    }
    if (this.words.has(start + end)) {
      return '';
    }
    if (CONJUNCTION.test(end) && !laterPart && this.isWord(start)) {
      return '- ';
    }
    const startsCapitalizedWord = !startsLowerCase(nextText) && startsLowerCase(text.slice(-2));
    const isInChain =
      (earlierPart !== undefined || laterPart !== undefined) &&
      this.words.has(start) &&
      this.words.has(end);
    const isCompound = startsCapitalizedWord || isInChain || this.isLikelyCompound(start, end);
    return isCompound || this.isUnhyphenated() ? '-' : '';
  }

  private addWord(word: string): void {
    this.words.add(word);
    if (word.includes('-')) {
      const parts = word.split('-');
      parts.slice(1).forEach((end, index) => {
        const start = parts[index]!;
        this.words.add(`${start}-${end}`).add(start).add(end);
        this.compoundStarts.add(start);
        this.compoundEnds.add(end);
      });
    }
  }

  private isWord(text: string): boolean {
    return text.length >= MIN_COMPOUND_PART_LENGTH && this.words.has(text);
  }

  private isLikelyCompound(start: string, end: string): boolean {
    if (ENGLISH_COMPOUND_START.test(start)) {
      return !ENGLISH_SUFFIX.test(end);
    }
    const hasPrecedent = this.compoundStarts.has(start) || this.compoundEnds.has(end);
    return hasPrecedent && this.isWord(start) && this.isWord(end);
  }

  /** A document that does not break words has a hyphen at a line end only in a compound. */
  private isUnhyphenated(): boolean {
    return (
      this.lineCount >= MIN_SAMPLE_LINE_COUNT &&
      this.hyphenatedLineCount <= MAX_UNHYPHENATED_SHARE * this.lineCount
    );
  }
}
