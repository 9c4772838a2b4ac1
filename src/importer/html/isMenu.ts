/** Any menu may have this much text outside links, for its labels. */
const MAX_LABEL_CHAR_COUNT = 200;
/** A menu that consists mostly of links may also describe them. */
const MAX_DESCRIPTION_CHAR_COUNT = 2_000;

/** False if a navigation element has so much text outside links that it may hold the article. */
export function isMenu(linkedCharCount: number, unlinkedCharCount: number): boolean {
  const isMostlyLinks = linkedCharCount > unlinkedCharCount;
  return unlinkedCharCount <= (isMostlyLinks ? MAX_DESCRIPTION_CHAR_COUNT : MAX_LABEL_CHAR_COUNT);
}
