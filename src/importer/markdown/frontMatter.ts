/** The first line must look like a key or a comment, else "---" is a thematic break. */
const YAML_FRONT_MATTER =
  /^--- *\n(?=(?:#.*\n|\n)*["']?[\w$][\w .-]*["']?:)([\s\S]*?\n)(?:---|\.\.\.) *\n/;
const TOML_FRONT_MATTER = /^\+\+\+ *\n([\s\S]*?\n)\+\+\+ *\n/;
const TITLE_FIELD = /^title ?[:=] *(?:"(.*)"|'(.*)'|([^\s>|[{].*))/im;

export interface FrontMatter {
  charCount: number;
  title?: string;
}

/** Finds the YAML or TOML block at the start of `markdown`. */
export function parseFrontMatter(markdown: string): FrontMatter {
  const match = YAML_FRONT_MATTER.exec(markdown) ?? TOML_FRONT_MATTER.exec(markdown);
  const field = TITLE_FIELD.exec(match?.[1] ?? '');
  return {charCount: match?.[0].length ?? 0, title: field?.[1] ?? field?.[2] ?? field?.[3]};
}
