const BACKSLASH = 0x5c;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const APOSTROPHE = 0x27;
const MINUS = 0x2d;
const DIGIT_ZERO = 0x30;
const DIGIT_NINE = 0x39;

/** The specification's limits. They also bound the work per token. */
const MAX_WORD_LENGTH = 32;
const MAX_PARAMETER_LENGTH = 10;

const ByteClass = {TEXT: 0, LETTER: 1, SYNTAX: 2} as const;
const BYTE_CLASSES = Uint8Array.from({length: 256}, (_, byte) => {
  if ([BACKSLASH, OPEN_BRACE, CLOSE_BRACE, LINE_FEED, CARRIAGE_RETURN].includes(byte)) {
    return ByteClass.SYNTAX;
  }
  return /[a-z]/i.test(String.fromCharCode(byte)) ? ByteClass.LETTER : ByteClass.TEXT;
});
/** -1 for a byte that is no hexadecimal digit. */
const HEX_VALUES = Int8Array.from({length: 256}, (_, byte) =>
  '0123456789abcdef'.indexOf(String.fromCharCode(byte).toLowerCase()),
);

export interface RtfTokenHandler {
  openGroup(): void;
  closeGroup(): void;
  /** Receives a control word, or a control symbol such as "~". */
  handleControl(name: string, parameter: number | null): void;
  /** Receives literal text, in the current code page. */
  handleBytes(bytes: Uint8Array, start: number, end: number): void;
  /** Receives one byte of text that was written as an escape. */
  handleByte(byte: number): void;
}

export class RtfTokenizer {
  offset = 0;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly handler: RtfTokenHandler,
  ) {}

  /** Reads the tokens that start in the next `byteCount` bytes. */
  read(byteCount: number): void {
    const {bytes, handler} = this;
    const end = Math.min(this.offset + byteCount, bytes.length);
    const byteClasses = BYTE_CLASSES;
    const syntaxClass = ByteClass.SYNTAX;
    let offset = this.offset;
    while (offset < end) {
      const start = offset;
      const byte = bytes[offset++]!;
      if (byte === BACKSLASH) {
        offset = this.readControl(offset);
      } else if (byte === OPEN_BRACE) {
        handler.openGroup();
      } else if (byte === CLOSE_BRACE) {
        handler.closeGroup();
      } else if (byteClasses[byte] !== syntaxClass) {
        while (offset < end && byteClasses[bytes[offset]!] !== syntaxClass) {
          offset++;
        }
        handler.handleBytes(bytes, start, offset);
      }
    }
    this.offset = Math.min(offset, bytes.length);
  }

  /** Reads what follows a backslash, and returns the offset of the next token. */
  private readControl(start: number): number {
    const {bytes, handler} = this;
    const byte = bytes[start] ?? SPACE;
    if (BYTE_CLASSES[byte] === ByteClass.LETTER) {
      return this.readControlWord(start);
    }
    if (byte === APOSTROPHE) {
      const high = HEX_VALUES[bytes[start + 1] ?? 0]!;
      const low = HEX_VALUES[bytes[start + 2] ?? 0]!;
      if (high < 0 || low < 0) {
        return start + 1;
      }
      handler.handleByte(high * 16 + low);
      return start + 3;
    }
    if (byte === BACKSLASH || byte === OPEN_BRACE || byte === CLOSE_BRACE) {
      handler.handleByte(byte);
    } else if (byte === LINE_FEED || byte === CARRIAGE_RETURN) {
      handler.handleControl('par', null);
    } else {
      handler.handleControl(String.fromCharCode(byte), null);
    }
    return start + 1;
  }

  private readControlWord(start: number): number {
    const {bytes} = this;
    let offset = start;
    let byte = bytes[offset] ?? 0;
    let name = '';
    while (BYTE_CLASSES[byte] === ByteClass.LETTER && offset - start < MAX_WORD_LENGTH) {
      name += String.fromCharCode(byte);
      byte = bytes[++offset] ?? 0;
    }
    const sign = byte === MINUS && isDigit(bytes[offset + 1] ?? 0) ? -1 : 1;
    if (sign < 0) {
      byte = bytes[++offset] ?? 0;
    }
    const maxOffset = offset + MAX_PARAMETER_LENGTH;
    let parameter: number | null = null;
    while (isDigit(byte) && offset < maxOffset) {
      parameter = (parameter ?? 0) * 10 + sign * (byte - DIGIT_ZERO);
      byte = bytes[++offset] ?? 0;
    }
    if (byte === SPACE) {
      offset++;
    }
    this.handler.handleControl(name, parameter);
    // Raw binary data follows \bin, and may contain braces.
    return name === 'bin' ? offset + Math.max(parameter ?? 0, 0) : offset;
  }
}

function isDigit(byte: number): boolean {
  return byte >= DIGIT_ZERO && byte <= DIGIT_NINE;
}
