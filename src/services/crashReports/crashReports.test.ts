import type * as Sdk from '@sentry/react-native';
import type * as Settings from '../device/buildSettings';
import type {CrashReports} from './types';

jest.unmock('@sentry/react-native');
jest.unmock('@sentry/react');
// The shared set-up has already loaded the service, with the SDK's stand-in.
jest.resetModules();

const Sentry = jest.requireActual<typeof Sdk>('@sentry/react-native');
const {reportError, startCrashReports} = jest.requireActual<CrashReports>('.');
const {buildSettings} = jest.requireActual<typeof Settings>('../device/buildSettings');

const post = jest.fn<Promise<Response>, Parameters<typeof fetch>>();
globalThis.fetch = post;

afterAll(() => Sentry.close());

test('the real SDK is off without a DSN, sends nothing personal, and drops what fails', async () => {
  startCrashReports();
  expect(Sentry.getClient()).toBeUndefined();

  buildSettings.sentryDsn = 'http://key@127.0.0.1/1';
  startCrashReports();
  post.mockRejectedValueOnce(new TypeError('Network request failed'));
  reportError(new RangeError('while offline'));
  await Sentry.flush();

  post.mockResolvedValue(new Response());
  Sentry.setUser({email: 'ola@example.test'});
  Sentry.setExtra('religion', 'catholic');
  Sentry.addBreadcrumb({message: 'GET /api/cities?q=Wieliczka'});
  reportError(new SyntaxError('Could not send "See you, Ola"'));
  await Sentry.flush();

  const [, sent, ...later] = post.mock.calls.map(([, request]) => String(request?.body));
  expect(later).toEqual([]);
  expect(sent).toMatch(/"type":"SyntaxError","stacktrace":\{"frames":\[\{/);
  expect(sent).not.toMatch(/ola@|Ola|catholic|Wieliczka|RangeError/);
});
