import pg from 'pg';

const RECONNECT_DELAY_MS = 500;

/** Listens on a connection of its own, and keeps reconnecting until it is stopped. */
export async function listenOnPostgres(
  connection: pg.ClientConfig,
  channel: string,
  onMessage: (payload: string) => void,
  onReconnect: () => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const attempt = new pg.Client(connection);
    client = attempt;
    attempt.on('error', () => void attempt.end());
    attempt.on('notification', ({payload = ''}) => onMessage(payload));
    await attempt.connect();
    await attempt.query(`listen ${attempt.escapeIdentifier(channel)}`);
    attempt.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    if (stopped) return;
    retry = setTimeout(() => void connect().then(onReconnect, reconnectSoon), RECONNECT_DELAY_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
