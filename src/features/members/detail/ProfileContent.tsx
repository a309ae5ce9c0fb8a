import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {answerLabel} from '#contract/catalogue/labels';
import {ANSWER_FIELDS} from '#contract/catalogue/ids';
import type {LikedPart} from '#contract/likes/views';
import type {PublicContent} from '#contract/profile/views';
import {Card, Column, Icon, Row, Section, Text} from '../../../components';
import {useSay, useTexts} from '../../../hooks';
import {Tags} from './Tags';

function Answers({profile, viewer}: ProfileContentProps) {
  const t = useTexts('memberDetail');
  const label = useSay(profile.gender);
  const rows = ANSWER_FIELDS.flatMap(field => {
    const answer = profile[field];
    return answer
      ? {field, text: label(answerLabel(field, answer)), same: viewer?.[field] === answer}
      : [];
  });
  if (rows.length === 0) return null;
  return (
    <Section title={t('answers')}>
      <Card>
        {rows.map(({field, text, same}) => (
          <Row key={field} accessible>
            <Column gap="none" grow>
              <Text variant="caption" color="muted">
                {label(`catalogue:answerField.${field}`)}
              </Text>
              <Text color={same ? 'shared' : 'text'}>{text}</Text>
            </Column>
            {same && <Icon icon={Check} size={18} color="shared" label={t('sameAnswer')} />}
          </Row>
        ))}
      </Card>
    </Section>
  );
}

interface ProfileContentProps {
  profile: PublicContent;
  /** Whose choices are marked as shared. */
  viewer?: PublicContent;
  /** A button for each answer, and one for the values. */
  beside?: (part: LikedPart) => ReactNode;
}

/** Everything that a member has written or chosen, as others read it. */
export function ProfileContent({profile, viewer, beside}: ProfileContentProps): ReactNode {
  const t = useTexts('memberDetail');
  const label = useSay(profile.gender);
  return (
    <>
      {!!profile.bio && <Text>{profile.bio}</Text>}
      <Section title={t('values')}>
        <Row>
          <Column grow>
            <Tags
              ids={profile.values}
              labelOf={id => `catalogue:value.${id}`}
              shared={viewer?.values}
            />
          </Column>
          {profile.values[0] && beside?.({kind: 'value', value: profile.values[0]})}
        </Row>
      </Section>
      <Section title={t('interests')}>
        <Tags
          ids={profile.interests}
          labelOf={id => `catalogue:interest.${id}`}
          shared={viewer?.interests}
        />
      </Section>
      {profile.prompts.map(({prompt, answer}) => (
        <Card key={prompt}>
          <Row>
            <Column grow accessible>
              <Text variant="captionStrong" color="accent">
                {label(`catalogue:prompt.${prompt}`)}…
              </Text>
              <Text variant="name">{answer}</Text>
            </Column>
            {beside?.({kind: 'prompt', prompt, answer})}
          </Row>
        </Card>
      ))}
      <Answers profile={profile} viewer={viewer} />
    </>
  );
}
