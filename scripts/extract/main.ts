// Runs the app's import pipeline on files and prints one JSON object per line.
import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {MAX_FILE_BYTE_COUNT} from '../../src/domain/document';
import {compileEntry} from '../hermes/compileEntry';
import {runTask} from '../hermes/runTask';
import {createFailedExtraction, extractFile, type Extraction} from './extractFile';

const USAGE = 'Usage: npm run -s extract -- [--engine node|hermes] FILE...';

type Extractor = typeof extractFile;

/** Each file gets its own VM process, so a crash loses one result only. */
async function createHermesExtractor(): Promise<Extractor> {
  const bytecode = await compileEntry(path.join(__dirname, 'hermesEntry.ts'));
  return (args, bytes) => runTask<Extraction>({bytecode, args, bytes});
}

async function extractPath(extractor: Extractor, filePath: string): Promise<Extraction> {
  if ((await stat(filePath)).size > MAX_FILE_BYTE_COUNT) {
    return createFailedExtraction('tooLarge');
  }
  // A plain Uint8Array, as on the phone: pdf.js rejects a Buffer.
  const bytes = new Uint8Array(await readFile(filePath));
  return extractor({fileName: path.basename(filePath)}, bytes);
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const {values, positionals: filePaths} = parseArgs({
    allowPositionals: true,
    options: {engine: {type: 'string', default: 'node'}},
  });
  if (!['node', 'hermes'].includes(values.engine) || filePaths.length === 0) {
    throw new Error(USAGE);
  }
  // Libraries log to standard output, which is reserved for results.
  console.log = console.info = console.debug = console.error;
  // A stray rejection inside a library is not fatal on the phone, and must not end the run here.
  process.on('unhandledRejection', reason =>
    console.error(`Unhandled rejection: ${String(reason)}`),
  );
  // npm runs a script in the project directory, and names the caller's directory in INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const extractor = values.engine === 'hermes' ? await createHermesExtractor() : extractFile;
  for (const file of filePaths) {
    try {
      const extraction = await extractPath(extractor, path.resolve(workingDirectory, file));
      process.stdout.write(`${JSON.stringify({file, ...extraction})}\n`);
    } catch (error) {
      reportFailure(`${file}: ${String(error)}`);
    }
  }
}

main().catch((error: Error) => reportFailure(error.message));
