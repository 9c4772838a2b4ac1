import type {TextChunk} from '../decodeText';

const LONG_PAYLOAD = /(;base64,[\w+/=%]{1000})[\w+/=%]+/g;
/** Holds a truncated payload with its prefix, so that it matches again with the next chunk. */
const OVERLAP_CHAR_COUNT = 1_024;

/** Shortens embedded images, whose lines would otherwise be cut apart and shown as text. */
export function* truncateDataUris(chunks: Iterable<TextChunk>): Generator<TextChunk> {
  let overlap = '';
  for (const chunk of chunks) {
    const source = overlap + chunk.text;
    const text = source.includes(';base64,') ? source.replace(LONG_PAYLOAD, '$1') : source;
    overlap = text.slice(-OVERLAP_CHAR_COUNT);
    yield {text: text.slice(0, -OVERLAP_CHAR_COUNT), progress: chunk.progress};
  }
  yield {text: overlap, progress: 1};
}
