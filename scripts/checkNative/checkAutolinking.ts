import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {APPLICATION_ID, assertExists, packageJson} from './projectFiles';

interface CliConfig {
  project: {android: {applicationId: string}; ios: {xcodeProject: {name: string}}};
  dependencies: Record<
    string,
    {platforms: {android: {sourceDir: string} | null; ios: {podspecPath: string} | null}}
  >;
}

function hasNativeCode(packageName: string): boolean {
  const fileNames = readdirSync(`node_modules/${packageName}`);
  return packageName !== 'react-native' && fileNames.some(name => name.endsWith('.podspec'));
}

/** Runs the command that Gradle and CocoaPods use to find the native libraries. */
export function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(
    execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
      encoding: 'utf8',
    }),
  );
  assert.equal(config.project.android.applicationId, APPLICATION_ID);
  assert.match(config.project.ios.xcodeProject.name, /^Fovea\./);

  for (const packageName of Object.keys(packageJson.dependencies).filter(hasNativeCode)) {
    const {android, ios} = config.dependencies[packageName]?.platforms ?? {};
    assert(android && ios, `${packageName} is not autolinked on both platforms`);
    assertExists(android.sourceDir, packageName);
    assertExists(ios.podspecPath, packageName);
  }
}
