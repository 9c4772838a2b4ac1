import {formatSubscript, formatSuperscript} from '../inline/superscript';

/** The position of an operand in a MathML or Office Math construct. */
export type MathOperand = 'superscript' | 'subscript' | 'numerator' | 'denominator' | 'radicand';

const FUNCTION_APPLICATION = '\u2061';
const INVISIBLE_OPERATOR = /[\u2062-\u2064]/;
const RELATION = /^[=<>≤≥≠≈≡→∈]$/;

function groupOperand(text: string): string {
  return /[\s+\-−×·⋅/=±]|\d[a-zα-ω]/.test(text) ? `(${text})` : text;
}

/** Writes an operand in linear notation, so that ½ does not become 12. */
export function formatMathOperand(operand: MathOperand, text: string): string {
  const trimmedText = text.trim();
  switch (operand) {
    case 'superscript': {
      const exponent = formatSuperscript(trimmedText);
      const isOnBaseline = /[a-zα-ω]/i.test(exponent);
      return isOnBaseline ? `^${groupOperand(trimmedText)}` : exponent;
    }
    case 'subscript': {
      const index = formatSubscript(trimmedText);
      return index === trimmedText && index !== '' ? `_${groupOperand(index)}` : index;
    }
    case 'numerator':
      return groupOperand(trimmedText);
    case 'denominator':
      return `/${groupOperand(trimmedText)}`;
    case 'radicand':
      return `√${groupOperand(trimmedText)}`;
  }
}

/** Writes the content `text` of the MathML element `name` in linear notation. */
export function formatMathMlElement(name: string, text: string): string {
  switch (name) {
    case 'mi':
    case 'mn':
      return text.trim();
    case 'mo':
      return text
        .trim()
        .replace(FUNCTION_APPLICATION, ' ')
        .replace(INVISIBLE_OPERATOR, '')
        .replace(RELATION, ' $& ');
    case 'msqrt':
      return formatMathOperand('radicand', text);
    // Without the spaces, 2½ would read as 21/2.
    case 'mfrac':
    case 'mtd':
      return ` ${text} `;
    default:
      return text;
  }
}
