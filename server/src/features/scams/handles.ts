import {anyOf, plainWords, undisguisedKeepingCyrillic, withoutLetterSigns} from './plainWords.ts';

/** Naming one of these is enough. A 1 may stand for an L, and is read as an I. */
const OTHER_APPS = anyOf(
  'wh?at?s ?app?\\w*|[lw]atsap\\w*|te[li]egram\\w*|viber\\w*|snap(?:chat\\w*|ie|a)|insta(?:gram\\w*)?',
  'messenger\\w*|skype\\w*|wechat|kik|hangouts?|google chat|gadu.gadu|discord\\w*',
  '(?:on|to|via|na|przez|use) signal\\w*|(?:your|my|on|moj) snap',
  'on[li]y[ ._-]?fans\\w*|fans[li]y|fanvue|chaturbate|showup|linktree|threema|zangi',
);
const OTHER_APPS_IN_CYRILLIC = /телеграм|вайбер|в[ао](?:тс|ц)ап|[иі]нстаграм|снапчат|онл[иі] ?фанс/;

/** These count before a colon and any name, or before a word that can only be a user name. */
const LABEL =
  /^(?:ig|fb|sc|snap|tg|gg|tt|yt|vk|tiktok|facebook|fejs|twitter|twitch|youtube|signal|telega|patreon|👻)$/u;
/** These are also words, so they need both. */
const WEAK_LABEL = /^(?:of|x|wa|dc|tele|nick|login)$/;

const WORD_AND_NEXT =
  /((?<![a-z0-9$])[a-z0-9$]+|👻)(?=( ?[:@=>→➡👉–—-]{1,3} ?| ?(?<![a-z0-9$]))([a-z0-9_.#]{3,}))/gu;
const DOTTED_INITIALS = /\b([a-z])\.([a-z])\.?(?=[ :])/g;
const USER_NAME = /[a-z]{3}[_.#]?\d|[a-z0-9][_.][a-z0-9]/;
const BARE_HANDLE = /(?:^|\s)@[a-z0-9_.]{3,}|[a-z]{3}_[a-z0-9]/;

function isLabelled([, word = '', joint = '', name = '']: string[]): boolean {
  const label = withoutLetterSigns(word);
  const isUserName = USER_NAME.test(name);
  if (WEAK_LABEL.test(label)) return isUserName && joint !== ' ';
  return LABEL.test(label) && (isUserName || /[:@=>→➡👉]/u.test(joint));
}

/** Whether the text points to an account on another service. `plain` is the undisguised text without its mail addresses. */
export function givesHandle(text: string, plain: string): boolean {
  return (
    BARE_HANDLE.test(plain) ||
    plain.replace(DOTTED_INITIALS, '$1$2').matchAll(WORD_AND_NEXT).some(isLabelled) ||
    OTHER_APPS.test(plainWords(text)) ||
    OTHER_APPS_IN_CYRILLIC.test(undisguisedKeepingCyrillic(text))
  );
}
