import {
  MainBundlePath,
  moveFile,
  readFile,
  readFileAssets,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {generatePDF, type PDFOptions, type PDFResult} from 'react-native-html-to-pdf';
import type {PdfPageLayout, PdfRenderer} from '../service/pdfRenderer';
import {deletePath, listDirectory, prepareFilePath} from './files/paths';
import {runWrite} from './runWrite';

/** The library mishandles arbitrary names, and on Android it appends a random suffix. */
const TEMPORARY_NAME_PREFIX = 'fovea-render';
const RENDER_TIMEOUT_MS = 60_000;

function getPrintOptions(html: string, {width, height, margin}: PdfPageLayout): PDFOptions {
  // Android truncates the page size to whole points.
  const page = {
    fileName: TEMPORARY_NAME_PREFIX,
    width: Math.round(width),
    height: Math.round(height),
  };
  // Android ignores `padding`. The default background on iOS is gray.
  return Platform.OS === 'ios'
    ? {...page, html, padding: margin, bgColor: '#FFFFFF'}
    : {...page, html: `${html}<style>@page{margin:${margin}pt}</style>`};
}

/** On iOS, the library never settles if its web view fails or is terminated. */
function generatePdfWithTimeout(options: PDFOptions): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF render timed out after ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** A render that fails or is killed leaves part of the document behind. */
export async function deleteTemporaryPdfs(): Promise<void> {
  const entries = await listDirectory(TemporaryDirectoryPath);
  const renderedFiles = entries.filter(entry => entry.name.startsWith(TEMPORARY_NAME_PREFIX));
  await Promise.all(renderedFiles.map(entry => deletePath(entry.path)));
}

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, layout, destination) {
    try {
      await runWrite(async () => {
        const {filePath} = await generatePdfWithTimeout(getPrintOptions(html, layout));
        const destinationPath = await prepareFilePath(destination);
        // On iOS, `moveFile` does not overwrite.
        await deletePath(destinationPath);
        await moveFile(filePath, destinationPath);
      });
    } finally {
      await deleteTemporaryPdfs();
    }
  },

  readFontBase64: fileName =>
    Platform.OS === 'ios'
      ? readFile(`${MainBundlePath}/${fileName}`, 'base64')
      : readFileAssets(`fonts/${fileName}`, 'base64'),
};
