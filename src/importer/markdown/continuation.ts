import type {MarkedToken, Token, Tokens} from 'marked';

const FENCE = /^ {0,3}(`{3,}|~{3,})/;
const RAW_HTML_START = /^ {0,3}<(!--|script|style|pre)/i;

function isBlockToken(token: Token): boolean {
  return token.type !== 'space' && token.type !== 'def';
}

export function findLastBlock(tokens: readonly Token[]): MarkedToken | undefined {
  return tokens.filter(isBlockToken).pop() as MarkedToken | undefined;
}

/** Returns the opening fence of a code block that has no closing fence, else "". */
function getOpenFence({raw}: Tokens.Code): string {
  const fence = FENCE.exec(raw)?.[1];
  const lines = raw.trimEnd().split('\n');
  const lastLine = lines[lines.length - 1] ?? '';
  const closingFence = FENCE.exec(lastLine)?.[1];
  const isClosed =
    lines.length > 1 && lastLine.trim() === closingFence && closingFence.startsWith(fence ?? '');
  return fence && !isClosed ? `${fence}\n` : '';
}

/** Returns the start tag of a comment or raw element that has no end, else "". */
function getOpenTag({raw}: Tokens.HTML | Tokens.Tag): string {
  const name = RAW_HTML_START.exec(raw)?.[1]?.toLowerCase();
  if (name === '!--') {
    return raw.includes('-->') ? '' : '<!--\n';
  }
  return name && !raw.toLowerCase().includes(`</${name}>`) ? `<${name}>\n` : '';
}

/** Without the block that contained it, indented content would be a code block. */
function removeIndent(part: string): string {
  const indentWidth = /^\n*([ \t]*)/.exec(part)?.[1]?.length ?? 0;
  return indentWidth > 0 ? part.replace(new RegExp(`^[ \\t]{1,${indentWidth}}`, 'gm'), '') : part;
}

/** Rewrites `part` so that it parses on its own as it would after `previousPart`. */
export function resumeBlock(part: string, previousPart: string, lastBlock?: MarkedToken): string {
  const isAfterBlankLine = previousPart.endsWith('\n\n') || part.startsWith('\n');
  switch (lastBlock?.type) {
    case 'code':
      return getOpenFence(lastBlock) + part;
    case 'html': {
      const isOpen = !isAfterBlankLine && !RAW_HTML_START.test(lastBlock.raw);
      return (isOpen ? '<div>\n' : getOpenTag(lastBlock)) + part;
    }
    case 'table': {
      const columnCount = lastBlock.header.length;
      const header = `${'| '.repeat(columnCount)}|\n${'|-'.repeat(columnCount)}|\n`;
      return isAfterBlankLine ? part : header + part;
    }
    case 'list':
      return removeIndent(part);
    case 'paragraph':
      return isAfterBlankLine ? part : part.trimStart();
    default:
      return part;
  }
}

/** Continues the numbers of an ordered list whose source repeats one number ("1.", "1.", "1."). */
export function resumeNumbering(lastBlock: MarkedToken | undefined, tokens: Token[]): void {
  const firstBlock = tokens.find(isBlockToken) as MarkedToken | undefined;
  if (lastBlock?.type === 'list' && lastBlock.ordered && firstBlock?.type === 'list') {
    const lastSourceNumber = parseInt(lastBlock.items[lastBlock.items.length - 1]?.raw ?? '', 10);
    if (firstBlock.start === lastSourceNumber || firstBlock.start === lastSourceNumber + 1) {
      firstBlock.start = Number(lastBlock.start) + lastBlock.items.length;
    }
  }
}
