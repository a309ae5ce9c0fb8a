import {once} from 'node:events';
import {onTestFinished, vi} from 'vitest';
import {WebSocket} from 'ws';
import {SOCKET_PATH, socketReady} from '#contract/socket/frames';
import type {EventFrame} from '#contract/common/event';
import type {Actor} from '../../inProcess/actor.ts';

/** A bare socket. With a member, it resolves once the server is ready to send their events. */
export async function openSocket({url}: {url: string}, member?: Actor) {
  const raw = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  onTestFinished(() => raw.terminate());
  const frames: EventFrame[] = [];
  raw.on('message', (bytes: Buffer) => frames.push(JSON.parse(bytes.toString()) as EventFrame));
  const socket = {
    raw,
    frames,
    /** The close code. */
    closed: new Promise<number>(resolve => raw.once('close', resolve)),
    send: (frame: unknown) => raw.send(JSON.stringify(frame)),
    /** Resolves once a frame of this type has come. */
    hears: ({type}: {type: string}) =>
      vi.waitUntil(() => frames.find(frame => frame.type === type), {timeout: 10_000, interval: 5}),
  };

  await once(raw, 'open');
  if (member) {
    socket.send({type: 'auth', data: {token: await member.accessToken()}});
    await socket.hears(socketReady);
  }
  return socket;
}
