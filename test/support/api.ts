import {AxiosError, type AxiosResponse, type InternalAxiosRequestConfig} from 'axios';
import {getDelivery} from '#contract/chat/endpoints';
import {API_PREFIX, HEADERS, type Endpoint, type OutputOf} from '#contract/common/endpoint';
import {commonErrors, type ErrorKind} from '#contract/common/errors';
import {getHealth} from '#contract/system/endpoints';
import {http} from '../../src/services/http/transport';
import {say} from '../../src/services/i18n';

export interface SeenRequest {
  url: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  headers: Record<string, unknown>;
  timeout?: number;
}

class Refusal {
  constructor(
    readonly kind: ErrorKind | null,
    readonly retryAt?: string,
  ) {}
}

/** Answer with this to have the server refuse. */
export const refuse = (kind: ErrorKind, retryAt?: string): Refusal => new Refusal(kind, retryAt);
/** Answer with this to have no response arrive. */
export const NO_RESPONSE = new Refusal(null);

type Answer<E extends Endpoint> = OutputOf<E> | Refusal;

interface Route {
  endpoint: Endpoint;
  answer: (request: SeenRequest) => unknown;
  seen: SeenRequest[];
}

let routes: Route[] = [];
let deviceAheadMs = 0;

/** Sets the server's clock this far behind the device's. */
export function makeDeviceFast(ms: number): void {
  deviceAheadMs = ms;
}

/** Answers an endpoint in place of the server, and returns a list that fills with its requests. */
export function serve<E extends Endpoint>(
  endpoint: E,
  answer: Answer<E> | ((request: SeenRequest) => Answer<E> | Promise<Answer<E>>),
): SeenRequest[] {
  const seen: SeenRequest[] = [];
  routes.unshift({
    endpoint,
    seen,
    answer: typeof answer === 'function' ? (answer as Route['answer']) : () => answer,
  });
  return seen;
}

function routeFor({method, url = ''}: InternalAxiosRequestConfig) {
  return routes.find(({endpoint}) => {
    const pattern = new RegExp(`^${API_PREFIX}${endpoint.path.replace(/\{\w+\}/g, '[^/]+')}$`);
    return endpoint.method === method?.toUpperCase() && pattern.test(url);
  });
}

async function respond(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const {url = '', params: query, data, headers, timeout} = config;
  const request = {
    url,
    query,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    headers: {...headers},
    timeout,
  };
  const route = routeFor(config);
  route?.seen.push(request);
  const answer = route ? await route.answer(request) : refuse(commonErrors.not_found);
  const response = (status: number, body: unknown) => ({
    status,
    data: body,
    statusText: '',
    headers: {[HEADERS.serverTime]: new Date(Date.now() - deviceAheadMs).toISOString()},
    config,
  });

  if (!(answer instanceof Refusal)) {
    // Parsing holds a test's made-up answer to the contract.
    const schema = route?.endpoint.response;
    return schema ? response(200, schema.parse(answer)) : response(204, '');
  }
  const {kind, retryAt} = answer;
  const refusal = kind
    ? response(kind.status, {code: kind.code, message: say(kind), retryAt})
    : undefined;
  throw new AxiosError('Refused', undefined, config, undefined, refusal);
}

/** Forgets all answers. An endpoint without one answers 404. */
export function resetApi(): void {
  routes = [];
  deviceAheadMs = 0;
  // The app repeats these two on timers, and an answer would end an outage behind a test's back.
  serve(getHealth, NO_RESPONSE);
  serve(getDelivery, {tencent: null});
  http.defaults.adapter = respond;
}
