// pdf.js reads the polyfilled globals while it loads.
import './polyfills';

import {getDocument, PDFWorker, VerbosityLevel, type PDFDocumentProxy} from 'pdfjs-dist';
import {WorkerMessageHandler} from 'pdfjs-dist/build/pdf.worker.mjs';

import {BundledCMapReader} from './BundledCMapReader';
import {createInThreadPort} from './inThreadPort';

type WorkerPort = Parameters<typeof PDFWorker.create>[0]['port'];

/** Opens `bytes` with pdf.js, runs `readDocument`, and releases the document afterwards. */
export async function withPdfDocument<Result>(
  bytes: Uint8Array,
  readDocument: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const port = createInThreadPort();
  WorkerMessageHandler.initializeFromPort(port);
  // Warnings quote the file's content, which must stay out of the device log.
  const verbosity = VerbosityLevel.ERRORS;
  // The type asks for a whole Worker, but pdf.js calls only the methods that the port has.
  const worker = PDFWorker.create({port: port as unknown as WorkerPort, verbosity});
  const loadingTask = getDocument({
    // A plain view of the same memory: pdf.js rejects subclasses such as Node's Buffer.
    data: new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength),
    worker,
    verbosity,
    CMapReaderFactory: BundledCMapReader,
    disableFontFace: true,
    isEvalSupported: false,
    isImageDecoderSupported: false,
    isOffscreenCanvasSupported: false,
    useWasm: false,
    useWorkerFetch: false,
  });
  try {
    return await readDocument(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
    worker.destroy();
  }
}
