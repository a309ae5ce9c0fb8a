import {signOut} from '#contract/auth/endpoints';
import {ACCESS_TOKEN_LIFETIME_MS} from '../src/features/auth/accessToken.ts';
import {openSession, refreshSession, SESSION_IDLE_MS} from '../src/features/auth/sessions.ts';
import type {Server} from '../src/server.ts';
import {createClient, type Client} from './client.ts';

/** One signed-in device. Like the app, it renews its token when the clock has moved past it. */
export interface Actor extends Client {
  id: string;
  email: string;
  accessToken(): Promise<string>;
  signOut(): Promise<void>;
  /** The same session, talking to another server. */
  via(server: Server): Client;
  /** Another device of the same account. */
  signInAgain(deviceName?: string): Promise<Actor>;
}

export async function signedInActor(
  server: () => Server,
  account: {id: string; email: string},
  deviceName?: string,
): Promise<Actor> {
  const now = () => server().deps.clock.now().getTime();
  const open = () => openSession(server().deps.db, server().deps, account.id, deviceName);
  let tokens = open();
  let issuedAt = now();

  async function accessToken() {
    const age = now() - issuedAt;
    if (age >= ACCESS_TOKEN_LIFETIME_MS - 1000) {
      issuedAt = now();
      // An ended session keeps its dead token, so that the server is the one to refuse it.
      tokens =
        age >= SESSION_IDLE_MS
          ? open()
          : tokens.then(old => refreshSession(server().deps, old.refreshToken).catch(() => old));
    }
    return (await tokens).accessToken;
  }

  await tokens;
  return {
    ...account,
    ...createClient(() => server().http, accessToken),
    accessToken,
    async signOut() {
      const {signOutToken} = await tokens;
      await createClient(() => server().http).call(signOut, {body: {signOutToken}});
    },
    via: other => createClient(() => other.http, accessToken),
    signInAgain: name => signedInActor(server, account, name),
  };
}
