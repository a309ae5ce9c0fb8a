import {diffWords} from 'diff';
import type {ReactNode} from 'react';
import {changedFields} from '#contract/profile/content';
import type {RevisionContent} from '#contract/profile/views';
import {Card, Column, makeStyles, Section, Text} from '../../../components';
import {useTexts} from '../../../hooks';
import {ProfileFacts} from './ProfileFacts';
import {useFieldWords} from './useFieldWords';

function Change({label, before, after}: {label: string; before: string; after: string}) {
  const t = useTexts('moderationCase');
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
  const t = useTexts('moderationCase');
  const {nameOf, valueOf} = useFieldWords();
  const changed = approved ? changedFields(approved, submitted) : [];
  return (
    <>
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
