import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

/** A service that `resets` fails at once. One that `hangs` takes requests and never answers. */
export type Outage = 'resets' | 'hangs';

export type Gate = Awaited<ReturnType<typeof startGate>>;

/** Stands on loopback between the servers and one outside service, to take that service away. */
export async function startGate(servicePort: number) {
  const callers = new Map<Socket, Socket | null>();
  let outage: Outage | null = null;
  let turnedAway = 0;

  /** The connection stays dead after the outage, so only the caller's own timeout frees it. */
  function turnAway(caller: Socket) {
    turnedAway++;
    callers.get(caller)?.unpipe(caller).destroy();
    callers.set(caller, null);
    if (outage === 'resets') caller.resetAndDestroy();
  }

  const server = createServer({noDelay: true}, caller => {
    caller.on('error', () => {});
    caller.on('close', () => {
      callers.get(caller)?.destroy();
      callers.delete(caller);
    });
    caller.on('data', bytes => {
      if (outage && callers.get(caller)) turnAway(caller);
      else callers.get(caller)?.write(bytes);
    });
    if (outage) return turnAway(caller);

    const service = connect({port: servicePort, host: '127.0.0.1', noDelay: true});
    callers.set(caller, service);
    service.on('error', () => caller.destroy()).pipe(caller);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    turnedAway: () => turnedAway,
    set: (next: Outage | null) => void (outage = next),
    close() {
      server.close();
      for (const caller of callers.keys()) caller.destroy();
    },
  };
}
