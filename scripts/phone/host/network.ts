import type {Platform} from '../project.ts';
import {inert} from './inert.ts';

export type Emit = (event: string, payload: unknown) => void;

interface Request {
  method: string;
  url: string;
  headers: Record<string, string> | [string, string][];
  data: {string?: string};
}

interface Options {
  platform: Platform;
  /** The address that the bundle was built for, and the test server that stands behind it, if it is up. */
  apiUrl: string;
  serverUrl: string | null;
  emit: Emit;
  onError(error: unknown): void;
}

/** HTTP and WebSockets. They reach the test server, and any other address fails the test. */
export function connectNetwork({platform, apiUrl, serverUrl, emit, onError}: Options): {
  modules: object;
  disconnect(): void;
} {
  const unplugged = new AbortController();
  const sockets = new Map<number, WebSocket>();
  let lastId = 0;

  function onServer(address: string): URL | undefined {
    const {origin, pathname, search} = new URL(address.replace(/^ws/, 'http'));
    if (origin !== new URL(apiUrl).origin) onError(new Error(`The app tried to reach ${origin}`));
    else if (serverUrl) return new URL(serverUrl + pathname + search);
  }

  async function send(id: number, {method, url, headers, data}: Request) {
    const target = onServer(url);
    try {
      if (!target) throw new Error('Refused');
      const {signal} = unplugged;
      const init = {method, headers, body: data.string, signal, redirect: 'error' as const};
      const response = await fetch(target, init);
      const answerHeaders = Object.fromEntries(response.headers);
      emit('didReceiveNetworkResponse', [id, response.status, answerHeaders, url]);
      emit('didReceiveNetworkData', [id, await response.text()]);
      emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, String(error), false]);
    }
  }

  const sendRequest = {
    ios(request: Request, started: (id: number) => void) {
      started(++lastId);
      void send(lastId, request);
    },
    android(method: string, url: string, id: number, headers: Request['headers'], data: object) {
      void send(id, {method, url, headers, data});
    },
  }[platform];

  function connect(url: string, _protocols: unknown, _options: unknown, id: number) {
    const target = onServer(url);
    if (!target) return emit('websocketFailed', {id, message: 'Refused'});
    const socket = new WebSocket(target);
    sockets.set(id, socket);
    socket.onopen = () => emit('websocketOpen', {id, protocol: ''});
    socket.onmessage = ({data}) => emit('websocketMessage', {id, type: 'text', data});
    socket.onclose = ({code, reason}) => emit('websocketClosed', {id, code, reason});
  }

  return {
    modules: {
      Networking: inert({sendRequest}),
      WebSocketModule: inert({
        connect,
        send: (text: string, id: number) => sockets.get(id)?.send(text),
        close: (_code: number, _reason: string, id: number) => sockets.get(id)?.close(),
      }),
    },
    disconnect() {
      unplugged.abort();
      for (const socket of sockets.values()) socket.close();
    },
  };
}
