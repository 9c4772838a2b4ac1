import {decodeTextChunks} from '../decodeText';
import type {FormatImporter} from '../formatImporter';
import {getDeclaredEncoding} from '../shared/getDeclaredEncoding';
import {parseHtmlChunks} from './parseHtml';

export const importHtml: FormatImporter = (bytes, context) =>
  parseHtmlChunks(decodeTextChunks(bytes, getDeclaredEncoding(bytes, 'html')), context);
