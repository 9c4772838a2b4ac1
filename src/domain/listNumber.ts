const LIST_NUMBER_PATTERN = /^\(?(?:\d{1,4}(?:\.\d{1,3}){0,3}|[a-z]|[ivxlc]{2,6})[.)] (?=.)/i;

/** Returns the number that starts an ordered list item, with its space, or an empty string. */
export function getListNumber(itemText: string): string {
  return LIST_NUMBER_PATTERN.exec(itemText)?.[0] ?? '';
}
