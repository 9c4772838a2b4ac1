import {createPdfDocument, stackLines} from '../../../importer/pdf/buildPdf';
import {setStorageFault} from '../previewStorage';

const STORY_TITLE = 'The Keeper of the Light';
const LONG_PRESS_MS = 800;
const SENTENCE = 'The tide turned at four, and the boats came home one after another. ';

async function openDocument(app, title) {
  await app.getField('library.search').fill(title);
  await app.getRow(title).click();
  await app.getButton('reader.speedRead').waitFor();
}

async function pressText(app, delay) {
  const {x, y, width} = await app.page.getByTestId('reader-list').boundingBox();
  await app.page.mouse.click(x + width / 2, y + 60, {delay});
}

/** The second of its three pages is a picture. */
async function buildPartlyScannedPdf(pngBytes) {
  const pages = [['Morning', '', SENTENCE], [], ['Evening', '', 'The harbor was quiet again.']];
  const pdf = await createPdfDocument(pages.map(lines => stackLines(lines)));
  pdf.getPage(1).drawImage(await pdf.embedPng(new Uint8Array(pngBytes)));
  return pdf.save();
}

export const readerTour = {
  name: 'reader',
  async run(app) {
    await app.launch({samples: 1});
    await openDocument(app, STORY_TITLE);
    await app.showScene('text', app.page.getByTestId(/^block-/));
    await pressText(app, LONG_PRESS_MS);
    await app.showScene('paragraph-menu', 'reader.speedReadFromHere');
    await app.closeOverlay();

    await app.press('reader.contents');
    await app.showScene('chapters', app.getRow('Ninety-One Steps'));
    await app.selectTab('reader.bookmarks.title');
    await app.showScene('no-bookmarks', 'reader.bookmarks.emptyTitle');
    await app.closeOverlay();
    await app.press('reader.bookmarks.add');
    await app.press('reader.contents');
    await app.showScene('bookmarks', app.page.getByTestId('excerpt'));
    await app.closeOverlay();

    await app.press('reader.search.title');
    await app.showScene('search', 'reader.search.hintTitle');
    await app.getField('reader.search.label').fill('zebra');
    await app.showScene('no-matches', 'reader.search.noMatchesTitle');
    await app.getField('reader.search.label').fill('notebook');
    await app.showScene('matches', app.page.getByTestId('excerpt'));
    await app.page.getByTestId('excerpt').nth(1).click();
    await app.showScene('match', app.getButton('reader.search.next'));
    await app.press('reader.search.close');
    await app.press('reader.stayHere');

    await app.press('appearance.title');
    await app.showScene('appearance', app.getButton('appearance.reset'));
    await app.page.getByRole('switch', {name: app.t('appearance.lineFocus')}).click();
    await app.showScene('appearance-switches', 'appearance.lineFocusHint');
    await app.closeOverlay();
    await pressText(app);
    await app.showScene('line-focus', app.page.getByTestId('line-focus-band'));
  },
};

export const documentKindTour = {
  name: 'document',
  async run(app) {
    await app.launch({samples: 1});
    await openDocument(app, 'Biology notes');
    await app.showScene('lists', app.page.getByTestId(/^block-/));
    await app.press('common.back');
    await openDocument(app, '图书馆的秋天');
    await app.showScene('chinese', app.page.getByTestId(/^block-/));

    const pngBytes = await app.page.screenshot({clip: {x: 0, y: 0, width: 100, height: 100}});
    await app.shareFile('Harbor report.pdf', await buildPartlyScannedPdf(pngBytes));
    await app.showScene('import-notice', app.getButton('reader.dismissNotice'));
    await app.press('reader.contents');
    await app.press('reader.goToPage');
    await app.showScene('invalid-page', app.page.getByRole('alert'));
  },
};

export const rsvpTour = {
  name: 'rsvp',
  async run(app) {
    await app.launch({samples: 1});
    await openDocument(app, STORY_TITLE);
    await app.press('reader.speedRead');
    await app.showScene('paused', app.getButton('rsvp.play'));
    await app.press('rsvp.play');
    await app.showScene('playing', app.getButton('rsvp.pause'));

    await app.shareFile('Short.txt', 'Three short words');
    await app.press('reader.speedRead');
    await app.press('rsvp.play');
    await app.showScene('finished', 'rsvp.finishedTitle');
  },
};

export const exportTour = {
  name: 'export',
  async run(app) {
    await app.launch();
    await app.shareFile('A Season on the Northern Islands.txt', SENTENCE);
    await setStorageFault(app.page, {method: 'put', keys: /\.pdf$/, effect: 'fail'});
    await app.press('reader.exportPdf');
    await app.showScene('failed', 'export.failedTitle');
    await setStorageFault(app.page, null);
    await app.press('common.retry');
    await app.showScene('finished', 'export.finishedTitle');

    const chapter = `# The Last Ferry\n\n${`${SENTENCE}\n\n`.repeat(400)}`;
    await app.shareFile('Collected Stories.md', chapter.repeat(20));
    await app.press('reader.exportPdf');
    await app.showScene('long-document', 'export.exportChapter');
    await app.page.route('/print', () => {});
    await app.press('export.exportChapter');
    await app.showScene('progress', 'export.progressTitle');
  },
};
