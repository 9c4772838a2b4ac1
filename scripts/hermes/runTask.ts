import {spawnSync} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {HERMES_PATH} from './binaries';
import {ARGUMENTS_TERMINATOR, RESULT_PREFIX} from './protocol';
import {withTemporaryDirectory} from './temporaryDirectory';

const TIMEOUT_MS = 10 * 60 * 1000;
const MAX_OUTPUT_BYTE_COUNT = 2 ** 29;

/** The bytecode of an entry that calls `serveTask`, and the input of its task. */
export interface TaskInvocation {
  bytecode: Uint8Array;
  args: unknown;
  bytes?: Uint8Array;
}

/** The VM has no file API, so the input is appended to the bytecode. */
function runVm(
  {bytecode, args, bytes = new Uint8Array()}: TaskInvocation,
  command: string,
  commandArgs: string[],
): Promise<{resultJson: string; stderr: string}> {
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
      command,
      [...commandArgs, '-Xmicrotask-queue', programPath],
      {encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTE_COUNT, timeout: TIMEOUT_MS},
    );
    if (error) {
      throw error;
    }
    const lines = stdout.split('\n').filter(line => line !== '');
    const resultLine = lines.find(line => line.startsWith(RESULT_PREFIX));
    lines.filter(line => line !== resultLine).forEach(line => console.error(line));
    if (!resultLine) {
      throw new Error(
        `Hermes gave no result (status ${status}, signal ${signal}) ${stderr}`.trim(),
      );
    }
    return {resultJson: resultLine.slice(RESULT_PREFIX.length), stderr};
  });
}

/** Runs a task in a new VM process, and forwards its log output to standard error. */
export async function runTask<Result>(invocation: TaskInvocation): Promise<Result> {
  const {resultJson} = await runVm(invocation, HERMES_PATH, []);
  return JSON.parse(resultJson) as Result;
}

/** Runs a task like `runTask`, and returns the peak resident size of the VM in bytes. */
export async function measureTaskMemory(invocation: TaskInvocation): Promise<number> {
  // A process starts with the peak size of the one that forked it, so a small shell forks the VM.
  const shellArgs = ['-c', '"$@"; exit $?', 'sh', HERMES_PATH, '-gc-print-stats'];
  const {stderr} = await runVm(invocation, 'sh', shellArgs);
  const match = /"Peak RSS": (\d+)/.exec(stderr);
  if (!match) {
    throw new Error('The output of -gc-print-stats has no "Peak RSS"');
  }
  return Number(match[1]);
}
