/** Returns a UTF-8 Markdown file with a blank line between the sources of `blocks`. */
export function buildMarkdown(blocks: readonly string[]): Uint8Array {
  return new TextEncoder().encode(`${blocks.join('\n\n')}\n`);
}
