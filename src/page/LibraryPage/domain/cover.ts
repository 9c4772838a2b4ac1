import {COVER_GRADIENTS} from '../../../design-system/tokens';

export function getCoverGradient(documentId: string) {
  const codeSum = [...documentId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COVER_GRADIENTS[codeSum % COVER_GRADIENTS.length]!;
}

/** Returns the first letter or digit, or an empty string. */
export function getCoverInitial(title: string): string {
  return /[\p{L}\p{N}]/u.exec(title)?.[0].toUpperCase() ?? '';
}
