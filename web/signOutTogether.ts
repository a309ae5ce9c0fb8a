import {endSession, session} from '../src/services/session';

/** Tabs share one cookie, so signing out in one must not wait for the server to reach the rest. */
export function signOutTogether(): void {
  const tabs = new BroadcastChannel('sign-out');
  let account: string | null = null;
  tabs.onmessage = ({data}) => {
    if (data === account) void endSession('signed_out');
  };
  session.watch(
    ({userId}) => userId,
    userId => {
      if (!userId && !session.get().expiredUserId) tabs.postMessage(account);
      account = userId;
    },
  );
}
