import type {WebSocket} from 'ws';
import {sessionEnded} from '#contract/account/me';
import {
  clientFrame,
  CLOSE_CODES,
  PING_EVERY_MS,
  socketPong,
  socketReady,
  type ClientFrame,
  type CloseReason,
} from '#contract/socket/frames';
import {commonErrors} from '#contract/common/errors';
import type {EventFrame} from '#contract/common/event';
import type {Deps} from '../../services/deps.ts';
import {isAppTooOld} from '../../services/http/appVersion.ts';
import type {Caller} from '../../services/http/route.ts';
import {Refusal} from '../../services/refusal.ts';
import {authenticate} from '../auth/index.ts';
import {announceTyping} from '../chat/index.ts';

const SIGN_IN_WITHIN_MS = 10_000;
const SILENCE_ALLOWED_MS = 3 * PING_EVERY_MS;
const FRAME_LIMIT = {max: 20, windowMs: 10_000};
const UNSENT_BYTES_MAX = 512 * 1024;

function readFrame(bytes: Buffer): ClientFrame | undefined {
  try {
    return clientFrame.parse(JSON.parse(bytes.toString()));
  } catch {
    return undefined;
  }
}

/** One app's socket: anonymous until its first frame, then a pipe for one member's events. */
export class Connection {
  readonly #deps: Deps;
  readonly #socket: WebSocket;
  readonly #admit: (userId: string) => boolean;
  #caller: Caller | null = null;
  #unsubscribe: (() => void) | undefined;
  #heardAt: number;
  #window = {endsAt: 0, frames: 0};
  /** Frames are handled in the order in which they came. */
  #handling = Promise.resolve();

  constructor(deps: Deps, socket: WebSocket, admit: (userId: string) => boolean) {
    this.#deps = deps;
    this.#socket = socket;
    this.#admit = admit;
    this.#heardAt = this.#now();
    socket.on('message', (bytes: Buffer) => this.#hear(bytes));
    socket.on('close', () => this.#unsubscribe?.());
  }

  close(reason: CloseReason): void {
    this.#unsubscribe?.();
    this.#socket.close(CLOSE_CODES[reason], reason);
  }

  closeIfOverdue(): void {
    const now = this.#now();
    const patience = this.#caller ? SILENCE_ALLOWED_MS : SIGN_IN_WITHIN_MS;
    if (this.#caller && now >= this.#caller.tokenExpiresAt.getTime()) this.close('unauthorized');
    else if (now - this.#heardAt > patience) this.close('timed_out');
  }

  #now(): number {
    return this.#deps.clock.now().getTime();
  }

  #isOpen(): boolean {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  #hear(bytes: Buffer): void {
    const now = this.#now();
    this.#heardAt = now;
    if (now >= this.#window.endsAt) this.#window = {endsAt: now + FRAME_LIMIT.windowMs, frames: 0};
    if (++this.#window.frames > FRAME_LIMIT.max) return this.close('rate_limited');

    const frame = readFrame(bytes);
    if (!frame) return this.close('malformed_frame');
    this.#handling = this.#handling
      .then(() => this.#handle(frame))
      .catch((error: unknown) => this.#fail(error));
  }

  async #handle(frame: ClientFrame): Promise<void> {
    if (frame.type !== 'auth') this.closeIfOverdue();
    if (!this.#isOpen()) return;
    if (frame.type === 'auth') {
      if (isAppTooOld(this.#deps, frame.data.appVersion)) return this.close('update_required');
      return this.#signIn(frame.data.token);
    }
    if (!this.#caller) return this.close('unauthorized');
    if (frame.type === 'ping') return this.#send({type: socketPong.type, data: {}});
    await announceTyping(this.#deps, this.#caller.userId, frame.data.partnerId);
  }

  async #signIn(token: string): Promise<void> {
    const check = () => authenticate(this.#deps, token, 'activeAccount');
    const caller = await check();
    if (!this.#isOpen()) return;

    const before = this.#caller;
    if (before && before.sessionId !== caller.sessionId) return this.close('unauthorized');
    this.#caller = caller;
    if (before) return this.#send({type: socketPong.type, data: {}});

    if (!this.#admit(caller.userId)) return this.close('rate_limited');
    this.#unsubscribe = this.#deps.events.subscribe(caller.userId, frame => this.#relay(frame));
    // The session may have ended between the first check and the subscription.
    await check();
    this.#send({type: socketReady.type, data: {quietMs: this.#deps.events.quietMs(caller.userId)}});
  }

  #relay(frame: EventFrame): void {
    this.closeIfOverdue();
    if (frame.type !== sessionEnded.type) return this.#send(frame);

    const {sessionId, reason} = sessionEnded.data.parse(frame.data);
    if (sessionId !== null && sessionId !== this.#caller?.sessionId) return;
    this.#send(frame);
    this.close(reason === 'suspended' ? 'suspended' : 'unauthorized');
  }

  #send(frame: EventFrame): void {
    if (!this.#isOpen()) return;
    // An app that does not keep up is dropped, not buffered for. It catches up from the API.
    if (this.#socket.bufferedAmount > UNSENT_BYTES_MAX) this.#socket.terminate();
    else this.#socket.send(JSON.stringify(frame));
  }

  #fail(error: unknown): void {
    if (error instanceof Refusal) {
      return this.close(error.kind === commonErrors.suspended ? 'suspended' : 'unauthorized');
    }
    this.#deps.log.warn({err: error}, 'socket frame failed');
    this.close('try_again');
  }
}
