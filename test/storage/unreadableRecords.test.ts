import {UnreadableRecordError} from '../../src/domain/errors';
import {UnsupportedSchemaError} from '../../src/storage/schemaVersion';
import {createTestServices} from '../support/createTestServices';
import {readStoredState} from '../support/readStoredState';
import {launchStores, seedFile} from '../support/seedLibrary';

async function seedTwoDocuments() {
  const services = createTestServices();
  const intactId = await seedFile(services, 'Intact.txt', 'Nothing happens to this text.');
  const damagedId = await seedFile(services, 'Damaged.md', '# Title\n\nSome more words', {
    wordIndex: 2,
  });
  const damageRecord = pattern => {
    const keys = [...services.device.records.keys()];
    const key = keys.find(candidate => candidate.includes(damagedId) && pattern.test(candidate));
    services.device.records.set(key, '{"truncated');
  };
  return {services, device: services.device, intactId, damagedId, damageRecord};
}

test('an unreadable document record affects only its own document', async () => {
  const {services, intactId, damagedId, damageRecord} = await seedTwoDocuments();
  damageRecord(/^document:/);
  const {documents} = (await launchStores(services)).library.getState();
  expect([documents[intactId].status, documents[damagedId].status]).toEqual(['ready', 'failed']);
});

test('launch keeps all data of a document whose record is unreadable', async () => {
  const {services, device, damageRecord} = await seedTwoDocuments();
  damageRecord(/^document:/);
  device.writeCount = 0;
  await launchStores(services);
  expect(device.writeCount).toBe(0);
});

test('an unreadable chunk is reported as such', async () => {
  const {services, damagedId, damageRecord} = await seedTwoDocuments();
  damageRecord(/:chunk:0$/);
  const {library, loadContent} = await launchStores(services);
  const content = await loadContent(library.getState().documents[damagedId]);
  await expect(content.loadChunk(0)).rejects.toThrow(UnreadableRecordError);
});

test.each([/^document:/, /:index$/, /:chunk:0$/, /:outline:0$/])(
  'a rebuild restores the text and position after damage to %s',
  async pattern => {
    const {services, device, damagedId, damageRecord} = await seedTwoDocuments();
    const expectedDocuments = Object.values(await readStoredState(device));
    damageRecord(pattern);
    await (await launchStores(services)).importer.rebuildDocument(damagedId);
    expect(Object.values(await readStoredState(device))).toEqual(expectedDocuments);
  },
);

test('a document whose record is unreadable can be deleted', async () => {
  const {services, device, damagedId, damageRecord} = await seedTwoDocuments();
  damageRecord(/^document:/);
  await (await launchStores(services)).library.getState().deleteDocument(damagedId);
  const names = [...device.records.keys(), ...device.fileBytes.keys()];
  expect(names.filter(name => name.includes(damagedId))).toEqual([]);
});

test('a failed library read causes no write', async () => {
  const {services, device} = await seedTwoDocuments();
  device.writeCount = 0;
  device.beforeRead = async keys => {
    if (keys.some(key => key.startsWith('document:'))) {
      throw new Error('Injected read failure');
    }
  };
  await launchStores(services);
  expect(device.writeCount).toBe(0);
});

test('an import after a failed library read removes no other document', async () => {
  const {services, device} = await seedTwoDocuments();
  device.beforeRead = async keys => {
    if (keys.some(key => key.startsWith('document:'))) {
      throw new Error('Injected read failure');
    }
  };
  await seedFile(services, 'Third.txt', 'More text.');
  expect(Object.keys(await readStoredState(device.clone()))).toEqual([
    'Intact',
    'Damaged',
    'Third',
  ]);
});

test('an unreadable setting falls back to its default and stays stored', async () => {
  const services = createTestServices();
  services.device.records.set('setting:fontSize', '"huge"');
  const {settings} = await launchStores(services);
  settings.getState().updateSettings({theme: 'night'});
  await launchStores(services);
  expect(settings.getState().fontSize).toBe(18);
  expect(services.device.records.get('setting:fontSize')).toBe('"huge"');
});

test('data from a newer schema version is left untouched', async () => {
  const {services, device} = await seedTwoDocuments();
  device.records.set('schemaVersion', '2');
  device.writeCount = 0;
  await expect(launchStores(services)).rejects.toThrow(UnsupportedSchemaError);
  expect(device.writeCount).toBe(0);
});
