import {PDFDict, PDFDocument, PDFName, PDFRawStream} from '@cantoo/pdf-lib';
import {CancelledError, StorageFullError} from '../../src/domain/errors';
import {exportPdf} from '../../src/exporter/exportPdf';
import {MemoryDevice} from '../support/MemoryDevice';
import {
  createFakePdfRenderer,
  FAKE_MARKER_Y,
  FAKE_PAGES_PER_CHUNK,
  pauseNextRender,
} from './support/createFakePdfRenderer';
import {createBlocks, createParagraphs, createStyle} from './support/printFixtures';

const THREE_CHUNKS = createParagraphs(100);

function createExporter(rendererOptions) {
  const device = new MemoryDevice();
  const {files} = device;
  const pdfRenderer = createFakePdfRenderer(files, rendererOptions);
  const dependencies = {
    files,
    pdfRenderer,
    clock: {getEpochMs: () => 0},
    readFile: async file => device.readFile(file),
    appendToFile: files.appendBytes,
  };
  function run(lines, {signal, onProgress, ...overrides} = {}) {
    const request = {title: 'Title', chapterTitle: null, style: createStyle(), ...overrides};
    return exportPdf({...request, blocks: createBlocks(lines)}, dependencies, {signal, onProgress});
  }
  return {
    device,
    pdfRenderer,
    run,
    getPaths: () => [...device.fileBytes.keys()],
    getHtmls: () => pdfRenderer.renderPdf.mock.calls.map(([html]) => html),
    loadPdf: async (...args) => PDFDocument.load(device.readFile((await run(...args)).file)),
  };
}

const listObjects = (pdf, type) =>
  pdf.context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => (object instanceof type ? [object] : []));

test('only the named PDF remains after an export', async () => {
  const {run, getPaths} = createExporter();
  await run(THREE_CHUNKS);
  expect(getPaths()).toEqual(['exports/Title – bionic.pdf']);
});

test('a chapter is named after its document and heading', async () => {
  const {file} = await createExporter().run(['Text'], {chapterTitle: 'Two'});
  expect(file.name).toBe('Title – Two – bionic.pdf');
});

test('the PDF has the title as metadata', async () => {
  const pdf = await createExporter().loadPdf(['Text'], {title: '西游记 (1) 📚'});
  expect(pdf.getTitle()).toBe('西游记 (1) 📚');
});

test('only the first chunk prints the title', async () => {
  const {run, getHtmls} = createExporter();
  await run(THREE_CHUNKS);
  expect(getHtmls().map(html => html.includes('<header'))).toEqual([true, false, false]);
});

test('a first heading that repeats the title is printed once', async () => {
  const {run, getHtmls} = createExporter();
  await run(['# Title', 'Text']);
  expect(getHtmls()[0].match(/<b>Ti<\/b>tle/g)).toHaveLength(1);
});

test('a chunk continues on the last page of the previous one', async () => {
  const pdf = await createExporter().loadPdf(THREE_CHUNKS);
  expect(pdf.getPageCount()).toBe(3 * FAKE_PAGES_PER_CHUNK - 2);
});

test('a chunk leaves room for the text of the previous one', async () => {
  const {run, getHtmls} = createExporter();
  await run(THREE_CHUNKS);
  const {height, margin} = createStyle().layout;
  expect(getHtmls()[1]).toContain(`height: ${height - margin - FAKE_MARKER_Y}pt`);
});

test('each chunk starts a page if the renderer drops links', async () => {
  const pdf = await createExporter({printsLinks: false}).loadPdf(THREE_CHUNKS);
  expect(pdf.getPageCount()).toBe(3 * FAKE_PAGES_PER_CHUNK);
});

test('no marker link reaches the PDF', async () => {
  const {run, device} = createExporter();
  const {file} = await run(['# One', ...THREE_CHUNKS]);
  expect(Buffer.from(device.readFile(file)).includes('.invalid')).toBe(false);
});

test('a glyph that every chunk embeds is stored once', async () => {
  const streams = listObjects(await createExporter().loadPdf(THREE_CHUNKS), PDFRawStream);
  expect(streams.filter(stream => stream.getContentsString() === '1000 0 d0')).toHaveLength(1);
});

test('the font subsets of different chunks have different names', async () => {
  const fontNames = listObjects(await createExporter().loadPdf(THREE_CHUNKS), PDFDict)
    .map(font => String(font.get(PDFName.of('BaseFont'))))
    .filter(name => name.endsWith('+Literata'));
  expect(new Set(fontNames).size).toBe(3);
});

test('every cross-reference entry points to its object', async () => {
  const {run, device} = createExporter();
  const {file} = await run(['# One', ...THREE_CHUNKS]);
  const text = Buffer.from(device.readFile(file)).toString('latin1');
  const table = text.slice(Number(/startxref\n(\d+)/.exec(text)[1]));
  const objectNumbers = Array.from(table.matchAll(/^(\d{10}) 00000 n/gm), ([, offset]) =>
    Number(/^(\d+) 0 obj/.exec(text.slice(Number(offset)))[1]),
  );
  const objectCount = text.match(/\nendobj\n/g).length;
  expect(objectNumbers).toEqual(Array.from({length: objectCount}, (_, index) => index + 1));
});

test('progress advances with each chunk', async () => {
  const onProgress = jest.fn();
  await createExporter().run(THREE_CHUNKS, {onProgress});
  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});

test('cancelling stops the export and leaves no file', async () => {
  const {run, getPaths, getHtmls} = createExporter();
  const controller = new AbortController();
  const result = run(THREE_CHUNKS, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(result).rejects.toThrow(CancelledError);
  expect([getHtmls().length, getPaths()]).toEqual([1, []]);
});

test('an export waits for the render of a cancelled one', async () => {
  const {run, pdfRenderer} = createExporter();
  const controller = new AbortController();
  const {started, resume} = pauseNextRender(pdfRenderer);
  const cancelledResult = run(['Text'], {signal: controller.signal});
  await started;
  controller.abort();
  const nextResult = run(['Text']);
  await new Promise(resolve => setTimeout(resolve, 20));
  const concurrentRenderCount = pdfRenderer.renderPdf.mock.calls.length;
  resume();
  await Promise.allSettled([cancelledResult, nextResult]);
  expect(concurrentRenderCount).toBe(1);
});

test('a failed export keeps the previous PDF and leaves nothing else', async () => {
  const {run, pdfRenderer, getPaths} = createExporter();
  await run(['Text']);
  const onProgress = () => pdfRenderer.renderPdf.mockRejectedValue(new StorageFullError());
  await expect(run(THREE_CHUNKS, {onProgress})).rejects.toThrow(StorageFullError);
  expect(getPaths()).toEqual(['exports/Title – bionic.pdf']);
});

test('a render without pages fails the export', async () => {
  const {run, pdfRenderer, device} = createExporter();
  const bytes = await (await PDFDocument.create()).save({addDefaultPage: false});
  pdfRenderer.renderPdf.mockImplementation((_html, _layout, file) =>
    device.files.appendBytes(file, bytes),
  );
  await expect(run(['Text'])).rejects.toThrow('no pages');
});
