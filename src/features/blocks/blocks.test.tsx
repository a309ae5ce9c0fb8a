import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {getBlock} from '#contract/blocks/endpoints';
import {getDelivery, getThread} from '#contract/chat/endpoints';
import {commonErrors} from '#contract/common/errors';
import {getMember} from '#contract/members/endpoints';
import {reportMember} from '#contract/reports/endpoints';
import {refuse, serve} from '../../../test/support/api';
import {renderApp} from '../../../test/support/render';

const userId = '7b0f3c52-1d7e-4a49-8f0b-6f1f0c2d9a11';
const conversationId = '0c1f3c52-1d7e-4a49-8f0b-6f1f0c2d9a22';

function serveAbsence(blocked: boolean) {
  serve(getBlock, blocked ? {blocked, conversationId} : {blocked});
  serve(getMember, refuse(commonErrors.unavailable));
  serve(getDelivery, {tencent: null});
  serve(getThread, {
    partner: {userId, state: 'unavailable', displayName: null, gender: null, photo: null},
    partnerCanReply: null,
    conversation: null,
  });
}

test.each(['members', 'messages'])(
  'someone whom she blocked is shown as such under %s, and can be reported with the conversation',
  async page => {
    serveAbsence(true);
    const reports = serve(reportMember, {id: 'report'});
    await renderApp({path: `${page}/${userId}`});
    expect(await screen.findByText('You blocked this member')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Unblock'})).toBeEnabled();

    await userEvent.press(screen.getByRole('button', {name: 'Report'}));
    await screen.findByText(/and this conversation/);
    await userEvent.press(screen.getAllByRole('radio')[0]!);
    await userEvent.press(screen.getByRole('button', {name: 'Send report'}));
    await waitFor(() => expect(reports).toMatchObject([{body: {userId, conversationId}}]));
  },
);

test('someone who is out of sight for another reason is just unavailable', async () => {
  serveAbsence(false);
  await renderApp({path: `members/${userId}`});
  expect(await screen.findByText('This member is unavailable.')).toBeOnTheScreen();
});
