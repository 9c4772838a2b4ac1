import {isReferenceField} from '../shared/isReferenceField';
import {decodeSymbolByte} from '../shared/symbolFont';

const MAX_INSTRUCTION_CHAR_COUNT = 300;
const SYMBOL_INSTRUCTION = /^\s*SYMBOL +(\d{2,3}) +\\f +"Symbol"/i;
/** Word's phonetic guide: `EQ … \o\ad(\s\up 9(reading),base text)`. */
const RUBY_INSTRUCTION = /^\s*EQ .*\\s\\up ?\d+\([^()]*\)[,;]([^()]*)\)/i;

/** One `\field` group. Its result is ordinary text, except as these methods say. */
export class Field {
  hasResult = false;
  private instruction = '';

  appendInstruction(text: string): void {
    this.instruction = (this.instruction + text).slice(0, MAX_INSTRUCTION_CHAR_COUNT);
  }

  /** True if a raised result refers to a note or a source. */
  isReference(): boolean {
    return isReferenceField(this.instruction);
  }

  /** Returns the text of a field that Word saves without a result, else "". */
  getImpliedText(): string {
    if (this.hasResult) {
      return '';
    }
    const symbolCode = SYMBOL_INSTRUCTION.exec(this.instruction)?.[1];
    return symbolCode
      ? decodeSymbolByte(Number(symbolCode))
      : (RUBY_INSTRUCTION.exec(this.instruction)?.[1] ?? '');
  }
}
