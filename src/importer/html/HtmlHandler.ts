import type {Handler} from 'htmlparser2';
import type {RawBlock} from '../formatImporter';
import {checkLimit, MAX_HTML_DEPTH} from '../shared/limits';
import {BlockWriter} from './BlockWriter';
import {classifyElement, isBlockRole, type Attributes, type ElementRole} from './classifyElement';
import {InlineWriter, type CloseAction} from './InlineWriter';
import {isMenu} from './isMenu';
import {
  getStyleTraits,
  MAX_STYLESHEET_CHAR_COUNT,
  parseStylesheet,
  type StyleTrait,
  type Stylesheet,
} from './stylesheet';

const MAX_STYLESHEET_COUNT = 32;

export interface HtmlOptions {
  addBlock(block: RawBlock): void;
  /** True in a book, where a `nav` element is the contents page and not a site's menu. */
  isBook?: boolean;
  stylesheets?: readonly Stylesheet[];
  /** Receives the `id` of each element, after the blocks before that element are written. */
  onAnchor?(id: string): void;
}

interface OpenElement {
  name: string;
  childCount: number;
  close: CloseAction | null;
}

/** Receives the events of an htmlparser2 `Parser` and writes the readable text as blocks. */
export class HtmlHandler implements Partial<Handler> {
  title: string | undefined;
  private readonly inline = new InlineWriter();
  private readonly blocks: BlockWriter;
  private readonly stylesheets: Stylesheet[];
  private readonly openElements: OpenElement[] = [];
  private isSkipping = false;
  private isInMath = false;
  private linkDepth = 0;
  private linkedCharCount = 0;
  private unlinkedCharCount = 0;
  /** True while the parser closes an element that has no end tag. */
  private isEndTagImplied = false;
  /** The content of the open `title` or `style` element. */
  private rawText: string | null = null;

  constructor(private readonly options: HtmlOptions) {
    this.blocks = new BlockWriter(this.inline, options.addBlock);
    this.stylesheets = (options.stylesheets ?? []).slice(0, MAX_STYLESHEET_COUNT);
  }

  onopentag(name: string, attributes: Attributes): void {
    checkLimit('HTML nesting depth', this.openElements.length + 1, MAX_HTML_DEPTH);
    const close = this.isSkipping ? null : this.openElement(name, attributes);
    this.openElements.push({name, childCount: 0, close});
    this.linkDepth += name === 'a' ? 1 : 0;
    const anchor = attributes.id ?? (name === 'a' ? attributes.name : undefined);
    if (anchor) {
      this.options.onAnchor?.(anchor);
    }
  }

  onclosetag(name: string, isImplied: boolean): void {
    this.linkDepth -= name === 'a' ? 1 : 0;
    this.isEndTagImplied = isImplied;
    this.openElements.pop()?.close?.();
  }

  ontext(text: string): void {
    if (this.rawText !== null) {
      this.rawText += this.rawText.length > MAX_STYLESHEET_CHAR_COUNT ? '' : text;
    } else if (!this.isSkipping) {
      const charCount = text.trim().length;
      if (this.linkDepth > 0) {
        this.linkedCharCount += charCount;
      } else {
        this.unlinkedCharCount += charCount;
      }
      // Whitespace between MathML elements is only indentation.
      this.blocks.appendText(this.isInMath && charCount === 0 ? '' : text);
    }
  }

  onend(): void {
    this.blocks.flush();
  }

  private openElement(qualifiedName: string, attributes: Attributes): CloseAction | null {
    const name = qualifiedName.includes(':') ? removeKnownPrefix(qualifiedName) : qualifiedName;
    const traits = getStyleTraits(name, attributes, this.stylesheets);
    const role = this.resolveRole(name, attributes, traits);
    if (role === 'skipped') {
      this.isSkipping = true;
      return () => (this.isSkipping = false);
    }
    if (role === 'navigation' && !this.options.isBook) {
      return this.openSiteNavigation();
    }
    if (isBlockRole(role)) {
      return this.blocks.openElement(role, name, attributes, traits);
    }
    if (role === 'title') {
      return this.collectRawText(text => (this.title ??= text.trim()));
    }
    if (role === 'style') {
      return this.collectRawText(css => this.addStylesheet(css, attributes.media));
    }
    if (this.isInMath || name === 'math') {
      return this.openMathElement(name);
    }
    if (role === 'code') {
      this.blocks.markAsCode();
    }
    return this.inline.openElement(role, attributes);
  }

  /** Decides the roles that depend on where the element stands. */
  private resolveRole(name: string, attributes: Attributes, traits: StyleTrait[]): ElementRole {
    // An SVG root is a page of a book. An embedded one is an image.
    if (name === 'svg' && this.openElements.length === 0 && this.options.isBook) {
      return 'block';
    }
    const role = classifyElement(name, attributes, traits);
    if (role === 'control') {
      const isPartOfText = this.blocks.isInHeading || this.inline.buffer.hasLineText;
      return isPartOfText ? 'inline' : 'skipped';
    }
    return role;
  }

  /** Drops a menu, but keeps an element that has no end tag or that wraps the page's own text. */
  private openSiteNavigation(): CloseAction {
    const {linkedCharCount, unlinkedCharCount} = this;
    return this.blocks.openOptionalElement(
      () =>
        !this.isEndTagImplied &&
        isMenu(this.linkedCharCount - linkedCharCount, this.unlinkedCharCount - unlinkedCharCount),
    );
  }

  private openMathElement(name: string): CloseAction {
    const parent = this.openElements[this.openElements.length - 1];
    if (!this.isInMath || !parent) {
      this.isInMath = true;
      return () => (this.isInMath = false);
    }
    parent.childCount += 1;
    return this.inline.openMathElement(name, removeKnownPrefix(parent.name), parent.childCount - 1);
  }

  private collectRawText(onComplete: (text: string) => void): CloseAction {
    this.rawText = '';
    return () => {
      onComplete(this.rawText ?? '');
      this.rawText = null;
    };
  }

  private addStylesheet(css: string, media = 'all'): void {
    if (
      /^\s*(?:all|screen)?\s*(?:,|$)/.test(media) &&
      this.stylesheets.length < MAX_STYLESHEET_COUNT
    ) {
      this.stylesheets.push(parseStylesheet(css));
    }
  }
}

/** XHTML may bind HTML, MathML or SVG to a prefix. Word's `o:p` must not become `p`. */
function removeKnownPrefix(name: string): string {
  return name.replace(/^(?:x?html|m|mml|svg):/, '');
}
