import account from './account.json' with {type: 'json'};
import auth from './auth.json' with {type: 'json'};
import billing from './billing.json' with {type: 'json'};
import chat from './chat.json' with {type: 'json'};
import dateSafety from './dateSafety.json' with {type: 'json'};
import dates from './dates.json' with {type: 'json'};
import demo from './demo.json' with {type: 'json'};
import discovery from './discovery.json' with {type: 'json'};
import friends from './friends.json' with {type: 'json'};
import http from './http.json' with {type: 'json'};
import legal from './legal.json' with {type: 'json'};
import likes from './likes.json' with {type: 'json'};
import moderation from './moderation.json' with {type: 'json'};
import moderationNotices from './moderationNotices.json' with {type: 'json'};
import notifications from './notifications.json' with {type: 'json'};
import photos from './photos.json' with {type: 'json'};
import publicPages from './publicPages.json' with {type: 'json'};
import reports from './reports.json' with {type: 'json'};

export default {
  'server/account': account,
  'server/auth': auth,
  'server/billing': billing,
  'server/chat': chat,
  'server/dateSafety': dateSafety,
  'server/dates': dates,
  'server/demo': demo,
  'server/discovery': discovery,
  'server/friends': friends,
  'server/http': http,
  'server/legal': legal,
  'server/likes': likes,
  'server/moderation': moderation,
  'server/moderationNotices': moderationNotices,
  'server/notifications': notifications,
  'server/photos': photos,
  'server/publicPages': publicPages,
  'server/reports': reports,
};
