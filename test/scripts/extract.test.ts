import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {generateBook} from '../../scripts/bench/books/book';
import {generateFile} from '../../scripts/bench/books/generateFile';
import type {Extraction} from '../../scripts/extract/extractFile';
import {FILE_FORMATS} from '../../src/domain/document';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BOOK_CHAR_COUNT = 15_000;
/** Covers a Metro build with an empty cache. */
const TIMEOUT_MS = 300_000;

let directory: string;

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'fovea-test-'));
  for (const format of FILE_FORMATS) {
    writeFileSync(
      path.join(directory, `book.${format}`),
      await generateFile(format, BOOK_CHAR_COUNT),
    );
  }
  writeFileSync(path.join(directory, 'chinese.txt'), '我們在學校圖書館學習。');
  writeFileSync(path.join(directory, 'broken.pdf'), '%PDF-1.7 and nothing else');
});

afterAll(() => rmSync(directory, {recursive: true}));

function runExtract(engine: string, fileNames: string[]) {
  const filePaths = fileNames.map(fileName => path.join(directory, fileName));
  const {stdout, status} = spawnSync(
    'npm',
    ['run', '-s', 'extract', '--', '--engine', engine, ...filePaths],
    {cwd: PROJECT_DIRECTORY, encoding: 'utf8'},
  );
  const results = stdout
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line) as Extraction & {file: string});
  return {status, results: new Map(results.map(result => [path.basename(result.file), result]))};
}

describe.each(['node', 'hermes'])('on %s', engine => {
  let run: ReturnType<typeof runExtract>;

  beforeAll(() => {
    const bookNames = FILE_FORMATS.map(format => `book.${format}`);
    run = runExtract(engine, ['missing.txt', 'broken.pdf', 'chinese.txt', ...bookNames]);
  }, TIMEOUT_MS);

  test.each(FILE_FORMATS)('a generated %s book imports with its exact blocks', format => {
    const expectedBlocks = generateBook(BOOK_CHAR_COUNT).chapters.flatMap(({title, paragraphs}) => [
      {kind: 'heading', text: title},
      ...paragraphs.map(text => ({kind: 'paragraph', text})),
    ]);
    expect(run.results.get(`book.${format}`)?.blocks).toEqual(expectedBlocks);
  });

  test('a result has the documented fields', () => {
    expect(run.results.get('chinese.txt')).toEqual({
      file: path.join(directory, 'chinese.txt'),
      errorCode: null,
      title: 'chinese',
      isTruncated: false,
      wordCount: 5,
      charCount: 11,
      elapsedMs: expect.any(Number),
      blocks: [{kind: 'paragraph', text: '我們在學校圖書館學習。'}],
    });
  });

  test('a failed import has an error code', () => {
    expect(run.results.get('broken.pdf')).toMatchObject({errorCode: 'corrupt', blocks: []});
  });

  test('an unreadable path has no result and sets the exit status', () => {
    expect([run.results.has('missing.txt'), run.status]).toEqual([false, 1]);
  });
});

test('an unknown engine is refused', () => {
  expect(runExtract('v8', ['book.txt'])).toEqual({status: 1, results: new Map()});
});
