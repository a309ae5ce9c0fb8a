import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {act, screen} from '@testing-library/react-native';
import {getMe, type Me} from '#contract/account/me';
import {getThread, listConversations, listMessages, sendMessage} from '#contract/chat/endpoints';
import type {Conversation} from '#contract/chat/views';
import {pathOf} from '#contract/common/endpoint';
import {commonErrors} from '#contract/common/errors';
import {discover} from '#contract/discovery/endpoints';
import type {MemberCard} from '#contract/members/views';
import {chat} from '../../src/features/chat';
import {draftOf} from '../../src/features/profile/form/draft';
import {progress} from '../../src/features/profile/setup/progress';
import {currentLanguage} from '../../src/services/i18n';
import {persistor} from '../../src/services/store';
import {tokenVault} from '../../src/services/tokens';
import {refuse, serve} from '../support/api';
import {meOf, ownProfileOf} from '../support/fixtures';
import {renderApp} from '../support/render';
import {files, type SavedPhone} from './phones';

// Run by `npm run fixture`: the app itself writes the state, from the saved server's answers.
const folder = process.env.FIXTURE;
const {answers} = JSON.parse(files.readFileSync(`${folder}/server.json`, 'utf8'));
const UNSENT = 'Chętnie, o której?';
const DRAFT = 'Znam dobrą herbaciarnię, tylko';

async function savePhone(name: string, me: Me, screens: SavedPhone['screens']) {
  await act(() => persistor.flush());
  const storage = createAsyncStorage('state');
  const phone: SavedPhone = {
    userId: me.userId,
    hasProfile: me.profile !== null,
    storage: (await storage.getMany(await storage.getAllKeys())) as Record<string, string>,
    keychain: {'refresh-token': (await tokenVault.read())!},
    language: currentLanguage(),
    screens,
  };
  files.writeFileSync(`${folder}/${name}.phone.json`, JSON.stringify(phone));
}

test('a member with offline copies, a failed message and a draft', async () => {
  for (const endpoint of [discover, listConversations, getThread, listMessages]) {
    serve(endpoint, ({url}) => answers[url]);
  }
  serve(sendMessage, refuse(commonErrors.service_unavailable));
  const me: Me = {...answers[pathOf(getMe)], language: 'pl'};
  const [card]: [MemberCard] = answers[pathOf(discover)].items;
  const [{partner, lastMessage}]: [Conversation] = answers[pathOf(listConversations)].items;

  await renderApp({me});
  await screen.findAllByText(card.displayName, {exact: false});
  await act(async () => {
    chat.enter(partner.userId);
    await chat.catchUp();
    chat.type(partner.userId, UNSENT);
    await chat.send(partner.userId);
    chat.type(partner.userId, DRAFT);
  });
  await savePhone('member', me, [
    {path: null, shown: [card.displayName], typed: []},
    {path: `messages/${partner.userId}`, shown: [lastMessage.text!, UNSENT], typed: [DRAFT]},
  ]);
});

test('a newcomer in the middle of the wizard', async () => {
  const me = meOf({profile: null, language: 'pl'});
  const bio = 'Lubię góry i długie śniadania.';
  await renderApp({me});
  const draft = {...draftOf(ownProfileOf({bio})), photos: []};
  await act(() => progress.actions.saved({step: 3, draft}));
  await savePhone('newcomer', me, [{path: null, shown: [], typed: [bio]}]);
});
