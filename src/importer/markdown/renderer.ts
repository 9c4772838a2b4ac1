import type {RendererObject} from 'marked';

/** Any other inline tag is the author's text, such as `<filename>` or the end of `List<String>`. */
const INLINE_TAG =
  /^<(?:[!?]|\/?(?:a|abbr|b|big|br|center|cite|code|del|details|dfn|div|em|font|h[1-6]|hr|i|img|ins|kbd|li|mark|ol|p|picture|pre|q|r[pt]|ruby|s|samp|small|source|span|strike|strong|su[bp]|summary|table|t[dhrt]|tbody|thead|u|ul|var|wbr)[\s/>])/i;
/** `{#anchor}` after a heading. */
const HEADING_ATTRIBUTES = /\{[#.][^{}]*\}$/;
/** The first line of a GitHub alert, such as `[!NOTE]`. */
const ALERT_LABEL = /^\[!([A-Z])([A-Z]+)\]/;
/** GFM reads the `~2~` of `H~2~O` as struck text. */
const SUBSCRIPT = /^~\d+~$/;

/** Changes marked's HTML where the text of a browser's rendering would read badly. */
export const renderer: RendererObject = {
  html({text, block}) {
    return block || INLINE_TAG.test(text) ? text : text.replace(/</g, '&lt;');
  },
  heading({tokens, depth}) {
    const html = this.parser.parseInline(tokens).replace(HEADING_ATTRIBUTES, '');
    return `<h${depth}>${html}</h${depth}>`;
  },
  paragraph({tokens}) {
    const html = this.parser
      .parseInline(tokens)
      .replace(
        ALERT_LABEL,
        (_, initial: string, rest: string) => `${initial}${rest.toLowerCase()}:`,
      );
    return `<p>${html}</p>`;
  },
  del({tokens, raw}) {
    const html = this.parser.parseInline(tokens);
    return SUBSCRIPT.test(raw) ? `<sub>${html}</sub>` : html;
  },
  checkbox: ({checked}) => (checked ? '☑ ' : '☐ '),
  image: () => '',
};
