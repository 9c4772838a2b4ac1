import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {parse as parsePlist} from 'plist';
import {project as openProject} from 'xcode';
import {IOS_UTIS} from '../../src/native/files/documentTypes';
import {
  APPLICATION_ID,
  assertExists,
  findAll,
  FONT_FILE_NAMES,
  LANGUAGE_TAGS,
  listFiles,
  packageJson,
  readJson,
  readXml,
} from './projectFiles';

const APP_DIRECTORY = 'ios/Fovea';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: {value: string}[];
  files?: {value: string}[];
  fileRef?: string;
  mainGroup?: string;
  buildSettings?: Record<string, string>;
}

type XcodeObjects = Map<string, XcodeObject>;

interface InfoPlist {
  CFBundleDocumentTypes: {LSItemContentTypes: string[]}[];
  CFBundleLocalizations: string[];
  LSSupportsOpeningDocumentsInPlace: boolean;
  UIAppFonts: string[];
  UILaunchStoryboardName: string;
}

function readXcodeObjects(): XcodeObjects {
  const {objects} = openProject('ios/Fovea.xcodeproj/project.pbxproj').parseSync().hash.project;
  const entries = Object.values(objects).flatMap(section => Object.entries(section));
  return new Map(entries.filter(([id]) => !id.endsWith('_comment')) as [string, XcodeObject][]);
}

function getObject(objects: XcodeObjects, id: string | undefined): XcodeObject {
  const object = objects.get(id ?? '');
  assert(object, `project.pbxproj refers to the undefined object ${id}`);
  return object;
}

function findObjects(objects: XcodeObjects, isa: string): XcodeObject[] {
  return [...objects.values()].filter(object => object.isa === isa);
}

function getPath(object: XcodeObject): string {
  return object.path?.replaceAll('"', '') ?? '';
}

function checkGroupFiles(objects: XcodeObjects, id: string | undefined, parentPath: string): void {
  const object = getObject(objects, id);
  // The SDK, the build and `pod install` supply the other files.
  if (object.sourceTree === '"<group>"' && getPath(object) !== 'Pods') {
    const path = join(parentPath, getPath(object));
    assertExists(path, 'project.pbxproj');
    object.children?.forEach(child => checkGroupFiles(objects, child.value, path));
  }
}

function getResourceNames(objects: XcodeObjects): string[] {
  return findObjects(objects, 'PBXResourcesBuildPhase')
    .flatMap(phase => phase.files ?? [])
    .map(buildFile => getObject(objects, getObject(objects, buildFile.value).fileRef))
    .map(fileReference => basename(getPath(fileReference)));
}

function checkBuildSettings(objects: XcodeObjects): void {
  const targetSettings = findObjects(objects, 'XCBuildConfiguration').flatMap(({buildSettings}) =>
    buildSettings?.INFOPLIST_FILE ? [buildSettings] : [],
  );
  assert.equal(targetSettings.length, 2, 'Expected a Debug and a Release configuration');
  for (const settings of targetSettings) {
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, APPLICATION_ID);
    assert.equal(settings.MARKETING_VERSION, packageJson.version);
    assertExists(`ios/${settings.INFOPLIST_FILE}`, 'INFOPLIST_FILE');
  }
}

function checkPlists(resourceNames: string[]): void {
  const info = parsePlist(readXml(`${APP_DIRECTORY}/Info.plist`)) as InfoPlist;
  assert.deepEqual(info.CFBundleLocalizations, LANGUAGE_TAGS);
  assert.deepEqual(
    info.CFBundleDocumentTypes.flatMap(type => type.LSItemContentTypes),
    IOS_UTIS,
  );
  // The file adapter cannot open a security-scoped URL.
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);
  // The icon package's pod copies its own font.
  assert.deepEqual(info.UIAppFonts, [...FONT_FILE_NAMES, ...readdirSync(ICON_FONT_DIRECTORY)]);

  const privacyManifest = parsePlist(readXml(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`));
  assert.equal((privacyManifest as {NSPrivacyTracking: boolean}).NSPrivacyTracking, false);

  const storyboardName = `${info.UILaunchStoryboardName}.storyboard`;
  for (const name of [...FONT_FILE_NAMES, storyboardName, 'PrivacyInfo.xcprivacy']) {
    assert(resourceNames.includes(name), `${name} is not in the Resources build phase`);
  }
}

function checkAssetCatalog(): void {
  for (const path of listFiles(ASSET_CATALOG).filter(file => file.endsWith('Contents.json'))) {
    const {images = []} = readJson<{images?: {filename: string}[]}>(path);
    images.forEach(image => assertExists(join(dirname(path), image.filename), path));
  }
  const storyboard = readXml(`${APP_DIRECTORY}/LaunchScreen.storyboard`);
  for (const name of findAll(storyboard, /<image name="(\w+)"/g)) {
    assertExists(`${ASSET_CATALOG}/${name}.imageset`, 'LaunchScreen.storyboard');
  }
  for (const name of findAll(storyboard, /<namedColor name="(\w+)"/g)) {
    assertExists(`${ASSET_CATALOG}/${name}.colorset`, 'LaunchScreen.storyboard');
  }
}

function checkScheme(objects: XcodeObjects): void {
  const scheme = readXml('ios/Fovea.xcodeproj/xcshareddata/xcschemes/Fovea.xcscheme');
  for (const id of findAll(scheme, /BlueprintIdentifier = "(\w+)"/g)) {
    assert.equal(getObject(objects, id).isa, 'PBXNativeTarget');
  }
}

function checkDevEntryPoint(): void {
  const source = readFileSync(`${APP_DIRECTORY}/AppDelegate.swift`, 'utf8');
  const [modulePath] = findAll(source, /forBundleRoot: "([^"]+)"/g);
  assertExists(`${modulePath}.js`, 'AppDelegate.swift');
}

export function checkIosProject(): void {
  const objects = readXcodeObjects();
  checkGroupFiles(objects, findObjects(objects, 'PBXProject')[0]?.mainGroup, 'ios');
  checkBuildSettings(objects);
  checkPlists(getResourceNames(objects));
  checkAssetCatalog();
  checkScheme(objects);
  checkDevEntryPoint();
}
