import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ANSWER_FIELDS, type AnswerField} from '#contract/catalogue/ids';
import {answerLabel} from '#contract/catalogue/labels';
import type {PublicContent} from '#contract/profile/views';
import {Card, Column, Icon, Row, Section, space, Text} from '../../../components';
import {useSay, useTexts} from '../../../hooks';

interface Fact {
  field: AnswerField | 'occupation' | 'hometown' | 'heightCm' | 'languages';
  text: string | null | undefined;
  same?: boolean;
}

function FactList({title, facts}: {title: string; facts: Fact[]}) {
  const t = useTexts('memberDetail');
  const say = useSay();
  const given = facts.filter(({text}) => text);
  if (given.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        <Row wrap gap="none" align="flex-start" style={styles.facts}>
          {given.map(({field, text, same}) => (
            <Column key={field} gap="none" accessible style={styles.fact}>
              <Text variant="caption" color="muted">
                {say(`catalogue:answerField.${field}`)}
              </Text>
              <Row gap="xs">
                <Text color={same ? 'shared' : 'text'} style={styles.text}>
                  {text}
                </Text>
                {same && <Icon icon={Check} size={18} color="shared" label={t('sameAnswer')} />}
              </Row>
            </Column>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

interface FactsProps {
  profile: PublicContent;
  /** Whose answers are marked as shared. */
  viewer?: PublicContent;
}

/** The optional facts, and then the views and life plans. What is not given is left out. */
export function Facts({profile, viewer}: FactsProps): ReactNode {
  const t = useTexts('memberDetail');
  const say = useSay(profile.gender);
  const {occupation, hometown, heightCm: cm, languages} = profile;
  const answerTo = (field: AnswerField): Fact => {
    const answer = profile[field];
    return {
      field,
      text: answer && say(answerLabel(field, answer)),
      same: viewer?.[field] === answer,
    };
  };
  const facts: Fact[] = [
    {field: 'occupation', text: occupation},
    answerTo('education'),
    {field: 'hometown', text: hometown},
    {field: 'heightCm', text: cm ? say({key: 'catalogue:centimetres', values: {cm}}) : null},
    {
      field: 'languages',
      text: languages?.map(id => say(`catalogue:answer.languages.${id}`)).join(', '),
    },
  ];
  const views = ANSWER_FIELDS.filter(field => field !== 'education').map(answerTo);
  return (
    <>
      <FactList title={t('facts')} facts={facts} />
      <FactList title={t('answers')} facts={views} />
    </>
  );
}

const styles = StyleSheet.create({
  facts: {rowGap: space.md, marginRight: -space.sm},
  // Two to a row, until a word is too long for half of it.
  fact: {minWidth: '50%', maxWidth: '100%', paddingRight: space.sm},
  text: {flexShrink: 1},
});
