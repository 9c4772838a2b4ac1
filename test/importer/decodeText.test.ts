import {decodeTextChunks} from '../../src/importer/decodeText';
import {encodeText} from './txt/buildTxt';

const FRENCH = 'L’été dernier, ma sœur a visité le musée près de la rivière… Quelle journée !';
const SIMPLIFIED = '今天早上我们在学校的图书馆里读书，下午一起去公园散步，晚上回家吃饭。';
const TRADITIONAL = '今天早上我們在學校的圖書館裡讀書，下午一起去公園散步，晚上回家吃飯。';
const RUSSIAN = 'Сегодня утром мы читали книги в школьной библиотеке, а вечером гуляли в парке.';

function decodeText(bytes: Uint8Array, declaredEncoding?: string): string {
  return Array.from(decodeTextChunks(bytes, declaredEncoding), chunk => chunk.text).join('');
}

describe('encodings', () => {
  it.each([
    ['utf-8', FRENCH],
    ['windows-1252', FRENCH],
    ['utf-16le', FRENCH],
    ['utf-16be', FRENCH],
    ['gb18030', SIMPLIFIED],
    ['big5', TRADITIONAL],
    ['windows-1251', RUSSIAN],
  ])('detects %s', (encoding, text) => {
    expect(decodeText(encodeText(text, encoding))).toBe(text);
  });

  it.each(['utf-8', 'utf-16le', 'utf-16be'])('removes the byte order mark of %s', encoding => {
    expect(decodeText(encodeText(`\ufeff${SIMPLIFIED}`, encoding))).toBe(SIMPLIFIED);
  });

  it.each(['utf-8', 'windows-1252'])('detects %s after a long ASCII prefix', encoding => {
    const text = 'A plain sentence. '.repeat(20_000) + FRENCH;
    expect(decodeText(encodeText(text, encoding)).slice(-FRENCH.length)).toBe(FRENCH);
  });

  it.each(['BMW builds cars.', 'MZ built motorcycles.', 'ID3 tags name a song.'])(
    'reads "%s" although it starts like a binary file',
    text => {
      expect(decodeText(encodeText(text))).toBe(text);
    },
  );

  it('uses the declared encoding', () => {
    expect(decodeText(Uint8Array.of(0xa4), 'ISO-8859-15')).toBe('€');
  });

  it('prefers a byte order mark to the declared encoding', () => {
    expect(decodeText(encodeText('\ufeffé'), 'windows-1252')).toBe('é');
  });

  it('ignores an unknown declared encoding', () => {
    expect(decodeText(encodeText(FRENCH), 'no-such-encoding')).toBe(FRENCH);
  });

  it('returns an empty string for no bytes', () => {
    expect(decodeText(new Uint8Array())).toBe('');
  });

  it('rejects binary data as corrupt', () => {
    const bytes = Uint8Array.from({length: 1_000}, (_, index) => index * 37);
    expect(() => decodeText(bytes)).toThrow(expect.objectContaining({code: 'corrupt'}));
  });
});

describe('decodeTextChunks', () => {
  it.each(['utf-8', 'gb18030'])('keeps a %s character that spans two chunks', encoding => {
    const text = `a${SIMPLIFIED.repeat(1_000)}`;
    const chunks = Array.from(decodeTextChunks(encodeText(text, encoding)));
    expect(chunks.length).toBeGreaterThan(1);
    expect(chunks.map(chunk => chunk.text).join('')).toBe(text);
  });
});
