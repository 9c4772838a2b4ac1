import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join, sep} from 'node:path';
import {ANDROID_MIME_TYPES} from '../../src/native/files/documentTypes';
import {
  APPLICATION_ID,
  assertExists,
  findAll,
  LANGUAGE_TAGS,
  listFiles,
  packageJson,
  readXml,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/${APPLICATION_ID.replaceAll('.', '/')}`;

/** Returns references such as `drawable/launch_mark` and `color/accent`. */
function getDefinedResources(path: string): string[] {
  const [directoryName = '', fileName = ''] = path.split(sep).slice(-2);
  const type = directoryName.replace(/-.*/, '');
  if (type !== 'values') {
    return [`${type}/${fileName.replace(/\..*/, '')}`];
  }
  const definitions = readXml(path).matchAll(/<(color|string|style) name="(\w+)"/g);
  return [...definitions].map(([, valueType, name]) => `${valueType}/${name}`);
}

function checkResourceReferences(): void {
  const resources = new Set(listFiles(`${MAIN_DIRECTORY}/res`).flatMap(getDefinedResources));
  for (const path of listFiles('android/app/src').filter(file => file.endsWith('.xml'))) {
    // AppCompat defines the abc_ resources.
    for (const reference of findAll(readXml(path), /[">]@(\w+\/(?!abc_)\w+)/g)) {
      assert(resources.has(reference), `${path} names @${reference}, which does not exist`);
    }
  }
}

function checkManifest(): void {
  const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  for (const className of findAll(manifest, /android:name="\.(\w+)"/g)) {
    assertExists(`${SOURCE_DIRECTORY}/${className}.kt`, 'AndroidManifest.xml');
  }
  assert.match(manifest, /android:allowBackup="false"/);
  assert.deepEqual(findAll(manifest, /<uses-permission android:name="([^"]+)" \/>/g), [
    'android.permission.ACCESS_NETWORK_STATE',
    'com.android.vending.BILLING',
  ]);

  const intentFilters = findAll(manifest, /<intent-filter>(.*?)<\/intent-filter>/gs);
  for (const action of ['VIEW', 'SEND']) {
    const filter = intentFilters.find(text => text.includes(`action.${action}"`)) ?? '';
    assert.deepEqual(findAll(filter, /mimeType="([^"]+)"/g), ANDROID_MIME_TYPES);
  }
}

function checkLanguages(): void {
  const localeConfig = readXml(`${MAIN_DIRECTORY}/res/xml/locales_config.xml`);
  assert.deepEqual(findAll(localeConfig, /android:name="([^"]+)"/g), LANGUAGE_TAGS);
}

function checkBuildScript(): void {
  const script = readFileSync('android/app/build.gradle', 'utf8');
  assert.deepEqual(findAll(script, /versionName "([^"]+)"/g), [packageJson.version]);
  for (const path of findAll(script, /\bfile\("([^"]+)"\)/g)) {
    assertExists(join('android/app', path), 'build.gradle');
  }
}

function checkDevEntryPoint(): void {
  const source = readFileSync(`${SOURCE_DIRECTORY}/MainApplication.kt`, 'utf8');
  const [modulePath] = findAll(source, /jsMainModulePath = "([^"]+)"/g);
  assertExists(`${modulePath}.js`, 'MainApplication.kt');
}

export function checkAndroidProject(): void {
  checkResourceReferences();
  checkManifest();
  checkLanguages();
  checkBuildScript();
  checkDevEntryPoint();
}
