import websocket from '@fastify/websocket';
import {MAX_FRAME_BYTES, SOCKET_PATH} from '#contract/socket/frames';
import type {Feature} from '../../services/feature.ts';
import {gateway} from './gateway.ts';

const SWEEP_EVERY_MS = 5_000;
// A peer that ignores the closing handshake must not hold up a shutdown.
const options = {maxPayload: MAX_FRAME_BYTES, closeTimeout: 2_000};

export const feature: Feature = {
  async start(deps, http) {
    const sockets = deps.use(gateway);
    await http.register(websocket, {
      options,
      // `ws` has already sent the close code that says what was wrong with the frame.
      errorHandler: (_error, socket) => socket.close(),
    });
    http.get(SOCKET_PATH, {websocket: true}, socket => sockets.accept(socket));

    const sweep = setInterval(() => sockets.closeOverdue(), SWEEP_EVERY_MS);
    http.addHook('onClose', () => clearInterval(sweep));
  },
};
