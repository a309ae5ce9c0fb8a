import {diffWords} from 'diff';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactNode} from 'react';
import {ANSWER_FIELD_LABELS, answerLabel} from '#contract/catalogue/answerLabels';
import {ANSWER_FIELDS, type AnswerField} from '#contract/catalogue/ids';
import {INTEREST_LABELS} from '#contract/catalogue/interestLabels';
import {GENDER_LABELS, GOAL_LABELS, PROMPT_LABELS, VALUE_LABELS} from '#contract/catalogue/labels';
import {ageOn, warsawDate} from '#contract/common/calendar';
import {changedFields, type ReviewedField} from '#contract/profile/content';
import type {RevisionContent} from '#contract/profile/views';
import {Banner, Card, Column, makeStyles, Row, Section, Text} from '../../../components';
import {useFormats, useSay} from '../../../hooks';
import {useCaseTexts} from './texts';

/** Free text first, since that is where rules get broken. */
const WRITTEN: ReviewedField[] = ['displayName', 'bio', 'prompts'];
const FIELDS: ReviewedField[] = [
  ...WRITTEN,
  'birthDate',
  'gender',
  'cityId',
  'goal',
  'values',
  'interests',
  ...ANSWER_FIELDS,
];

const isAnswer = (field: ReviewedField): field is AnswerField => field in ANSWER_FIELD_LABELS;

function useWords() {
  const t = useCaseTexts();
  const say = useSay();
  const formats = useFormats();

  function valueOf(content: RevisionContent, field: ReviewedField): string {
    if (isAnswer(field)) return content[field] ? say(answerLabel(field, content[field])) : '';
    switch (field) {
      case 'birthDate': {
        const age = ageOn(content.birthDate, warsawDate(new Date()));
        return t('age', {date: formats.calendarDate(content.birthDate), age});
      }
      case 'gender':
        return say(GENDER_LABELS[content.gender]);
      case 'cityId':
        return content.city;
      case 'goal':
        return say(GOAL_LABELS[content.goal]);
      case 'values':
        return content.values.map(id => say(VALUE_LABELS[id])).join(', ');
      case 'interests':
        return content.interests.map(id => say(INTEREST_LABELS[id])).join(', ');
      case 'prompts':
        return content.prompts
          .map(({prompt, answer}) => `${say(PROMPT_LABELS[prompt])}: ${answer}`)
          .join('\n');
      default:
        return content[field] ?? '';
    }
  }
  return {
    valueOf,
    nameOf: (field: ReviewedField) =>
      isAnswer(field) ? say(ANSWER_FIELD_LABELS[field]) : t(field),
  };
}

export function Fact({
  label,
  wide,
  children,
}: {
  label: string;
  wide?: boolean;
  children: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="none" style={wide ? styles.wideFact : styles.fact}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{children}</Text>
    </Column>
  );
}

export function ProfileFacts({
  content,
  except = [],
}: {
  content: RevisionContent;
  except?: ReviewedField[];
}): ReactNode {
  const {nameOf, valueOf} = useWords();
  return (
    <Row wrap gap="md" align="flex-start">
      {FIELDS.filter(field => !except.includes(field) && valueOf(content, field)).map(field => (
        <Fact key={field} label={nameOf(field)} wide={WRITTEN.includes(field)}>
          {valueOf(content, field)}
        </Fact>
      ))}
    </Row>
  );
}

function Change({label, before, after}: {label: string; before: string; after: string}) {
  const t = useCaseTexts();
  const styles = useStyles();
  const parts = diffWords(before, after);
  const side = (own: 'added' | 'removed', other: 'added' | 'removed') =>
    parts
      .filter(part => !part[other])
      .map((part, index) => (
        <Text
          key={index}
          color={own === 'removed' ? 'muted' : 'text'}
          style={part[own] && styles[own]}
        >
          {part.value}
        </Text>
      ));

  return (
    <Column gap="xs">
      <Text variant="captionStrong">{label}</Text>
      <Text color="muted">
        {t('before')}: {before ? side('removed', 'added') : t('nothing')}
      </Text>
      <Text>
        {t('now')}: {after ? side('added', 'removed') : t('nothing')}
      </Text>
    </Column>
  );
}

/** A revision as its difference from the approved one, or whole when there is none. */
export function Revision({
  submitted,
  approved,
}: {
  submitted: RevisionContent;
  approved: RevisionContent | null;
}): ReactNode {
  const t = useCaseTexts();
  const {nameOf, valueOf} = useWords();
  const changed = approved ? changedFields(approved, submitted) : [];
  return (
    <>
      {changed.includes('birthDate') && (
        <Banner icon={CalendarClock} message={t('birthDateChanged')} />
      )}
      {approved && changed.length > 0 && (
        <Section title={t('changes')}>
          <Card>
            {changed.map(field => (
              <Change
                key={field}
                label={nameOf(field)}
                before={valueOf(approved, field)}
                after={valueOf(submitted, field)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t(approved ? 'unchanged' : 'content')}>
        <Card>
          <ProfileFacts content={submitted} except={changed} />
        </Card>
      </Section>
    </>
  );
}

const useStyles = makeStyles(colors => ({
  fact: {flexGrow: 1, flexShrink: 1, flexBasis: 200},
  wideFact: {width: '100%'},
  added: {
    backgroundColor: colors.sharedFill,
    color: colors.shared,
    textDecorationLine: 'underline',
  },
  removed: {
    backgroundColor: colors.dangerFill,
    color: colors.danger,
    textDecorationLine: 'line-through',
  },
}));
