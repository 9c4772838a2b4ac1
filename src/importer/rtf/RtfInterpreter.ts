import type {RawBlock} from '../formatImporter';
import {formatMathOperand} from '../shared/formatMath';
import {checkLimit} from '../shared/limits';
import {CodePageDecoder, decodeUnicodeEscape} from './codePages';
import {ATTACHED_FLOW_WORDS, DESTINATIONS, MATH_OPERANDS, SPECIAL_CHARACTERS} from './controlWords';
import {
  createChildState,
  createRootState,
  FORMATTERS,
  type GroupState,
  resetParagraphFormat,
} from './groupState';
import {RtfHeader} from './RtfHeader';
import type {RtfTokenHandler} from './RtfTokenizer';
import {type ParagraphFormat, TextFlow} from './TextFlow';

/** Word processors nest about 20 groups. */
export const MAX_GROUP_DEPTH = 1_000;
/** Text is copied once per level of notes, text boxes and equation parts. */
const MAX_FLOW_DEPTH = 32;
const MAX_PENDING_BYTE_COUNT = 2_048;
const LINE_SEPARATOR = 0x2028;
const PARAGRAPH_SEPARATOR = 0x2029;

/** Turns RTF tokens into blocks. */
export class RtfInterpreter implements RtfTokenHandler {
  readonly header = new RtfHeader();
  private readonly decoder = new CodePageDecoder();
  private readonly outerStates: GroupState[] = [];
  private state: GroupState;
  private flowDepth = 0;
  /** The fallback characters of the last `\u` escape that are still to come. */
  private skipCount = 0;
  private isAtGroupStart = false;
  private isAfterAsterisk = false;

  constructor(addBlock: (block: RawBlock) => void) {
    this.state = createRootState(new TextFlow(addBlock));
  }

  openGroup(): void {
    checkLimit('group depth', this.outerStates.length + 1, MAX_GROUP_DEPTH);
    this.endText();
    this.outerStates.push(this.state);
    this.state = createChildState(this.state);
    this.isAtGroupStart = true;
  }

  closeGroup(): void {
    this.endText();
    // The document's own group stays open, so a surplus brace does not drop the text after it.
    if (this.outerStates.length > 1) {
      this.popState();
    }
  }

  /** Closes the open groups and writes the last paragraph. */
  end(): void {
    this.endText();
    while (this.outerStates.length > 1) {
      this.popState();
    }
    this.endFlow();
  }

  handleBytes(bytes: Uint8Array, start: number, end: number): void {
    if (this.hasText()) {
      const textStart = Math.min(start + this.skipCount, end);
      this.skipCount -= textStart - start;
      this.decoder.appendRange(bytes, textStart, end);
      this.limitPendingBytes();
    }
  }

  handleByte(byte: number): void {
    if (this.skipCount > 0) {
      this.skipCount -= 1;
    } else if (this.hasText()) {
      this.decoder.append(byte);
      this.limitPendingBytes();
    }
  }

  handleControl(name: string, parameter: number | null): void {
    const {state, isAfterAsterisk} = this;
    if (state.destination === 'ignored') {
      return;
    }
    // OpenOffice also writes \* before a character style in the middle of a group of text.
    this.isAfterAsterisk = name === '*' && this.isAtGroupStart;
    this.isAtGroupStart = false;
    if (this.decoder.byteCount > 0) {
      this.flushBytes(false);
    }
    const format = FORMATTERS.get(name);
    if (name === 'u') {
      this.handleUnicodeEscape(parameter ?? 0);
    } else if (format) {
      format(state, parameter);
    } else if (DESTINATIONS.has(name) || isAfterAsterisk) {
      this.startDestination(name);
    } else if (SPECIAL_CHARACTERS.has(name)) {
      this.appendText(this.skipCount > 0 ? '' : SPECIAL_CHARACTERS.get(name)!);
      this.skipCount = Math.max(this.skipCount - 1, 0);
    } else {
      this.handleCommand(name, parameter ?? 0);
    }
  }

  private handleCommand(name: string, parameter: number): void {
    this.skipCount = 0;
    switch (name) {
      case 'ansicpg':
      case 'mac':
      case 'pc':
      case 'pca':
      case 'deff':
      case 'fcharset':
      case 'cpg':
        return this.header.handleControl(name, parameter, this.state);
      case 'par':
      case 'sect':
      case 'page':
      case 'column':
        return this.getVisibleFlow()?.endParagraph(this.getParagraphFormat());
      case 'line':
        return this.breakLine();
      case 'cell':
      case 'nestcell':
        return this.state.flow.endCell(this.getParagraphFormat());
      case 'row':
      case 'nestrow':
        return this.state.flow.endRow();
      case 'chftn':
        return this.state.flow.endRun();
      case 'msup':
      case 'msub':
      case 'mnum':
      case 'mden':
        return this.startMathOperand(name);
    }
  }

