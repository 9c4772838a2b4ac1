import type {Archive} from '../archive/Archive';
import {resolvePath} from '../archive/paths';
import {MAX_STYLESHEET_CHAR_COUNT, parseStylesheet, type Stylesheet} from '../html/stylesheet';
import {recoverFromDamage} from './recoverFromDamage';

const LINK_TAG = /<link\s[^<>]*>/gi;
const STYLESHEET_RELATION = /\srel\s*=\s*["']stylesheet["']/i;
const HREF = /\shref\s*=\s*(["'])(.*?)\1/i;

/** Resolves to the stylesheets that `head`, the start of the document at `path`, links to. */
export type StylesheetLoader = (path: string, head: string) => Promise<Stylesheet[]>;

/** The parser is synchronous, so links are found and loaded before it starts. */
export function createStylesheetLoader(archive: Archive): StylesheetLoader {
  const stylesheetsByPath = new Map<string, Stylesheet>();

  async function loadStylesheet(path: string): Promise<Stylesheet> {
    let css = '';
    if (archive.getDeclaredSize(path) <= MAX_STYLESHEET_CHAR_COUNT) {
      css = await recoverFromDamage(archive.readText(path, MAX_STYLESHEET_CHAR_COUNT), '');
    }
    const stylesheet = parseStylesheet(css);
    stylesheetsByPath.set(path, stylesheet);
    return stylesheet;
  }

  return async (path, head) => {
    const stylesheets: Stylesheet[] = [];
    for (const tag of head.match(LINK_TAG) ?? []) {
      const href = HREF.exec(tag)?.[2];
      if (href && STYLESHEET_RELATION.test(tag)) {
        const stylesheetPath = resolvePath(path, href);
        stylesheets.push(
          stylesheetsByPath.get(stylesheetPath) ?? (await loadStylesheet(stylesheetPath)),
        );
      }
    }
    return stylesheets.filter(stylesheet => stylesheet.size > 0);
  };
}
