import {EXPORT_LIFETIME_MS, removeExpiredExports} from '../../src/exporter/exportFiles';
import {MemoryDevice} from '../support/MemoryDevice';

async function listAfterCleanUp(name, ageMs) {
  const {files} = new MemoryDevice();
  await files.appendBytes({directory: 'exports', name}, Uint8Array.of(1));
  await removeExpiredExports({files, clock: {getEpochMs: () => ageMs}});
  return (await files.listFiles('exports')).map(file => file.name);
}

test('a recent PDF stays for the app that received it', async () => {
  expect(await listAfterCleanUp('a.pdf', EXPORT_LIFETIME_MS)).toEqual(['a.pdf']);
});

test('an expired PDF is deleted', async () => {
  expect(await listAfterCleanUp('a.pdf', EXPORT_LIFETIME_MS + 1)).toEqual([]);
});

test('the temporary file of a killed export is deleted at any age', async () => {
  expect(await listAfterCleanUp('merged.tmp', 0)).toEqual([]);
});
