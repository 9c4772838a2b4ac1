import {startsLowerCase} from './characters';

const LETTERS = 'a-zß-öø-ɏά-ώа-џ';
const WORD = new RegExp(`[${LETTERS}-]+`, 'g');
const LAST_WORD = new RegExp(`([${LETTERS}]+-)?([${LETTERS}]*)-$`);
const FIRST_WORD = new RegExp(`^([${LETTERS}]*)(-[${LETTERS}])?`);
/** Bounds the search for the last word of a line. */
const MAX_WORD_LENGTH = 40;
/** Shorter words are also common syllables: "in-to", "be-low". */
const MIN_COMPOUND_PART_LENGTH = 3;
/** Hyphenated text breaks a word on far more lines than this. */
const MAX_UNHYPHENATED_SHARE = 0.025;
/** Unhyphenated text confirms a few breaks too, where it spells a compound in both ways. */
const MIN_CONFIRMED_BREAK_SHARE = 0.2;
const MIN_SAMPLE_LINE_COUNT = 40;
/** Shorter lines are rarely wrapped, so they say nothing about hyphenation. */
const MIN_SAMPLE_LINE_LENGTH = 30;

const CONJUNCTION = /^(?:and|or|und|oder|bis|bzw|sowie)$/;
const ENGLISH_COMPOUND_START = /^(?:self|well|(?:twen|thir|for|fif|six|seven|eigh|nine)ty)$/;
const ENGLISH_PREFIX =
  /^(?:.{1,3}|over|under|fore|with|there|where|here|some|every|counter|super|through)$/;
const ENGLISH_SUFFIX =
  /^(?:ish|less|ness|ing|ed|est|able|ward|ship|hood|like|wise|some|age|ally|ant|sel[fv])/;
const ENGLISH_PARTICIPLE = /^(?!e[nr]ed)[^aeiou]*[aeiou]+[^aeiou]+ed$/;

/** What replaces a hyphen at the end of a line. */
type HyphenReplacement = '' | '-' | '- ';

function splitBrokenWord(text: string, nextText: string) {
  const [, earlierPart, start] = LAST_WORD.exec(text.slice(-MAX_WORD_LENGTH).toLowerCase()) ?? [];
  const [, end, laterPart] = FIRST_WORD.exec(nextText.toLowerCase()) ?? [];
  return {start, end, hasOtherHyphen: earlierPart !== undefined || laterPart !== undefined};
}

/** The document's own words, which tell a hyphenated word from a compound in any language. */
export class Vocabulary {
  private readonly words = new Set<string>();
  private readonly compoundStarts = new Set<string>();
  private readonly compoundEnds = new Set<string>();
  private sampleLineCount = 0;
  private brokenWordCount = 0;
  /** The first part of a broken word whose rest is yet to come, possibly on the next page. */
  private brokenStart = '';
  /** Broken words that also occur whole. */
  private confirmedBreakCount = 0;

  addPage(lines: {text: string}[]): void {
    const pageText = lines
      .map(({text}) => (text.endsWith(' -') ? `${text.slice(0, -2)}-` : text))
      .join('\n');
    (pageText.toLowerCase().match(WORD) ?? []).forEach(word => {
      // Neither part of a broken word is a word.
      if (this.brokenStart !== '') {
        this.brokenWordCount++;
        this.confirmedBreakCount += this.words.has(this.brokenStart + word) ? 1 : 0;
        this.brokenStart = '';
      } else if (!this.words.has(word)) {
        this.brokenStart = word.endsWith('-') ? word.slice(0, -1) : '';
        this.addWord(word);
      }
    });
    this.sampleLineCount += lines.filter(line => line.text.length >= MIN_SAMPLE_LINE_LENGTH).length;
  }

  /** True if the dash in "per -", at a line end, is a hyphen that was drawn after a small gap. */
  isDetachedHyphen(text: string, nextText: string): boolean {
    const {start, end} = splitBrokenWord(`${text.slice(0, -2)}-`, nextText);
    if (!start || !end || !startsLowerCase(nextText)) {
      return false;
    }
    const isFragment = !this.words.has(start) || !this.words.has(end);
    return this.words.has(start + end) || (this.hasConfirmedHyphenation() && isFragment);
  }

  /** Decides on the hyphen that ends `text`, where `nextText` is the next line. */
  resolveHyphen(text: string, nextText: string): HyphenReplacement {
    const {start, end, hasOtherHyphen} = splitBrokenWord(text, nextText);
    if (!start || !end || this.words.has(`${start}-${end}`)) {
      return '-';
    }
    if (this.words.has(start + end)) {
      return '';
    }
    if (CONJUNCTION.test(end) && !hasOtherHyphen && this.isWord(start)) {
      return '- ';
    }
    const startsCapitalizedWord = !startsLowerCase(nextText) && startsLowerCase(text.slice(-2));
    const isInChain = hasOtherHyphen && this.words.has(start) && this.words.has(end);
    // Hyphenation leaves at least two letters on a line, so "x-" is part of a compound.
    const isSingleLetter = start.length === 1 && this.words.has(end);
    const isCompound =
      isSingleLetter || startsCapitalizedWord || isInChain || this.isLikelyCompound(start, end);
    return isCompound || this.isUnhyphenated() ? '-' : '';
  }

  private addWord(word: string): void {
    if (word.endsWith('-')) {
      return;
    }
    this.words.add(word);
    const parts = word.split('-');
    parts.slice(1).forEach((end, index) => {
      const start = parts[index]!;
      this.words.add(`${start}-${end}`).add(start).add(end);
      this.compoundStarts.add(start);
      this.compoundEnds.add(end);
    });
  }

  private isWord(text: string): boolean {
    return text.length >= MIN_COMPOUND_PART_LENGTH && this.words.has(text);
  }

  private isLikelyCompound(start: string, end: string): boolean {
    const isEnglish = this.words.has('the');
    if (isEnglish && ENGLISH_SUFFIX.test(end)) {
      return false;
    }
    if (ENGLISH_COMPOUND_START.test(start)) {
      return true;
    }
    // English hyphenates an uncommon pair of words, where German writes it as one.
    if (isEnglish && !ENGLISH_PREFIX.test(start) && this.isWord(start)) {
      return this.isWord(end) || ENGLISH_PARTICIPLE.test(end);
    }
    const hasPrecedent = this.compoundStarts.has(start) || this.compoundEnds.has(end);
    return hasPrecedent && this.isWord(start) && this.isWord(end);
  }

  private hasConfirmedHyphenation(): boolean {
    return this.confirmedBreakCount > MIN_CONFIRMED_BREAK_SHARE * this.brokenWordCount;
  }

  /** A document that does not break words has a hyphen at a line end only in a compound. */
  private isUnhyphenated(): boolean {
    return (
      !this.hasConfirmedHyphenation() &&
      this.sampleLineCount >= MIN_SAMPLE_LINE_COUNT &&
      this.brokenWordCount <= MAX_UNHYPHENATED_SHARE * this.sampleLineCount
    );
  }
}
