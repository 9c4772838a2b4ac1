import type {MarkedExtension} from 'marked';
import type {LabelIndex} from './LabelIndex';

const REFERENCE = /^\[(\^[^[\]\s]+)\]/;
/** The first line, then indented lines, and lines of the same paragraph that start no other note. */
const DEFINITION = /^ {0,3}\[\^[^[\]\s]+\]: *(.*(?:\n(?!\[\^|#).+|\n+(?: {4}|\t).+)*)/;

/** GitHub's footnotes: a reference is dropped, and a note is read where it is defined. */
export function createFootnoteExtension(labels: LabelIndex): MarkedExtension {
  return {
    extensions: [
      {
        name: 'footnoteReference',
        level: 'inline',
        start: source => source.indexOf('[^'),
        tokenizer(source) {
          const match = REFERENCE.exec(source);
          return match && labels.has(match[1] ?? '')
            ? {type: 'footnoteReference', raw: match[0]}
            : undefined;
        },
        renderer: () => '',
      },
      {
        name: 'footnoteDefinition',
        level: 'block',
        tokenizer(source) {
          const match = DEFINITION.exec(source);
          if (!match) {
            return undefined;
          }
          const text = (match[1] ?? '').replace(/^(?: {4}|\t)/gm, '');
          return {type: 'footnoteDefinition', raw: match[0], tokens: this.lexer.blockTokens(text)};
        },
        renderer(token) {
          return this.parser.parse(token.tokens ?? []);
        },
      },
    ],
  };
}
