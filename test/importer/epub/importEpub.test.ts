import {createCheckpoint} from '../../../src/domain/checkpoint';
import {buildBlocks} from '../../../src/importer/blockBuilder';
import {importEpub} from '../../../src/importer/epub/importEpub';
import {MAX_INFLATED_BYTE_COUNT} from '../../../src/importer/shared/limits';
import {setDeclaredSize} from '../archive/buildZip';
import {readOutline} from '../support/readOutline';
import {buildContainer, buildEpub, buildItem, buildXhtml, type EpubOptions} from './buildEpub';

async function readEpub(options: EpubOptions): Promise<string[]> {
  return readOutline(importEpub, await buildEpub(options));
}

async function readTitle(metadata: string): Promise<string | undefined> {
  const bytes = await buildEpub({chapters: ['x'], metadata});
  return (await buildBlocks(context => importEpub(bytes, context), createCheckpoint()))
    .metadataTitle;
}

function buildLink(href: string, label: string, children = ''): string {
  return `<li><a href="${href}">${label}</a>${children && `<ol>${children}</ol>`}</li>`;
}

function buildEncryption(algorithm: string, uri: string): EpubOptions['entries'] {
  return {
    'META-INF/encryption.xml': `<encryption><e:EncryptedData><e:EncryptionMethod Algorithm="${algorithm}"/>
<e:CipherData><e:CipherReference URI="${uri}"/></e:CipherData></e:EncryptedData></encryption>`,
  };
}

describe('package', () => {
  test('reads documents in spine order', async () => {
    const outline = await readEpub({
      manifest: buildItem('a', 'a.xhtml') + buildItem('z', 'z.xhtml'),
      spine: '<itemref idref="z"/><itemref idref="a"/>',
      entries: {'OPS/a.xhtml': buildXhtml('second'), 'OPS/z.xhtml': buildXhtml('first')},
    });
    expect(outline).toEqual(['first', 'second']);
  });

  test('resolves percent-encoded paths', async () => {
    const outline = await readEpub({
      manifest: buildItem('a', '../Text/d%C3%ADa%201.xhtml'),
      spine: '<itemref idref="a"/>',
      entries: {'Text/día 1.xhtml': buildXhtml('x')},
    });
    expect(outline).toEqual(['x']);
  });

  test('reads a repeated spine item once', async () => {
    expect(await readEpub({chapters: ['x'], spine: '<itemref idref="chapter-1"/>'})).toEqual(['x']);
  });

  test('reads the fallback of an image in the spine', async () => {
    const outline = await readEpub({
      manifest: `<item id="a" href="a.png" media-type="image/png" fallback="b"/>${buildItem('b', 'b.xhtml')}`,
      spine: '<itemref idref="a"/>',
      entries: {'OPS/a.png': 'PNG', 'OPS/b.xhtml': buildXhtml('x')},
    });
    expect(outline).toEqual(['x']);
  });

  test('skips a rendition that is not a package', async () => {
    const entries = {'META-INF/container.xml': buildContainer('book.pdf', 'OPS/package.opf')};
    expect(await readEpub({chapters: ['x'], entries})).toEqual(['x']);
  });

  test('opens a book whose cover page is missing', async () => {
    const options = {manifest: buildItem('c', 'cover.xhtml'), spine: '<itemref idref="c"/>'};
    expect(await readEpub({...options, chapters: ['x']})).toEqual(['x']);
  });

  test('refuses a book that lacks most of its documents', async () => {
    const options = {manifest: buildItem('c', 'text.xhtml'), spine: '<itemref idref="c"/>'};
    await expect(readEpub(options)).rejects.toMatchObject({code: 'corrupt'});
  });

  test('never inflates an image', async () => {
    const bytes = await buildEpub({
      chapters: ['<img src="a.png"/>x'],
      manifest: buildItem('a', 'a.png', 'image/png'),
      entries: {'OPS/a.png': 'PNG'},
    });
    setDeclaredSize(bytes, 'OPS/a.png', MAX_INFLATED_BYTE_COUNT * 2);
    expect(await readOutline(importEpub, bytes)).toEqual(['x']);
  });

  test('keeps a numeric title as text', async () => {
    expect(await readTitle('<dc:title>007</dc:title>')).toBe('007');
  });

  test('prefers the main title', async () => {
    const metadata = `<dc:title>Series</dc:title><dc:title id="t">Book</dc:title>
<meta refines="#t" property="title-type">main</meta>`;
    expect(await readTitle(metadata)).toBe('Book');
  });
});

