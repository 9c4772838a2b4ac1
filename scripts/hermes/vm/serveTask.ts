import {ARGUMENTS_TERMINATOR, RESULT_PREFIX, type Task} from '../protocol';

declare const HermesInternal: {
  /** The bytes that follow the bytecode of each loaded module. */
  getEpilogues(): (Uint8Array | undefined)[];
};

// Held for the whole run, so that peak memory has the same baseline for every task.
const input = HermesInternal.getEpilogues().findLast(epilogue => epilogue !== undefined)!;

/**
 * Runs `task` on the input that `runTask` appended to the bytecode, and prints its result. The
 * entry file must import `phoneGlobals` before any other module.
 */
export function serveTask<Args, Result>(task: Task<Args, Result>): void {
  const argsLength = input.indexOf(ARGUMENTS_TERMINATOR);
  const encodedArgs = Array.from(input.subarray(0, argsLength), byte =>
    String.fromCharCode(byte),
  ).join('');
  const args = JSON.parse(decodeURIComponent(encodedArgs)) as Args;
  // As on the phone, the bytes fill a buffer of their own: pdf.js copies any other array.
  const bytes = input.slice(argsLength + 1);
  task(args, bytes).then(
    result => console.log(RESULT_PREFIX + JSON.stringify(result)),
    (error: unknown) => console.error(error instanceof Error ? error.stack : error),
  );
}
