import {randomUUID} from 'node:crypto';
import {bindActionCreators, configureStore} from '@reduxjs/toolkit';
import {onTestFinished} from 'vitest';
import {SOCKET_PATH} from '#contract/socket/frames';
import {pathOf, type Endpoint} from '#contract/common/endpoint';
import type {ErrorBody} from '#contract/common/errors';
import {liveSlice} from '../../../src/features/chat/state/liveSlice';
import {threadsSlice, worthKeeping} from '../../../src/features/chat/state/threadsSlice';
import {writingSlice} from '../../../src/features/chat/state/writingSlice';
import {createChat} from '../../../src/features/chat/sync/chat';
import type {ChatPorts} from '../../../src/features/chat/sync/ports';
import type {Result} from '../../../src/services/http/types';
import {createSocketConnection} from '../../../src/services/socket/connection';
import type {Actor} from '../../inProcess/actor.ts';
import type {AnyInput} from '../../inProcess/client.ts';
import {sdkOn, type TencentStandIn} from '../stand-ins/tencent.ts';

export const OFFLINE = {error: {status: 0, code: 'offline', message: 'No connection.'}};

export interface ChatAppOptions {
  url: string;
  socketUrl?: string;
  tencent?: TencentStandIn;
  /** Stands between the app and each of its requests. */
  network?: (request: () => Promise<Result<unknown>>) => Promise<Result<unknown>>;
  /** What an earlier run left on the device. */
  stored?: Stored;
  retryDelayMs?: (failures: number) => number;
}

interface Stored {
  threads: ReturnType<typeof threadsSlice.reducer>;
  writing: ReturnType<typeof writingSlice.reducer>;
}

type SignedIn = Pick<Actor, 'accessToken'>;

async function request(url: string, member: SignedIn, endpoint: Endpoint, input: AnyInput) {
  const query = new URLSearchParams(input.query as Record<string, string>);
  try {
    const response = await fetch(`${url}${pathOf(endpoint, input.params)}?${query}`, {
      method: endpoint.method,
      headers: {
        authorization: `Bearer ${await member.accessToken()}`,
        'content-type': 'application/json',
      },
      body: input.body ? JSON.stringify(input.body) : undefined,
    });
    const body: unknown = response.status === 204 ? undefined : await response.json();
    return response.ok ? {data: body} : {error: {...(body as ErrorBody), status: response.status}};
  } catch {
    return OFFLINE;
  }
}

export type ChatApp = ReturnType<typeof startChatApp>;

/** A chat app that closes with the test. */
export function openChatApp(member: Actor, options: ChatAppOptions): ChatApp {
  const app = startChatApp(member, options);
  onTestFinished(() => void app.close());
  return app;
}

/** The app's own chat logic and socket client, without its screens, on real connections. */
export function startChatApp(member: SignedIn, options: ChatAppOptions) {
  const {url, socketUrl = url, tencent, stored, network = send => send()} = options;
  const {retryDelayMs = () => 20} = options;
  const store = configureStore({
    reducer: {
      threads: threadsSlice.reducer,
      writing: writingSlice.reducer,
      live: liveSlice.reducer,
    },
    preloadedState: stored,
    middleware: defaults => defaults({serializableCheck: false, immutableCheck: false}),
  });
  const socket = createSocketConnection({
    url: () => socketUrl.replace('http', 'ws') + SOCKET_PATH,
    token: () => member.accessToken(),
    retryDelayMs,
  });
  let isOpen = true;
  const call = async (endpoint: Endpoint, input: AnyInput) =>
    isOpen ? network(() => request(url, member, endpoint, input)) : OFFLINE;

  const chat = createChat({
    call: call as ChatPorts['call'],
    socket,
    threads: {
      get: () => store.getState().threads,
      actions: bindActionCreators(threadsSlice.actions, store.dispatch),
    },
    writing: {
      get: () => store.getState().writing,
      actions: bindActionCreators(writingSlice.actions, store.dispatch),
    },
    live: {
      get: () => store.getState().live,
      actions: bindActionCreators(liveSlice.actions, store.dispatch),
    },
    loadTencentSdk: () => Promise.resolve(sdkOn(tencent!)),
    randomId: randomUUID,
    retryDelayMs,
  });
  const stopChat = chat.start();
  socket.start();

  function close(): Stored {
    isOpen = false;
    stopChat();
    socket.stop();
    const {threads, writing} = store.getState();
    return JSON.parse(JSON.stringify({threads: worthKeeping(threads), writing})) as Stored;
  }

  const thread = ({id}: {id: string}) => store.getState().threads.byPartner[id];
  return {
    chat,
    socket,
    store,
    close,
    thread,
    texts: (partner: {id: string}) => thread(partner)?.messages.map(({text, kind}) => text ?? kind),
    draft: ({id}: {id: string}) => store.getState().writing.drafts[id]?.text,
    outbox: ({id}: {id: string}) => store.getState().writing.outboxes[id] ?? [],
    write({id}: {id: string}, text: string) {
      chat.type(id, text);
      return chat.send(id);
    },
  };
}
