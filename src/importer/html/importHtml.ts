import {decodeText} from '../decodeText';
import type {FormatImporter} from '../formatImporter';
import {getDeclaredEncoding} from './getDeclaredEncoding';
import {parseHtml} from './parseHtml';

export const importHtml: FormatImporter = (bytes, context) =>
  parseHtml(decodeText(bytes, getDeclaredEncoding(bytes)), context);
