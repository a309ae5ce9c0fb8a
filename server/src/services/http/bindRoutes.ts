import type {FastifyInstance, FastifyRequest} from 'fastify';
import {API_PREFIX, HEADERS, type Access} from '#contract/common/endpoint';
import {languageOf} from '#contract/common/wording';
import type {Deps} from '../deps.ts';
import {Refusal} from '../refusal.ts';
import {answerCall} from './answerCall.ts';
import {refuseOldApp} from './appVersion.ts';
import {floodGuard} from './floodGuard.ts';
import {parseInput} from './parseInput.ts';
import type {Call, Caller, Route} from './route.ts';

export type Authenticate = (
  deps: Deps,
  token: string,
  access: Exclude<Access, 'public'>,
) => Promise<Caller>;

function tokenOf(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

export async function bindRoutes(
  http: FastifyInstance,
  deps: Deps,
  routes: Route[],
  authenticate: Authenticate,
): Promise<void> {
  const callers = new WeakMap<FastifyRequest, Caller>();
  const guardAgainstFloods = await floodGuard(http, deps, request => callers.get(request)?.userId);

  for (const route of routes) {
    const {method, path, access, params, query, body, response, produces} = route.endpoint;
    http.route({
      method,
      url: API_PREFIX + path.replace(/\{(\w+)\}/g, ':$1'),
      // Before the body is read, so that a stranger cannot make the server take an upload.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        reply.header(HEADERS.serverTime, deps.clock.now().toISOString());
        refuseOldApp(deps, request, reply);
        if (access === 'public') return;
        callers.set(request, await authenticate(deps, tokenOf(request), access));
      },
      preParsing: guardAgainstFloods,
      async handler(request, reply) {
        const call = {
          deps,
          request,
          reply,
          caller: callers.get(request) ?? null,
          language: languageOf(request.headers['accept-language']),
          params: params && parseInput(params, request.params),
          query: query && parseInput(query, request.query),
          body: body && parseInput(body, request.body ?? {}),
        };
        try {
          const answer = await answerCall(route, call as Call<Route['endpoint']>);
          if (response) return answer;
          return produces ? reply.type(produces).send(answer) : reply.code(204).send();
        } catch (error) {
          if (error instanceof Refusal || access === 'public') throw error;
          // The caller's own deletion can pull the rows from under any request.
          const now = await authenticate(deps, tokenOf(request), access).catch(
            (why: unknown) => why,
          );
          throw now instanceof Refusal ? now : error;
        }
      },
    });
  }
}
