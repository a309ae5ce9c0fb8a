import {createHash, createHmac} from 'node:crypto';
import {EventEmitter} from 'node:events';
import {inflateSync} from 'node:zlib';
import Fastify from 'fastify';

const SDK_APP_ID = 20_000_001;
const SECRET_KEY = 'a-secret-key-that-only-the-stand-in-knows';
const WEBHOOK_TOKEN = 'a-webhook-token-for-the-stand-in';
const ADMIN = 'administrator';
const ACCOUNT_ID = /^[\w-]{1,32}$/;
const MAX_REQUEST_BYTES = 12 * 1024;

interface Element {
  MsgType: string;
  MsgContent: {Text?: string; Data?: string};
}

export interface CarriedMessage {
  From_Account: string;
  To_Account: string;
  MsgSeq?: number;
  MsgRandom?: number;
  MsgBody: Element[];
  CloudCustomData?: string;
  SyncOtherMachine?: number;
  ForbidCallbackControl?: string[];
}

/** What the real SDK would emit, under its event's wire name. */
export type SdkListener = (event: string, data: unknown) => void;

interface Account {
  muted: boolean;
  /** Every login seen so far; a kick voids them. */
  logins: Set<string>;
  voided: Set<string>;
  devices: Set<SdkListener>;
}

type Answer = {ErrorCode: number; [field: string]: unknown};

/** How every call answers, except the mute call. */
function outcome(ErrorCode: number): Answer {
  return {ActionStatus: ErrorCode ? 'FAIL' : 'OK', ErrorInfo: ErrorCode ? 'Failed' : '', ErrorCode};
}

/** 0, or the code with which Tencent refuses this UserSig. */
function checkUserSig(userSig: string, accountId: string): number {
  let fields: Record<string, string | number>;
  try {
    const base64 = userSig.replaceAll('*', '+').replaceAll('-', '/').replaceAll('_', '=');
    fields = JSON.parse(inflateSync(Buffer.from(base64, 'base64')).toString()) as typeof fields;
  } catch {
    return 70003;
  }
  const signed = ['identifier', 'sdkappid', 'time', 'expire']
    .map(name => `TLS.${name}:${fields[`TLS.${name}`]}\n`)
    .join('');
  if (fields['TLS.sig'] !== createHmac('sha256', SECRET_KEY).update(signed).digest('base64')) {
    return 70009;
  }
  if (fields['TLS.sdkappid'] !== SDK_APP_ID) return 70014;
  if (fields['TLS.identifier'] !== accountId) return 70013;
  const endsAt = Number(fields['TLS.time']) + Number(fields['TLS.expire']);
  return endsAt * 1000 < Date.now() ? 70001 : 0;
}

export function signedWebhookQuery(command: string, at: Date) {
  const RequestTime = String(Math.floor(at.getTime() / 1000));
  const Sign = createHash('sha256').update(`${WEBHOOK_TOKEN}${RequestTime}`).digest('hex');
  return {SdkAppid: String(SDK_APP_ID), CallbackCommand: command, RequestTime, Sign};
}

/** Tencent Cloud Chat as its documentation describes it: the REST API, and the SDK's far end. */
export class TencentStandIn {
  readonly accounts = new Map<string, Account>();
  readonly carried: CarriedMessage[] = [];
  /** The next REST calls are answered with these codes, inside HTTP 200. */
  readonly failures: number[] = [];
  down = false;
  /** False while REST works but no SDK can connect, as behind a firewall. */
  reachesApps = true;
  /** As set in the console. */
  webhook: {url: string; now: () => Date} | null = null;
  readonly #http = Fastify({forceCloseConnections: true});

