import {ImportError} from '../../domain/errors';
import type {FormatImporter} from '../formatImporter';
import {RtfInterpreter} from './RtfInterpreter';
import {RtfTokenizer} from './RtfTokenizer';

const SIGNATURE = '{\\rtf';
/** A byte order mark or blank lines may precede the signature. */
const MAX_SIGNATURE_OFFSET = 64;
const SLICE_BYTE_COUNT = 8 * 1024;

export const importRtf: FormatImporter = async (bytes, context) => {
  const prefix = String.fromCharCode(...bytes.subarray(0, MAX_SIGNATURE_OFFSET));
  const start = prefix.indexOf(SIGNATURE);
  if (start < 0) {
    throw new ImportError('corrupt', 'bytes do not start with the RTF signature');
  }
  const interpreter = new RtfInterpreter(block => context.addBlock(block));
  const tokenizer = new RtfTokenizer(bytes.subarray(start), interpreter);
  while (start + tokenizer.offset < bytes.length && !context.isFull()) {
    tokenizer.read(SLICE_BYTE_COUNT);
    await context.checkpoint(tokenizer.offset / bytes.length);
  }
  interpreter.end();
  return {title: interpreter.header.title || undefined};
};
