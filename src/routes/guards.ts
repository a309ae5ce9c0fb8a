import type {Account} from '../features/auth';
import type {Audience} from './area';

/** What an account can open, and where it starts. */
export interface Admission {
  audiences: Audience[];
  home: 'Welcome' | 'Suspended' | 'Setup' | 'Moderation' | 'Tabs';
}

export function admissionOf(account: Exclude<Account, {state: 'loading'}>): Admission {
  if (account.state === 'signedOut') return {audiences: ['guest'], home: 'Welcome'};
  if (account.state === 'suspended')
    return {audiences: ['suspended', 'anyAccount'], home: 'Suspended'};

  const moderates = account.me.role === 'moderator';
  const audiences: Audience[] = ['anyAccount', 'activeAccount'];
  if (moderates) audiences.push('moderator');
  if (account.me.profile) return {audiences: [...audiences, 'member'], home: 'Tabs'};
  return {audiences: [...audiences, 'newcomer'], home: moderates ? 'Moderation' : 'Setup'};
}
