import {MAX_FILE_BYTE_COUNT} from '../../src/domain/document';
import {CancelledError} from '../../src/domain/errors';
import {createTestServices} from '../support/createTestServices';
import {readStoredState} from '../support/readStoredState';
import {launchStores} from '../support/seedLibrary';

async function launch() {
  const services = createTestServices();
  return {device: services.device, ...(await launchStores(services))};
}

const getStoredNames = device => [...device.records.keys(), ...device.fileBytes.keys()];

test('a failed import leaves no record and no file', async () => {
  const {importer, device} = await launch();
  const file = device.createExternalFile('broken.pdf', '%PDF-1.7 and nothing else');
  await expect(importer.importFile(file)).rejects.toMatchObject({code: 'corrupt'});
  expect(getStoredNames(device)).toEqual(['schemaVersion']);
});

test.each([1, 2, 3, 4])(
  'a cancel during write %d leaves no record and no file',
  async cancelledWrite => {
    const {importer, device} = await launch();
    const controller = new AbortController();
    device.writeCount = 0;
    device.beforeWrite = async writeNumber => writeNumber === cancelledWrite && controller.abort();
    const file = device.createExternalFile('notes.txt', 'Some words.');
    await expect(importer.importFile(file, {signal: controller.signal})).rejects.toThrow(
      CancelledError,
    );
    expect(getStoredNames(device)).toEqual(['schemaVersion']);
  },
);

test.each([1, 2, 3, 4])(
  'a cancel during write %d of a shared text leaves no record and no file',
  async cancelledWrite => {
    const {importer, device} = await launch();
    const controller = new AbortController();
    device.writeCount = 0;
    device.beforeWrite = async writeNumber => writeNumber === cancelledWrite && controller.abort();
    const draft = {documentId: 'shared', title: '', body: 'Some words.'};
    await expect(importer.saveTypedText(draft, {signal: controller.signal})).rejects.toThrow(
      CancelledError,
    );
    expect(getStoredNames(device)).toEqual(['schemaVersion']);
  },
);

test('a file over 50 MB is refused before it is copied', async () => {
  const {importer, device} = await launch();
  const file = {...device.createExternalFile('a.txt', 'x'), byteCount: MAX_FILE_BYTE_COUNT + 1};
  device.writeCount = 0;
  await expect(importer.importFile(file)).rejects.toMatchObject({code: 'tooLarge'});
  expect(device.writeCount).toBe(0);
});

test('a file over 50 MB of unknown size is refused before it is read', async () => {
  const {importer, device} = await launch();
  const file = device.createExternalFile('a.txt', new Uint8Array(MAX_FILE_BYTE_COUNT + 1));
  const readRange = jest.spyOn(device.files, 'readRange');
  await expect(importer.importFile({...file, byteCount: null})).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(readRange).not.toHaveBeenCalled();
});

test('the same bytes under another name give the existing document', async () => {
  const {importer, device} = await launch();
  const {documentId} = await importer.importFile(device.createExternalFile('a.txt', 'Same text'));
  const result = await importer.importFile(device.createExternalFile('b.txt', 'Same text'));
  expect(result).toEqual({documentId, isDuplicate: true});
});

test('typed text loads exactly as it was typed', async () => {
  const {importer, library} = await launch();
  const body = '\ufeff  Cafe\u0301\t😀\r\n\n\n- item  \n';
  await importer.saveTypedText({documentId: 'note', title: '', body});
  expect(await importer.loadTypedText(library.getState().documents.note)).toBe(body);
});

test('the title of typed text defaults to its first 40 characters', async () => {
  const {importer, library} = await launch();
  const body = 'The reading room closes at five o’clock, an hour too early.';
  await importer.saveTypedText({documentId: 'note', title: ' ', body});
  expect(library.getState().documents.note.title).toBe('The reading room closes at five o’clock,');
});

test('an edit clamps the position and the bookmarks', async () => {
  const {importer, library, device} = await launch();
  await importer.saveTypedText({documentId: 'note', title: 'Note', body: 'a b c d e f'});
  await library.getState().savePosition('note', {blockIndex: 0, wordIndex: 5});
  const bookmarks = [0, 3, 4].map(wordIndex => ({wordIndex, createdAt: new Date().toISOString()}));
  await library.getState().saveBookmarks('note', bookmarks);
  await importer.saveTypedText({documentId: 'note', title: 'Note', body: 'a b'});
  expect((await readStoredState(device)).Note).toMatchObject({wordIndex: 1, bookmarks: [0, 1]});
});

test('a delete removes the blocks, position, bookmarks and source copy', async () => {
  const {importer, library, device} = await launch();
  await importer.saveTypedText({documentId: 'note', title: '', body: 'a b'});
  await library.getState().savePosition('note', {blockIndex: 0, wordIndex: 1});
  await library
    .getState()
    .saveBookmarks('note', [{wordIndex: 0, createdAt: new Date().toISOString()}]);
  await library.getState().deleteDocument('note');
  expect(getStoredNames(device)).toEqual(['schemaVersion']);
});

test.each([
  ['one 2,000,000-character word', 'x'.repeat(2_000_000)],
  ['a million one-character lines', 'x\n'.repeat(1_000_000)],
])('%s is stored in records under 2 MB and opens', async (_name, text) => {
  const {importer, library, loadContent, device} = await launch();
  const {documentId} = await importer.importFile(device.createExternalFile('a.txt', text));
  const content = await loadContent(library.getState().documents[documentId]);
  const lastBlock = await content.loadBlockAtWord(content.wordCount - 1);
  expect(lastBlock.index).toBe(content.blockCount - 1);
  expect([...device.records.values()].filter(json => Buffer.byteLength(json) > 2e6)).toEqual([]);
});
