import {formatMathOperand, type MathOperand} from '../shared/formatMath';
import {
  getMarkerReplacement,
  isAttachedNumber,
  isCitationText,
  isLinkSymbol,
  isLocatorText,
  isNoteLinkText,
  isNoteReferenceText,
  isReferenceResidue,
} from '../shared/markers';
import {ParagraphBuffer} from '../shared/ParagraphBuffer';
import {formatSubscript, formatSuperscript} from '../shared/superscript';
import type {Attributes, ElementRole} from './classifyElement';
import {formatMathMlElement} from './formatMathMlElement';

/** Runs when an element closes. */
export type CloseAction = () => void;

/** The operands of MathML elements, by child index. */
const MATH_OPERANDS = new Map<string, readonly (MathOperand | null)[]>([
  ['msup', [null, 'superscript']],
  ['msub', [null, 'subscript']],
  ['msubsup', [null, 'subscript', 'superscript']],
  ['munderover', [null, 'subscript', 'superscript']],
  ['mfrac', ['numerator', 'denominator']],
  ['mroot', ['radicand', 'superscript']],
]);
/** The `alt` text of an illustrated initial, which is the first letter of a word. */
const INITIAL_LETTER = /^["“‘«]?[A-ZÀ-Þ]$/;
/** Floating text stands apart from the text beside it, unless it is the start of a word. */
const DROP_CAP = /^["“‘«„¿¡—]{0,2}\s?[A-ZÀ-ÞĀ-ӿ\u3040-\u9fff]?['’]?$/;

/** Writes the text of inline elements, without note references and page numbers. */
export class InlineWriter {
  readonly buffer = new ParagraphBuffer();
  /** Notes that stood inside the current paragraph, to be written after it. */
  readonly notes: string[] = [];
  private superscriptDepth = 0;
  private superscriptCount = 0;
  private removalCount = 0;
  private quotationDepth = 0;

  /** Starts an element, and returns the action that ends it if it needs one. */
  openElement(role: ElementRole, attributes: Attributes): CloseAction | null {
    switch (role) {
      case 'lineBreak':
        this.buffer.breakLine();
        return null;
      case 'line':
        this.endLine();
        return () => this.endLine();
      case 'floating':
        return this.transformContent(text => (DROP_CAP.test(text) ? text : ` ${text} `));
      case 'image':
        if (INITIAL_LETTER.test(attributes.alt ?? '') && !this.buffer.hasLineText) {
          this.buffer.append(attributes.alt ?? '');
        }
        return null;
      case 'quotation':
        return this.openQuotation();
      case 'link':
        return attributes.href?.includes('#') ? this.openFragmentLink() : null;
      case 'superscript':
        return this.openSuperscript();
      case 'subscript':
        return this.transformContent(formatSubscript);
      case 'noteReference':
        return this.transformContent(text =>
          isNoteReferenceText(text.trim()) ? this.removeReference(text) : text,
        );
      case 'locator':
      case 'locatorBlock':
        return this.transformContent(text =>
          isLocatorText(text.trim()) ? getMarkerReplacement(text) : text,
        );
      case 'inlineNote':
        return this.transformContent(text => this.deferNote(text));
      default:
        return null;
    }
  }

  /** Starts the element `name`, which is child `childIndex` of `parentName` inside `math`. */
  openMathElement(name: string, parentName: string, childIndex: number): CloseAction {
    const operand = MATH_OPERANDS.get(parentName)?.[childIndex];
    return this.transformContent(text => {
      const content = formatMathMlElement(name, text);
      return operand ? formatMathOperand(operand, content) : content;
    });
  }

  private transformContent(transform: (text: string) => string): CloseAction {
    const mark = this.buffer.createMark();
    return () => this.buffer.replaceSince(mark, transform);
  }

  private endLine(): void {
    if (this.buffer.hasLineText) {
      this.buffer.breakLine();
    }
  }

  private openQuotation(): CloseAction {
    const [openingQuote, closingQuote] = this.quotationDepth % 2 === 0 ? '“”' : '‘’';
    const close = this.transformContent(text =>
      /^["“„«‘]/.test(text) ? text : `${openingQuote}${text}${closingQuote}`,
    );
    this.quotationDepth += 1;
    return () => {
      this.quotationDepth -= 1;
      close();
    };
  }

  private openFragmentLink(): CloseAction {
    const initialSuperscriptCount = this.superscriptCount;
    const precedingText = this.buffer.lastPart;
    return this.transformContent(text => {
      if (isLinkSymbol(text.trim())) {
        return getMarkerReplacement(text);
      }
      const isRaised = this.superscriptDepth > 0 || this.superscriptCount > initialSuperscriptCount;
      const isReference =
        isNoteLinkText(text.trim(), isRaised) || isAttachedNumber(text, precedingText);
      return isReference ? this.removeReference(text) : text;
    });
  }

  private openSuperscript(): CloseAction {
    const initialRemovalCount = this.removalCount;
    const close = this.transformContent(text => {
      if (this.removalCount > initialRemovalCount && isReferenceResidue(text)) {
        return '';
      }
      return isCitationText(text.trim()) ? this.removeReference(text) : formatSuperscript(text);
    });
    this.superscriptDepth += 1;
    this.superscriptCount += 1;
    return () => {
      this.superscriptDepth -= 1;
      close();
    };
  }

  /** A marker that starts a line is the label of the note itself, and stays. */
  private removeReference(text: string): string {
    if (!this.buffer.hasLineText) {
      return `${text} `;
    }
    this.removalCount += 1;
    return getMarkerReplacement(text);
  }

  private deferNote(text: string): string {
    if (!this.buffer.hasLineText || isNoteReferenceText(text.trim())) {
      return this.removeReference(text);
    }
    this.notes.push(text);
    return '';
  }
}
