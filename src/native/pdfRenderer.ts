import {
  MainBundlePath,
  moveFile,
  readFile,
  readFileAssets,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {generatePDF, type PDFOptions} from 'react-native-html-to-pdf';
import type {PdfPageLayout, PdfRenderer} from '../service/pdfRenderer';
import {deletePath, listDirectory, prepareFilePath} from './files/paths';
import {runWrite} from './runWrite';

/** The library mishandles arbitrary names, and on Android it appends a random suffix. */
const TEMPORARY_NAME_PREFIX = 'fovea-render';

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

async function deleteTemporaryFiles(): Promise<void> {
  const entries = await listDirectory(TemporaryDirectoryPath);
  const renderedFiles = entries.filter(entry => entry.name.startsWith(TEMPORARY_NAME_PREFIX));
  await Promise.all(renderedFiles.map(entry => deletePath(entry.path)));
}

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, layout, destination) {
    try {
      await runWrite(async () => {
        const {filePath} = await generatePDF(getPrintOptions(html, layout));
        const destinationPath = await prepareFilePath(destination);
        // On iOS, `moveFile` does not overwrite.
        await deletePath(destinationPath);
        await moveFile(filePath, destinationPath);
      });
    } finally {
      // A render that fails or is killed leaves part of the document behind.
      await deleteTemporaryFiles();
    }
  },

  readFontBase64: fileName =>
    Platform.OS === 'ios'
      ? readFile(`${MainBundlePath}/${fileName}`, 'base64')
      : readFileAssets(`fonts/${fileName}`, 'base64'),
};
