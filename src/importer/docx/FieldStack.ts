import {isReferenceField} from '../shared/isReferenceField';
import {checkNestingDepth} from '../shared/limits';

const MAX_INSTRUCTION_CHAR_COUNT = 64;

interface Field {
  instruction: string;
  isInInstruction: boolean;
  /** True inside the instruction of an outer field, where no result is shown. */
  isOperand: boolean;
}

/** Tracks the open fields, which span runs and paragraphs. */
export class FieldStack {
  private readonly fields: Field[] = [];

  private get field(): Field | undefined {
    return this.fields[this.fields.length - 1];
  }

  get isInInstruction(): boolean {
    const {field} = this;
    return field !== undefined && (field.isInInstruction || field.isOperand);
  }

  /** True in a field whose raised result refers to a note or a source. */
  get isInReference(): boolean {
    return this.field !== undefined && isReferenceField(this.field.instruction);
  }

  /** Applies the `fldCharType` of a `fldChar` element. */
  applyFieldChar(type: string | undefined): void {
    if (type === 'begin') {
      checkNestingDepth(this.fields.length);
      this.fields.push({instruction: '', isInInstruction: true, isOperand: this.isInInstruction});
    } else if (type === 'separate' && this.field) {
      this.field.isInInstruction = false;
    } else if (type === 'end') {
      this.fields.pop();
    }
  }

  appendInstruction(text: string): void {
    if (this.field && this.field.instruction.length < MAX_INSTRUCTION_CHAR_COUNT) {
      this.field.instruction += text;
    }
  }

  openSimpleField(instruction: string): void {
    this.applyFieldChar('begin');
    this.appendInstruction(instruction);
    this.applyFieldChar('separate');
  }

  /** A field whose end was lost must not hide the rest of the document. */
  endParagraph(): void {
    while (this.isInInstruction) {
      this.fields.pop();
    }
  }
}
