import iconv from 'iconv-lite';

/** Hard-wraps `text` at spaces, as a text editor does. */
export function wrapText(text: string, width: number, indent = ''): string {
  const line = new RegExp(`(.{1,${width - indent.length}})(?: |$)`, 'g');
  return text.replace(line, `${indent}$1\n`).trimEnd();
}

export function encodeText(text: string, encoding = 'utf-8'): Uint8Array {
  return new Uint8Array(iconv.encode(text, encoding));
}

/** Returns a text file with `paragraphs` hard-wrapped at 72 columns. */
export function buildTxt(paragraphs: readonly string[], encoding = 'utf-8'): Uint8Array {
  return encodeText(paragraphs.map(text => `${wrapText(text, 72)}\n`).join('\n'), encoding);
}
