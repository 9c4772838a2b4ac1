import type {StyleTrait} from './stylesheet';

export type Attributes = Readonly<Record<string, string>>;

/** Elements that start and end a block. */
const BLOCK_ROLES = [
  'block',
  'heading',
  'list',
  'listItem',
  'preformatted',
  'row',
  'cell',
  'locatorBlock',
  'navigation',
] as const;

export type ElementRole =
  | (typeof BLOCK_ROLES)[number]
  | 'inline'
  | 'skipped'
  | 'title'
  | 'style'
  | 'lineBreak'
  | 'line'
  | 'floating'
  | 'image'
  | 'code'
  | 'control'
  | 'quotation'
  | 'link'
  | 'superscript'
  | 'subscript'
  | 'noteReference'
  | 'locator'
  | 'inlineNote';

const TAG_NAMES_BY_ROLE: Partial<Record<ElementRole, string>> = {
  block:
    'address article aside blockquote body caption center dd details dialog div dl dt fieldset ' +
    'figcaption figure footer form header hgroup hr html legend main p section summary table text',
  heading: 'h1 h2 h3 h4 h5 h6',
  list: 'dir menu ol ul',
  listItem: 'li',
  preformatted: 'listing plaintext pre xmp',
  row: 'tr',
  cell: 'td th',
  skipped:
    'annotation annotation-xml audio canvas datalist defs del desc epub:case iframe metadata ' +
    'noembed noframes noscript rp rt script select svg template textarea video xml',
  navigation: 'nav search',
  title: 'title',
  style: 'style',
  lineBreak: 'br',
  image: 'img',
  code: 'code',
  control: 'button',
  quotation: 'q',
  link: 'a',
  superscript: 'sup',
  subscript: 'sub',
};

const ROLES_BY_TAG_NAME = new Map(
  Object.entries(TAG_NAMES_BY_ROLE).flatMap(([role, names]) =>
    names.split(' ').map(name => [name, role as ElementRole] as const),
  ),
);
const BLOCK_ROLE_SET = new Set<ElementRole>(BLOCK_ROLES);

/** Matches one of `names` as a whole token of a space-separated attribute. */
const createTokenPattern = (names: string) => new RegExp(`(?:^|\\s)(?:${names})(?:\\s|$)`, 'i');

/** Values of `epub:type` and `role`, and the class names that common generators use instead. */
const SKIPPED_TYPE = createTokenPattern('(?:doc-)?page-?list|landmarks');
const SKIPPED_CLASS = createTokenPattern(
  'mw-editsection|mw-cite-backlink|mw-jump(?:-link)?|skip-?link|skip-to-(?:main-)?content',
);
const NAVIGATION_TYPE = createTokenPattern('navigation|search|menu|menubar|toolbar');
const LOCATOR_TYPE = createTokenPattern('(?:doc-)?pagebreak');
const LOCATOR_CLASS = createTokenPattern('(?:page|line|verse|l)[-_]?(?:num|number|no)|pagebreak');
const REFERENCE_TYPE = createTokenPattern('(?:doc-)?noteref');
const REFERENCE_CLASS = createTokenPattern(
  'fnanchor|noteref|(?:mso|sd)?(?:foot|end)note[-_]?(?:ref|reference|anc|sym|link)',
);
const NOTE_TYPE = createTokenPattern('(?:doc-)?(?:foot|end|side|margin)note');

export function isBlockRole(role: ElementRole): boolean {
  return BLOCK_ROLE_SET.has(role);
}

function isHidden(name: string, attributes: Attributes, traits: readonly StyleTrait[]): boolean {
  const isDeclaredHidden =
    traits.includes('hidden') ||
    (attributes.hidden !== undefined && attributes.hidden !== 'until-found') ||
    (name === 'dialog' && attributes.open === undefined);
  if (!isDeclaredHidden) {
    return false;
  }
  const isShownByScript = name === 'html' || name === 'body';
  const isPopUpNote = NOTE_TYPE.test(attributes['epub:type'] ?? '');
  const isFormulaText = /mathml/i.test(attributes.class ?? '');
  return !isShownByScript && !isPopUpNote && !isFormulaText;
}

function getSemanticRole(attributes: Attributes, isBlock: boolean): ElementRole | null {
  const {class: classList, role, 'epub:type': epubType} = attributes;
  if (role || epubType) {
    const types = `${role ?? ''} ${epubType ?? ''}`;
    if (SKIPPED_TYPE.test(types)) return 'skipped';
    if (isBlock && NAVIGATION_TYPE.test(types)) return 'navigation';
    if (LOCATOR_TYPE.test(types)) return 'locator';
    if (REFERENCE_TYPE.test(types)) return 'noteReference';
    if (!isBlock && NOTE_TYPE.test(types)) return 'inlineNote';
    if (role === 'heading') return 'heading';
  }
  if (classList) {
    if (SKIPPED_CLASS.test(classList)) return 'skipped';
    if (LOCATOR_CLASS.test(classList)) return 'locator';
    if (!isBlock && REFERENCE_CLASS.test(classList)) return 'noteReference';
    if (!isBlock && NOTE_TYPE.test(classList)) return 'inlineNote';
  }
  return null;
}

export function classifyElement(
  name: string,
  attributes: Attributes,
  traits: readonly StyleTrait[],
): ElementRole {
  const tagRole = ROLES_BY_TAG_NAME.get(name) ?? 'inline';
  if (tagRole === 'skipped' || isHidden(name, attributes, traits)) {
    return 'skipped';
  }
  const isBlock = isBlockRole(tagRole);
  // On a block, aria-hidden usually marks the page behind an open dialog, which is the content.
  if (!isBlock && attributes['aria-hidden'] === 'true') {
    return 'skipped';
  }
  const semanticRole = getSemanticRole(attributes, isBlock);
  if (semanticRole === 'locator' && isBlock) {
    return 'locatorBlock';
  }
  if (semanticRole === 'inlineNote' && tagRole !== 'inline') {
    return 'noteReference';
  }
  if (semanticRole) {
    return semanticRole;
  }
  if (tagRole === 'inline' || tagRole === 'link') {
    if (traits.includes('superscript')) return tagRole === 'link' ? 'noteReference' : 'superscript';
    if (traits.includes('subscript')) return 'subscript';
    if (traits.includes('floating')) return 'floating';
    if (traits.includes('block')) return 'line';
  }
  return tagRole;
}
