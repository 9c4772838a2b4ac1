export type Signature = 'pdf' | 'zip' | 'rtf' | 'ole' | 'html';

const HEADER_BYTE_COUNT = 1024;

/** Patterns over bytes as Latin-1. A text signature may follow a UTF-8 BOM and whitespace. */
/* eslint-disable no-control-regex -- Binary signatures contain control bytes. */
const SIGNATURE_PATTERNS: [Signature, RegExp][] = [
  ['pdf', /^(\xef\xbb\xbf)?\s*%PDF-/],
  ['zip', /^PK(\x03\x04|\x05\x06|\x07\x08)/],
  ['rtf', /^(\xef\xbb\xbf)?\s*\{\\rtf/],
  ['ole', /^\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1/],
  ['html', /^(\xef\xbb\xbf)?\s*(<\?xml[^>]*>\s*)?<(!doctype\s+html|html)[\s>]/i],
];
/* eslint-enable no-control-regex */

const OLE_DIRECTORY_ENTRY_BYTE_COUNT = 128;
/** The stream that holds a password-protected Office Open XML file. Its letter case is free. */
const ENCRYPTED_PACKAGE_NAME = Array.from('encryptedpackage');
const FIRST_NAME_BYTES = Array.from('eE', char => char.charCodeAt(0));

export function detectSignature(bytes: Uint8Array): Signature | null {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  return SIGNATURE_PATTERNS.find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}

/** Directory entries are aligned and begin with their name, so no sector chain has to be followed. */
export function hasEncryptedPackage(oleBytes: Uint8Array): boolean {
  // Names are in UTF-16LE.
  const readChar = (offset: number) =>
    String.fromCharCode((oleBytes[offset] ?? 0) + 0x100 * (oleBytes[offset + 1] ?? 0));
  const isNameAt = (offset: number) =>
    ENCRYPTED_PACKAGE_NAME.every(
      (char, index) => readChar(offset + 2 * index).toLowerCase() === char,
    );
  const byteCount = oleBytes.length;
  for (let offset = 0; offset < byteCount; offset += OLE_DIRECTORY_ENTRY_BYTE_COUNT) {
    if (FIRST_NAME_BYTES.includes(oleBytes[offset]!) && isNameAt(offset)) {
      return true;
    }
  }
  return false;
}
