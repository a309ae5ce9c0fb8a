import type {WebSocket} from 'ws';
import type {Provider} from '../../services/deps.ts';
import {Connection} from './connection.ts';

const SOCKETS_PER_MEMBER = 20;

/** The sockets that are open on this server. */
export interface Gateway {
  accept(socket: WebSocket): void;
  count(): number;
  closeOverdue(): void;
}

export const gateway: Provider<Gateway> = deps => {
  const connections = new Set<Connection>();
  const perMember = new Map<string, number>();

  function countFor(userId: string, change: number) {
    const count = (perMember.get(userId) ?? 0) + change;
    if (count === 0) perMember.delete(userId);
    else perMember.set(userId, count);
    return count;
  }

  // The missed events may include the end of a session. Reconnecting checks that, and catches up.
  deps.events.onGap(() => connections.forEach(connection => connection.close('try_again')));

  return {
    accept(socket) {
      const connection = new Connection(deps, socket, userId => {
        socket.once('close', () => countFor(userId, -1));
        return countFor(userId, 1) <= SOCKETS_PER_MEMBER;
      });
      connections.add(connection);
      socket.once('close', () => connections.delete(connection));
    },
    count: () => connections.size,
    closeOverdue: () => connections.forEach(connection => connection.closeIfOverdue()),
  };
};