  /** Gives the settings that point a server at it. */
  async start(): Promise<Record<string, string>> {
    this.#http.post<{Params: {'*': string}; Querystring: Record<string, string>}>(
      '/v4/*',
      async ({params, query, body}, reply) => {
        if (this.down) return reply.code(502).send('Bad Gateway');
        const refusal = this.failures.shift() ?? this.#checkRequest(query, body);
        if (refusal) return outcome(refusal);
        return this.#serve(params['*'], body);
      },
    );
    return {
      TENCENT_URL: await this.#http.listen({host: '127.0.0.1', port: 0}),
      TENCENT_SDK_APP_ID: String(SDK_APP_ID),
      TENCENT_SECRET_KEY: SECRET_KEY,
      TENCENT_WEBHOOK_TOKEN: WEBHOOK_TOKEN,
    };
  }

  stop(): Promise<void> {
    return this.#http.close();
  }

  /** The SDK's `login`. Gives 0 or an error code. */
  login(accountId: string, userSig: string, device: SdkListener): number {
    if (this.down || !this.reachesApps) return 2801;
    const account = this.accounts.get(accountId);
    const refusal = checkUserSig(userSig, accountId);
    if (refusal || !account) return refusal || 70107;
    if (account.voided.has(userSig)) return 70001;
    account.logins.add(userSig);
    account.devices.add(device);
    return 0;
  }

  logout(device: SdkListener): void {
    for (const {devices} of this.accounts.values()) devices.delete(device);
  }

  emit(accountId: string, event: string, data: unknown): void {
    const devices = this.accounts.get(accountId)?.devices;
    const listening = [...(devices ?? [])];
    if (event === 'kickedOut') devices?.clear();
    for (const device of listening) device(event, data);
  }

  /** The SDK's `sendMessage`, which goes nowhere near our API. Gives 0 or an error code. */
  async sendFromSdk(from: string, to: string, Text: string): Promise<number> {
    if (this.accounts.get(from)?.muted) return 20012;
    const MsgBody = [{MsgType: 'TIMTextElem', MsgContent: {Text}}];
    return this.#carry({From_Account: from, To_Account: to, MsgBody});
  }

  #checkRequest(query: Record<string, string>, body: unknown): number {
    if (query.sdkappid !== String(SDK_APP_ID)) return 60006;
    if (query.identifier !== ADMIN) return 60010;
    if (query.contenttype !== 'json' || !/^\d{1,10}$/.test(query.random ?? '')) return 60002;
    if (Buffer.byteLength(JSON.stringify(body)) > MAX_REQUEST_BYTES) return 93000;
    return checkUserSig(query.usersig ?? '', ADMIN);
  }

  async #serve(path: string, body: unknown): Promise<Answer> {
    const {UserID = '', Set_Account, C2CmsgNospeakingTime} = body as Record<string, string>;
    const account = this.accounts.get(Set_Account ?? UserID);
    switch (path) {
      case 'im_open_login_svc/account_import': {
        if (!ACCOUNT_ID.test(UserID)) return outcome(70402);
        const fresh: Account = {
          muted: false,
          logins: new Set(),
          voided: new Set(),
          devices: new Set(),
        };
        this.accounts.set(UserID, account ?? fresh);
        return outcome(0);
      }
      case 'openconfigsvr/setnospeaking':
        if (account) account.muted = Number(C2CmsgNospeakingTime) > 0;
        return account ? {ErrorCode: 0, ErrorInfo: ''} : {ErrorCode: 70107, ErrorInfo: 'Failed'};
      case 'im_open_login_svc/kick':
        if (account) account.voided = new Set(account.logins);
        this.emit(UserID, 'kickedOut', {type: 'REST_API_Kick'});
        return outcome(account ? 0 : 70107);
      case 'im_open_login_svc/account_delete': {
        const {DeleteItem} = body as {DeleteItem: {UserID: string}[]};
        const ResultItem = DeleteItem.map(item =>
          this.accounts.delete(item.UserID)
            ? {...item, ResultCode: 0, ResultInfo: ''}
            : {...item, ResultCode: 70107, ResultInfo: 'Err_TLS_PT_Open_Login_Account_Not_Exist'},
        );
        return {...outcome(0), ResultItem};
      }
      case 'openim/sendmsg': {
        const message = body as CarriedMessage;
        if (message.MsgRandom === undefined) return outcome(90005);
        const refusal = await this.#carry(message);
        if (refusal) return outcome(refusal);
        const MsgTime = Math.floor(Date.now() / 1000);
        return {
          ...outcome(0),
          MsgTime,
          MsgKey: `${message.MsgSeq}_${message.MsgRandom}_${MsgTime}`,
        };
      }
      default:
        return outcome(60009);
    }
  }

  async #carry(message: CarriedMessage): Promise<number> {
    const {From_Account: from, To_Account: to} = message;
    if (!this.accounts.has(to)) return 90012;
    if (!this.accounts.has(from)) return 20003;
    const skipsHook = message.ForbidCallbackControl?.includes('ForbidBeforeSendMsgCallback');
    if (!skipsHook && (await this.#webhookRefuses(message))) return 20006;

    this.carried.push(message);
    const payload = message.MsgBody[0]?.MsgContent;
    for (const account of message.SyncOtherMachine === 1 ? [to, from] : [to]) {
      this.emit(account, 'onMessageReceived', [{from, to, payload}]);
      this.emit(account, 'onConversationListUpdated', []);
    }
    return 0;
  }

  async #webhookRefuses(message: CarriedMessage): Promise<boolean> {
    if (!this.webhook) return false;
    const CallbackCommand = 'C2C.CallbackBeforeSendMsg';
    const query = new URLSearchParams(signedWebhookQuery(CallbackCommand, this.webhook.now()));
    const response = await fetch(`${this.webhook.url}?${query}&contenttype=json`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({CallbackCommand, ...message}),
    });
    // As in the real service, a hook that fails lets the message through.
    return response.ok && ((await response.json()) as Answer).ErrorCode !== 0;
  }
}

/** Stands for `@tencentcloud/chat`, whose wire protocol is closed. */
export function sdkOn(standIn: TencentStandIn) {
  const handlers = new EventEmitter();
  const device: SdkListener = (event, data) => handlers.emit(event, {data});
  return {
    on: (event: string, handler: (event: {data?: unknown}) => void) =>
      void handlers.on(event, handler),
    login({userID, userSig}: {userID: string; userSig: string}) {
      const code = standIn.login(userID, userSig, device);
      if (code !== 0) return Promise.reject(new Error(`Login failed with ${code}`));
      setImmediate(() => device('sdkStateReady', undefined));
      return Promise.resolve();
    },
    destroy: () => Promise.resolve(standIn.logout(device)),
  };
}
