import {expect, onTestFinished, test, vi} from 'vitest';
import {CLOSE_CODES, PING_EVERY_MS, socketPong, socketReady} from '#contract/socket/frames';
import {RELEASE} from '#contract/system/release';
import {createSocketConnection} from '../../../src/services/socket/connection';

test("the app's socket renews its token, notices silence and never repeats a refused token", async () => {
  const links: FakeSocket[] = [];
  class FakeSocket {
    sent: unknown[] = [];
    isClosed = false;
    onopen = () => {};
    onmessage = (_: {data: string}) => {};
    onclose = (_: {code: number}) => {};
    constructor() {
      links.push(this);
      setTimeout(() => this.onopen());
    }
    send = (frame: string) => this.sent.push(JSON.parse(frame));
    close = () => (this.isClosed = true);
    answer = ({type}: {type: string}) => this.onmessage({data: JSON.stringify({type, data: {}})});
  }
  vi.stubGlobal('WebSocket', FakeSocket).useFakeTimers();
  onTestFinished(() => void vi.unstubAllGlobals().useRealTimers());

  let token = 'first';
  const auth = (given: string) => ({type: 'auth', data: {token: given, appVersion: RELEASE}});
  const socket = createSocketConnection({
    url: () => 'ws://127.0.0.1',
    token: refused => Promise.resolve(refused === token ? 'refreshed' : token),
  });
  socket.start();
  await vi.advanceTimersByTimeAsync(1);
  links[0]!.answer(socketReady);
  await vi.advanceTimersByTimeAsync(PING_EVERY_MS);
  links[0]!.answer(socketPong);
  token = 'second';
  await vi.advanceTimersByTimeAsync(PING_EVERY_MS);
  expect(links).toMatchObject([
    {sent: [auth('first'), {type: 'ping'}, auth('second')], isClosed: false},
  ]);

  await vi.advanceTimersByTimeAsync(11_000);
  expect(links).toMatchObject([{isClosed: true}, {sent: [auth('second')]}]);

  links[1]!.onclose({code: CLOSE_CODES.unauthorized});
  await vi.advanceTimersByTimeAsync(2_000);
  expect(links[2]?.sent).toEqual([auth('refreshed')]);

  socket.stop();
  expect(vi.getTimerCount()).toBe(0);
});
