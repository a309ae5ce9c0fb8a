import type {Story} from '../cast.ts';
import {story as billing} from './billing.ts';
import {story as chat} from './chat.ts';
import {story as dates} from './dates.ts';
import {story as introductions} from './introductions.ts';
import {story as likes} from './likes.ts';
import {story as moderation} from './moderation.ts';
import {story as newcomers} from './newcomers.ts';
import {story as profile} from './profile.ts';
import {story as requests} from './requests.ts';
import {story as social} from './social.ts';

/** These need only the one-tap members. */
export const personaStories: Story[] = [billing];

/** These also cast the members from around Kraków. */
export const crowdStories: Story[] = [
  chat,
  dates,
  introductions,
  likes,
  moderation,
  profile,
  requests,
  social,
  newcomers,
];
