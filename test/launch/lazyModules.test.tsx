import {screen} from '@testing-library/react-native';
import {createTestServices} from '../support/createTestServices';

const mockEvaluatedModules = new Set();

/** Jest calls a module's factory when the module is first required. */
function mockRecordEvaluation(moduleName) {
  mockEvaluatedModules.add(moduleName);
  return jest.requireActual(moduleName);
}

jest.mock('pdfjs-dist', () => mockRecordEvaluation('pdfjs-dist'));
jest.mock('pdfjs-dist/build/pdf.worker.mjs', () =>
  mockRecordEvaluation('pdfjs-dist/build/pdf.worker.mjs'),
);
jest.mock('../../src/importer/pdf/generated/cmaps.json', () =>
  mockRecordEvaluation('../../src/importer/pdf/generated/cmaps.json'),
);
jest.mock('../../src/domain/text/generated/chineseDictionary.json', () =>
  mockRecordEvaluation('../../src/domain/text/generated/chineseDictionary.json'),
);
jest.mock('jschardet', () => mockRecordEvaluation('jschardet'));
jest.mock('@cantoo/pdf-lib', () => mockRecordEvaluation('@cantoo/pdf-lib'));

// The app is required inside the test, where a cold transform counts toward the timeout.
jest.setTimeout(300_000);

beforeEach(() => mockEvaluatedModules.clear());

/** Imports an English and a Chinese file with a module registry of its own, like an earlier run. */
async function importFiles(services) {
  await jest.isolateModulesAsync(async () => {
    const {seedFile} = require('../support/seedLibrary');
    await seedFile(services, 'Field notes.txt', 'The heron stood still.');
    await seedFile(services, '图书馆笔记.txt', '他们每天早上在学校图书馆里读书。');
  });
}

test('a launch to a Library with documents evaluates no heavy module', async () => {
  const services = createTestServices();
  await importFiles(services);
  mockEvaluatedModules.clear();

  await require('../support/renderApp').renderApp(services);
  await screen.findByRole('button', {name: /^Field notes, /});
  await screen.findByRole('button', {name: /^图书馆笔记, /});

  expect([...mockEvaluatedModules]).toEqual([]);
});

test('importing text files evaluates only the encoding detector and the dictionary', async () => {
  await importFiles(createTestServices());
  expect([...mockEvaluatedModules]).toEqual([
    'jschardet',
    '../../src/domain/text/generated/chineseDictionary.json',
  ]);
});
