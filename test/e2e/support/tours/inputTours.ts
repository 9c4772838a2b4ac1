import {MAX_DOCUMENT_CHAR_COUNT, MAX_FILE_BYTE_COUNT} from '../../../../src/domain/document';
import {buildPdf, createPdfDocument} from '../../../importer/pdf/buildPdf';
import {setStorageFault} from '../previewStorage';

const PARAGRAPH = 'The reading room closes at five, an hour before most of us finish work.\n\n';

export const editorTour = {
  name: 'editor',
  async run(app) {
    await app.launch();
    await app.showScene('empty-library', app.page.getByTestId('ad-banner'));
    await app.press('library.writeText');
    await app.showScene('empty', 'editor.newTitle');
    await app.getField('editor.bodyLabel').fill(PARAGRAPH.repeat(3));
    await app.getField('editor.titleLabel').fill('Letter to the council');
    await app.press('editor.paste');
    await app.showScene('clipboard-toast', 'editor.clipboardEmpty');

    await app.launch();
    await app.showScene('recovered-draft', 'editor.draftRestored');
    await app.press('common.back');
    await app.showScene('discard', 'editor.discardTitle');
    await app.closeOverlay();
    await setStorageFault(app.page, {method: 'put', keys: /^content:/, effect: 'fail'});
    await app.press('common.save');
    await app.showScene('save-failed', 'error.saveFailed');
  },
};

/** The browser needs several seconds to lay out a text above the limit. */
export const longTextTour = {
  name: 'long-text',
  isSlow: true,
  async run(app) {
    await app.launch();
    await app.press('library.writeText');
    await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    const text = PARAGRAPH.repeat(MAX_DOCUMENT_CHAR_COUNT / PARAGRAPH.length + 1);
    await app.page.evaluate(value => navigator.clipboard.writeText(value), text);
    await app.press('editor.paste');
    await app.press('common.save');
    await app.showScene('too-long', 'editor.tooLongTitle');
  },
};

async function buildEncryptedPdf() {
  const document = await createPdfDocument([[]]);
  document.encrypt({userPassword: 'secret'});
  return document.save();
}

export const importTour = {
  name: 'import',
  async run(app) {
    await app.launch();
    await setStorageFault(app.page, {method: 'put', keys: /:chunk:3$/, effect: 'stall'});
    await app.shareFile('A Season on the Northern Islands.txt', PARAGRAPH.repeat(4_000));
    await app.showScene('progress', 'import.title');
    await setStorageFault(app.page, null);
    await app.launch();

    for (const [failure, fileName, content] of [
      ['noTextPdf', 'Scanned lecture.pdf', await buildPdf([[]])],
      ['corrupt', 'Half a book.epub', 'Not an archive'],
      ['unsupported', 'Holiday.png', 'Not a document'],
      ['noText', 'Blank.txt', ' '],
      ['protected', 'Statement.pdf', await buildEncryptedPdf()],
      ['tooComplex', 'Nested.rtf', `{\\rtf1${'{'.repeat(100_000)}`],
      ['tooLarge', 'Atlas.pdf', MAX_FILE_BYTE_COUNT + 1],
    ]) {
      await app.shareFile(fileName, content);
      await app.showScene(failure, `import.error.${failure}`);
      await app.press('import.backToLibrary');
    }

    await setStorageFault(app.page, {method: 'put', keys: /^content:/, effect: 'full'});
    await app.shareFile('Note.txt', PARAGRAPH);
    await app.showScene('storageFull', 'import.error.storageFull');
    await setStorageFault(app.page, null);

    await app.shareFile('Note.txt', PARAGRAPH);
    await app.getButton('reader.speedRead').waitFor();
    await app.shareFile('Note.txt', PARAGRAPH);
    await app.showScene('duplicate-toast', 'import.duplicate');
  },
};
