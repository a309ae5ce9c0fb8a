import account from './account.json' with {type: 'json'};
import auth from './auth.json' with {type: 'json'};
import billing from './billing.json' with {type: 'json'};
import blocks from './blocks.json' with {type: 'json'};
import catalogue from './catalogue.json' with {type: 'json'};
import chat from './chat.json' with {type: 'json'};
import coins from './coins.json' with {type: 'json'};
import common from './common.json' with {type: 'json'};
import crashes from './crashes.json' with {type: 'json'};
import dateSafety from './dateSafety.json' with {type: 'json'};
import dates from './dates.json' with {type: 'json'};
import dealBreakers from './dealBreakers.json' with {type: 'json'};
import deferred from './deferred.json' with {type: 'json'};
import discover from './discover.json' with {type: 'json'};
import discovery from './discovery.json' with {type: 'json'};
import favourites from './favourites.json' with {type: 'json'};
import friends from './friends.json' with {type: 'json'};
import introductions from './introductions.json' with {type: 'json'};
import likes from './likes.json' with {type: 'json'};
import matches from './matches.json' with {type: 'json'};
import me from './me.json' with {type: 'json'};
import memberDetail from './memberDetail.json' with {type: 'json'};
import members from './members.json' with {type: 'json'};
import moderation from './moderation.json' with {type: 'json'};
import moderationAction from './moderationAction.json' with {type: 'json'};
import moderationCase from './moderationCase.json' with {type: 'json'};
import moderationMember from './moderationMember.json' with {type: 'json'};
import moderationNotices from './moderationNotices.json' with {type: 'json'};
import notifications from './notifications.json' with {type: 'json'};
import photos from './photos.json' with {type: 'json'};
import premium from './premium.json' with {type: 'json'};
import profile from './profile.json' with {type: 'json'};
import profileEditing from './profileEditing.json' with {type: 'json'};
import profileFields from './profileFields.json' with {type: 'json'};
import profileForm from './profileForm.json' with {type: 'json'};
import publicPages from './publicPages.json' with {type: 'json'};
import purchases from './purchases.json' with {type: 'json'};
import questions from './questions.json' with {type: 'json'};
import questionsForTwo from './questionsForTwo.json' with {type: 'json'};
import reports from './reports.json' with {type: 'json'};
import requests from './requests.json' with {type: 'json'};
import scams from './scams.json' with {type: 'json'};
import search from './search.json' with {type: 'json'};
import settings from './settings.json' with {type: 'json'};
import setup from './setup.json' with {type: 'json'};
import starters from './starters.json' with {type: 'json'};
import tabs from './tabs.json' with {type: 'json'};
import updates from './updates.json' with {type: 'json'};
import verification from './verification.json' with {type: 'json'};

export default {
  account,
  auth,
  billing,
  blocks,
  catalogue,
  chat,
  coins,
  common,
  crashes,
  dateSafety,
  dates,
  dealBreakers,
  deferred,
  discover,
  discovery,
  favourites,
  friends,
  introductions,
  likes,
  matches,
  me,
  memberDetail,
  members,
  moderation,
  moderationAction,
  moderationCase,
  moderationMember,
  moderationNotices,
  notifications,
  photos,
  premium,
  profile,
  profileEditing,
  profileFields,
  profileForm,
  publicPages,
  purchases,
  questions,
  questionsForTwo,
  reports,
  requests,
  scams,
  search,
  settings,
  setup,
  starters,
  tabs,
  updates,
  verification,
};
