import type {IncomingItem, IncomingShareService} from '../../src/service/sharing';
import {IOS_CONTAINER} from './support/createFakeFileSystem';
import {flushPromises, installFakePhone} from './support/installFakePhone';

const INBOX = `/private${IOS_CONTAINER}/Documents/Inbox`;

function createService(): IncomingShareService {
  return require('../../src/native/incomingShare/createIncomingShare').createIncomingShare();
}

function collectItems(service: IncomingShareService): IncomingItem[] {
  const items: IncomingItem[] = [];
  service.subscribe(item => items.push(item));
  return items;
}

describe('Android', () => {
  test('delivers the intent that launched the app', async () => {
    const file = {
      uri: 'content://mail/7',
      name: 'a.pdf',
      mimeType: 'application/pdf',
      byteCount: 9,
    };
    installFakePhone('android').sendIntent(file);
    const items = collectItems(createService());
    await flushPromises();
    expect(items).toEqual([{kind: 'file', file}]);
  });

  test('delivers null for the metadata that a provider omits', async () => {
    const phone = installFakePhone('android');
    const items = collectItems(createService());
    phone.sendIntent({uri: 'content://mail/7', mimeType: null});
    await flushPromises();
    expect(items).toEqual([
      {kind: 'file', file: {uri: 'content://mail/7', name: null, mimeType: null, byteCount: null}},
    ]);
  });

  test('delivers shared texts in order', async () => {
    const phone = installFakePhone('android');
    const items = collectItems(createService());
    phone.sendIntent({text: '100% first\n'});
    phone.sendIntent({text: 'second'});
    await flushPromises();
    expect(items).toEqual([
      {kind: 'text', text: '100% first\n'},
      {kind: 'text', text: 'second'},
    ]);
  });

  test('holds an item until the app subscribes again', async () => {
    const phone = installFakePhone('android');
    const service = createService();
    const unsubscribe = service.subscribe(jest.fn());
    unsubscribe();
    phone.sendIntent({text: 'held'});
    await flushPromises();
    expect(collectItems(service)).toEqual([{kind: 'text', text: 'held'}]);
  });

  test('does not repeat an item for a later subscriber', async () => {
    installFakePhone('android').sendIntent({text: 'once'});
    const service = createService();
    await flushPromises();
    collectItems(service);
    expect(collectItems(service)).toEqual([]);
  });
});

describe('iOS', () => {
  test('delivers the launch URL with its size and its decoded, composed name', async () => {
    const phone = installFakePhone('ios');
    const uri = `file://${INBOX}/Cafe%CC%81%20%231.txt`;
    phone.fileSystem.addFile(`${INBOX}/Cafe\u0301 #1.txt`, 'text');
    phone.setLaunchUrl(uri);
    const items = collectItems(createService());
    await flushPromises();
    expect(items).toEqual([
      {kind: 'file', file: {uri, name: 'Caf\u00e9 #1.txt', mimeType: null, byteCount: 4}},
    ]);
  });

  test('delivers an unreadable file without a size', async () => {
    const phone = installFakePhone('ios');
    const items = collectItems(createService());
    phone.openUrl(`file://${INBOX}/missing.txt`);
    await flushPromises();
    expect(items).toMatchObject([{file: {name: 'missing.txt', byteCount: null}}]);
  });

  test('ignores a URL that is not a file', async () => {
    const phone = installFakePhone('ios');
    const items = collectItems(createService());
    phone.openUrl('https://example.com/a.pdf');
    await flushPromises();
    expect(items).toEqual([]);
  });

  test('empties the Inbox on a launch without a file', async () => {
    const {fileSystem} = installFakePhone('ios');
    fileSystem.addFile(`${INBOX}/interrupted.pdf`, 'text');
    createService();
    await flushPromises();
    expect(fileSystem.listPaths()).toEqual([]);
  });

  test('keeps the Inbox file that launched the app', async () => {
    const {fileSystem, setLaunchUrl} = installFakePhone('ios');
    fileSystem.addFile(`${INBOX}/a.txt`, 'text');
    setLaunchUrl(`file://${INBOX}/a.txt`);
    createService();
    await flushPromises();
    expect(fileSystem.readText(`${INBOX}/a.txt`)).toBe('text');
  });
});
