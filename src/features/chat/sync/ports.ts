import type {Endpoint, OutputOf} from '#contract/common/endpoint';
import type {ApiError, Input, Result} from '../../../services/http/types';
import type {SocketConnection} from '../../../services/socket/connection';
import type {TencentSdk} from '../../../services/tencent/types';
import type {liveSlice, LiveState} from '../state/liveSlice';
import type {threadsSlice, ThreadsState} from '../state/threadsSlice';
import type {writingSlice, WritingState} from '../state/writingSlice';

interface Held<State, Actions> {
  get: () => State;
  actions: Actions;
}

/** All that the chat's logic touches. It knows neither React nor the platform. */
export interface ChatPorts {
  call: <E extends Endpoint>(endpoint: E, input: Input<E>) => Promise<Result<OutputOf<E>>>;
  socket: Pick<SocketConnection, 'on' | 'send' | 'isReady'>;
  threads: Held<ThreadsState, typeof threadsSlice.actions>;
  writing: Held<WritingState, typeof writingSlice.actions>;
  live: Held<LiveState, typeof liveSlice.actions>;
  loadTencentSdk: (sdkAppId: number) => Promise<TencentSdk>;
  /** Told when a message is the only one of the member's own in its thread. */
  onFirstMessage?: (partnerId: string) => void;
  randomId: () => string;
  retryDelayMs: (failures: number) => number;
}

/** The request may or may not have taken effect, and trying again may work. */
export function isInconclusive({status, code}: ApiError): boolean {
  return status === 0 || status >= 500 || code === 'rate_limited';
}
