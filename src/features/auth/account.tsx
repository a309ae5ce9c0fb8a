import {createContext, use, useEffect, type ReactNode} from 'react';
import {getMe, type Me} from '#contract/account/me';
import type {OwnProfile} from '#contract/profile/views';
import {forgetPhotos} from '../../components';
import {useQuery, type Query} from '../../hooks';
import {session} from '../../services/session';
import {useOwedSignOuts} from './signInOut';
import {useLanguageOnServer} from './useLanguageOnServer';

export type Account =
  | {state: 'signedOut'}
  | {state: 'suspended'}
  | {state: 'loading'; query: Query<Me>}
  | {state: 'active'; me: Me};

const MeContext = createContext<Me | null>(null);

/** Null on the screens that a suspended account can open too. */
export function useMeIfActive(): Me | null {
  return use(MeContext);
}

/** The signed-in account, for screens that only an active account can open. */
export function useMe(): Me {
  const me = useMeIfActive();
  if (!me) throw new Error('useMe needs an active account');
  return me;
}

/** The member's own profile, for screens that only a member can open. */
export function useProfile(): OwnProfile {
  const {profile} = useMe();
  if (!profile) throw new Error('useProfile needs a submitted profile');
  return profile;
}

function useAccount(): Account {
  const {userId, suspended} = session.useValue(state => state);
  const query = useQuery(getMe, userId ? {} : null, {keep: 1});
  const me = query.data?.userId === userId ? query.data : undefined;
  useLanguageOnServer(me !== undefined && !suspended);

  if (!userId) return {state: 'signedOut'};
  if (suspended) return {state: 'suspended'};
  return me ? {state: 'active', me} : {state: 'loading', query};
}

/** Follows who is signed in, and gives `useMe` its value. */
export function AccountGate({children}: {children: (account: Account) => ReactNode}): ReactNode {
  const account = useAccount();
  useOwedSignOuts();
  useEffect(
    () =>
      session.watch(
        ({userId}) => userId,
        userId => userId ?? void forgetPhotos(),
      ),
    [],
  );
  return (
    <MeContext value={account.state === 'active' ? account.me : null}>
      {children(account)}
    </MeContext>
  );
}
