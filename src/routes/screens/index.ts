import {account} from './account';
import {auth} from './auth';
import {billing} from './billing';
import {blocks} from './blocks';
import {chat} from './chat';
import {dates} from './dates';
import {dealBreakers} from './dealBreakers';
import {discovery} from './discovery';
import {favourites} from './favourites';
import {friends} from './friends';
import {likes} from './likes';
import {matches} from './matches';
import {members} from './members';
import {moderation} from './moderation';
import {moderationNotices} from './moderationNotices';
import {notifications} from './notifications';
import {profile} from './profile';
import {questions} from './questions';
import {reports} from './reports';
import {verification} from './verification';
import type {Area} from '../area';

export const areas: Area[] = [
  account,
  auth,
  billing,
  blocks,
  chat,
  dates,
  dealBreakers,
  discovery,
  favourites,
  friends,
  likes,
  matches,
  members,
  moderation,
  moderationNotices,
  notifications,
  profile,
  questions,
  reports,
  verification,
];
