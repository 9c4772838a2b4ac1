import {getChineseDictionary} from './chineseDictionary';

/** Above the cost of every dictionary word. */
const UNKNOWN_CHARACTER_COST = 2000;

/** Returns the node in [`firstNode`, `endNode`) that has `label`, or 0. */
function findNode(labels: Uint16Array, firstNode: number, endNode: number, label: number): number {
  let low = firstNode;
  let high = endNode;
  while (low < high) {
    const middle = (low + high) >> 1;
    const middleLabel = labels[middle]!;
    if (middleLabel === label) {
      return middle;
    }
    if (middleLabel < label) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return 0;
}

/**
 * Finds the most probable words of the Han run [`start`, `end`) under a unigram model.
 * Element `i` of the result is the length of the word that begins at `start + i`.
 */
export function segmentHan(text: string, start: number, end: number): number[] {
  const {labels, childStarts, costs, codeUnitLabels, rootChildren} = getChineseDictionary();
  const runLength = end - start;
  // Hermes shifts every element when an array with holes is written from its end.
  const runLabels = new Array<number>(runLength).fill(0);
  const wordLengths = new Array<number>(runLength).fill(0);
  const suffixCosts = new Array<number>(runLength + 1).fill(0);

  for (let wordStart = runLength - 1; wordStart >= 0; wordStart--) {
    const label = codeUnitLabels[text.charCodeAt(start + wordStart)]!;
    runLabels[wordStart] = label;
    let bestEnd = wordStart + 1;
    let bestCost = UNKNOWN_CHARACTER_COST + suffixCosts[bestEnd]!;
    let node = rootChildren[label]!;
    for (let wordEnd = wordStart + 1; node !== 0; wordEnd++) {
      const wordCost = costs[node]!;
      if (wordCost !== 0 && wordCost + suffixCosts[wordEnd]! <= bestCost) {
        bestCost = wordCost + suffixCosts[wordEnd]!;
        bestEnd = wordEnd;
      }
      if (wordEnd === runLength) {
        break;
      }
      node = findNode(labels, childStarts[node]!, childStarts[node + 1]!, runLabels[wordEnd]!);
    }
    suffixCosts[wordStart] = bestCost;
    wordLengths[wordStart] = bestEnd - wordStart;
  }
  return wordLengths;
}
