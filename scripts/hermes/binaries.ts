import path from 'node:path';

const PLATFORM_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const PLATFORM_DIRECTORY = PLATFORM_DIRECTORIES[process.platform] ?? 'linux64-bin';

function getPackageDirectory(name: string): string {
  return path.dirname(require.resolve(`${name}/package.json`));
}

const CLI_DIRECTORY = path.join(getPackageDirectory('hermes-engine-cli'), PLATFORM_DIRECTORY);

export const HERMES_PATH = process.env.HERMES_BIN || path.join(CLI_DIRECTORY, 'hermes');
export const HERMESC_PATH = process.env.HERMESC_BIN || path.join(CLI_DIRECTORY, 'hermesc');
/** The compiler of release builds. The command-line VM cannot run its bytecode. */
export const APP_HERMESC_PATH = path.join(
  getPackageDirectory('hermes-compiler'),
  'hermesc',
  PLATFORM_DIRECTORY,
  'hermesc',
);
