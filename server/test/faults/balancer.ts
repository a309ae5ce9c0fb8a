import {once} from 'node:events';
import {createServer, request} from 'node:http';
import type {AddressInfo} from 'node:net';
import {pipeline} from 'node:stream';

interface Ambush {
  origin: string;
  path: RegExp;
  spring(): void;
}

/** Hands requests to the running servers in turn. It repeats none: that is left to the clients. */
export async function startBalancer(origins: () => string[]) {
  let turn = 0;
  let ambush: Ambush | null = null;

  const server = createServer((incoming, outgoing) => {
    const running = origins();
    if (running.length === 0) return void outgoing.destroy();
    const origin = running[turn++ % running.length];
    const {method, headers, url} = incoming;

    const forwarded = request(`${origin}${url}`, {method, headers}, answer => {
      const isSuccessfulWrite = method !== 'GET' && answer.statusCode < 300;
      if (ambush?.origin === origin && isSuccessfulWrite && ambush.path.test(url)) {
        ambush.spring();
        answer.destroy();
        return void outgoing.destroy();
      }
      pipeline(answer, outgoing.writeHead(answer.statusCode, answer.headers), () => {});
    });
    incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,

    /** Drops that server's next answer to such a write, which has committed. False if none came. */
    dropAnswer(origin: string, path: RegExp, withinMs: number): Promise<boolean> {
      return new Promise(resolve => {
        const end = (dropped: boolean) => {
          clearTimeout(timer);
          ambush = null;
          resolve(dropped);
        };
        const timer = setTimeout(end, withinMs, false);
        ambush = {origin, path, spring: () => end(true)};
      });
    },

    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
