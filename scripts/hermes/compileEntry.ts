import {createHash, randomUUID} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {deserialize, serialize} from 'node:v8';
import {HERMESC_PATH} from './binaries';
import {compileScript} from './compileScript';
import {createUnicodeRangesScript} from './unicodeRanges';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/hermes');

interface CacheRecord {
  /** By path: the hash of each file that `bytecode` depends on. */
  fileHashes: Map<string, string>;
  bytecode: Buffer;
}

function computeHash(content: string | Buffer): string {
  return createHash('sha1').update(content).digest('hex');
}

function computeFileHash(filePath: string): string {
  return existsSync(filePath) ? computeHash(readFileSync(filePath)) : '';
}

/** Files that change the bytecode without being bundled. */
function listToolPaths(): string[] {
  const listScripts = (directory: string) =>
    readdirSync(directory)
      .filter(name => /\.[jt]s$/.test(name))
      .map(name => path.join(directory, name));
  return [
    HERMESC_PATH,
    path.join(PROJECT_DIRECTORY, 'package-lock.json'),
    ...listScripts(PROJECT_DIRECTORY),
    ...listScripts(path.join(PROJECT_DIRECTORY, 'scripts/babel')),
    ...listScripts(__dirname),
  ];
}

async function createCacheRecord(entryPath: string): Promise<CacheRecord> {
  // Metro takes about a second to load, which a cache hit avoids.
  const {bundleEntry} = require('./bundleEntry') as typeof import('./bundleEntry');
  const fileHashes = new Map(
    listToolPaths().map(toolPath => [toolPath, computeFileHash(toolPath)]),
  );
  // The `default` profile compiles classes, which the command-line VM lacks.
  const {code, sources} = await bundleEntry(entryPath, PROJECT_DIRECTORY, 'default');
  for (const [sourcePath, source] of sources) {
    fileHashes.set(sourcePath, computeHash(source));
  }
  return {
    fileHashes,
    bytecode: await compileScript(HERMESC_PATH, createUnicodeRangesScript() + code),
  };
}

/** Returns the Hermes bytecode of `entryPath`, from the cache if no file behind it has changed. */
export async function compileEntry(entryPath: string): Promise<Buffer> {
  const cachePath = path.join(CACHE_DIRECTORY, computeHash(`${entryPath}\n${HERMESC_PATH}`));
  if (existsSync(cachePath)) {
    const {fileHashes, bytecode} = deserialize(await readFile(cachePath)) as CacheRecord;
    if ([...fileHashes].every(([filePath, hash]) => computeFileHash(filePath) === hash)) {
      return bytecode;
    }
  }
  const record = await createCacheRecord(entryPath);
  // The rename is atomic, so a concurrent run never reads half a record.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, {recursive: true});
  await writeFile(temporaryPath, serialize(record));
  await rename(temporaryPath, cachePath);
  return record.bytecode;
}
