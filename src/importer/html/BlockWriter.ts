import type {RawBlock} from '../formatImporter';
import type {LineMode} from '../shared/joinLines';
import {TableWriter} from '../shared/TableWriter';
import {BlockQueue} from './BlockQueue';
import type {Attributes, ElementRole} from './classifyElement';
import type {CloseAction, InlineWriter} from './InlineWriter';
import {ListCounter, type MarkerWriter} from './ListCounter';
import type {StyleTrait} from './stylesheet';

const DEFAULT_ARIA_LEVEL = 2;
/** A CR at the end of a chunk may be the first half of a CRLF. */
const LINE_END = /\n|\r(?=[^\n])/;

/** What the enclosing block elements say about the text inside them. */
interface BlockScope {
  headingLevel: number | null;
  lineMode: LineMode;
  isPreformatted: boolean;
  /** True in a table of contents, whose entries carry their own numbers. */
  isNavigation: boolean;
  listCounter: ListCounter | null;
}

function getHeadingLevel(name: string, attributes: Attributes): number {
  const level = Number(/^h\d$/.test(name) ? name.charAt(1) : attributes['aria-level']);
  return Number.isInteger(level) && level >= 1 ? level : DEFAULT_ARIA_LEVEL;
}

function isUnnumbered(traits: readonly StyleTrait[]): boolean {
  return traits.includes('unnumbered') && !traits.includes('decimal');
}

/** Turns the buffered inline text into blocks at the boundaries of block elements. */
export class BlockWriter {
  private readonly queue: BlockQueue;
  private readonly table: TableWriter;
  private scope: BlockScope = {
    headingLevel: null,
    lineMode: 'prose',
    isPreformatted: false,
    isNavigation: false,
    listCounter: null,
  };
  /** The open list item, until its first block is written. */
  private pendingItem: {writeMarker?: MarkerWriter} | null = null;

  constructor(
    private readonly inline: InlineWriter,
    addBlock: (block: RawBlock) => void,
  ) {
    this.queue = new BlockQueue(addBlock);
    this.table = new TableWriter(block => this.queue.write(block));
  }

  get isInHeading(): boolean {
    return this.scope.headingLevel !== null;
  }

  appendText(text: string): void {
    const {buffer} = this.inline;
    if (this.scope.isPreformatted) {
      text.split(LINE_END).forEach((line, index) => {
        if (index > 0) {
          buffer.breakLine();
        }
        buffer.append(line);
      });
    } else {
      buffer.append(text);
    }
    if (buffer.isOversized) {
      this.writeTexts(buffer.takeCompleteTexts(this.scope.lineMode));
    }
  }

  /** Inside `pre`, a `code` element says that the lines are not wrapped prose. */
  markAsCode(): void {
    if (this.scope.isPreformatted) {
      this.scope = {...this.scope, lineMode: 'separate'};
    }
  }

  openElement(
    role: ElementRole,
    name: string,
    attributes: Attributes,
    traits: readonly StyleTrait[],
  ): CloseAction {
    const endsHeading = name === 'p' && this.isInHeading && !this.inline.buffer.isEmpty;
    this.endParagraph();
    if (endsHeading) {
      // The end tag of the heading is missing or names another level.
      this.scope = {...this.scope, headingLevel: null, lineMode: 'prose'};
    }
    const outerScope = this.scope;
    if (role === 'heading') {
      const headingLevel = getHeadingLevel(name, attributes);
      this.scope = {...outerScope, headingLevel, lineMode: 'joined'};
    } else if (role === 'preformatted') {
      this.scope = {...outerScope, isPreformatted: true, lineMode: 'wrapped'};
    } else if (role === 'list') {
      const isNumbered = name === 'ol' && !outerScope.isNavigation && !isUnnumbered(traits);
      const listCounter = isNumbered ? new ListCounter(attributes, traits) : null;
      this.scope = {...outerScope, listCounter};
      if (listCounter?.isDeferred) {
        this.queue.hold();
      }
    } else if (role === 'navigation') {
      this.scope = {...outerScope, isNavigation: true};
    } else if (role === 'listItem') {
      const writeMarker = outerScope.listCounter?.addItem(attributes);
      this.pendingItem = isUnnumbered(traits) ? {} : {writeMarker};
    } else if (role === 'row') {
      this.table.flush();
    } else if (role === 'cell') {
      this.table.startCell();
    }
    const closeInline = this.inline.openElement(role, attributes);
    return () => {
      closeInline?.();
      this.closeElement(role);
      this.scope = outerScope;
    };
  }

  /** Starts an element whose blocks are dropped if `isDropped` returns true at its end. */
  openOptionalElement(isDropped: () => boolean): CloseAction {
    this.flush();
    this.queue.hold();
    return () => {
      this.flush();
      if (isDropped()) {
        this.queue.discard();
      } else {
        this.queue.release();
      }
    };
  }

  /** Writes all buffered text. */
  flush(): void {
    this.endParagraph();
    this.table.flush();
  }

  private closeElement(role: ElementRole): void {
    this.endParagraph();
    if (role === 'list' && this.scope.listCounter?.isDeferred) {
      this.scope.listCounter.end();
      this.queue.release();
    } else if (role === 'listItem') {
      this.pendingItem = null;
    } else if (role === 'row') {
      this.table.flush();
    } else if (role === 'cell') {
      this.table.endCell();
    }
  }

  private endParagraph(): void {
    const {buffer, notes} = this.inline;
    this.writeTexts(buffer.takeTexts(this.pendingItem ? 'joined' : this.scope.lineMode));
    while (notes.length > 0) {
      this.table.write({kind: 'paragraph', text: notes.shift() ?? ''});
    }
  }

  private writeTexts(texts: readonly string[]): void {
    const {headingLevel} = this.scope;
    for (const text of texts) {
      const block: RawBlock =
        headingLevel === null
          ? {kind: this.pendingItem ? 'listItem' : 'paragraph', text}
          : {kind: 'heading', text, headingLevel};
      this.pendingItem?.writeMarker?.(block);
      this.pendingItem = null;
      this.table.write(block);
    }
  }
}
