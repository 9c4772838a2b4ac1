import {normalizeEntryName} from '../archive/paths';
import type {RawBlock} from '../formatImporter';
import type {NavigationEntry} from './readNavigation';

/** An epigraph or a chapter number may precede a chapter's own heading by this many blocks. */
const MAX_LEADING_BLOCK_COUNT = 6;
const MAX_TITLE_CHAR_COUNT = 200;
/** Only a part and its first chapter share a target for good reason. */
const MAX_TARGET_ENTRY_COUNT = 6;
const IGNORED_TITLE_CHARS = /[\s!-/:-@[-`{-~\u00ad«»\u2000-\u206f\u3000-\u303f：，]/g;

/** Reduces a title to what a label and the printed title have in common. */
function getTitleKey(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(IGNORED_TITLE_CHARS, '');
}

/** Returns how many leading `blocks` print the title `label`, as "Chapter 1", "The Storm" do. */
function countTitleBlocks(blocks: readonly RawBlock[], label: string): number {
  const labelKey = getTitleKey(label);
  let titleKey = '';
  let titleBlockCount = 0;
  for (const [index, {text}] of blocks.entries()) {
    if (text.length > MAX_TITLE_CHAR_COUNT) {
      break;
    }
    const blockKey = getTitleKey(text);
    titleKey += blockKey;
    const isTitleSoFar = labelKey.startsWith(titleKey) || labelKey.endsWith(titleKey);
    const followsNumber = index === 1 && titleKey.length - blockKey.length < 12;
    if (blockKey !== '' && (isTitleSoFar || (followsNumber && blockKey === labelKey))) {
      titleBlockCount = index + 1;
    }
  }
  return titleBlockCount;
}

/**
 * Passes blocks on, and gives a heading to each chapter of the table of contents that has no
 * heading element: its printed title where that matches the label, else the label itself.
 */
export class ChapterHeadings {
  private readonly entriesByTarget = new Map<string, NavigationEntry[]>();
  private entryName = '';
  private hasHeadingElement = false;
  /** The entries whose target was reached, and the blocks held back since. */
  private pendingEntries: NavigationEntry[] = [];
  private leadingBlocks: RawBlock[] = [];

  constructor(
    entries: readonly NavigationEntry[],
    private readonly addBlock: (block: RawBlock) => void,
  ) {
    for (const entry of entries.filter(({label}) => label !== '')) {
      const target = `${entry.entryName}#${entry.fragment}`;
      const targetEntries = this.entriesByTarget.get(target) ?? [];
      if (targetEntries.length < MAX_TARGET_ENTRY_COUNT) {
        this.entriesByTarget.set(target, [...targetEntries, entry]);
      }
    }
  }

  startDocument(path: string): void {
    this.entryName = normalizeEntryName(path);
    this.hasHeadingElement = false;
    this.reachAnchor('');
  }

  reachAnchor(id: string): void {
    const target = `${this.entryName}#${id}`;
    const entries = this.entriesByTarget.get(target);
    if (entries) {
      this.entriesByTarget.delete(target);
      const parentEntries = this.leadingBlocks.length > 0 ? [] : this.pendingEntries;
      this.flush();
      const depth = entries[0]?.depth ?? 1;
      this.pendingEntries = [...parentEntries.filter(entry => entry.depth < depth), ...entries];
    }
  }

  write(block: RawBlock): void {
    if (block.kind === 'heading') {
      this.hasHeadingElement = true;
      this.pendingEntries = [];
    }
    this.leadingBlocks.push(block);
    if (this.pendingEntries.length === 0 || this.leadingBlocks.length > MAX_LEADING_BLOCK_COUNT) {
      this.flush();
    }
  }

  /** A document without text, such as a title drawn as an image, leaves its entry to the next. */
  endDocument({isCover}: {isCover: boolean}): void {
    if (isCover || this.leadingBlocks.length > 0) {
      this.flush();
    }
  }

  /** Forgets what is held back from a document that proved to be damaged. */
  discardDocument(): void {
    this.pendingEntries = [];
    this.leadingBlocks = [];
  }

  private flush(): void {
    const blocks = this.leadingBlocks;
    for (const {label, depth} of blocks.length > 0 ? this.pendingEntries : []) {
      const titleBlocks = blocks.splice(0, countTitleBlocks(blocks, label));
      const title = titleBlocks.map(({text}) => text).join(' ');
      // Where a document has headings, an entry between them points to a figure or a passage.
      if (title !== '' || !this.hasHeadingElement) {
        this.addBlock({kind: 'heading', text: title || label, headingLevel: depth});
      }
    }
    blocks.forEach(block => this.addBlock(block));
    this.pendingEntries = [];
    this.leadingBlocks = [];
  }
}
