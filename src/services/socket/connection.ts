import {CLOSE_CODES, PING_EVERY_MS, socketReady, type ClientFrame} from '#contract/socket/frames';
import type {EventFrame, ServerEvent} from '#contract/common/event';
import {RELEASE} from '#contract/system/release';
import {backoffMs} from './backoff';

const ANSWER_WITHIN_MS = 10_000;

export interface SocketOptions {
  url: () => string;
  /** An access token that is good for a while yet, other than the one `refused`, if there is one. */
  token: (refused?: string) => Promise<string | undefined>;
  retryDelayMs?: (failures: number) => number;
  /** What this release understands of an event's data. */
  read?: (event: ServerEvent, data: unknown) => unknown;
  onTooOld?: () => void;
}

export interface SocketConnection {
  /** Connects now, and keeps reconnecting until `stop`. */
  start(): void;
  stop(): void;
  /** Whether events are arriving. */
  isReady(): boolean;
  /** Frames are hints, so one that is sent while the socket is down is dropped. */
  send(frame: ClientFrame): void;
  on<Data>(event: ServerEvent<Data>, handler: (data: Data) => void): () => void;
  onFrame(listener: (frame: EventFrame) => void): () => void;
}

type Timer = ReturnType<typeof setTimeout>;

interface Link {
  socket: WebSocket;
  token?: string;
  ready: boolean;
  ping?: Timer;
  deadline?: Timer;
}

type State = {name: 'stopped'} | {name: 'waiting'; retry: Timer} | {name: 'linked'; link: Link};

export function createSocketConnection({
  url,
  token,
  retryDelayMs = backoffMs,
  read = (_, data) => data,
  onTooOld,
}: SocketOptions): SocketConnection {
  const listeners = new Set<(frame: EventFrame) => void>();
  let state: State = {name: 'stopped'};
  let failures = 0;
  let refused: string | undefined;

  const isCurrent = (link: Link) => state.name === 'linked' && state.link === link;
  const write = (link: Link, frame: ClientFrame) => link.socket.send(JSON.stringify(frame));

  function stop() {
    const previous = state;
    state = {name: 'stopped'};
    if (previous.name === 'waiting') clearTimeout(previous.retry);
    if (previous.name !== 'linked') return;
    clearTimeout(previous.link.ping);
    clearTimeout(previous.link.deadline);
    previous.link.socket.close();
  }

  function lose(link: Link) {
    if (!isCurrent(link)) return;
    stop();
    state = {name: 'waiting', retry: setTimeout(connect, retryDelayMs(failures++))};
  }

  // A phone that loses its signal gets no close event: silence is the only sign.
  function expectAnswer(link: Link) {
    clearTimeout(link.deadline);
    link.deadline = setTimeout(() => lose(link), ANSWER_WITHIN_MS);
  }

  /** Presents a token whenever there is a new one, so the socket outlives each of them. */
  async function speak(link: Link) {
    expectAnswer(link);
    const current = await token(refused);
    if (!isCurrent(link)) return;
    if (!current) return lose(link);
    write(
      link,
      current === link.token
        ? {type: 'ping'}
        : {type: 'auth', data: {token: current, appVersion: RELEASE}},
    );
    link.token = current;
    link.ping = setTimeout(() => void speak(link), PING_EVERY_MS);
  }

  function hear(link: Link, frame: EventFrame) {
    clearTimeout(link.deadline);
    if (frame.type === socketReady.type) {
      link.ready = true;
      failures = 0;
    }
    for (const listener of [...listeners]) listener(frame);
  }

  function connect() {
    const link: Link = {socket: new WebSocket(url()), ready: false};
    state = {name: 'linked', link};
    expectAnswer(link);
    link.socket.onopen = () => void speak(link);
    link.socket.onmessage = ({data}) => {
      if (isCurrent(link)) hear(link, JSON.parse(String(data)) as EventFrame);
    };
    link.socket.onerror = () => lose(link);
    link.socket.onclose = ({code}) => {
      if (code === CLOSE_CODES.unauthorized || code === CLOSE_CODES.suspended) refused = link.token;
      if (code === CLOSE_CODES.update_required) onTooOld?.();
      lose(link);
    };
  }

  function onFrame(listener: (frame: EventFrame) => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    onFrame,
    start() {
      if (state.name === 'linked') return;
      stop();
      connect();
    },
    stop,
    isReady: () => state.name === 'linked' && state.link.ready,
    send(frame) {
      if (state.name === 'linked' && state.link.ready) write(state.link, frame);
    },
    on(event, handler) {
      return onFrame(frame => {
        if (frame.type !== event.type) return;
        // A newer server may say what this app cannot read, and a throw here would close the app.
        const parsed = event.data.safeParse(read(event, frame.data));
        if (parsed.success) handler(parsed.data);
      });
    },
  };
}
