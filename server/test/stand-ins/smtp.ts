import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. It refuses mail while `down`. */
export async function startSmtp() {
  const state = {
    down: false,
    /** While set, the answer to every recipient. */
    refusal: null as {responseCode: number; message: string} | null,
    /** Recipients who get no answer until they are released. */
    stalls: new Map<string, (release: () => void) => void>(),
    connections: 0,
    received: [] as {to: string; from: string; subject: string; text: string}[],
    /** The raw header lines of each received mail. */
    headers: [] as string[][],
  };
  const outage = () =>
    state.down ? Object.assign(new Error('Try again later'), {responseCode: 421}) : undefined;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      state.connections++;
      done(outage());
    },
    onMailFrom: (_address, _session, done) => done(outage()),
    onRcptTo({address}, _session, done) {
      const answer = () => done(state.refusal && Object.assign(new Error(), state.refusal));
      if (state.stalls.has(address)) state.stalls.get(address)(answer);
      else answer();
    },
    onData(stream, {envelope}, done) {
      void simpleParser(stream).then(({subject, text, headerLines}) => {
        state.headers.push(headerLines.map(({line}) => line));
        state.received.push({
          to: envelope.rcptTo[0].address,
          from: envelope.mailFrom.address,
          subject,
          text,
        });
        done();
      }, done);
    },
  });
  // A client that is killed in mid-conversation resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    close: () => new Promise(resolve => server.close(resolve)),
  });
}
