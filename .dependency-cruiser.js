const TEST = '\\.test\\.tsx?$|^server/test/';

/** Each SDK, and the one folder that may import it. */
const WRAPPERS = {
  axios: 'src/services/http',
  'react-native-iap': 'src/services/purchases',
  'react-native-keychain': 'src/services/tokens',
  'react-native-image-picker': 'src/services/photoPicker',
  'react-native-device-info': 'src/services/device',
  '@react-native-firebase': 'src/services/push',
  '@react-native-community/geolocation': 'src/services/location',
  '@react-native-community/netinfo': 'src/services/(connectivity|tencent)',
  '@react-native-async-storage': 'src/services/store',
  '@sentry': 'src/services/crashReports',
  '@tencentcloud': 'src/services/tencent',
  '@apple': 'server/src/services/appStore',
  '@googleapis': 'server/src/services/googlePlay',
  '@aws-sdk': 'server/src/services/media',
  'firebase-admin': 'server/src/services/firebase',
  'tls-sig-api-v2': 'server/src/services/tencent',
  nodemailer: 'server/src/services/mail',
};

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: {...from, pathNot: [TEST, from.pathNot ?? []].flat()},
  to,
});

export default {
  forbidden: [
    // Imports of types count too.
    forbid('no-cycles', {}, {circular: true}),
    forbid('contract-stands-alone', {path: '^contract/'}, {path: '^(src|web|server)/'}),
    forbid('app-has-no-server', {path: '^(src|web)/'}, {path: '^server/'}),
    forbid('server-has-no-app', {path: '^server/'}, {path: '^(src|web)/'}),
    forbid('app-has-no-demo', {path: '^src/'}, {path: '^(web|contract/demo)/'}),
    forbid(
      'production-has-no-demo',
      {path: '^server/src/'},
      {path: '^(server/(demo|inProcess|test)|contract/demo)/'},
    ),

    forbid(
      'package-ships-what-it-needs',
      {path: '^(server|contract)/'},
      {dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only'], pathNot: '@types/'},
    ),

    forbid('services-import-no-layer', {path: '^src/services/'}, {path: '^src/(?!services/)'}),
    forbid('hooks-import-services', {path: '^src/hooks/'}, {path: '^src/(?!hooks/|services/)'}),
    forbid(
      'components-import-hooks',
      {path: '^src/components/'},
      {path: '^src/(?!components/|hooks/)'},
    ),
    forbid('features-are-below-pages', {path: '^src/features/'}, {path: '^src/(pages|routes)/'}),
    forbid('pages-are-thin', {path: '^src/pages/'}, {path: '^src/(routes|services)/'}),
    forbid(
      'features-meet-at-their-index',
      {path: '^(?:server/)?src/features/([^/]+)/'},
      {path: '^(server/)?src/features/[^/]+/', pathNot: 'src/features/($1/|[^/]+/index\\.tsx?$)'},
    ),
    forbid(
      'routes-use-a-feature-by-its-index',
      {path: '^server/src/routes/'},
      {path: '^server/src/features/[^/]+/(?!index\\.ts$)'},
    ),

    forbid(
      'server-services-are-lowest',
      {path: '^server/src/services/'},
      {path: '^server/src/(features|routes)/'},
    ),
    forbid(
      'server-features-are-below-routes',
      {path: '^server/src/features/'},
      {path: '^server/src/routes/'},
    ),

    ...Object.entries(WRAPPERS).map(([sdk, folder]) =>
      forbid(
        `${sdk}-stays-in-its-wrapper`,
        {path: '^(src|web|contract|server/src)/', pathNot: `^${folder}`},
        {path: `node_modules/${sdk}/`},
      ),
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
