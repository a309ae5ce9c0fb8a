import type {Feature} from '../services/feature.ts';
import {feature as account} from './account/feature.ts';
import {feature as auth} from './auth/feature.ts';
import {feature as billing} from './billing/feature.ts';
import {feature as blocks} from './blocks/feature.ts';
import {feature as cases} from './cases/feature.ts';
import {feature as chat} from './chat/feature.ts';
import {feature as dateSafety} from './dateSafety/feature.ts';
import {feature as dates} from './dates/feature.ts';
import {feature as dealBreakers} from './dealBreakers/feature.ts';
import {feature as discovery} from './discovery/feature.ts';
import {feature as favourites} from './favourites/feature.ts';
import {feature as friends} from './friends/feature.ts';
import {feature as introductions} from './introductions/feature.ts';
import {feature as likes} from './likes/feature.ts';
import {feature as metrics} from './metrics/feature.ts';
import {feature as moderationNotices} from './moderationNotices/feature.ts';
import {feature as notifications} from './notifications/feature.ts';
import {feature as photos} from './photos/feature.ts';
import {feature as profile} from './profile/feature.ts';
import {feature as publicPages} from './publicPages/feature.ts';
import {feature as questions} from './questions/feature.ts';
import {feature as ranking} from './ranking/feature.ts';
import {feature as reports} from './reports/feature.ts';
import {feature as requests} from './requests/feature.ts';
import {feature as sanctions} from './sanctions/feature.ts';
import {feature as socket} from './socket/feature.ts';
import {feature as users} from './users/feature.ts';
import {feature as verification} from './verification/feature.ts';
import {feature as warningSigns} from './warningSigns/feature.ts';

/** Reactions to one signal run in this order. */
export const features: Feature[] = [
  users,
  auth,
  billing,
  blocks,
  cases,
  chat,
  dateSafety,
  dates,
  dealBreakers,
  favourites,
  friends,
  introductions,
  likes,
  account,
  metrics,
  moderationNotices,
  notifications,
  photos,
  profile,
  publicPages,
  questions,
  ranking,
  reports,
  requests,
  sanctions,
  discovery,
  socket,
  verification,
  warningSigns,
];
