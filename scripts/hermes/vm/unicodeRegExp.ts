/** Defined by the script that `unicodeRanges.ts` puts before the bundle. */
declare const HARNESS_UNICODE_RANGES: Record<string, string | undefined>;

const TOKEN_PATTERN = /\\p\{(\w+)\}|\\.|\[|\]/g;

function expandProperties(source: string): string {
  let isInClass = false;
  return source.replace(TOKEN_PATTERN, (token, propertyName: string | undefined) => {
    if (propertyName === undefined) {
      isInClass = token === '[' || (isInClass && token !== ']');
      return token;
    }
    const ranges = HARNESS_UNICODE_RANGES[propertyName];
    if (ranges === undefined) {
      throw new SyntaxError(`Add propertyName ${propertyName} to scripts/hermes/unicodeRanges.ts`);
    }
    return isInClass ? ranges : `[${ranges}]`;
  });
}

/** Returns a `RegExp` constructor that accepts `\p{}` in a string. Babel expands it in literals. */
export function createUnicodeRegExp(NativeRegExp: RegExpConstructor): RegExpConstructor {
  const createRegExp = ([source, flags]: [string | RegExp, string?]) => {
    const hasProperty =
      typeof source === 'string' && flags?.includes('u') && source.includes('\\p{');
    return new NativeRegExp(hasProperty ? expandProperties(source) : source, flags);
  };
  return new Proxy(NativeRegExp, {
    construct: (_target, args: [string]) => createRegExp(args),
    apply: (_target, _this, args: [string]) => createRegExp(args),
  });
}
