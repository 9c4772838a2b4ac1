const DEFINITION = /^[ >]{0,8}\[([^[\]\n]{1,200})\]:/gm;
const REFERENCE = /\[([^[\]^][^[\]]{0,199})\]/g;
/** Bounds memory. References to later definitions stay in brackets. */
const MAX_LABEL_COUNT = 100_000;

function normalizeLabel(label: string): string {
  return label.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** The link and footnote labels of a whole document, since a definition can follow its use. */
export class LabelIndex {
  hasFootnotes = false;
  private readonly labels = new Set<string>();

  addDefinitions(markdown: string): void {
    if (markdown.includes(']:') && this.labels.size < MAX_LABEL_COUNT) {
      for (const [, label = ''] of markdown.matchAll(DEFINITION)) {
        this.labels.add(normalizeLabel(label));
        this.hasFootnotes ||= label.startsWith('^');
      }
    }
  }

  has(label: string): boolean {
    return this.labels.has(normalizeLabel(label));
  }

  /** Returns Markdown that defines, with a placeholder target, each link label in `markdown`. */
  formatDefinitions(markdown: string): string {
    if (this.labels.size === 0 || !markdown.includes('[')) {
      return '';
    }
    const labels = Array.from(markdown.matchAll(REFERENCE), match =>
      normalizeLabel(match[1] ?? ''),
    );
    return Array.from(new Set(labels))
      .filter(label => label !== '' && !label.endsWith('\\') && this.labels.has(label))
      .map(label => `[${label}]: /\n\n`)
      .join('');
  }
}
