import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Alert} from 'react-native';
import {confirmEmailChange, deleteMe} from '#contract/account/endpoints';
import {getMe} from '#contract/account/me';
import {refreshSession} from '#contract/auth/endpoints';
import {blockMember} from '#contract/blocks/endpoints';
import {INTERESTS} from '#contract/catalogue/ids';
import {HEADERS} from '#contract/common/endpoint';
import {commonErrors} from '#contract/common/errors';
import {practiceBuy} from '#contract/demo/practiceStore';
import {approveCase} from '#contract/moderation/queue';
import {listUnusedPhotos} from '#contract/photos/endpoints';
import {submitProfile, updateProfile} from '#contract/profile/endpoints';
import {findReceipt} from '#contract/system/endpoints';
import {draftOf} from '../src/features/profile/form/draft';
import {progress} from '../src/features/profile/setup/progress';
import {reportServerAnswered} from '../src/services/connectivity';
import {call} from '../src/services/http';
import {say} from '../src/services/i18n';
import {adoptSession, session} from '../src/services/session';
import {pay, practiceShop} from '../web/demo/practiceStore/shop';
import {NO_RESPONSE, refuse, serve, type SeenRequest} from './support/api';
import {JAN_ID, meOf, OLA_ID, ownProfileOf, sessionOf} from './support/fixtures';
import {happen} from './support/phone';
import {renderApp} from './support/render';

const press = async (name: string) => userEvent.press(await screen.findByRole('button', {name}));
const keysOf = (sent: SeenRequest[]) =>
  new Set(sent.map(({headers}) => headers[HEADERS.receiptKey]));
const reconnect = () => happen(() => reportServerAnswered(true));

test.each([
  ['no answer', NO_RESPONSE],
  ['a 503', refuse(commonErrors.service_unavailable)],
])('after %s, an approval is asked again under its key, and succeeds', async (_, lost) => {
  await adoptSession(sessionOf(OLA_ID));
  const answers = [lost];
  const sent = serve(approveCase, () => answers.shift());
  const approve = () => call(approveCase, {params: {id: JAN_ID}, body: {}});

  expect(await approve()).toEqual({data: undefined});
  expect([sent.length, keysOf(sent).size]).toEqual([2, 1]);

  await approve();
  expect(keysOf(sent).size).toBe(2);
});

test.each([
  ['done', 'common:lostAnswer.confirmed'],
  ['none', 'common:lostAnswer.failed'],
] as const)(
  'a change of address that stayed unconfirmed is told later: %s',
  async (outcome, text) => {
    await renderApp();
    const sent = serve(confirmEmailChange, NO_RESPONSE);
    serve(findReceipt, {outcome});
    const change = () =>
      call(confirmEmailChange, {body: {email: 'new@example.org', code: '123456'}});

    await happen(async () => expect((await change()).error).toMatchObject({unconfirmed: true}));
    await reconnect();
    await screen.findByText(say(text));
    expect(sent).toHaveLength(2);

    const again = serve(confirmEmailChange, undefined);
    await happen(change);
    expect(keysOf([...sent, ...again]).size).toBe(1);
  },
);

test.each([
  ['no answer', NO_RESPONSE],
  ["a proxy's 503", refuse(commonErrors.service_unavailable)],
])('a block that got %s twice is told later, and the next one is a new write', async (_, lost) => {
  await renderApp();
  const sent = serve(blockMember, lost);
  const asked = serve(findReceipt, {outcome: 'done'});
  const block = () => call(blockMember, {params: {userId: JAN_ID}});

  await happen(block);
  await reconnect();
  await screen.findByText(say('common:lostAnswer.confirmed'));
  expect([...keysOf(sent)]).toEqual([asked[0]?.body?.key]);

  const again = serve(blockMember, undefined);
  await happen(block);
  expect(keysOf([...sent, ...again]).size).toBe(2);
});

test.each(['at once', 'after an outage'])(
  'a deletion whose answer is lost wipes the device %s',
  async when => {
    jest
      .spyOn(Alert, 'alert')
      .mockImplementation((_title, _message, [, confirm] = []) => confirm?.onPress?.());
    await renderApp({path: 'settings/delete-account'});
    await happen(() => progress.actions.saved({step: 2, draft: draftOf(ownProfileOf())}));
    const gone = refuse(commonErrors.unauthorized);
    const answers = when === 'at once' ? [NO_RESPONSE] : [NO_RESPONSE, NO_RESPONSE];
    serve(deleteMe, () => answers.shift() ?? gone);
    serve(getMe, gone);
    serve(refreshSession, gone);
    serve(findReceipt, {outcome: 'done'});

    await press('Delete account');
    await waitFor(() => expect(answers).toEqual([]));
    await happen();
    await reconnect();

    await screen.findByText(say('account:deleted'));
    expect(session.get()).toMatchObject({userId: null, expiredUserId: null});
    expect(progress.get().step).toBe(0);
  },
);

test("edits made after the wizard's answer was lost reach the profile", async () => {
  const profile = ownProfileOf({
    values: ['love', 'honesty', 'family'],
    interests: INTERESTS.slice(0, 3),
    bio: 'First words',
  });
  serve(listUnusedPhotos, {items: profile.photos, nextCursor: null});
  serve(submitProfile, NO_RESPONSE);
  await adoptSession(sessionOf(OLA_ID));
  progress.actions.saved({step: 3, draft: draftOf(profile)});
  await renderApp({me: meOf({profile: null})});
  await press(say('setup:submit'));
  await screen.findByText(say('common:lostAnswer.unconfirmed'));
  await userEvent.paste(screen.getByDisplayValue('First words'), 'Better words');

  serve(getMe, meOf({profile}));
  const edits = serve(updateProfile, profile);
  await reconnect();

  await screen.findByText(say('setup:lateEditsSaved'));
  expect(edits.map(({body}) => body)).toEqual([{bio: 'Better words'}]);
});

test('a practice payment that stays unconfirmed is awaited, and not called failed', async () => {
  await adoptSession(sessionOf(OLA_ID));
  serve(practiceBuy, NO_RESPONSE);
  const heard = jest.fn();
  const stop = practiceShop.listen(heard);

  await pay('coins_50');
  stop();
  expect(heard.mock.calls).toEqual([[{type: 'pending'}]]);
});
