import type {ServerEvent} from '#contract/common/event';

const sockets: SilentSocket[] = [];

/** The app's socket, which never connects here. */
export class SilentSocket {
  onmessage?: (message: {data: string}) => void;
  constructor() {
    sockets.push(this);
  }
  addEventListener() {}
  send() {}
  close() {}
}

/** Hands the app an event, as the server would send it. */
export function sendEvent<Data>({type, changes}: ServerEvent<Data>, data: Data): void {
  sockets.at(-1)?.onmessage?.({data: JSON.stringify({type, data, changes})});
}
