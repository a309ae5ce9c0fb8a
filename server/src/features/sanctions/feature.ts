import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {accountCreated, memberDeleting} from '../signals.ts';
import {forgetFormerMembers, recogniseReturner, rememberLeaver} from './formerMembers.ts';
import {warnPartners} from './scamWarnings.ts';

export const feature: Feature = {
  jobs: [warnPartners, forgetFormerMembers],
  reactions: [on(memberDeleting, rememberLeaver), on(accountCreated, recogniseReturner)],
};
