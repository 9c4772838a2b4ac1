import {formatMathOperand} from '../shared/formatMath';

const FUNCTION_APPLICATION = '\u2061';
const INVISIBLE_OPERATOR = /[\u2062-\u2064]/;
const RELATION = /^[=<>≤≥≠≈≡→∈]$/;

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
