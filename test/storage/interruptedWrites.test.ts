import {StorageFullError} from '../../src/domain/errors';
import {createTestServices} from '../support/createTestServices';
import {readStoredState} from '../support/readStoredState';
import {launchStores, seedFile, seedTypedText} from '../support/seedLibrary';

/** Long enough for its chunks to need several writes. */
const LONG_MARKDOWN = `# Heading\n\n${'word\n\n'.repeat(3_500)}`;

const OPERATIONS = {
  import: ({importer}, _id, device) =>
    importer.importFile(device.createExternalFile('New.md', LONG_MARKDOWN)),
  edit: ({importer}, documentId) =>
    importer.saveTypedText({documentId, title: 'Edited', body: 'Two words'}),
  rename: ({library}, id) => library.getState().renameDocument(id, 'Renamed'),
  delete: ({library}, id) => library.getState().deleteDocument(id),
  'position save': ({library}, id) =>
    library.getState().savePosition(id, {blockIndex: 0, wordIndex: 1}),
  rebuild: ({importer}, id) => importer.rebuildDocument(id),
};

async function createSeededDevice() {
  const services = createTestServices();
  await seedFile(services, 'Bystander.txt', 'This document never changes.', {wordIndex: 2});
  const documentId = await seedTypedText(services, 'Subject', 'One two three four five six');
  const {savePosition, saveBookmarks} = (await launchStores(services)).library.getState();
  await savePosition(documentId, {blockIndex: 0, wordIndex: 5});
  await saveBookmarks(documentId, [{wordIndex: 4, createdAt: '2027-01-01T00:00:00.000Z'}]);
  return {seededDevice: services.device, documentId};
}

/** What a relaunch finds. The counts expose an orphan record or file. */
async function readSnapshot(device) {
  const relaunchedDevice = device.clone();
  const state = await readStoredState(relaunchedDevice);
  return {
    state,
    recordCount: relaunchedDevice.records.size,
    fileCount: relaunchedDevice.fileBytes.size,
  };
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, runOperation) => {
  let seed;
  let expectedSnapshots;
  let writeCount;

  async function runWithFault(beforeWrite) {
    const device = seed.seededDevice.clone();
    const stores = await launchStores(createTestServices({device}));
    device.writeCount = 0;
    device.beforeWrite = writeNumber => beforeWrite(writeNumber, device);
    const outcome = await runOperation(stores, seed.documentId, device).then(
      () => 'resolved',
      () => 'rejected',
    );
    return {device, outcome};
  }

  beforeAll(async () => {
    seed = await createSeededDevice();
    const {device} = await runWithFault(() => {});
    writeCount = device.writeCount;
    expectedSnapshots = {
      rejected: await readSnapshot(seed.seededDevice),
      resolved: await readSnapshot(device),
    };
  });

  test('a kill before any write leaves the old state or the new one', async () => {
    const killedDevices = [];
    await runWithFault((_writeNumber, device) => killedDevices.push(device.clone()));
    expect(killedDevices).toHaveLength(writeCount);
    for (const device of killedDevices) {
      expect(Object.values(expectedSnapshots)).toContainEqual(await readSnapshot(device));
    }
  });

  test('a failure of any write leaves the state that the outcome reports', async () => {
    for (let failingWrite = 1; failingWrite <= writeCount; failingWrite += 1) {
      const {device, outcome} = await runWithFault(writeNumber => {
        if (writeNumber === failingWrite) {
          throw new StorageFullError();
        }
      });
      expect(await readSnapshot(device)).toEqual(expectedSnapshots[outcome]);
    }
  });
});
