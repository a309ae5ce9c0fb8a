import {screen, userEvent} from '@testing-library/react-native';
import {getThread} from '#contract/chat/endpoints';
import {serve} from '../../../../test/support/api';
import {JAN_ID, meOf} from '../../../../test/support/fixtures';
import {renderApp} from '../../../../test/support/render';
import {serveSamples} from '../../../../test/support/sampleApi';

const partner = {
  userId: JAN_ID,
  state: 'visible',
  displayName: 'Jan',
  gender: 'man',
  photo: null,
} as const;

async function pressMessageWithoutPremium(thread: object) {
  serveSamples();
  serve(getThread, {partner, partnerCanReply: true, conversation: null, ...thread});
  const entitlement = {
    tier: 'free',
    expiresAt: null,
    trialEndsAt: null,
    subscription: null,
  } as const;
  await renderApp({path: `members/${JAN_ID}`, me: meOf({entitlement})});
  await userEvent.press(await screen.findByRole('button', {name: 'Message'}));
}

test('she is told before paying that he could not reply', async () => {
  await pressMessageWithoutPremium({partnerCanReply: false});
  expect(await screen.findByText(/can read your messages, but cannot reply/)).toBeOnTheScreen();
});

test('Premium is not offered for a conversation that he has closed', async () => {
  const lastMessage = {
    id: 'line',
    conversationId: 'talk',
    seq: 9,
    senderId: JAN_ID,
    clientId: null,
    content: {kind: 'closed'},
    kind: 'closed',
    dateId: null,
    text: null,
    warning: null,
    sentAt: '2027-03-01T10:00:00.000Z',
    readAt: null,
  };
  const conversation = {id: 'talk', partner, lastMessage, unread: 0, readSeq: 1, partnerReadSeq: 1};
  await pressMessageWithoutPremium({conversation});
  expect(await screen.findByText('You cannot write here unless they reopen it.')).toBeOnTheScreen();
});
