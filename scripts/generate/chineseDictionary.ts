// Derives the word segmentation dictionary from jieba's word frequencies (MIT) and OpenCC's
// Traditional Chinese tables (Apache-2.0).
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {Converter} from 'opencc-js';
import type {SerializedChineseDictionary} from '../../src/domain/text/chineseDictionary';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/domain/text/generated');
const PACKAGE_DIRECTORY = path.join(__dirname, '../../node_modules');
const LICENSE_PATHS = [
  '@node-rs/jieba/LICENSE',
  'opencc-js/LICENSE',
  'opencc-js/THIRD_PARTY_LICENSES.md',
  'opencc-js/LICENSES/Apache-2.0.txt',
];
/** Three fifths of jieba's entries are rarer than this, and add size but little accuracy. */
const MIN_FREQUENCY = 5;
const WORD_PATTERN = /^[\u3400-\u9fff]{1,7}$/;
const FIRST_HAN_CODE_UNIT = 0x3400;
const LAST_HAN_CODE_UNIT = 0x9fff;
const COST_SCALE = 100;

interface TrieNode {
  label: string;
  frequency: number;
  children: Map<string, TrieNode>;
}

function readWordFrequencies(): [word: string, frequency: number][] {
  return readFileSync(require.resolve('@node-rs/jieba/dict.txt'), 'utf8')
    .split('\n')
    .map((line): [string, number] => {
      const [word = '', frequency] = line.split(' ');
      return [word, Number(frequency)];
    })
    .filter(([word, frequency]) => frequency >= MIN_FREQUENCY && WORD_PATTERN.test(word));
}

function createSimplifiedMap(): Map<string, string> {
  const convertFromTaiwan = Converter({from: 'tw', to: 'cn'});
  const convertFromHongKong = Converter({from: 'hk', to: 'cn'});
  const simplifiedMap = new Map<string, string>();
  for (let codeUnit = FIRST_HAN_CODE_UNIT; codeUnit <= LAST_HAN_CODE_UNIT; codeUnit++) {
    const character = String.fromCharCode(codeUnit);
    const simplified = convertFromHongKong(convertFromTaiwan(character));
    if (simplified !== character && simplified.length === 1) {
      simplifiedMap.set(character, simplified);
    }
  }
  return simplifiedMap;
}

function insertWord(root: TrieNode, labels: string[], frequency: number): void {
  let node = root;
  for (const label of labels) {
    const child = node.children.get(label) ?? {label, frequency: 0, children: new Map()};
    node.children.set(label, child);
    node = child;
  }
  node.frequency = Math.max(node.frequency, frequency);
}

function listNodesBreadthFirst(root: TrieNode): TrieNode[] {
  const nodes = [root];
  for (const node of nodes) {
    nodes.push(...[...node.children.values()].sort((a, b) => (a.label < b.label ? -1 : 1)));
  }
  return nodes;
}

function createDictionary(): SerializedChineseDictionary {
  const simplifiedMap = createSimplifiedMap();
  const convertToTaiwan = Converter({from: 'cn', to: 'twp'});
  const root: TrieNode = {label: '\0', frequency: 0, children: new Map()};
  let totalFrequency = 0;
  for (const [word, frequency] of readWordFrequencies()) {
    totalFrequency += frequency;
    // Taiwan has its own terms, such as 軟體 for 软件, which jieba lacks.
    for (const variant of [word, convertToTaiwan(word)].filter(text => WORD_PATTERN.test(text))) {
      const labels = Array.from(variant, character => simplifiedMap.get(character) ?? character);
      insertWord(root, labels, frequency);
    }
  }

  const nodes = listNodesBreadthFirst(root);
  const getCost = ({frequency}: TrieNode) =>
    frequency === 0 ? 0 : Math.round(COST_SCALE * Math.log(totalFrequency / frequency));
  return {
    labels: nodes.map(node => node.label).join(''),
    childCounts: nodes.map(node => String.fromCharCode(node.children.size)).join(''),
    costs: nodes.map(node => String.fromCharCode(getCost(node))).join(''),
    simplifiedPairs: [...simplifiedMap].flat().join(''),
  };
}

function readLicenses(): string {
  return LICENSE_PATHS.map(
    licensePath =>
      `${licensePath}\n\n${readFileSync(path.join(PACKAGE_DIRECTORY, licensePath), 'utf8')}`,
  ).join('\n');
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'chineseDictionary.json'),
  JSON.stringify(createDictionary()),
);
writeFileSync(path.join(OUTPUT_DIRECTORY, 'LICENSE'), readLicenses());
