export function clampWordIndex(wordIndex: number, wordCount: number): number {
  return Math.max(0, Math.min(wordIndex, wordCount - 1));
}

export function getProgress(wordIndex: number, wordCount: number): number {
  return clampWordIndex(wordIndex, wordCount) / Math.max(1, wordCount - 1);
}

/** Rounds to a whole percentage, but reaches 100 only at the end. */
export function getPercentage(progress: number): number {
  return progress >= 1 ? 100 : Math.min(99, Math.round(progress * 100));
}

/**
 * Returns the index of the last item that starts at or before `wordIndex`, or -1.
 * `items` must be sorted by `firstWordIndex`.
 */
export function findIndexByWord(
  items: readonly {firstWordIndex: number}[],
  wordIndex: number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (items[middle]!.firstWordIndex <= wordIndex) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}
