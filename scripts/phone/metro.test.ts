import {createRequire} from 'node:module';
import {expect, test} from 'vitest';

test('a debug build gets all its pages in one bundle', () => {
  const {server} = createRequire(import.meta.url)('../../metro.config.cjs') as {
    server: {rewriteRequestUrl(url: string): string};
  };
  expect(server.rewriteRequestUrl('/index.bundle?platform=ios&dev=true&lazy=true')).toBe(
    '/index.bundle?platform=ios&dev=true&lazy=false',
  );
});
