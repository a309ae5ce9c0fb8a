import {sessionEnded} from '#contract/account/me';
import {createSocketConnection} from './connection';

test('an event that only a newer app could read is passed over', () => {
  const link = {close() {}, onmessage(_: {data: string}) {}};
  jest.spyOn(globalThis, 'WebSocket').mockReturnValue(link as unknown as WebSocket);
  const socket = createSocketConnection({url: () => 'ws://127.0.0.1', token: async () => 'token'});
  const heard = jest.fn();
  socket.on(sessionEnded, heard);
  socket.start();

  for (const reason of ['not_invented_yet', 'suspended'])
    link.onmessage({
      data: JSON.stringify({type: sessionEnded.type, data: {sessionId: null, reason}}),
    });
  socket.stop();

  expect(heard.mock.calls).toEqual([[{sessionId: null, reason: 'suspended'}]]);
});
