import {toBase64} from '@exodus/bytes/base64.js';
import type {PdfRenderer} from '../../src/service/pdfRenderer';
import type {OutgoingShareService} from '../../src/service/sharing';
import {readBlob, writeBlob} from './indexedDbFiles';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

const FONT_URLS: Record<string, string> = {
  'Literata.ttf': require('../../assets/fonts/Literata.ttf'),
  'Literata_bold.ttf': require('../../assets/fonts/Literata_bold.ttf'),
  'OpenDyslexic.otf': require('../../assets/fonts/OpenDyslexic.otf'),
  'OpenDyslexic_bold.otf': require('../../assets/fonts/OpenDyslexic_bold.otf'),
};

async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`Request failed: url=${url}, status=${response.status}`);
  }
  return response.blob();
}

/** The dev server prints the HTML with Chromium. */
const pdfRenderer: PdfRenderer = {
  async renderPdf(html, layout, destination) {
    const body = JSON.stringify({html, layout});
    await writeBlob(destination, await fetchBlob('/print', {method: 'POST', body}));
  },
  async readFontBase64(fileName) {
    const url = FONT_URLS[fileName];
    if (url === undefined) {
      throw new Error(`Unknown font: fileName=${fileName}`);
    }
    return toBase64(new Uint8Array(await (await fetchBlob(url)).arrayBuffer()));
  },
};

/** A download stands in for the share sheet. */
const outgoingShare: OutgoingShareService = {
  async sharePdf(file) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await readBlob(file)], {type: 'application/pdf'}));
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },
};

export function createPreviewExportServices() {
  return {pdfRenderer, outgoingShare};
}
