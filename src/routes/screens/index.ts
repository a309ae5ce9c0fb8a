import {account} from './account';
import {auth} from './auth';
import {billing} from './billing';
import {chat} from './chat';
import {dates} from './dates';
import {discovery} from './discovery';
import {notifications} from './notifications';
import {profile} from './profile';
import {social} from './social';
import {trust} from './trust';
import type {Area} from '../area';

export const areas: Area[] = [
  account,
  billing,
  chat,
  dates,
  discovery,
  notifications,
  profile,
  auth,
  social,
  trust,
];
