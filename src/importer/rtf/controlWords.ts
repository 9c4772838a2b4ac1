import type {MathOperand} from '../shared/formatMath';

/** What the text of a group is for. */
export type Destination =
  | 'body'
  | 'listMarker'
  | 'fieldInstruction'
  | 'fontTable'
  | 'styleSheet'
  | 'title'
  /** Has no text of its own, but may contain a group that has. */
  | 'container'
  | 'ignored';

const MATH_OBJECTS = [
  ...['acc', 'arg', 'bar', 'borderBox', 'box', 'ctrl', 'd', 'eqArr', 'f', 'func', 'groupChr'],
  ...[
    'limLow',
    'limUpp',
    'm',
    'nary',
    'oMathPara',
    'phant',
    'rad',
    'sPre',
    'sSub',
    'sSubSup',
    'sSup',
  ],
];

const IGNORED_WORDS = [
  ...['colortbl', 'listtable', 'listoverridetable', 'revtbl', 'filetbl', 'template', 'txe'],
  ...['header', 'headerl', 'headerr', 'headerf', 'footer', 'footerl', 'footerr', 'footerf'],
  ...['ftnsep', 'ftnsepc', 'ftncn', 'aftnsep', 'aftnsepc', 'aftncn'],
  ...['pict', 'nonshppict', 'objdata', 'objclass', 'NeXTGraphic', 'sp', 'shprslt', 'background'],
  ...['annotation', 'atnid', 'atnauthor', 'xe', 'tc', 'tcn', 'bkmkstart', 'bkmkend'],
  ...['pn', 'pnseclvl', 'pntxta', 'pntxtb', 'nonesttables', 'mmathPict', 'falt', 'panose'],
  ...MATH_OBJECTS.map(name => `m${name}Pr`),
];

/** The control words that start a destination. Any other one after `\*` starts an ignored one. */
export const DESTINATIONS: ReadonlyMap<string, Destination> = new Map<string, Destination>([
  ...IGNORED_WORDS.map(word => [word, 'ignored'] as const),
  ['fldinst', 'fieldInstruction'],
  ['fonttbl', 'fontTable'],
  ['stylesheet', 'styleSheet'],
  ['info', 'container'],
  ['title', 'title'],
  ['listtext', 'listMarker'],
  ['pntext', 'listMarker'],
  ['upr', 'container'],
  ['shpinst', 'container'],
  ['do', 'container'],
  ['nesttableprops', 'container'],
  ['footnote', 'body'],
  ['shptxt', 'body'],
  ['dptxbxtext', 'body'],
  ['moMath', 'body'],
  ['moMathPara', 'body'],
]);

/** The destinations whose paragraphs are apart from the paragraph that contains them. */
export const ATTACHED_FLOW_WORDS: ReadonlySet<string> = new Set([
  'footnote',
  'shptxt',
  'dptxbxtext',
]);

/** The parts of an equation that need notation in linear text. */
export const MATH_OPERANDS: ReadonlyMap<string, MathOperand> = new Map<string, MathOperand>([
  ['msup', 'superscript'],
  ['msub', 'subscript'],
  ['mnum', 'numerator'],
  ['mden', 'denominator'],
]);

export const SPECIAL_CHARACTERS: ReadonlyMap<string, string> = new Map([
  ['emdash', '—'],
  ['endash', '–'],
  ['lquote', '‘'],
  ['rquote', '’'],
  ['ldblquote', '“'],
  ['rdblquote', '”'],
  ['bullet', '•'],
  ['emspace', ' '],
  ['enspace', ' '],
  ['qmspace', ' '],
  ['tab', '\t'],
  ['pmartabql', '\t'],
  ['pmartabqc', '\t'],
  ['pmartabqr', '\t'],
  ['zwj', '\u200d'],
  ['zwnj', '\u200c'],
  ['~', '\u00a0'],
  ['_', '-'],
]);
