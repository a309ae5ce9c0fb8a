import axios, {isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {MINUTE_MS} from '#contract/common/calendar';
import {HEADERS, type Endpoint} from '#contract/common/endpoint';
import {commonErrors, errorBody, type ErrorBody} from '#contract/common/errors';
import {APP_STORE_HEADER, APP_VERSION_HEADER, RELEASE} from '#contract/system/release';
import {learnServerTime, serverNow} from '../clock';
import {startAttempt} from '../connectivity';
import {currentLanguage, formatsFor, say} from '../i18n';
import {apiOrigin} from '../device';
import {knownPartOf, updateDemand} from '../updates';
import type {ApiError, ApiRequest, CallOptions, Result} from './types';

const TIMEOUT_MS = 10_000;

export const http = axios.create({baseURL: apiOrigin, timeout: TIMEOUT_MS});

export function localError(
  code: 'offline' | 'not_saved' | 'not_understood' | 'cancelled',
): ApiError {
  return {status: 0, code, message: say(`common:localErrors.${code}`)};
}

/** Only the device knows the member's time zone, so the server leaves this sentence to it. */
function whenItLifts(retryAt: string): string {
  const {day, time, dayAndTime} = formatsFor(currentLanguage());
  const moment = new Date(Math.ceil(Date.parse(retryAt) / MINUTE_MS) * MINUTE_MS);
  return day(moment) === day(serverNow())
    ? say({key: 'common:limitLifts.today', values: {time: time(moment)}})
    : say({key: 'common:limitLifts.later', values: {when: dayAndTime(moment)}});
}

function errorOf(thrown: unknown, sentAt: number): ApiError {
  if (isCancel(thrown)) return localError('cancelled');
  if (!isAxiosError(thrown)) throw thrown;
  if (!thrown.response) return localError('offline');

  const {status, data, headers} = thrown.response;
  learnServerTime(headers[HEADERS.serverTime], sentAt);
  // A proxy in front of the server answers in words of its own.
  const {service_unavailable: unexplained} = commonErrors;
  const body: ErrorBody = errorBody.safeParse(data).data ?? {
    code: unexplained.code,
    message: say(unexplained),
  };
  if (body.code === commonErrors.update_required.code) {
    updateDemand.actions.changed({appStoreUrl: headers[APP_STORE_HEADER] as string | undefined});
  }
  // The API's summary of wrong fields names them as the code does.
  const message = Object.values(body.fields ?? {}).join(' ') || body.message;
  const lifts = body.retryAt ? ` ${whenItLifts(body.retryAt)}` : '';
  return {...body, message: message + lifts, status};
}

// A request is plain data, so that it can be a cache key. Its answer's schema waits here.
const answerSchemas = new Map<string, Endpoint['response']>();

export function expectAnswers(route: string, {response}: Endpoint): void {
  answerSchemas.set(route, response);
}

function resultOf<Data>(route: string, response: AxiosResponse<Data>): Result<Data> {
  const schema = answerSchemas.get(route);
  const answer = response.status === 204 ? undefined : response.data;
  if (!schema || answer === undefined) return {data: answer as Data};
  const data = knownPartOf(schema, answer);
  if (data !== undefined) return {data: data as Data};
  const appStoreUrl = response.headers[APP_STORE_HEADER] as string | undefined;
  return {error: {...localError('not_understood'), appStoreUrl}};
}

function uploadOf({file, onProgress}: CallOptions): AxiosRequestConfig {
  if (!file) return {};
  const data = new FormData();
  data.append('file', file as Blob);
  return {data, timeout: 0, onUploadProgress: ({progress}) => onProgress?.(progress ?? 0)};
}

// Hermes has it, which React Native's types do not know.
declare const TextDecoder: new () => {decode(bytes: ArrayBuffer): string};

const DOWNLOAD: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  timeout: 0,
  // A refusal is JSON even where a file was asked for.
  transformResponse: (bytes: ArrayBuffer, headers) =>
    String(headers['content-type']).includes('json')
      ? (JSON.parse(new TextDecoder().decode(bytes)) as unknown)
      : bytes,
};

/** One attempt at one request. */
export async function transmit<Data>(
  {route, method, url, query, body}: ApiRequest,
  accessToken: string | null,
  options: CallOptions = {},
): Promise<Result<Data>> {
  const reportAnswered = startAttempt();
  const sentAt = Date.now();
  try {
    const response = await http.request<Data>({
      method,
      url,
      params: query,
      data: body,
      signal: options.signal,
      headers: {
        ...options.headers,
        'Accept-Language': currentLanguage(),
        [APP_VERSION_HEADER]: RELEASE,
        Authorization: accessToken && `Bearer ${accessToken}`,
        // axios would otherwise call an empty or multipart body a URL-encoded form.
        'Content-Type': options.file ? 'multipart/form-data' : body ? 'application/json' : false,
      },
      ...uploadOf(options),
      ...(options.binary && DOWNLOAD),
    });
    learnServerTime(response.headers[HEADERS.serverTime], sentAt);
    reportAnswered(true);
    return resultOf(route, response);
  } catch (thrown) {
    const error = errorOf(thrown, sentAt);
    if (error.code !== 'cancelled') reportAnswered(error.code !== 'offline');
    return {error};
  }
}
