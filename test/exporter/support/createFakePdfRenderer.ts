import {PDFDocument, PDFName, PDFString} from '@cantoo/pdf-lib';

export const FAKE_PAGES_PER_CHUNK = 2;
/** Where the fake renderer places every marker, in points from the bottom of the last page. */
export const FAKE_MARKER_Y = 500;

/** Returns a PDF with blank pages, Chromium's font names and an annotation for each of `urls`. */
export async function buildChunkPdf({width, height}, urls = []) {
  const pdf = await PDFDocument.create();
  const {context} = pdf;
  const glyphRef = context.register(context.stream('1000 0 d0'));
  const fonts = {
    Subset: context.register(context.obj({Type: 'Font', BaseFont: 'AAAAAA+Literata'})),
    Glyphs: context.register(context.obj({Type: 'Font', CharProcs: {g1: glyphRef}})),
  };
  for (let index = 0; index < FAKE_PAGES_PER_CHUNK; index++) {
    const {node} = pdf.addPage([width, height]);
    node.set(PDFName.Contents, context.register(context.stream('q Q')));
    node.set(PDFName.Resources, context.obj({Font: fonts}));
  }
  const Rect = [0, FAKE_MARKER_Y, width, FAKE_MARKER_Y + 1];
  const annotations = urls.map(url => ({Subtype: 'Link', Rect, A: {URI: PDFString.of(url)}}));
  pdf.getPages().at(-1).node.set(PDFName.Annots, context.obj(annotations));
  return pdf.save({useObjectStreams: false});
}

/** Without `printsLinks`, it stands for a renderer whose PDFs have no annotations. */
export function createFakePdfRenderer(files, {printsLinks = true} = {}) {
  return {
    readFontBase64: jest.fn(async fileName => `base64:${fileName}`),
    renderPdf: jest.fn(async (html, layout, destination) => {
      const urls = Array.from(html.matchAll(/<a href="(.*?)"/g), match => match[1]);
      const bytes = await buildChunkPdf(layout, printsLinks ? urls : []);
      await files.deleteFile(destination);
      await files.appendBytes(destination, bytes);
    }),
  };
}

/** Holds the next render until `resume` is called. `started` resolves when it begins. */
export function pauseNextRender(renderer) {
  const renderPdf = renderer.renderPdf.getMockImplementation();
  let resume;
  const resumed = new Promise(resolve => (resume = resolve));
  const started = new Promise(resolve => {
    renderer.renderPdf.mockImplementationOnce(async (...args) => {
      resolve();
      await resumed;
      await renderPdf(...args);
    });
  });
  return {started, resume};
}
