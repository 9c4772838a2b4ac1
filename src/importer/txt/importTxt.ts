import {decodeTextChunks} from '../decodeText';
import type {FormatImporter} from '../formatImporter';
import {parsePlainTextChunks} from './parsePlainText';

export const importTxt: FormatImporter = async (bytes, context) => {
  await parsePlainTextChunks(decodeTextChunks(bytes), context);
  return {};
};
