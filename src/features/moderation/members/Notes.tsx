import type {ReactNode} from 'react';
import {listMemberNotes} from '#contract/moderation/members';
import type {MemberNote} from '#contract/moderation/views';
import {isRestriction} from '#contract/moderationNotices/endpoints';
import {statementOf} from '#contract/moderationNotices/statements';
import {Card, Row, Section, Text} from '../../../components';
import {useFormats, useList, useSay, useTexts} from '../../../hooks';
import {Fact} from '../case/ProfileFacts';
import {MoreButton} from './MoreButton';

/** A decision with its reason, what the moderator wrote, and how any appeal went. */
export function Note({note}: {note: MemberNote}): ReactNode {
  const t = useTexts('moderationCase');
  const actionText = useTexts('moderationAction');
  const formats = useFormats();
  const {kind, createdAt, appealText, appealAnswer} = note;
  const facts = [
    ...statementOf(note, useSay()).facts,
    {label: t('appealText'), text: appealText},
    {label: t('appealAnswer'), text: appealAnswer},
  ];
  return (
    <Card>
      <Row wrap justify="space-between" align="baseline">
        <Text variant="bodyStrong">
          {actionText(isRestriction(kind) ? kind : 'selfie_rejected')}
        </Text>
        <Text variant="caption" color="muted">
          {formats.date(createdAt)}
        </Text>
      </Row>
      {facts.map(
        ({label, text}) =>
          !!text && (
            <Fact key={label} wide label={label}>
              {text}
            </Fact>
          ),
      )}
    </Card>
  );
}

export function MemberNotes({userId}: {userId: string}): ReactNode {
  const t = useTexts('moderationMember');
  const list = useList(listMemberNotes, {params: {userId}});
  if (!list.items?.length && !list.error) return null;
  return (
    <Section title={t('notes')}>
      {list.items?.map(note => (
        <Note key={note.id} note={note} />
      ))}
      <MoreButton list={list} />
    </Section>
  );
}
