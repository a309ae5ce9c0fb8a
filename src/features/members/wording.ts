import {useCallback} from 'react';
import {DAY_MS, warsawDate} from '#contract/common/calendar';
import type {MemberCard, MemberRef} from '#contract/members/views';
import {useFormats, useTexts} from '../../hooks';
import {serverNow} from '../../services/clock';

const RECENT_DAYS = 31;

/** A member's name, or what stands for it when they cannot be seen. */
export function useMemberName(): (member: Pick<MemberRef, 'state' | 'displayName'>) => string {
  const t = useTexts('members');
  return useCallback(
    ({state, displayName}) => (state === 'visible' ? (displayName ?? '') : t(state)),
    [t],
  );
}

/** "Jan, 36", or the name alone where the age is hidden. */
export function nameAndAge({displayName, age}: Pick<MemberCard, 'displayName' | 'age'>): string {
  return age === null ? displayName : `${displayName}, ${age}`;
}

/** Lower case for the middle of a sentence, leaving "DIY" and "TV series" as they are. */
export function midSentence(label: string): string {
  return label.charAt(1) === label.charAt(1).toLowerCase() ? label.toLowerCase() : label;
}

/** "86% in common" */
export function useInCommon({score}: Pick<MemberCard, 'score'>): string {
  return useTexts('members')('inCommon', {score});
}

/** "12 km" between two towns, or null within one. */
export function useDistance({distanceKm}: Pick<MemberCard, 'distanceKm'>): string | null {
  const t = useTexts('members');
  const {number} = useFormats();
  return distanceKm ? t('distance', {km: number(distanceKm)}) : null;
}

function daysSince(day: string): number {
  return (Date.parse(warsawDate(serverNow())) - Date.parse(day)) / DAY_MS;
}

/** "active yesterday", or null for a member who hides it. */
export function useActivity({
  lastActiveOn,
  gender,
}: Pick<MemberCard, 'lastActiveOn' | 'gender'>): string | null {
  const t = useTexts('members');
  if (!lastActiveOn) return null;
  const count = daysSince(lastActiveOn);
  const days = count <= 0 ? 'today' : count === 1 ? 'yesterday' : 'daysAgo';
  return t('active', {gender, when: t(count > RECENT_DAYS ? 'longAgo' : days, {count})});
}