describe('content', () => {
  test.each([
    ['windows-1251', '<?xml version="1.0" encoding="windows-1251"?>\xea\xed\xe8\xe3\xe0', 'latin1'],
    ['UTF-16', '\ufeff<?xml version="1.0" encoding="UTF-16"?>книга', 'utf16le'],
    ['UTF-8 that is declared as UTF-16', '<?xml version="1.0" encoding="UTF-16"?>книга', 'utf8'],
    ['XML with an outdated meta', '<?xml version="1.0"?><meta charset="latin1"/>книга', 'utf8'],
  ] as const)('decodes %s', async (_name, content, bufferEncoding) => {
    const entries = {'OPS/chapter-1.xhtml': Buffer.from(content, bufferEncoding)};
    expect(await readEpub({chapters: [''], entries})).toEqual(['книга']);
  });

  test.each([
    ['a page-break marker', 'sen<span epub:type="pagebreak">12</span>tence', ['sentence']],
    ['a note reference', 'word<a epub:type="noteref" href="#n">1</a>, next', ['word, next']],
    ['a self-closing script', '<script src="a.js"/><p>x</p>', ['x']],
    ['an HTML entity', 'a&mdash;b', ['a—b']],
    ['a CDATA section', '<![CDATA[a < b]]>', ['a < b']],
    ['a pop-up note', '<aside epub:type="footnote" hidden="">Note</aside>', ['Note']],
    ['a contents page', '<nav epub:type="toc"><ol><li>1. Dawn</li></ol></nav>', ['- 1. Dawn']],
    ['a page list', '<nav epub:type="page-list"><ol><li>1</li></ol></nav>x', ['x']],
  ])('handles %s', async (_name, body, expectedOutline) => {
    expect(await readEpub({chapters: [body]})).toEqual(expectedOutline);
  });

  test('applies a linked stylesheet', async () => {
    const css = 'span.up { vertical-align: super }';
    expect(await readEpub({css, chapters: ['10<span class="up">3</span>']})).toEqual(['10³']);
  });

  test('reads the text of an SVG page', async () => {
    const entries = {
      'OPS/chapter-1.xhtml': '<svg><desc>d</desc><text>a</text><text>b</text></svg>',
    };
    expect(await readEpub({chapters: [''], entries})).toEqual(['a', 'b']);
  });
});

describe('headings from the table of contents', () => {
  const navigation = buildLink('chapter-1.xhtml', 'Chapter 1: The <i>Storm</i>');

  test.each([
    ['inserts the label', '<p>Rain.</p>', ['# Chapter 1: The Storm', 'Rain.']],
    ['promotes a printed title', '<p>THE STORM</p><p>Rain.</p>', ['# THE STORM', 'Rain.']],
    [
      'joins a printed number and title',
      '<p>CHAPTER 1</p><p>The Storm</p><p>Rain.</p>',
      ['# CHAPTER 1 The Storm', 'Rain.'],
    ],
    ['leaves a heading element alone', '<p>Motto.</p><h2>One</h2>', ['Motto.', '## One']],
  ])('%s', async (_rule, body, expectedOutline) => {
    expect(await readEpub({navigation, chapters: [body]})).toEqual(expectedOutline);
  });

  test('places nested entries at their fragments', async () => {
    const outline = await readEpub({
      navigation: buildLink('chapter-1.xhtml', 'Part', buildLink('chapter-1.xhtml#b', 'Scene')),
      chapters: ['<p>one</p><p id="b">two</p>'],
    });
    expect(outline).toEqual(['# Part', 'one', '## Scene', 'two']);
  });

  test('reads the NCX of EPUB 2', async () => {
    const ncx =
      '<navPoint><navLabel><text>Dawn</text></navLabel><content src="chapter-1.xhtml"/></navPoint>';
    expect(await readEpub({ncx, chapters: ['x']})).toEqual(['# Dawn', 'x']);
  });

  test('inserts no label between heading elements', async () => {
    const outline = await readEpub({
      navigation: buildLink('chapter-1.xhtml#f', 'Figure 1'),
      chapters: ['<h1>A</h1><p id="f">x</p>'],
    });
    expect(outline).toEqual(['# A', 'x']);
  });

  test('carries the label of an image-only title page to the text after it', async () => {
    const outline = await readEpub({
      navigation: buildLink('chapter-2.xhtml', 'Dawn'),
      chapters: ['front', '<img src="a.png"/>', 'x'],
    });
    expect(outline).toEqual(['front', '# Dawn', 'x']);
  });

  test('drops the label of the cover', async () => {
    const outline = await readEpub({
      navigation: buildLink('chapter-1.xhtml', 'Cover'),
      chapters: ['<img src="a.png"/>', 'x'],
    });
    expect(outline).toEqual(['x']);
  });
});

describe('protection', () => {
  test.each(['http://www.idpf.org/2008/embedding', 'http://ns.adobe.com/pdf/enc#RC'])(
    'opens a book with fonts obfuscated by %s',
    async algorithm => {
      const entries = buildEncryption(algorithm, 'OPS/font.dat');
      expect(await readEpub({chapters: ['x'], entries})).toEqual(['x']);
    },
  );

  test('refuses encrypted content', async () => {
    const entries = buildEncryption(
      'http://www.w3.org/2001/04/xmlenc#aes128-cbc',
      'OPS/chapter-1.xhtml',
    );
    await expect(readEpub({chapters: ['x'], entries})).rejects.toMatchObject({code: 'protected'});
  });

  test.each([
    ['with', {'rights.xml': '<kdrm/>'}, 'protected'],
    ['without', {}, 'corrupt'],
  ])('refuses binary content %s a license file', async (_name, license, code) => {
    const entries = {...license, 'OPS/chapter-1.xhtml': Uint8Array.of(200, 3, 77, 0)};
    await expect(readEpub({chapters: [''], entries})).rejects.toMatchObject({code});
  });
});
