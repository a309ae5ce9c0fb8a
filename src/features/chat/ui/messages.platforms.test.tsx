import TencentCloudChat from '@tencentcloud/chat';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  closeConversation,
  getDelivery,
  getThread,
  listConversations,
  sendMessage,
} from '#contract/chat/endpoints';
import {chatErrors} from '#contract/chat/errors';
import type {Conversation, Message} from '#contract/chat/views';
import {commonErrors} from '#contract/common/errors';
import type {MemberRef} from '#contract/members/views';
import {NO_RESPONSE, refuse, serve} from '../../../../test/support/api';
import {meOf, OLA_ID} from '../../../../test/support/fixtures';
import {renderApp} from '../../../../test/support/render';
import {say} from '../../../services/i18n';
import {endSession} from '../../../services/session';
import {chat} from '../store';

const jan: MemberRef = {
  userId: '7b0f3c52-1d7e-4a49-8f0b-6f1f0c2d9a11',
  state: 'visible',
  displayName: 'Jan',
  gender: 'man',
  photo: null,
};

function conversationEndingIn(seq: number, text: string): Conversation {
  const lastMessage: Message = {
    id: `message-${seq}`,
    conversationId: 'conversation',
    seq,
    senderId: jan.userId,
    clientId: null,
    content: {kind: 'text', text},
    kind: 'text',
    text,
    dateId: null,
    warning: null,
    sentAt: new Date().toISOString(),
    readAt: null,
  };
  return {
    id: 'conversation',
    partner: jan,
    lastMessage,
    unread: seq,
    readSeq: 0,
    partnerReadSeq: 0,
  };
}

function serveConversation(conversation: Conversation) {
  serve(getDelivery, {tencent: null});
  serve(listConversations, {
    items: [conversation],
    nextCursor: null,
    unreadPartnerIds: [jan.userId],
  });
  serve(getThread, {partner: jan, partnerCanReply: true, conversation});
}

const composer = () => screen.findByLabelText('Write a message');

test('a refused message returns to the composer, and a new one is announced', async () => {
  serveConversation(conversationEndingIn(1, 'Hello'));
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp({path: `messages/${jan.userId}?draft=See%20example.com`});
  const user = userEvent.setup();
  const pressSend = () => user.press(screen.getByRole('button', {name: 'Send'}));
  expect(await composer()).toHaveDisplayValue('See example.com');

  serveConversation(conversationEndingIn(2, 'Anyone there?'));
  await act(chat.catchUp);
  expect(announce).toHaveBeenCalledWith('Jan: a new message');

  serve(sendMessage, refuse(chatErrors.links_not_allowed));
  await pressSend();
  await screen.findByText(say(chatErrors.links_not_allowed));
  expect(await composer()).toHaveDisplayValue('See example.com');

  serve(sendMessage, refuse(commonErrors.premium_required));
  await pressSend();
  await screen.findByRole('heading', {name: 'Premium & coins'});
});

test('failing to close a conversation is not reported as an unsent message', async () => {
  serveConversation(conversationEndingIn(1, 'Hello'));
  serve(closeConversation, NO_RESPONSE);
  await renderApp({path: `messages/${jan.userId}`});
  await composer();

  expect(await act(() => chat.setClosed(jan.userId, true))).toMatchObject({code: 'offline'});
  expect(screen.queryByText('Not sent. Your text is kept here.')).toBeNull();
});

test('a draft outlives an expired session, and is gone for another account', async () => {
  serveConversation(conversationEndingIn(1, 'Hello'));
  const open = (userId: string) =>
    renderApp({me: {...meOf(), userId}, path: `messages/${jan.userId}`});
  async function expire() {
    await screen.unmount();
    await endSession('expired');
  }
  await open(OLA_ID);
  await userEvent.setup().paste(await composer(), 'Half a thought');

  await expire();
  await open(OLA_ID);
  expect(await composer()).toHaveDisplayValue('Half a thought');

  await expire();
  await open('0c1d9b7e-52aa-4c0e-9d55-3f0a8e6b7c22');
  expect(await composer()).toHaveDisplayValue('');
});

test("Tencent's SDK logs in when the server says so, and losing it disables the composer", async () => {
  const create = jest.mocked(TencentCloudChat.create);
  expect(create).not.toHaveBeenCalled();
  serveConversation(conversationEndingIn(1, 'Hello'));
  serve(getDelivery, {tencent: {sdkAppId: 7, userId: 'ola', userSig: 'signed'}});
  await renderApp({path: `messages/${jan.userId}?draft=Kept`});

  await waitFor(() => expect(create).toHaveBeenCalledWith({SDKAppID: 7}));
  const sdk = create.mock.results[0]?.value as Record<'login' | 'on', jest.Mock>;
  expect(sdk.login).toHaveBeenCalledWith({userID: 'ola', userSig: 'signed'});
  const handlers = new Map(sdk.on.mock.calls as [string, (event: {data: object}) => void][]);
  await act(() => {
    handlers.get('sdkStateReady')?.({data: {}});
    handlers.get('netStateChange')?.({data: {state: 'disconnected'}});
  });
  expect(await composer()).toHaveDisplayValue('Kept');
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

const request = {...conversationEndingIn(1, 'Hello'), isRequest: true, entriesLeft: null};
const free = () =>
  meOf({entitlement: {tier: 'free', expiresAt: null, trialEndsAt: null, subscription: null}});

test('a free member can tell the silent way to decline a request from the spoken one', async () => {
  serveConversation(request);
  await renderApp({path: `messages/${jan.userId}`, me: free()});
  expect(await screen.findByRole('button', {name: 'Decline quietly'})).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /No, thank you/})).toHaveLength(1);
});

test('"Show" on a folded request shows its words, which only `content` holds', async () => {
  const lastMessage = {...request.lastMessage, text: 'Hidden message', folded: true};
  const requests = {items: [{...request, lastMessage}], total: 1};
  serve(listConversations, {items: [], nextCursor: null, unreadPartnerIds: [], requests});
  await renderApp({path: 'messages'});
  await userEvent.press(await screen.findByRole('button', {name: 'Show'}));
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test("a request names its sender's town in the member's language", async () => {
  const sender = {age: 36, city: 'London', score: 90};
  const requests = {items: [{...request, sender}], total: 1};
  serve(listConversations, {items: [], nextCursor: null, unreadPartnerIds: [], requests});
  await renderApp({path: 'messages', me: meOf({language: 'pl'})});
  expect(await screen.findByText(/^Londyn · /)).toBeOnTheScreen();
});

test('a message already shown is folded once a new word of hers matches it', async () => {
  serveConversation(request);
  await renderApp({path: `messages/${jan.userId}`});
  await screen.findByText('Hello');

  serveConversation({...request, lastMessage: {...request.lastMessage, folded: true}});
  await act(() => chat.catchUp());
  expect(await screen.findByRole('button', {name: 'Show'})).toBeOnTheScreen();
});
