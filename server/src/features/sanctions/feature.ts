import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {accountCreated, emailChanged, memberDeleting} from '../signals.ts';
import {forgetFormerMembers, rememberLeaver, rememberOldAddress} from './formerMembers.ts';
import {correctWarnings, warnPartners} from './scamWarnings.ts';
import {recogniseReturner} from './suspension.ts';

export const feature: Feature = {
  jobs: [warnPartners, correctWarnings, forgetFormerMembers],
  reactions: [
    on(memberDeleting, rememberLeaver),
    on(accountCreated, recogniseReturner),
    on(emailChanged, async (tx, deps, {userId, email, previous}) => {
      await rememberOldAddress(tx, deps, {userId, email: previous});
      await recogniseReturner(tx, deps, {userId, email});
    }),
  ],
};
