import type {Endpoint, InputOf} from '#contract/common/endpoint';
import type {ErrorBody} from '#contract/common/errors';
import type {Subject} from '#contract/common/subjects';

/** The server's refusal, or with status 0 a local one, such as `offline`. Ready to show. */
export interface ApiError extends ErrorBody {
  status: number;
  /** A write that may or may not have taken effect. */
  unconfirmed?: true;
  /** Names such a write for `onLateOutcome`. */
  writeKey?: string;
  /** With `not_understood`: where an iPhone gets the update. */
  appStoreUrl?: string;
}

/** Calls never throw: a refusal is an expected outcome. */
export type Result<Data> = {data: Data; error?: undefined} | {data?: undefined; error: ApiError};

/** `{params, query, body}` for an endpoint. A query whose fields are all optional may be left out. */
export type Input<E extends Endpoint> = Omit<InputOf<E>, 'query'> &
  (InputOf<E> extends {query: infer Query}
    ? object extends Query
      ? {query?: Query}
      : {query: Query}
    : unknown);

export type InputArgs<E extends Endpoint, Rest extends unknown[] = []> =
  object extends Input<E> ? [input?: Input<E>, ...Rest] : [input: Input<E>, ...Rest];

/** A call as plain data, so that it can be a cache key. */
export interface ApiRequest {
  /** Names the endpoint, as in `GET /members/{userId}`. */
  route: string;
  method: Endpoint['method'];
  url: string;
  signed: boolean;
  about?: readonly Subject[];
  query?: object;
  body?: unknown;
}

export interface CallOptions {
  /** For an upload: a Blob in a browser, a local file on a phone. */
  file?: Blob | {uri: string; name: string; type: string};
  /** The share of the upload that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
  /** For a download: the answer is bytes, and may take as long as it needs. */
  binary?: boolean;
  headers?: Record<string, string>;
}
