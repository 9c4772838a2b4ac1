import type {XmlAttributes} from '../archive/xml';
import {formatMathOperand, type MathOperand} from '../shared/formatMath';
import type {ParagraphBuffer, TextMark} from '../shared/ParagraphBuffer';
import {getValue} from './properties';

const OPERANDS = new Map<string, MathOperand>([
  ['sup', 'superscript'],
  ['sub', 'subscript'],
  ['deg', 'superscript'],
  ['lim', 'subscript'],
  ['num', 'numerator'],
  ['den', 'denominator'],
]);

interface MathElement {
  name: string;
  mark: TextMark;
  prefix: string;
  suffix: string;
  separator: string;
  argumentCount: number;
}

/** The characters that Office Math draws around and between arguments unless it names others. */
const DEFAULT_CHARS = new Map<string, Partial<MathElement>>([
  ['d', {prefix: '(', suffix: ')', separator: '|'}],
  ['nary', {prefix: '∫'}],
  ['eqArr', {separator: '; '}],
  ['mr', {suffix: '; ', separator: ' '}],
  ['f', {prefix: ' ', suffix: ' '}],
  ['fName', {suffix: ' '}],
]);

/** Rewrites the text of Office Math elements in linear notation as they close. */
export class MathWriter {
  private readonly elements: MathElement[] = [];

  get isInMath(): boolean {
    return this.elements.length > 0;
  }

  openElement(name: string, attributes: XmlAttributes, buffer: ParagraphBuffer): void {
    const parent = this.elements[this.elements.length - 1];
    // A property element is a grandchild of its construct: d > dPr > begChr.
    const construct = this.elements[this.elements.length - 2];
    if (construct && (name === 'begChr' || (name === 'chr' && construct.name === 'nary'))) {
      construct.prefix = getValue(attributes) ?? '';
    } else if (construct && name === 'endChr') {
      construct.suffix = getValue(attributes) ?? '';
    } else if (construct && name === 'sepChr') {
      construct.separator = getValue(attributes) ?? '';
    } else if (parent && name === 'e') {
      buffer.append(
        parent.name === 'nary' ? ' ' : parent.argumentCount > 0 ? parent.separator : '',
      );
      parent.argumentCount += 1;
    }
    const mark = buffer.createMark();
    const chars = DEFAULT_CHARS.get(name);
    this.elements.push({
      name,
      mark,
      prefix: '',
      suffix: '',
      separator: '',
      argumentCount: 0,
      ...chars,
    });
  }

  closeElement(buffer: ParagraphBuffer): void {
    const element = this.elements.pop();
    if (element) {
      const isRadicand =
        element.name === 'e' && this.elements[this.elements.length - 1]?.name === 'rad';
      const operand = isRadicand ? 'radicand' : OPERANDS.get(element.name);
      buffer.replaceSince(element.mark, text =>
        operand ? formatMathOperand(operand, text) : element.prefix + text + element.suffix,
      );
    }
  }
}
