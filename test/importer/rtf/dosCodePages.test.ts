import iconv from 'iconv-lite';
import {decodeDosBytes, DOS_CODE_PAGES} from '../../../src/importer/rtf/dosCodePages';
import {importRtf} from '../../../src/importer/rtf/importRtf';
import {readOutline} from '../support/readOutline';
import {buildRtf, escapeRtfBytes} from './buildRtf';

test.each(Object.entries(DOS_CODE_PAGES))('code page %s agrees with iconv-lite', (name, table) => {
  const bytes = Array.from({length: 256}, (_, byte) => byte);
  expect(decodeDosBytes(bytes, table)).toBe(iconv.decode(Buffer.from(bytes), `cp${name}`));
});

test.each([
  ['\\pc', 'cp437', 'Größe ≥ ½'],
  ['\\pca', 'cp850', 'São Tomé'],
  ['\\ansicpg850', 'cp850', 'Ærø'],
  ['{\\fonttbl{\\f0\\fcharset254 Terminal;}}', 'cp437', 'año'],
])('the header %s selects %s', async (header, encoding, text) => {
  const bytes = buildRtf(escapeRtfBytes(text, encoding), header);
  expect(await readOutline(importRtf, bytes)).toEqual([text]);
});
