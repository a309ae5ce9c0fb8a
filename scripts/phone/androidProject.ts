import assert from 'node:assert/strict';
import {accessSync, globSync} from 'node:fs';
import {join, parse} from 'node:path';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {APP_ID, COMPONENT_NAME, read, ROOT, SCHEME} from './project.ts';
import {checkShrinking} from './shrinking.ts';

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const CODE = `${MAIN}/java/${APP_ID.replaceAll('.', '/')}`;

/** Everything that our manifest and those in node_modules may ask for between them. */
const PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

/** An element's attributes, and its children by their tag. */
type Element = {$?: Record<string, string>; [tag: string]: unknown};

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  attributesGroupName: '$',
  isArray: (name, _path, _isLeaf, isAttribute) => !isAttribute && name !== '$',
});

function readXml(path: string): Element {
  const xml = read(path);
  assert.equal(XMLValidator.validate(xml), true, `${path} is not well formed`);
  return parser.parse(xml) as Element;
}

/** The attributes of every element at the end of a path of tags. */
function select(root: Element, path: string): Record<string, string>[] {
  return path
    .split('/')
    .reduce(
      (elements, tag) => elements.flatMap(element => (element[tag] ?? []) as Element[]),
      [root],
    )
    .map(element => element.$ ?? {});
}

export function checkAndroidProject(): string {
  checkManifest();
  checkPermissions();
  checkGradle();
  checkShrinking();
  assert(read(CODE, 'MainActivity.kt').includes(`String = "${COMPONENT_NAME}"`));

  const firebase = JSON.parse(read('firebase.json')) as Record<string, Record<string, string>>;
  const channel = firebase['react-native']?.messaging_android_notification_channel_id;
  assert(read(CODE, 'MainApplication.kt').includes(`CHANNEL_ID = "${channel}"`));
  return `${checkResources()} resources`;
}

function checkManifest(): void {
  const manifest = readXml(MANIFEST);
  assert.partialDeepStrictEqual(select(manifest, 'manifest/application'), [
    {
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:usesCleartextTraffic': '${usesCleartextTraffic}',
    },
  ]);
  assert.deepEqual(select(manifest, 'manifest/application/activity/intent-filter/data'), [
    {'android:scheme': SCHEME},
  ]);
}

function checkPermissions(): void {
  const manifests = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest*.xml', {
    cwd: ROOT,
  });
  const asked = [MANIFEST, ...manifests].flatMap(path =>
    select(readXml(path), 'manifest/uses-permission'),
  );
  const namesOf = (permissions: typeof asked) =>
    new Set(permissions.map(each => each['android:name']));
  const removed = namesOf(asked.filter(each => each['tools:node'] === 'remove'));
  assert.deepEqual([...namesOf(asked)].filter(name => !removed.has(name)).sort(), PERMISSIONS);
}

function checkGradle(): void {
  for (const file of ['settings.gradle', 'app/build.gradle']) {
    for (const [, path = ''] of read('android', file).matchAll(/"(\.\.\/[^"]+)"/g)) {
      accessSync(join(ROOT, 'android', parse(file).dir, path));
    }
  }
  assert(read('android/app/build.gradle').includes(`applicationId "${APP_ID}"`));

  const firebase = JSON.parse(read('node_modules/@react-native-firebase/app/package.json')) as {
    sdkVersions: {android: {gmsGoogleServicesGradle: string}};
  };
  const plugin = `google-services:${firebase.sdkVersions.android.gmsGoogleServicesGradle}"`;
  assert(read('android/build.gradle').includes(plugin), `Firebase asks for ${plugin}`);
}

function checkResources(): number {
  const files = globSync(`${MAIN}/res/*/*.xml`, {cwd: ROOT});
  const defined = new Set(
    files.flatMap(file => {
      const xml = readXml(file);
      const [type] = parse(parse(file).dir).base.split('-');
      if (type !== 'values') return `${type}/${parse(file).name}`;
      return ['color', 'string', 'style'].flatMap(tag =>
        select(xml, `resources/${tag}`).map(({name}) => `${tag}/${name}`),
      );
    }),
  );

  const users = [MANIFEST, 'firebase.json', ...files, ...globSync(`${CODE}/*.kt`, {cwd: ROOT})];
  const unknown = users
    .flatMap(file => [
      ...read(file).matchAll(/(?:@|\bR\.)(color|drawable|mipmap|string|style|xml)[/.](\w+)/g),
    ])
    .map(([, type, name]) => `${type}/${name}`)
    // AppCompat supplies the resources that begin with abc_.
    .filter(name => !defined.has(name) && !name.includes('/abc_'));
  assert.deepEqual(unknown, [], 'The Android project names resources that it lacks');

  const textsIn = (folder: string) =>
    select(readXml(`${MAIN}/res/${folder}/strings.xml`), 'resources/string').filter(
      text => text.translatable !== 'false',
    );
  assert.deepEqual(textsIn('values-pl'), textsIn('values'));
  return defined.size;
}