  private handleUnicodeEscape(parameter: number): void {
    if (parameter === LINE_SEPARATOR) {
      this.breakLine();
    } else if (parameter === PARAGRAPH_SEPARATOR) {
      this.handleCommand('par', 0);
    } else {
      this.appendText(decodeUnicodeEscape(parameter, this.header.getCodePage(this.state)));
    }
    this.skipCount = this.state.fallbackCharCount;
  }

  private startDestination(name: string): void {
    const {state} = this;
    if (name === 'ud') {
      // The Unicode half of a \upr pair belongs where the pair stands.
      state.destination = this.outerStates[this.outerStates.length - 1]?.outerDestination ?? 'body';
      return;
    }
    state.destination = DESTINATIONS.get(name) ?? 'ignored';
    if (name === 'title') {
      // A \upr pair gives the title twice, and its second half is the Unicode one.
      this.header.title = '';
    } else if (ATTACHED_FLOW_WORDS.has(name)) {
      const outerFlow = state.flow;
      if (name === 'footnote') {
        outerFlow.dropNoteMark();
      }
      this.startFlow(block => outerFlow.attachBlock(block));
    }
  }

  private startMathOperand(name: string): void {
    const outerFlow = this.state.flow;
    const operand = MATH_OPERANDS.get(name)!;
    this.startFlow(({text}) => outerFlow.appendText(formatMathOperand(operand, text), 'normal'));
  }

  private startFlow(addBlock: (block: RawBlock) => void): void {
    const {state, outerStates} = this;
    // A flow ends with its group, so a group starts at most one, and the document's group none.
    if (outerStates.length > 1 && state.flow === outerStates[outerStates.length - 1]?.flow) {
      checkLimit('note, text box and equation depth', ++this.flowDepth, MAX_FLOW_DEPTH);
      const outerFlow = state.flow;
      const outerFormat = this.getParagraphFormat();
      state.flow = new TextFlow(block => {
        addBlock(block);
        if (outerFlow.isOversized) {
          outerFlow.endParagraph(outerFormat);
        }
      });
      state.baseline = 'normal';
      resetParagraphFormat(state);
    }
  }

  private endFlow(): void {
    this.state.flow.endParagraph(this.getParagraphFormat());
    this.state.flow.endRow();
  }

  private popState(): void {
    const outerState = this.outerStates.pop()!;
    if (outerState.flow !== this.state.flow) {
      this.endFlow();
      this.flowDepth -= 1;
    }
    const {field} = this.state;
    this.state = outerState;
    if (field && field !== outerState.field) {
      this.appendText(field.getImpliedText());
    }
  }

  private hasText(): boolean {
    const {destination} = this.state;
    return destination !== 'ignored' && destination !== 'container';
  }

  private getVisibleFlow(): TextFlow | null {
    const {destination, isHidden, isDeleted, flow} = this.state;
    return destination === 'body' && !isHidden && !isDeleted ? flow : null;
  }

  private getParagraphFormat(): ParagraphFormat {
    const {isInList, isInTable} = this.state;
    return {headingLevel: this.header.getHeadingLevel(this.state), isInList, isInTable};
  }

  private breakLine(): void {
    this.getVisibleFlow()?.breakLine();
    this.limitParagraph();
  }

  private appendText(text: string): void {
    const {state} = this;
    if (state.destination === 'body') {
      this.appendBodyText(text);
    } else if (state.destination === 'fieldInstruction') {
      state.field?.appendInstruction(text);
    } else if (state.destination === 'listMarker') {
      state.flow.appendMarkerText(text);
    } else if (this.hasText()) {
      this.header.appendText(text, state);
    }
  }

  private appendBodyText(text: string): void {
    const {field, baseline} = this.state;
    if (field) {
      field.hasResult = true;
    }
    if (text !== '' && !(baseline === 'raised' && field?.isReference())) {
      this.getVisibleFlow()?.appendText(text, baseline);
      this.limitParagraph();
    }
  }

  private limitParagraph(): void {
    if (this.state.flow.isOversized) {
      this.state.flow.endParagraph(this.getParagraphFormat());
    }
  }

  private limitPendingBytes(): void {
    if (this.decoder.byteCount > MAX_PENDING_BYTE_COUNT) {
      this.flushBytes(true);
    }
  }

  private flushBytes(stream: boolean): void {
    this.appendText(this.decoder.takeText(this.header.getCodePage(this.state), stream));
  }

  private endText(): void {
    if (this.decoder.byteCount > 0) {
      this.flushBytes(false);
    }
    this.skipCount = 0;
    this.isAtGroupStart = false;
    this.isAfterAsterisk = false;
  }
}
