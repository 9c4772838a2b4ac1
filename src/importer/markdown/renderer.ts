import type {RendererObject} from 'marked';

/** Any other inline tag is the author's text, such as `<filename>` or the end of `List<String>`. */
const INLINE_TAG =
  /^<(?:[!?]|\/?(?:a|abbr|b|big|br|center|cite|code|del|details|dfn|div|em|font|h[1-6]|hr|i|img|ins|kbd|li|mark|ol|p|picture|pre|q|r[pt]|ruby|s|samp|small|source|span|strike|strong|su[bp]|summary|table|t[dhrt]|tbody|thead|u|ul|var|wbr)[\s/>])/i;
/** `{#anchor}` after a heading. */
const HEADING_ATTRIBUTES = /\{[#.][^{}]*\}$/;
/** Pandoc's `[text]{.class}`, and its empty form `[]{#anchor}`. */
const BRACKETED_SPAN = /\[([^[\]]*)\]\{[#.][^{}]*\}/g;
/** The first line of a GitHub alert, such as `[!NOTE]`. */
const ALERT_LABEL = /^\[!([A-Z])([A-Z]+)\]/;
/** The fence of a `::: note` container, which documentation generators add to Markdown. */
const CONTAINER_FENCE = /^:{3,} *(?:\{.*\}|[\w-]+)?/gm;
/** CommonMark leaves `**重点：**内容` as it is, because no space follows the punctuation. */
const CJK_STRONG = /\*\*((?=[^*\n]{0,200}[\u3001-\u9fff])[^*\n]{1,200})\*\*/g;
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
      .replace(CONTAINER_FENCE, '')
      .replace(
        ALERT_LABEL,
        (_, initial: string, rest: string) => `${initial}${rest.toLowerCase()}:`,
      );
    return `<p>${html}</p>`;
  },
  text(token) {
    if (token.text.includes('**')) {
      token.text = token.text.replace(CJK_STRONG, '$1');
    }
    if (token.text.includes(']{')) {
      token.text = token.text.replace(BRACKETED_SPAN, '$1');
    }
    // The default renderer escapes the text.
    return false;
  },
  del({tokens, raw}) {
    const html = this.parser.parseInline(tokens);
    return SUBSCRIPT.test(raw) ? `<sub>${html}</sub>` : html;
  },
  checkbox: ({checked}) => (checked ? '☑ ' : '☐ '),
  image: () => '',
};
