import {MAX_TITLE_CHAR_COUNT} from '../domain/document';
import {normalizeTitle} from '../domain/title';
import {splitFileName} from './fileName';
import {normalizeText} from './normalizeText';

/** Bounds the work on a title of any length, and leaves room for whitespace that collapses. */
const MAX_RAW_TITLE_CHAR_COUNT = 10 * MAX_TITLE_CHAR_COUNT;

/** What authoring tools write when the author gave no title. */
const PLACEHOLDER_PATTERNS = [
  /^[[(]?(untitled|unknown|unspecified|anonymous|no title|none|null|title)( document)?[ \d_-]*[\])]?$/i,
  /^(sin título|sense títol|sans titre|senza titolo|ohne titel|unbenannt|izengabea|无标题|未命名)[ \d_-]*$/i,
  /^(new |word )?(document|documento|dokument)[ \d_-]*$/i,
  /^(powerpoint presentation|slide 1)$/i,
  /^(microsoft (office )?(word|powerpoint|excel)|\(microsoft word) - /i,
  /\.(docx?|dotx?|rtf|odt|pages|txt|md|x?html?|pdf|epub|tex|dvi|e?ps|indd|qx[dp]|pptx?|xlsx?|tmp)$/i,
  /^(about:blank$|(file|https?):\/\/\S*$|[a-z]:\\)/i,
  /^(urn:uuid:)?[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12}$/i,
  // Empty, ASCII punctuation only, or wrongly decoded.
  /^[ -/:-@[-`{-~]*$|\ufffd/,
];

function cleanTitle(rawTitle: string): string {
  return normalizeTitle(normalizeText(rawTitle.slice(0, MAX_RAW_TITLE_CHAR_COUNT)));
}

/** Returns a meaningful `metadataTitle`, else `fileName` without its extension, else null. */
export function chooseTitle(
  metadataTitle: string | undefined,
  fileName: string | null,
): string | null {
  const title = cleanTitle(metadataTitle ?? '');
  if (!PLACEHOLDER_PATTERNS.some(pattern => pattern.test(title))) {
    return title;
  }
  return cleanTitle(splitFileName(fileName ?? '').stem) || null;
}
