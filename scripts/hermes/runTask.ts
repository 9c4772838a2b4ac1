import {spawnSync} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {HERMES_PATH} from './binaries';
import {ARGUMENTS_TERMINATOR, RESULT_PREFIX} from './protocol';
import {withTemporaryDirectory} from './temporaryDirectory';

const TIMEOUT_MS = 10 * 60 * 1000;
const MAX_OUTPUT_BYTE_COUNT = 2 ** 29;

export interface TaskRun<Result> {
  result: Result;
  /** The VM's own diagnostics, such as the output of `-gc-print-stats`. */
  stderr: string;
}

/**
 * Runs `bytecode`, whose entry calls `serveTask`, in a new VM process, and forwards its log output
 * to standard error. The VM has no file API, so `args` and `bytes` are appended to the bytecode.
 */
export function runTask<Result>(
  bytecode: Uint8Array,
  args: unknown,
  bytes: Uint8Array = new Uint8Array(),
  vmFlags: string[] = [],
): Promise<TaskRun<Result>> {
  return withTemporaryDirectory(async directory => {
    const programPath = path.join(directory, 'task.hbc');
    const encodedArgs = encodeURIComponent(JSON.stringify(args));
    await writeFile(programPath, [
      bytecode,
      encodedArgs,
      Uint8Array.of(ARGUMENTS_TERMINATOR),
      bytes,
    ]);
    const {stdout, stderr, error, status, signal} = spawnSync(
      HERMES_PATH,
      ['-Xmicrotask-queue', ...vmFlags, programPath],
      {encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTE_COUNT, timeout: TIMEOUT_MS},
    );
    if (error) {
      throw error;
    }
    const lines = stdout.split('\n').filter(line => line !== '');
    const resultLine = lines.find(line => line.startsWith(RESULT_PREFIX));
    lines.filter(line => line !== resultLine).forEach(line => console.error(line));
    if (!resultLine) {
      throw new Error(`Hermes gave no result (status ${status}, signal ${signal})\n${stderr}`);
    }
    return {result: JSON.parse(resultLine.slice(RESULT_PREFIX.length)) as Result, stderr};
  });
}
