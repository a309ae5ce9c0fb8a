import path from 'node:path';
import staticFiles from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {API_PREFIX} from '#contract/common/endpoint';
import {notFound} from '../refusal.ts';

/** Serves the built web app, if there is one. Any page's address opens it, as a deep link. */
export async function serveWebApp(http: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await http.register(staticFiles, {
      root: path.resolve(root),
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, file) {
        const fingerprinted = path.basename(path.dirname(file)) === 'assets';
        reply.header(
          'cache-control',
          fingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  http.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' &&
      !request.url.startsWith(`${API_PREFIX}/`) &&
      !request.url.startsWith('/assets/');
    if (!root || !isPage) throw notFound();
    return reply.sendFile('index.html');
  });
}
