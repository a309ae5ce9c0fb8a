import {refreshSession, requestCode, signIn} from '#contract/auth/endpoints';
import {pathOf, type Endpoint, type OutputOf} from '#contract/common/endpoint';
import {backoffMs} from '../../../src/services/socket/backoff';
import {ApiError, type AnyInput, type Client, type Input} from '../../inProcess/client.ts';
import {count, pause, until, type Run} from './run.ts';

/** Far sooner than the app would, so that some renewals meet a fault. */
const RENEW_TOKEN_MS = 10_000;
/** Longer than any timeout of the server's: a request that takes this long has hung. */
const HUNG_MS = 60_000;
const PATIENCE = 3;

export interface Device extends Pick<Client, 'call'> {
  id: string;
  email: string;
  accessToken(): Promise<string>;
  /** The same session, talking to one server. */
  via(origin: string): Pick<Client, 'call'>;
}

async function attempt(origin: string, endpoint: Endpoint, input: AnyInput) {
  const {params, query = {}, body, file, headers} = input;
  const url = new URL(pathOf(endpoint, params), origin);
  for (const [name, value] of Object.entries(query)) {
    if (value) url.searchParams.set(name, String(value));
  }
  const form = file && new FormData();
  form?.append('file', new Blob([new Uint8Array(file)]), 'photo');
  const response = await fetch(url, {
    method: endpoint.method,
    body: form ?? JSON.stringify(body),
    headers: {...(!form && {'content-type': 'application/json'}), ...headers},
    signal: AbortSignal.timeout(HUNG_MS),
  });
  const text = await response.text();
  const requestId = response.headers.get('x-request-id');
  return {status: response.status, requestId, body: text ? JSON.parse(text) : undefined};
}

/** Repeats the very same request until the answer is conclusive, as a person or a store would. */
export async function insist<E extends Endpoint>(
  run: Run,
  endpoint: E,
  input: Input<E> = {},
  origin = run.site.balancer.url,
): Promise<OutputOf<E>> {
  const {site, figures} = run;
  const route = `${endpoint.method} ${endpoint.path}`;
  for (let failures = 0; ; failures++) {
    const answer = await attempt(origin, endpoint, input as AnyInput).catch((error: Error) => {
      if (error.name === 'TimeoutError') site.mishaps.push(`${route} hung.`);
    });
    if (answer && answer.status < 400) return answer.body;
    if (answer && answer.status < 500) throw new ApiError(answer.status, answer.body);

    count(figures.observed, answer ? `answers of ${answer.status}` : 'requests cut off');
    await pause(run, backoffMs(Math.min(failures, PATIENCE)));
    if (answer?.status === 500) {
      site.mishaps.push(`${route} answered 500: ${site.errorOf(answer.requestId)}`);
    }
  }
}

/** For `catch`: these refusals become undefined, and any other still ends the round. */
export function expecting(...codes: string[]): (error: ApiError) => undefined {
  return error => {
    if (!codes.includes(error.code)) throw error;
  };
}

async function sessionByMail(run: Run, email: string, headers: Record<string, string>) {
  const mails = () => run.site.smtp.received.filter(({to}) => to === email);
  for (;;) {
    let read = mails().length;
    await insist(run, requestCode, {body: {email}, headers});
    // An accepted request must bring a mail, so nobody asks again merely because it is late.
    await until(run, () => mails().length > read);
    while (mails().length > read) {
      read = mails().length;
      const [code] = /\d{6}/.exec(mails().at(-1).text);
      const session = await insist(run, signIn, {body: {email, code}, headers}).catch(
        expecting('invalid_code'),
      );
      if (session) return session;
    }
    // A code is used up even if the answer to it is lost.
    count(run.figures.observed, 'codes asked for again');
  }
}

let phones = 0;

export async function signInByMail(run: Run, email: string): Promise<Device> {
  // Codes are limited by IP address, so each phone is given one, as a proxy would report it.
  const phone = {'x-forwarded-for': `192.0.2.${(phones++ % 250) + 1}`};
  let session = sessionByMail(run, email, phone);
  const {userId: id} = await session;
  let renewAt = Date.now() + RENEW_TOKEN_MS;
  count(run.figures.acknowledged, 'sign-ins');

  async function accessToken() {
    if (Date.now() >= renewAt) {
      renewAt = Infinity;
      session = session.then(async ({refreshToken}) => {
        const renewed = await insist(run, refreshSession, {body: {refreshToken}});
        renewAt = Date.now() + RENEW_TOKEN_MS;
        return renewed;
      });
    }
    return (await session).accessToken;
  }

  const via = (origin?: string) => ({
    async call(endpoint, input) {
      const headers = {...phone, authorization: `Bearer ${await accessToken()}`};
      return insist(run, endpoint, {...input, headers}, origin);
    },
  });
  return {id, email, accessToken, via, ...via()};
}
