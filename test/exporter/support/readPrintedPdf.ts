import {readFile} from 'node:fs/promises';

/** A run of text in one font. Lengths are in points, from the page's bottom left corner. */
async function readRuns(page) {
  // Fonts are known by name only after the page's operators have been read.
  await page.getOperatorList();
  const {items} = await page.getTextContent();
  return items
    .filter(item => item.str !== '')
    .map(({str, transform, width, height, fontName}) => ({
      text: str,
      left: transform[4],
      right: transform[4] + width,
      baseline: transform[5],
      fontSize: height,
      fontName: page.commonObjs.get(fontName).name,
    }));
}

function joinRuns(runs) {
  const startsLine = index =>
    index > 0 && Math.abs(runs[index].baseline - runs[index - 1].baseline) > 1;
  return runs.map((run, index) => (startsLine(index) ? `\n${run.text}` : run.text)).join('');
}

async function readPage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const [, , width, height] = page.view;
  const runs = await readRuns(page);
  const isPageNumber = run => run.fontName === 'Helvetica';
  const bodyRuns = runs.filter(run => !isPageNumber(run));
  return {
    width,
    height,
    runs: bodyRuns.filter(run => run.text.trim() !== ''),
    text: joinRuns(bodyRuns),
    printedNumber: runs
      .filter(isPageNumber)
      .map(run => run.text)
      .join('')
      .trim(),
  };
}

function readOutline(pdf, items) {
  return Promise.all(
    (items ?? []).map(async item => ({
      title: item.title,
      pageIndex: await pdf.getPageIndex(item.dest[0]),
      children: await readOutline(pdf, item.items),
    })),
  );
}

/** Reads a PDF with pdf.js, which shares no code with the merge. */
export async function readPrintedPdf(filePath) {
  const {getDocument} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = new Uint8Array(await readFile(filePath));
  const pdf = await getDocument({data, verbosity: 0}).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pages.push(await readPage(pdf, pageNumber));
  }
  const outline = await readOutline(pdf, await pdf.getOutline());
  await pdf.destroy();
  return {pages, outline};
}
