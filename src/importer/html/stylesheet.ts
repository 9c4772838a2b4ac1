import type {NumberStyle} from '../shared/formatListNumber';

/** The CSS effects that change what is read. `shown` is any `display` other than `none`. */
export type StyleTrait =
  | 'hidden'
  | 'shown'
  | 'block'
  | 'floating'
  | 'superscript'
  | 'subscript'
  | 'unnumbered'
  | NumberStyle;

/** Traits by simple selector: `tag`, `.class`, `tag.class` or `#id`. */
export type Stylesheet = ReadonlyMap<string, readonly StyleTrait[]>;

/** A larger stylesheet belongs to a site's framework and would stall the import. It is ignored. */
export const MAX_STYLESHEET_CHAR_COUNT = 200_000;

type TraitPatterns = readonly (readonly [StyleTrait, RegExp])[];

const TRAIT_PATTERNS: TraitPatterns = [
  ['hidden', /(?:^|[;\s])(?:display\s*:\s*none|visibility\s*:\s*hidden)/i],
  ['shown', /(?:^|[;\s])(?:display\s*:\s*(?!none)\w|visibility\s*:\s*visible)/i],
  ['block', /(?:^|[;\s])display\s*:\s*block/i],
  ['floating', /float\s*:\s*(?:left|right)/i],
  ['superscript', /vertical-align\s*:\s*super/i],
  ['subscript', /vertical-align\s*:\s*sub/i],
  ['unnumbered', /list-style(?:-type)?\s*:\s*(?:none|disc|circle|square)/i],
  ['decimal', /list-style(?:-type)?\s*:\s*decimal/i],
  ['lowerLetter', /lower-(?:alpha|latin)/i],
  ['upperLetter', /upper-(?:alpha|latin)/i],
  ['lowerRoman', /lower-roman/i],
  ['upperRoman', /upper-roman/i],
];
/** LibreOffice and converters write an exponent as small text with an offset from the baseline. */
const SMALL_FONT = /font-size\s*:\s*(?:0?\.[4-8]\d*em|[4-8]\d(?:\.\d+)?%|smaller)/i;
const SMALL_FONT_TRAIT_PATTERNS: TraitPatterns = [
  ...TRAIT_PATTERNS,
  [
    'superscript',
    /(?:^|[;\s])top\s*:\s*-0?\.[2-9]\d*em|vertical-align\s*:\s*(?:(?:text-)?top|0?\.[2-9]\d*em|[2-9]\d%)/i,
  ],
  [
    'subscript',
    /(?:^|[;\s])top\s*:\s*0?\.[2-9]\d*em|vertical-align\s*:\s*-(?:0?\.[2-9]\d*em|[2-9]\d%)/i,
  ],
];
const RELEVANT_PROPERTY = /display|position|visibility|float|vertical-align|list-style/i;
const SIMPLE_SELECTOR = /^(?:[\w-]*\.[\w-]+|#?[\w-]+)$/;
const COMMENT = /\/\*[^]*?(?:\*\/|$)/g;

export function parseDeclarations(declarations: string): StyleTrait[] {
  if (!RELEVANT_PROPERTY.test(declarations)) {
    return [];
  }
  const patterns = SMALL_FONT.test(declarations) ? SMALL_FONT_TRAIT_PATTERNS : TRAIT_PATTERNS;
  return patterns.filter(([, pattern]) => pattern.test(declarations)).map(([trait]) => trait);
}

/** Returns the classes and ids, else the tag name, of the elements that `selector` styles. */
function getSubjectNames(selector: string): string[] {
  const subject = selector.split(/[\s>+~]/).pop() ?? '';
  return subject.match(/[.#][\w-]+/g) ?? subject.match(/^\w+/) ?? [];
}

/**
 * Reads the unconditional rules with simple selectors. There is no cascade: any other rule that
 * can show an element counts as `shown`, so that text is dropped only when it is always hidden.
 */
export function parseStylesheet(css: string): Stylesheet {
  const stylesheet = new Map<string, StyleTrait[]>();
  if (css.length > MAX_STYLESHEET_CHAR_COUNT) {
    return stylesheet;
  }
  const addTraits = (selector: string, traits: StyleTrait[]) =>
    stylesheet.set(selector, [...new Set([...(stylesheet.get(selector) ?? []), ...traits])]);

  let atRuleDepth = 0;
  for (const rule of css.replace(COMMENT, '').split('}')) {
    const segments = rule.split('{');
    // "@media x { a { b" opens an at-rule, and a segment without a brace closes one.
    atRuleDepth = Math.max(0, atRuleDepth + segments.length - 2);
    const traits = parseDeclarations(segments.pop() ?? '');
    const selectorList = traits.length > 0 ? (segments.pop()?.split(';').pop() ?? '') : '';
    for (const selector of selectorList.split(',').map(text => text.trim())) {
      if (atRuleDepth === 0 && SIMPLE_SELECTOR.test(selector)) {
        // A rule for every list is a reset, which rules with complex selectors undo.
        const isReset = !/[.#]/.test(selector);
        addTraits(selector, isReset ? traits.filter(trait => trait !== 'unnumbered') : traits);
      } else if (traits.includes('shown')) {
        getSubjectNames(selector).forEach(name => addTraits(name, ['shown']));
      }
    }
  }
  return stylesheet;
}

/** Returns the traits that the `style` attribute and `stylesheets` give to an element. */
export function getStyleTraits(
  name: string,
  attributes: Readonly<Record<string, string>>,
  stylesheets: readonly Stylesheet[],
): StyleTrait[] {
  const {class: classList, id, style} = attributes;
  const selectors = id ? [name, `#${id}`] : [name];
  if (classList && stylesheets.length > 0) {
    for (const className of classList.split(' ')) {
      selectors.push(`.${className}`, `${name}.${className}`);
    }
  }
  const inlineTraits = style ? parseDeclarations(style) : [];
  let traits = inlineTraits;
  for (const stylesheet of stylesheets) {
    for (const selector of selectors) {
      const ruleTraits = stylesheet.get(selector);
      traits = ruleTraits ? traits.concat(ruleTraits) : traits;
    }
  }
  const isOverridden = traits.includes('shown') && !inlineTraits.includes('hidden');
  return isOverridden ? traits.filter(trait => trait !== 'hidden') : traits;
}
