import {readSegments} from '../../../src/importer/shared/segments';

function readTexts(...chunkTexts: string[]): string[] {
  const chunks = chunkTexts.map(text => ({text, progress: 0}));
  return Array.from(readSegments(chunks), segment => segment.text);
}

describe('readSegments', () => {
  it('completes a line from the next chunk', () => {
    expect(readTexts('one\ntw', 'o\nthree')).toEqual(['one\n', 'two\n', 'three\n']);
  });

  it('reads a CRLF pair that spans two chunks as one line ending', () => {
    expect(readTexts('one\r', '\ntwo\r\n').join('')).toBe('one\ntwo\n');
  });

  it('cuts a very long line after a sentence', () => {
    const [firstSegment] = readTexts('The ferry left the harbor. '.repeat(1_000));
    expect(firstSegment?.slice(-9)).toBe('harbor.\n\n');
  });
});
