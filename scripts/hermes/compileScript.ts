import {execFile} from 'node:child_process';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {withTemporaryDirectory} from './temporaryDirectory';

/** Compiles `code` to optimized bytecode with the hermesc at `compilerPath`. */
export function compileScript(
  compilerPath: string,
  code: string,
  flags: string[] = [],
): Promise<Buffer> {
  return withTemporaryDirectory(async directory => {
    const scriptPath = path.join(directory, 'bundle.js');
    const bytecodePath = path.join(directory, 'bundle.hbc');
    await writeFile(scriptPath, code);
    const args = ['-O', '-w', ...flags, '-emit-binary', '-out', bytecodePath, scriptPath];
    await promisify(execFile)(compilerPath, args);
    return readFile(bytecodePath);
  });
}
