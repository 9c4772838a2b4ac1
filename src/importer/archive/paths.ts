/** Producers disagree with their own references on letter case, normalization and slashes. */
export function normalizeEntryName(name: string): string {
  return name.replace(/\\/g, '/').replace(/^\//, '').normalize('NFC').toLowerCase();
}

/** Decodes percent escapes, and keeps a "%" that starts none. */
export function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Returns the entry path for the URL `reference` in the entry `basePath`, without a fragment. */
export function resolvePath(basePath: string, reference: string): string {
  const referencePath = decodePercentEscapes(reference.split('#', 1)[0] ?? '');
  if (referencePath === '') {
    return basePath;
  }
  const segments = referencePath.startsWith('/') ? [] : basePath.split('/').slice(0, -1);
  for (const segment of referencePath.split('/')) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '.' && segment !== '') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}
