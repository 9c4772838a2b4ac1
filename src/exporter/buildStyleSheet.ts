import type {PdfRenderer} from '../service/pdfRenderer';
import {BLOCK_GAPS, getFont, HEADING_SCALES, type PrintStyle} from './printStyle';

const TITLE_SCALE = 1.8;
const MAX_HEADING_LINE_SPACING = 1.3;
const LIST_INDENT_EM = 1.8;

async function buildFontFaces(renderer: PdfRenderer, style: PrintStyle): Promise<string> {
  const fontFiles = Object.entries(getFont(style).files);
  const rules = fontFiles.map(async ([weight, fileName]) => {
    const url = `data:font/sfnt;base64,${await renderer.readFontBase64(fileName)}`;
    return `@font-face { font-family: Reading; font-weight: ${weight}; src: url(${url}) }`;
  });
  return (await Promise.all(rules)).join('\n');
}

/**
 * Blocks have only a top margin, so a chunk can continue directly below the previous one. Links
 * are markers: they take no room, and stay with the heading or the text that they mark.
 */
export async function buildStyleSheet(renderer: PdfRenderer, style: PrintStyle): Promise<string> {
  const {fontSize, lineSpacing, letterSpacing, bionicIntensity} = style;
  const headingLineSpacing = Math.min(lineSpacing, MAX_HEADING_LINE_SPACING);
  // Glyphs overflow a tight line. Without this padding, a page edge cuts them and the adjacent
  // page prints the rest.
  const pagePaddingEm =
    ((getFont(style).glyphHeight - headingLineSpacing) / 2) * HEADING_SCALES[0]!;
  const headingSizes = HEADING_SCALES.map(
    (scale, index) => `h${index + 1} { font-size: ${scale}em }`,
  );
  return `
    ${await buildFontFaces(renderer, style)}
    * { margin: 0; letter-spacing: ${letterSpacing}em }
    html { -webkit-text-size-adjust: 100% }
    body {
      font: ${fontSize}pt/${lineSpacing} Reading, sans-serif;
      font-variant-ligatures: no-common-ligatures;
      color: ${bionicIntensity === 0 ? '#000' : '#333'};
      overflow-wrap: anywhere;
      word-wrap: break-word;
      orphans: 2;
      widows: 2;
      padding: ${pagePaddingEm}em 0;
      box-decoration-break: clone;
    }
    .offset { margin-top: -${pagePaddingEm}em }
    a { display: block; height: 1px; margin-bottom: -1px; break-after: avoid }
    body > a { margin: -1px 0 0; break-before: avoid }
    b { font-weight: 700; color: #000 }
    header, h1, h2, h3, h4, h5, h6 {
      font-weight: 400;
      line-height: ${headingLineSpacing};
      color: #000;
      break-inside: avoid;
      break-after: avoid;
    }
    h1, h2, h3, h4, h5, h6 { margin-top: ${BLOCK_GAPS.heading}em }
    h1 + h2, h2 + h3, h3 + h4 { margin-top: ${BLOCK_GAPS.paragraph}em }
    ${headingSizes.join('\n')}
    header {
      font-size: ${TITLE_SCALE}em;
      padding-bottom: 0.4em;
      border-bottom: 0.75pt solid #999;
      margin-bottom: 0.7em;
    }
    p { margin-top: ${BLOCK_GAPS.paragraph}em }
    .item {
      margin-top: ${BLOCK_GAPS.listItem}em;
      padding-inline-start: ${LIST_INDENT_EM}em;
      text-indent: -${LIST_INDENT_EM}em;
    }
    .label { display: inline-block; min-width: ${LIST_INDENT_EM}em; text-indent: 0; white-space: pre }
  `;
}
