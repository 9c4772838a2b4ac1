import fc from 'fast-check';

/** Pieces that reach every branch of the scanner and of normalization. */
const FRAGMENTS = [
  ...['a', 'Word', 'extraordinarily', '7', 'é', 'İ', '𝒜', '学校', '圖', '𠮷', 'は', 'カ', 'ส'],
  ...[' ', ' ', '\n', '\t', '\u00a0', '\u200b', '\u00ad', '\0', '\u0301', '\ufe0f', '\u200d'],
  ...['.', ',', '!', ':', '-', '—', '"', '«', '»', '(', '。', '「', '😀', '\ud800', '\udc00'],
];

/** Any string, lone surrogates included. */
export const arbitraryText = fc.string({
  unit: fc.oneof(
    {arbitrary: fc.constantFrom(...FRAGMENTS), weight: 4},
    fc.string({unit: 'binary', maxLength: 1}),
    fc.integer({min: 0, max: 0xffff}).map(codeUnit => String.fromCharCode(codeUnit)),
  ),
  maxLength: 40,
  size: 'max',
});
