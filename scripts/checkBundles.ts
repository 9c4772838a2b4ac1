/** Builds the phone bundles with Metro and compiles them with React Native's hermesc. */
import assert from 'node:assert/strict';
import {execFileSync, type ExecFileSyncOptions} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, relative, sep} from 'node:path';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
const DEV_ONLY_DIRECTORIES = ['dev', 'test'];
const ERRORS_ONLY: ExecFileSyncOptions = {stdio: ['ignore', 'ignore', 'inherit']};

interface Bundle {
  path: string;
  /** Relative to the project root. */
  modulePaths: string[];
}

function buildBundle(entryFile: string, platform: string, outputDirectory: string): Bundle {
  const path = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${path}.map`;
  // The same flags as the Gradle and Xcode release builds, which leave minification to hermesc.
  execFileSync(
    process.execPath,
    [
      ...['node_modules/react-native/cli.js', 'bundle', '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', entryFile, '--platform', platform, '--assets-dest', outputDirectory],
      ...['--bundle-output', path, '--sourcemap-output', sourceMapPath],
    ],
    ERRORS_ONLY,
  );
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {path, modulePaths: sources.map(source => relative('.', source))};
}

function findDevOnlyModules({modulePaths}: Bundle): string[] {
  return modulePaths.filter(path => DEV_ONLY_DIRECTORIES.some(name => path.startsWith(name + sep)));
}

/** Returns the size of the bytecode. */
function compileBundle({path}: Bundle): number {
  const bytecodePath = `${path}.hbc`;
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecodePath, path], ERRORS_ONLY);
  return statSync(bytecodePath).size;
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'fovea-bundles-'));
try {
  for (const platform of ['ios', 'android']) {
    const bundle = buildBundle('index.js', platform, outputDirectory);
    const devOnlyModules = findDevOnlyModules(bundle);
    assert(devOnlyModules.length === 0, `The ${platform} bundle has ${devOnlyModules.join(', ')}`);
    const sizeMiB = (compileBundle(bundle) / 2 ** 20).toFixed(1);
    console.log(`${platform}: ${bundle.modulePaths.length} modules, ${sizeMiB} MiB of bytecode`);

    // Finding the fakes here also proves that the search above can find them.
    const devBundle = buildBundle('dev/phone/index.js', platform, outputDirectory);
    assert(findDevOnlyModules(devBundle).length > 0, 'The dev bundle has no module from dev/');
    console.log(`${platform}: the dev entry point bundles`);
  }
} finally {
  rmSync(outputDirectory, {recursive: true});
}
