/**
 * A dash that opens a line of dialogue (en dash, em dash, or no space after it) is no bullet.
 * Word takes its bullets from symbol fonts, in the private use area.
 */
const BULLET = /^(?:[-*+]\s+(?![-*+]\s|[-*+]?$|\s)|[•◦▪▫‣⁃●○■□·]\s*(?=\S)|[\uf000-\uf0ff]\s+)/;
const NUMBER = /^(?:(?:\d{1,3}[.)]|\(\d{1,3}\)|[a-z]\)|\((?:[a-z]|[ivx]{2,4})\))\s|\d{1,3}、)/;
const LETTER = /^[a-z]\.\s+[A-Z]/;

/** Returns the text of a list item, with its number but without a bullet, or null for other text. */
export function parseListItem(text: string): string | null {
  const bullet = BULLET.exec(text);
  if (bullet) {
    return text.slice(bullet[0].length);
  }
  return NUMBER.test(text) || LETTER.test(text) ? text : null;
}
