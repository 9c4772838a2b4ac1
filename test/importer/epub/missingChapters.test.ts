import {parseFile} from '../../../src/importer/parseFile';
import {setWrongChecksum} from '../archive/buildZip';
import {buildEpub, buildItem, buildXhtml} from './buildEpub';

const SPINE = '<itemref idref="extra"/>';

async function readBook(bytes: Uint8Array) {
  const {blocks, notices} = await parseFile({bytes, fileName: 'a.epub', mimeType: null});
  return {texts: blocks.map(block => block.text), missingCount: notices.missingChapterCount};
}

test.each([
  ['that the archive lacks', buildItem('extra', 'extra.xhtml')],
  ['that the manifest lacks', ''],
  ['in an unknown format', buildItem('extra', 'extra.pdf', 'application/pdf')],
])('counts a spine item %s', async (_name, manifest) => {
  const bytes = await buildEpub({chapters: ['One'], manifest, spine: SPINE});
  expect(await readBook(bytes)).toEqual({texts: ['One'], missingCount: 1});
});

test('does not count an image in the spine', async () => {
  const manifest = buildItem('extra', 'extra.png', 'image/png');
  const bytes = await buildEpub({chapters: ['One'], manifest, spine: SPINE});
  expect(await readBook(bytes)).toEqual({texts: ['One'], missingCount: 0});
});

test('reads an HTML file with a wrong media type', async () => {
  const manifest = buildItem('extra', 'extra.html', 'text/plain');
  const entries = {'OPS/extra.html': buildXhtml('Two')};
  const bytes = await buildEpub({chapters: ['One'], manifest, spine: SPINE, entries});
  expect(await readBook(bytes)).toEqual({texts: ['One', 'Two'], missingCount: 0});
});

test('counts a chapter with a wrong checksum and drops its text', async () => {
  const bytes = await buildEpub({chapters: ['One', '<p>Two</p>', 'Three']});
  setWrongChecksum(bytes, 'OPS/chapter-2.xhtml');
  expect(await readBook(bytes)).toEqual({texts: ['One', 'Three'], missingCount: 1});
});

test.each(['OPS/style.css', 'OPS/nav.xhtml'])('reads a book with a damaged %s', async name => {
  const bytes = await buildEpub({chapters: ['One'], navigation: '<li/>'});
  expect(await readBook(setWrongChecksum(bytes, name))).toEqual({texts: ['One'], missingCount: 0});
});
