import {formatSubscript, formatSuperscript} from './superscript';

/** The position of an operand in a MathML or Office Math construct. */
export type MathOperand = 'superscript' | 'subscript' | 'numerator' | 'denominator' | 'radicand';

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
