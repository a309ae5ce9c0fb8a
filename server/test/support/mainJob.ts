import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {expect} from 'vitest';
import {submissionOf} from './people.ts';

export function apiOf(url: string, token?: string) {
  return async (method: string, path: string, body?: object) => {
    const isForm = body instanceof FormData;
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        ...(!isForm && {'content-type': 'application/json'}),
        ...(token && {authorization: `Bearer ${token}`}),
      },
    });
    const text = await response.text();
    expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
    return text ? JSON.parse(text) : undefined;
  };
}

export const MODERATOR = 'moderator@example.test';

/** Join, get approved, discover a match and talk, over HTTP, as the API's documentation says. */
export async function doMainJob(url: string, codeMailedTo: (email: string) => Promise<string>) {
  async function signIn(email) {
    await apiOf(url)('POST', '/auth/code', {email});
    const session = await apiOf(url)('POST', '/auth/session', {
      email,
      code: await codeMailedTo(email),
    });
    return {...session, call: apiOf(url, session.accessToken)};
  }

  const moderator = await signIn(MODERATOR);
  async function join(name) {
    const member = await signIn(`${name.toLowerCase()}@example.test`);
    const image = sharp({create: {width: 400, height: 500, channels: 3, background: '#8e2c48'}});
    const form = new FormData();
    form.append('file', new Blob([await image.jpeg().toBuffer()]), 'me.jpg');
    const photo = await member.call('POST', '/photos', form);
    await member.call('POST', '/profile', submissionOf(name, {photoIds: [photo.id]}));
    const {items} = await moderator.call('GET', '/moderation/queue');
    const item = items.find(({kind, userId}) => kind === 'profile' && userId === member.userId);
    await moderator.call('POST', `/moderation/queue/${item.id}/approve`, {});
    return member;
  }

  const hania = await join('Hania');
  const leon = await join('Leon');
  const card = (await hania.call('GET', '/discover')).items.find(
    ({userId}) => userId === leon.userId,
  );
  expect((await fetch(card.photo.cardUrl)).headers.get('content-type')).toBe('image/webp');
  const {conversationId} = await hania.call('POST', '/messages', {
    recipientId: leon.userId,
    clientId: randomUUID(),
    text: 'Hello',
  });
  expect((await leon.call('GET', `/conversations/${conversationId}/messages`)).items).toMatchObject(
    [{text: 'Hello'}],
  );
  return {hania, leon, conversationId};
}

export const printedCodes = command => email =>
  command.printed(new RegExp(`Mail to ${email}: .*\\n.*?(\\d{6})`));

export const deliveredCodes = smtp => async email => {
  const mail = () => smtp.received.findLast(({to}) => to === email);
  await expect.poll(mail, {timeout: 30_000}).toBeDefined();
  return /\d{6}/.exec(mail().text)[0];
};
