import type {FastifyInstance, LightMyRequestResponse} from 'fastify';
import {pathOf, type Endpoint, type InputOf, type OutputOf} from '#contract/common/endpoint';
import type {ErrorBody} from '#contract/common/errors';

export interface Extras {
  /** The multipart `file` of an upload. */
  file?: Buffer;
  headers?: Record<string, string>;
}

export type Input<E extends Endpoint> = Partial<InputOf<E>> & Extras;

export interface AnyInput extends Extras {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export class ApiError extends Error {
  status: number;
  code: string;
  fields?: ErrorBody['fields'];
  retryAt?: string;

  constructor(status: number, {code, message, fields, retryAt}: ErrorBody) {
    super(message);
    this.name = `ApiError ${status} ${code}`;
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.retryAt = retryAt;
  }
}

export interface Client {
  /** Resolves to the response's JSON (or bytes), and rejects with an `ApiError` when refused. */
  call<E extends Endpoint>(
    endpoint: E,
    input?: Input<E>,
  ): Promise<E extends {produces: string} ? Buffer : OutputOf<E>>;
  /** The whole response, whatever its status. */
  send(endpoint: Endpoint, input?: AnyInput): Promise<LightMyRequestResponse>;
}

export function createClient(http: () => FastifyInstance, token?: () => Promise<string>): Client {
  async function send(
    endpoint: Endpoint,
    {params, query = {}, body, file, headers}: AnyInput = {},
  ) {
    const form = file && new FormData();
    form?.append('file', new Blob([new Uint8Array(file!)]), 'photo');
    const given = Object.entries(query).filter(
      ([, value]) => value !== undefined && value !== null,
    );
    return http().inject({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      query: Object.fromEntries(given.map(([name, value]) => [name, String(value)])),
      payload: form ?? (body === undefined ? undefined : JSON.stringify(body)),
      headers: {
        ...(!form && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${await token()}`}),
        ...headers,
      },
    });
  }

  return {
    send,
    async call(endpoint, input) {
      const response = await send(endpoint, input as AnyInput);
      if (response.statusCode >= 400) throw new ApiError(response.statusCode, response.json());
      if (endpoint.produces) return response.rawPayload as never;
      return (endpoint.response ? response.json() : undefined) as never;
    },
  };
}
