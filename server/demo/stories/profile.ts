import {randomUUID} from 'node:crypto';
import {sendMessage} from '#contract/chat/endpoints';
import {updateProfile} from '#contract/profile/endpoints';
import type {Story} from '../cast.ts';

/** A woman in incognito, whom only Jan can see because she wrote to him, and a discreet man. */
export const story: Story = async cast => {
  const incognito = cast.extra('woman');
  await incognito.call(updateProfile, {body: {incognito: true, hideLastActive: true}});
  const text =
    'Hello! I teach in a small town, so I browse in incognito. Your profile made me smile.';
  await cast.hoursAgo(30, () =>
    incognito.call(sendMessage, {body: {recipientId: cast.jan.id, clientId: randomUUID(), text}}),
  );

  await cast.extra('man').call(updateProfile, {body: {hideAge: true, hideLastActive: true}});
};
