import path from 'node:path';

const PLATFORM_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

function getPackagedBinaryPath(name: string): string {
  const packageDirectory = path.dirname(require.resolve('hermes-engine-cli/package.json'));
  return path.join(packageDirectory, PLATFORM_DIRECTORIES[process.platform] ?? 'linux64-bin', name);
}

export const HERMES_PATH = process.env.HERMES_BIN || getPackagedBinaryPath('hermes');
export const HERMESC_PATH = process.env.HERMESC_BIN || getPackagedBinaryPath('hermesc');
