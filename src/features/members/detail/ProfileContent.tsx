import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {ANSWER_FIELD_LABELS, answerLabel} from '#contract/catalogue/answerLabels';
import {ANSWER_FIELDS} from '#contract/catalogue/ids';
import {INTEREST_LABELS} from '#contract/catalogue/interestLabels';
import {PROMPT_LABELS, VALUE_LABELS} from '#contract/catalogue/labels';
import type {PublicContent} from '#contract/profile/views';
import {Card, Column, Icon, Row, Section, Text} from '../../../components';
import {useLabel} from '../useLabel';
import {Tags} from './Tags';
import {useTexts} from './texts';

function Answers({profile, viewer}: ProfileContentProps) {
  const t = useTexts();
  const label = useLabel(profile.gender);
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
                {label(ANSWER_FIELD_LABELS[field])}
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
}

/** Everything that a member has written or chosen, as others read it. */
export function ProfileContent({profile, viewer}: ProfileContentProps): ReactNode {
  const t = useTexts();
  const label = useLabel(profile.gender);
  return (
    <>
      {!!profile.bio && <Text>{profile.bio}</Text>}
      <Section title={t('values')}>
        <Tags ids={profile.values} labels={VALUE_LABELS} shared={viewer?.values} />
      </Section>
      <Section title={t('interests')}>
        <Tags ids={profile.interests} labels={INTEREST_LABELS} shared={viewer?.interests} />
      </Section>
      {profile.prompts.map(({prompt, answer}) => (
        <Card key={prompt} accessible>
          <Text variant="captionStrong" color="accent">
            {label(PROMPT_LABELS[prompt])}…
          </Text>
          <Text variant="name">{answer}</Text>
        </Card>
      ))}
      <Answers profile={profile} viewer={viewer} />
    </>
  );
}
