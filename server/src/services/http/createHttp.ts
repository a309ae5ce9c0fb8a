import {randomUUID} from 'node:crypto';
import cookie from '@fastify/cookie';
import Fastify, {type FastifyBaseLogger, type FastifyInstance} from 'fastify';
import helmet from 'helmet';
import type {Deps} from '../deps.ts';
import {OneLinePerRequest} from '../log.ts';
import {TENCENT_SOURCES, tencentSettings} from '../tencent/index.ts';
import {answerError} from './answerError.ts';
import {drainOnClose} from './drainOnClose.ts';
import {acceptUploads} from './upload.ts';

const JSON_BODY_MAX_BYTES = 128 * 1024;
// Long enough for a 30 MB photo on a poor connection.
const REQUEST_TIMEOUT_MS = 5 * 60_000;
const SILENCE_TIMEOUT_MS = 75_000;

export async function createHttp(deps: Deps): Promise<FastifyInstance> {
  const {settings, log} = deps;
  const http = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new OneLinePerRequest(),
    genReqId: () => randomUUID(),
    bodyLimit: JSON_BODY_MAX_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SILENCE_TIMEOUT_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: answerError,
    // A request that reaches a closing server on an open connection can still be served.
    return503OnClosing: false,
  });
  http.setErrorHandler(answerError);
  drainOnClose(http);
  http.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });

  // Many clients declare JSON on every request, also on those with no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => (body === '' ? done(null) : void parseJson(request, body, done)),
  );

  const forTencent = (sources: string) => () => (deps.use(tencentSettings) ? sources : '');
  await http.register(cookie);
  await acceptUploads(http);
  // Fastify's plugin would build this middleware again for each request.
  const secure = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        connectSrc: ["'self'", 'blob:', forTencent(TENCENT_SOURCES.connect)],
        workerSrc: ["'self'", forTencent(TENCENT_SOURCES.worker)],
        imgSrc: ["'self'", 'blob:', 'data:', () => settings.publicUrl],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginResourcePolicy: {policy: settings.mode === 'demo' ? 'cross-origin' : 'same-origin'},
  });
  http.addHook('onRequest', (request, reply, done) =>
    secure(request.raw, reply.raw, error => done(error as Error | undefined)),
  );
  return http;
}
