export const CharacterClass = {
  /** A letter or digit of a script that has no class of its own. */
  LETTER: 1,
  HAN: 2,
  HIRAGANA: 3,
  /** Continues the previous character: a combining mark, a joiner or a low surrogate. */
  EXTENDER: 4,
  SPACE: 5,
  /** Visible, and ends a word: a dash or CJK punctuation. */
  SEPARATOR: 6,
  /** Ends a word only when doubled. */
  HYPHEN: 7,
  /** Any other punctuation or symbol. It can occur inside a word. */
  SYMBOL: 8,
} as const;

export type CharacterClass = (typeof CharacterClass)[keyof typeof CharacterClass];

/** The first matching pattern decides. */
const CLASS_PATTERNS: [RegExp, CharacterClass][] = [
  [/[\s\u200b]/, CharacterClass.SPACE],
  // U+0E33 and U+0EB3 are Thai and Lao vowels that attach to the previous consonant.
  [/\p{M}|\u200c|\u200d|\u0e33|\u0eb3/u, CharacterClass.EXTENDER],
  [/^[\udc00-\udfff]/, CharacterClass.EXTENDER],
  [/\p{Script=Han}/u, CharacterClass.HAN],
  [/[\u3041-\u3096\u309d\u309e]/, CharacterClass.HIRAGANA],
  [/[\p{L}\p{N}]/u, CharacterClass.LETTER],
  [/-/, CharacterClass.HYPHEN],
  [/[–—―⸺⸻\u3001-\u303f\u30fb\ufe10-\ufe6f！（），／：；？［］｛-･]/, CharacterClass.SEPARATOR],
];

/**
 * The class of each UTF-16 code unit seen so far, else 0. Unicode property patterns are slow on
 * Hermes, so each character is matched once. High surrogates stay 0.
 */
export const codeUnitClasses = new Uint8Array(0x10000);
const astralClasses = new Map<number, CharacterClass>();

function classifyCodePoint(codePoint: number): CharacterClass {
  const character = String.fromCodePoint(codePoint);
  return CLASS_PATTERNS.find(([pattern]) => pattern.test(character))?.[1] ?? CharacterClass.SYMBOL;
}

export function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Returns the class of the character at `index`, or `SPACE` outside `text`. */
export function getCharacterClass(text: string, index: number): CharacterClass {
  if (index < 0 || index >= text.length) {
    return CharacterClass.SPACE;
  }
  const codeUnit = text.charCodeAt(index);
  if (!isHighSurrogate(codeUnit)) {
    return (codeUnitClasses[codeUnit] ||= classifyCodePoint(codeUnit)) as CharacterClass;
  }
  const codePoint = text.codePointAt(index)!;
  if (!astralClasses.has(codePoint)) {
    astralClasses.set(codePoint, classifyCodePoint(codePoint));
  }
  return astralClasses.get(codePoint)!;
}

/** Returns the first index from `index` on at which `text` can be cut between two characters. */
export function skipExtenders(text: string, index: number): number {
  let end = index;
  while (getCharacterClass(text, end) === CharacterClass.EXTENDER) {
    end++;
  }
  return end;
}
