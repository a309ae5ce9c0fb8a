import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ANSWER_FIELDS} from '#contract/catalogue/ids';
import type {ReviewedField} from '#contract/profile/content';
import type {RevisionContent} from '#contract/profile/views';
import {Column, Row, Text} from '../../../components';
import {useFieldWords} from './useFieldWords';

/** Free text first, since that is where rules get broken. */
const WRITTEN: ReviewedField[] = [
  'displayName',
  'bio',
  'prompts',
  'captions',
  'occupation',
  'hometown',
];
const FIELDS: ReviewedField[] = [
  ...WRITTEN,
  'birthDate',
  'gender',
  'cityId',
  'goal',
  'values',
  'interests',
  'heightCm',
  'languages',
  ...ANSWER_FIELDS,
];

export function Fact({
  label,
  wide,
  children,
}: {
  label: string;
  wide?: boolean;
  children: string;
}): ReactNode {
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
  const {nameOf, valueOf} = useFieldWords();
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

const styles = StyleSheet.create({
  fact: {flexGrow: 1, flexShrink: 1, flexBasis: 200},
  wideFact: {width: '100%'},
});
