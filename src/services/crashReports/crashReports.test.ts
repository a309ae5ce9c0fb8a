import * as Sentry from '@sentry/react-native';
import {reportError, startCrashReports} from '.';
import {buildSettings} from '../device/buildSettings';

jest.unmock('@sentry/react-native');
jest.unmock('@sentry/react');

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
