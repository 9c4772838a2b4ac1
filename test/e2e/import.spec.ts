import {PDFDocument} from '@cantoo/pdf-lib';
import {buildDocx, buildParagraph, buildRun} from '../importer/docx/buildDocx';
import {getButton, getDocumentRow, importFile, openPreview} from './support/previewActions';
import {expect, test} from './support/previewTest';

const PAGE_BREAK = '<w:r><w:br w:type="page"/></w:r>';

async function buildImageOnlyPdf(pngBytes) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawImage(await pdf.embedPng(new Uint8Array(pngBytes)));
  return pdf.save();
}

test('acceptance 4: a 3-page DOCX imports with its words', async ({page}) => {
  const pages = ['first', 'second', 'third'].map(name =>
    buildParagraph(buildRun(`This is the ${name} page.`)),
  );
  await openPreview(page);
  await importFile(
    page,
    'Report.docx',
    await buildDocx({body: pages.join(buildParagraph(PAGE_BREAK))}),
  );
  await expect(page.getByText('This is the third page.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getDocumentRow(page, 'Report')).toContainText('DOCX');
});

test('acceptance 5: a scanned PDF is refused and adds no document', async ({page}) => {
  await openPreview(page);
  await importFile(page, 'Scan.pdf', await buildImageOnlyPdf(await page.screenshot()));
  await expect(page.getByText('This PDF contains no selectable text.')).toBeVisible();
  await getButton(page, 'Back to Library').click();
  await page.reload();
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('a dropped file opens in the Reader', async ({page}) => {
  await openPreview(page);
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['Shared from another app.'], 'Shared.txt'));
    return transfer;
  });
  await page.dispatchEvent('body', 'drop', {dataTransfer});
  await expect(page.getByText('Shared from another app.')).toBeVisible();
});
