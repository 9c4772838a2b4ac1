/** Starts the output line that holds the result of a task as JSON. Other lines are log output. */
export const RESULT_PREFIX = 'TASK_RESULT ';
/** Ends the URI-encoded JSON arguments, which precede the input bytes. */
export const ARGUMENTS_TERMINATOR = 0;

/** A function that runs on either engine. `args` and the result must survive JSON. */
export type Task<Args, Result> = (args: Args, bytes: Uint8Array) => Promise<Result>;
