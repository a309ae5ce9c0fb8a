import assert from 'node:assert/strict';
import {accessSync, constants, existsSync, globSync} from 'node:fs';
import {basename, join} from 'node:path';
import plist, {type PlistObject} from 'plist';
import {project} from 'xcode';
import {LANGUAGES} from '#contract/common/wording';
import {APP_ID, COMPONENT_NAME, read, ROOT, SCHEME} from './project.ts';

const IOS = join(ROOT, 'ios');
const APP = 'ios/DatingService';
const PROJECT = 'ios/DatingService.xcodeproj/project.pbxproj';

const FONTS = globSync('*.ttf', {cwd: join(ROOT, 'assets/fonts')}).sort();

const readPlist = (name: string) => plist.parse(read(APP, name)) as PlistObject;
const unquote = (value: unknown) => String(value).replace(/^"|"$/g, '');

export function checkIosProject(): string {
  checkInfo();
  checkPrivacy();
  checkAssets();
  const minimumVersion = checkPodfile();
  assert(read(APP, 'AppDelegate.swift').includes(`ModuleName = "${COMPONENT_NAME}"`));
  return `${checkXcodeProject(minimumVersion)} objects`;
}

function checkInfo(): void {
  const info = readPlist('Info.plist');
  assert.deepEqual(info.UIAppFonts, FONTS);
  assert.partialDeepStrictEqual(info.CFBundleURLTypes, [{CFBundleURLSchemes: [SCHEME]}]);
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
  assert(
    'aps-environment' in readPlist('DatingService.entitlements'),
    'Push needs its entitlement',
  );

  const reasons = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  assert.partialDeepStrictEqual(reasons, [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const language of LANGUAGES) {
    const lines = read(APP, `${language}.lproj/InfoPlist.strings`).trim().split('\n');
    const keys = lines.map(line => /^"(\w+)" = "[^"]+";$/.exec(line)?.[1]);
    assert.deepEqual(keys, reasons, `Every permission needs its text in "${language}"`);
  }
}

function checkPrivacy(): void {
  const privacy = readPlist('PrivacyInfo.xcprivacy');
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.partialDeepStrictEqual(privacy.NSPrivacyCollectedDataTypes, [
    {NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeSensitiveInfo'},
  ]);
  assert.partialDeepStrictEqual(
    privacy.NSPrivacyAccessedAPITypes,
    ['C617.1', 'CA92.1', '35F9.1', 'E174.1'].map(reason => ({
      NSPrivacyAccessedAPITypeReasons: [reason],
    })),
  );
}

function checkAssets(): void {
  const catalogue = `${APP}/Images.xcassets`;
  for (const set of globSync('*.*set', {cwd: join(ROOT, catalogue)})) {
    const {images = []} = JSON.parse(read(catalogue, set, 'Contents.json')) as {
      images?: {filename: string}[];
    };
    for (const {filename} of images) accessSync(join(ROOT, catalogue, set, filename));
  }
}

/** Returns the oldest iOS version that the pods are built for. */
function checkPodfile(): string | undefined {
  const podfile = read('ios/Podfile');
  for (const [, script] of podfile.matchAll(/^require_relative '(.+)'/gm)) {
    accessSync(join(IOS, `${script}.rb`));
  }
  return /^platform :ios, '(.+)'/m.exec(podfile)?.[1];
}

function checkXcodeProject(minimumVersion: string | undefined): number {
  const sections = Object.values(project(join(ROOT, PROJECT)).parseSync().hash.project.objects);
  const objects = new Map(
    sections.flatMap(section =>
      Object.entries(section).flatMap(([id, object]) =>
        typeof object === 'string' ? [] : [[id, object] as const],
      ),
    ),
  );
  const all = (isa: string) => [...objects.values()].filter(object => object.isa === isa);

  const dangling = read(PROJECT)
    .match(/\b[0-9A-F]{24}\b/g)
    ?.filter(id => !objects.has(id));
  assert.deepEqual(dangling, [], 'The Xcode project names objects that it lacks');

  const absent = all('PBXFileReference')
    .filter(file => unquote(file.sourceTree) === '<group>')
    .map(file => unquote(file.path))
    .filter(path => !/Pods-|ExpoModulesProvider/.test(path) && !existsSync(join(IOS, path)));
  assert.deepEqual(absent, [], 'The Xcode project names files that do not exist');

  const built = [...all('PBXSourcesBuildPhase'), ...all('PBXResourcesBuildPhase')]
    .flatMap(phase => phase.files as {value: string}[])
    .map(({value}) => objects.get(String(objects.get(value)?.fileRef)))
    .map(file => basename(unquote(file?.name ?? file?.path)));
  const sources = globSync('*.{swift,xcprivacy,xcassets}', {cwd: join(ROOT, APP)});
  const unbuilt = [...sources, ...FONTS, 'InfoPlist.strings'].filter(file => !built.includes(file));
  assert.deepEqual(unbuilt, [], 'The Xcode project leaves files out of the app');

  for (const {shellScript} of all('PBXShellScriptBuildPhase')) {
    const script = /\$SRCROOT\/(scripts\/[\w.-]+)/.exec(String(shellScript))?.[1];
    if (script) accessSync(join(IOS, script), constants.X_OK);
  }

  const targets = all('XCBuildConfiguration').filter(each => 'baseConfigurationReference' in each);
  assert.equal(targets.length, 2);
  for (const {buildSettings} of targets) {
    const settings = buildSettings as Record<string, unknown>;
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, APP_ID);
    assert.equal(String(settings.IPHONEOS_DEPLOYMENT_TARGET), minimumVersion);
    accessSync(join(IOS, unquote(settings.CODE_SIGN_ENTITLEMENTS)));
  }
  return objects.size;
}
