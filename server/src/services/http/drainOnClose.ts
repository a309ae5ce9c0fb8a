import type {FastifyInstance} from 'fastify';

const GRACE_MS = 10_000;
const SWEEP_EVERY_MS = 50;

/**
 * Lets requests in progress finish, within a limit. Node alone would keep their connections alive
 * afterwards and wait for those, longer than a supervisor waits for us.
 */
export function drainOnClose(http: FastifyInstance): void {
  const {server} = http;
  http.addHook('preClose', done => {
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_EVERY_MS).unref();
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
    done();
  });
}
