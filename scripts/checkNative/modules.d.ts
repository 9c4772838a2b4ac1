// These packages publish no type definitions.

declare module 'plist' {
  export function parse(xml: string): unknown;
}

declare module 'xcode' {
  /** Maps an `isa` to its objects by id. A key that ends in `_comment` holds a string. */
  type Sections = Record<string, Record<string, unknown>>;

  export function project(path: string): {parseSync(): {hash: {project: {objects: Sections}}}};
}
