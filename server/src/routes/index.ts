import type {Feature} from '../services/feature.ts';
import type {Route} from '../services/http/route.ts';
import {accountRoutes} from './account.ts';
import {routes as auth} from './auth.ts';
import {routes as billing} from './billing.ts';
import {routes as blocks} from './blocks.ts';
import {routes as catalogue} from './catalogue.ts';
import {routes as chat} from './chat.ts';
import {routes as dates} from './dates.ts';
import {routes as dateSafety} from './dateSafety.ts';
import {routes as dealBreakers} from './dealBreakers.ts';
import {routes as discovery} from './discovery.ts';
import {routes as favourites} from './favourites.ts';
import {routes as friends} from './friends.ts';
import {routes as introductions} from './introductions.ts';
import {routes as likes} from './likes.ts';
import {routes as matches} from './matches.ts';
import {routes as members} from './members.ts';
import {routes as moderation} from './moderation.ts';
import {routes as moderationNotices} from './moderationNotices.ts';
import {routes as notifications} from './notifications.ts';
import {routes as photos} from './photos.ts';
import {routes as profile} from './profile.ts';
import {routes as questions} from './questions.ts';
import {routes as reports} from './reports.ts';
import {routes as requests} from './requests.ts';
import {routes as verification} from './verification.ts';
import {systemRoutes} from './system.ts';

export function allRoutes(features: Feature[]): Route[] {
  const routes = [
    accountRoutes(features),
    auth,
    billing,
    blocks,
    catalogue,
    chat,
    dates,
    dateSafety,
    dealBreakers,
    discovery,
    favourites,
    friends,
    introductions,
    likes,
    matches,
    members,
    moderation,
    moderationNotices,
    notifications,
    photos,
    profile,
    questions,
    reports,
    requests,
    verification,
  ].flat();
  return [...routes, ...systemRoutes(routes)];
}
