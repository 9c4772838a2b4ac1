import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {findAll, listFiles} from './projectFiles';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const KOTLIN_MODULE = 'android/app/src/main/java/app/fovea/reader/IncomingShareModule.kt';

function readGeneratedFile(outputDirectory: string, fileName: string): string {
  const path = listFiles(outputDirectory).find(candidate => candidate.endsWith(`/${fileName}`));
  assert(path, `Codegen did not generate ${fileName}: check codegenConfig in package.json`);
  return readFileSync(path, 'utf8');
}

/** Generates the native interfaces of the app and of every library, for both platforms. */
export function checkCodegen(): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'fovea-codegen-'));
  try {
    execFileSync(process.execPath, [
      CODEGEN_SCRIPT,
      ...['--path', '.', '--targetPlatform', 'all'],
      ...['--outputPath', outputDirectory, '--forceOutputPath'],
    ]);
    assert.match(
      readGeneratedFile(outputDirectory, 'RCTThirdPartyComponentsProvider.mm'),
      /RNSScreen/,
    );

    const javaSpec = readGeneratedFile(outputDirectory, 'NativeIncomingShareAndroidSpec.java');
    assert.deepEqual(
      findAll(readFileSync(KOTLIN_MODULE, 'utf8'), /override fun (\w+)/g),
      findAll(javaSpec, /public abstract \w+ (\w+)\(/g),
    );
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}
