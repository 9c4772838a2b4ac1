import fc from 'fast-check';
import {getExportFileName} from '../../src/exporter/exportFileName';

test.each([
  ['a plain title', 'Notes', 'Notes – bionic.pdf'],
  ['path separators', 'AC/DC\\Live: 1/2', 'AC_DC_Live_ 1_2 – bionic.pdf'],
  ['a parent directory', '../secret', '_secret – bionic.pdf'],
  ['only dots', '...', 'Fovea – bionic.pdf'],
  ['emoji', '📚 List', '📚 List – bionic.pdf'],
  ['a direction override', 'a\u202eb', 'a_b – bionic.pdf'],
  ['200 Chinese characters', '书'.repeat(200), `${'书'.repeat(80)} – bionic.pdf`],
  ['100 emoji', '📚'.repeat(100), `${'📚'.repeat(60)} – bionic.pdf`],
])('names a PDF whose title has %s', (_, title, expectedName) => {
  expect(getExportFileName(title)).toBe(expectedName);
});

test('a name fits 255 bytes, composed or decomposed', () => {
  const codeUnit = fc.integer({min: 0, max: 0xffff}).map(code => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({unit: codeUnit, maxLength: 400, size: 'max'}), title => {
      const name = getExportFileName(title);
      return [name, name.normalize('NFD')].every(form => Buffer.byteLength(form) <= 255);
    }),
  );
});
