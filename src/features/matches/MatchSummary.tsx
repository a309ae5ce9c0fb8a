import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import type {Match} from '#contract/matches/endpoints';
import {Banner, Button, Card, Column, Row, Section, Text} from '../../components';
import {useNavigate, useSay, useTexts} from '../../hooks';
import {useProfile} from '../auth';
import {WhatTheyLike} from '../likes';
import {MemberAvatar, SharedValues, startersFor, Tags, useInCommon} from '../members';

const AVATAR = 88;

function useStarter({sharedValues: values, sharedInterests: interests, goal}: Match) {
  return startersFor(useProfile(), {values, interests, goal}, useSay())[0];
}

/** The two of them, what they share, and a way to begin. */
export function MatchSummary({match}: {match: Match}): ReactNode {
  const {displayName: name, about, sharedValues, sharedInterests} = match;
  const t = useTexts('matches');
  const inCommon = useInCommon(match);
  const {photos} = useProfile();
  const starter = useStarter(match);
  return (
    <>
      <Column align="center" gap="sm">
        <Row>
          <MemberAvatar member={{photo: photos[0] ?? null}} size={AVATAR} />
          <MemberAvatar member={match} size={AVATAR} />
        </Row>
        <Text variant="name" center>
          {t('eachOther', {name})}
        </Text>
        <Text variant="captionStrong" color="shared">
          {inCommon}
        </Text>
      </Column>
      {about && <WhatTheyLike name={name} about={about} />}
      {sharedValues.length + sharedInterests.length > 0 && (
        <Section title={t('shared')}>
          <SharedValues member={match} />
          <Tags
            ids={sharedInterests}
            shared={sharedInterests}
            labelOf={id => `catalogue:interest.${id}`}
          />
        </Section>
      )}
      <Card accessible>
        <Text variant="captionStrong" color="accent">
          {t('starter')}
        </Text>
        <Text>{starter ?? t('plainStarter')}</Text>
      </Card>
    </>
  );
}

/** Says who cannot write right above the button that would lead to paying. */
export function MatchActions({match, onLeave}: {match: Match; onLeave?: () => void}): ReactNode {
  const {userId, displayName: name, canWrite} = match;
  const t = useTexts('matches');
  const {open} = useNavigate();
  const draft = useStarter(match) ?? t('plainStarter');
  const who = canWrite.you ? 'they' : canWrite.they ? 'you' : 'neither';

  function leaveFor(...destination: Parameters<typeof open>) {
    onLeave?.();
    open(...destination);
  }

  return (
    <>
      {!(canWrite.you && canWrite.they) && (
        <Banner tone="neutral" icon={Info} message={t(`cannotWrite.${who}`, {name})} />
      )}
      {canWrite.you ? (
        <>
          <Button
            label={t('useStarter')}
            onPress={() => leaveFor('Conversation', {userId, draft})}
          />
          <Button
            variant="quiet"
            label={t('ownWords')}
            onPress={() => leaveFor('Conversation', {userId})}
          />
        </>
      ) : (
        <Button variant="secondary" label={t('seePremium')} onPress={() => leaveFor('Premium')} />
      )}
    </>
  );
}
