/** The generated file. Each string holds one integer per code unit, which Hermes loads unparsed. */
export interface SerializedChineseDictionary {
  /** Per trie node in breadth-first order, with the root first and siblings sorted. */
  labels: string;
  childCounts: string;
  costs: string;
  /** Pairs of a Traditional character and its Simplified form. */
  simplifiedPairs: string;
}

/** A trie of Simplified Chinese words. A node is an index into the arrays, and 0 is the root. */
export interface ChineseDictionary {
  /** The code unit that leads to each node. */
  labels: Uint16Array;
  /** The children of node `n` are the nodes from `childStarts[n]` up to `childStarts[n + 1]`. */
  childStarts: Uint32Array;
  /** The scaled negative log probability of the word that ends at each node, or 0 if none does. */
  costs: Uint16Array;
  /** By code unit in either script: the label under which the trie holds it, or 0. */
  codeUnitLabels: Uint16Array;
  /** By label: the child of the root, or 0. */
  rootChildren: Uint16Array;
}

const CODE_UNIT_COUNT = 0x10000;

let dictionary: ChineseDictionary | undefined;

function parseDictionary(serialized: SerializedChineseDictionary): ChineseDictionary {
  const nodeCount = serialized.labels.length;
  const labels = new Uint16Array(nodeCount);
  const childStarts = new Uint32Array(nodeCount + 1);
  const costs = new Uint16Array(nodeCount);
  const codeUnitLabels = new Uint16Array(CODE_UNIT_COUNT);
  const rootChildren = new Uint16Array(CODE_UNIT_COUNT);

  childStarts[0] = 1;
  for (let node = 0; node < nodeCount; node++) {
    const label = serialized.labels.charCodeAt(node);
    labels[node] = label;
    codeUnitLabels[label] = label;
    costs[node] = serialized.costs.charCodeAt(node);
    childStarts[node + 1] = childStarts[node]! + serialized.childCounts.charCodeAt(node);
  }
  for (let node = 1; node < childStarts[1]!; node++) {
    rootChildren[labels[node]!] = node;
  }
  const {simplifiedPairs} = serialized;
  for (let index = 0; index < simplifiedPairs.length; index += 2) {
    codeUnitLabels[simplifiedPairs.charCodeAt(index)] = simplifiedPairs.charCodeAt(index + 1);
  }
  return {labels, childStarts, costs, codeUnitLabels, rootChildren};
}

/** Loads the dictionary on first use, so that other languages never pay for it. */
export function getChineseDictionary(): ChineseDictionary {
  dictionary ??= parseDictionary(require('./generated/chineseDictionary.json'));
  return dictionary;
}
