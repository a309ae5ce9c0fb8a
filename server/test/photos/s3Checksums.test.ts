import Fastify from 'fastify';
import {expect, onTestFinished, test} from 'vitest';
import {s3Store} from '../../src/services/media/s3.ts';

test("a store other than Amazon's is sent no checksum headers, which some refuse", async () => {
  const headers: string[] = [];
  const server = Fastify({forceCloseConnections: true});
  server.addContentTypeParser('*', {parseAs: 'buffer'}, (_, body, done) => done(null, body));
  server.all('/photos/*', async request => {
    headers.push(...Object.keys(request.headers));
    return request.method === 'GET' ? 'picture' : '';
  });
  const endpoint = await server.listen({host: '127.0.0.1', port: 0});
  onTestFinished(() => server.close());
  const keys = {accessKeyId: 'id', secretAccessKey: 'secret'};
  const store = s3Store({bucket: 'photos', region: 'auto', endpoint, ...keys});

  await store.put('one.webp', Buffer.from('picture'));
  expect(String(await store.get('one.webp'))).toBe('picture');
  expect(headers).toContain('authorization');
  expect(headers.filter(name => name.includes('checksum'))).toEqual([]);
});
