import {overwriteRecords, setStorageFault} from '../previewStorage';

const TYPED_TITLE = 'Letter to the council';

async function swipeFirstRow(app) {
  const {x, y, width} = await app.getRow('The Keeper of the Light').boundingBox();
  await app.page.mouse.move(x + width - 10, y + 40);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width - 210, y + 40, {steps: 8});
  await app.page.mouse.up();
}

export const libraryTour = {
  name: 'library',
  async run(app) {
    await app.launch({samples: 1});
    await app.showScene('documents', app.page.getByTestId('ad-banner'));
    await app.press('library.add');
    await app.showScene('add-sheet', 'library.addTitle');
    await app.closeOverlay();
    await swipeFirstRow(app);
    await app.showScene('swiped-row', 'library.rename');

    await app.getField('library.search').fill('zebra');
    await app.showScene('no-results', 'library.noResultsTitle');
    await app.getField('library.search').fill('council');
    await app.press('library.moreActions', {title: TYPED_TITLE});
    await app.showScene('row-menu', 'library.editText');
    await app.press('library.rename');
    await app.showScene('rename', 'common.save');
    await setStorageFault(app.page, {method: 'put', keys: /^document:/, effect: 'fail'});
    await app.press('common.save');
    await app.showScene('rename-failed', 'error.saveFailed');
    await setStorageFault(app.page, null);
    await app.closeOverlay();

    await app.press('library.moreActions', {title: TYPED_TITLE});
    await app.press('common.delete');
    await app.showScene('delete', 'document.deleteTitle');
    await app.press('common.delete');
    await app.press('common.clearSearch');
    await app.showScene('deleted-toast', 'library.deleted');
  },
};

export const storageFaultTour = {
  name: 'storage',
  async run(app) {
    await app.launch({samples: 1});
    await setStorageFault(app.page, {method: 'get', keys: /^content:/, effect: 'stall'});
    await app.getRow('The Keeper of the Light').click();
    await app.showScene('document-loading', app.getField('common.loading'));
    await app.press('common.back');
    await setStorageFault(app.page, {method: 'get', keys: /^content:/, effect: 'fail'});
    await app.getRow('The Keeper of the Light').click();
    await app.showScene('document-failed', 'document.loadFailedTitle');
    await setStorageFault(app.page, null);
    await overwriteRecords(app.page, /^content:/, 'damaged');
    await app.press('common.retry');
    await app.showScene('document-damaged', 'document.repair');

    await setStorageFault(app.page, {method: 'get', keys: /^setting:/, effect: 'fail'});
    await app.launch();
    await app.showScene('launch-failed', 'error.launchTitle');
    await setStorageFault(app.page, {method: 'get', keys: /^document:/, effect: 'fail'});
    await app.press('common.retry');
    await app.showScene('library-failed', app.page.getByRole('tablist'));
    await setStorageFault(app.page, {method: 'get', keys: /^document:/, effect: 'stall'});
    await app.press('common.retry');
    await app.showScene('library-loading', app.getField('common.loading'));

    await overwriteRecords(app.page, /^schemaVersion$/, '2');
    await app.launch();
    await app.showScene('newer-data', 'error.newerDataTitle');
  },
};

export const crashTour = {
  name: 'crash',
  logsErrors: true,
  async run(app) {
    await app.page.addInitScript(() => delete Intl.NumberFormat);
    await app.launch();
    await app.shareFile('Note.txt', 'A short note.');
    await app.showScene('recovery', 'error.crashTitle');
  },
};
