const NOTE_REFERENCE = /^\s*NOTEREF\b/i;
/** EndNote, Zotero and Mendeley insert citations as ADDIN fields. */
const CITATION = /^\s*(?:CITATION\b|ADDIN\s+(?:EN\.CITE|ZOTERO_ITEM|CSL_CITATION))/i;

/** True if the raised result of a Word field with this `instruction` refers to a note or a source. */
export function isReferenceField(instruction: string): boolean {
  return NOTE_REFERENCE.test(instruction) || CITATION.test(instruction);
}
