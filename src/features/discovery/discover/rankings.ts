import {useEffect, useRef} from 'react';
import {listBlocks} from '#contract/blocks/endpoints';
import {ANSWER_FIELDS} from '#contract/catalogue/ids';
import {TRAITS} from '#contract/chat/content';
import {messageAdded} from '#contract/chat/events';
import {choiceChanged} from '#contract/likes/endpoints';
import {useCatchUp, useServerEvent} from '../../../hooks';
import {applyChange, call, refresh, updateCards} from '../../../services/http';
import {useProfile} from '../../auth';

const RANKED_BY = [
  ...ANSWER_FIELDS,
  'goal',
  'heightCm',
  'languages',
  'values',
  'interests',
  'gender',
  'birthDate',
  'cityId',
  'seekingGender',
  'ageMin',
  'ageMax',
  'maxDistanceKm',
  'ownCountryOnly',
] as const;

/** A long list is not reloaded on return, so it would keep whom another device blocked meanwhile. */
async function dropBlocked() {
  const {data} = await call(listBlocks);
  for (const {member} of data?.items ?? []) applyChange([], member.userId);
}

/**
 * Ranks again when the member changes anything that scores or filters are worked out from, and marks
 * the cards that they answer on any device.
 */
export function RankingUpdates(): null {
  const profile = useProfile();
  const basis = JSON.stringify(RANKED_BY.map(field => profile[field]));

  const ranked = useRef(basis);
  useEffect(() => {
    if (ranked.current !== basis) refresh('ranking');
    ranked.current = basis;
  }, [basis]);
  useCatchUp(() => void dropBlocked());
  useServerEvent(choiceChanged, ({userId, choice}) => updateCards(userId, {choice}));
  useServerEvent(messageAdded, ({partnerId, message: {senderId, content}}) => {
    if (senderId !== partnerId && TRAITS[content.kind].isMessage)
      updateCards(partnerId, {wroteTo: true});
  });
  return null;
}
